import {insertRecord} from '../../database/records.js';
import {updateAssignedRecord} from '../../database/updateAssignedRecord.js';
import {assertActiveMembers} from '../directory/queries.js';
import {taskTable} from './queries.js';

/** `values` are those of `taskCreateSchema`. The caller is the assignee by default. */
export async function createTask(transaction, values) {
  await assertActiveMembers(transaction, 'assigneeId', [values.assigneeId]);
  return insertRecord(transaction, taskTable, {assigneeId: transaction.member.userId, ...values});
}

/** `values` are those of `taskUpdateSchema`. */
export async function updateTask(transaction, id, values) {
  await assertActiveMembers(transaction, 'assigneeId', [values.assigneeId]);
  return updateAssignedRecord(transaction, taskTable, id, values, 'assigneeId');
}
