import {insertRecord} from '../../database/records.js';
import {assertActiveMembers} from '../directory/queries.js';
import {taskTable} from './queries.js';

/** `values` are those of `taskCreateSchema`. The caller is the assignee by default. */
export async function insertTask(transaction, values) {
  await assertActiveMembers(transaction, 'assigneeId', [values.assigneeId]);
  return insertRecord(transaction, taskTable, {assigneeId: transaction.member.userId, ...values});
}
