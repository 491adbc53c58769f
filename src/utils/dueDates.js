/** `record` is a task or a project. */
export function isOverdue(record, today) {
  return record.status !== 'done' && Boolean(record.dueDate) && record.dueDate < today;
}
