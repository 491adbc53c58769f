/** Sorts a record without a date after all others. */
export const LAST_DATE = '9999-12-31';

/** `record` is a task or a project. */
export function isOverdue(record, today) {
  return record.status !== 'done' && Boolean(record.dueDate) && record.dueDate < today;
}
