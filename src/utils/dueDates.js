import {compareBy} from './text';

const LAST_DATE = '9999-12-31';

/** `record` is a task or a project. */
export function isOverdue(record, today) {
  return record.status !== 'done' && Boolean(record.dueDate) && record.dueDate < today;
}

/** Sorts by the date in `field`, with the records that have none last, and then by id, as the server does. */
export function compareByDueDate(field) {
  return compareBy(record => `${record[field] ?? LAST_DATE} ${record.id}`);
}
