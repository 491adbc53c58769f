import {insertRecord} from '../../database/records.js';
import {assertActiveMembers} from '../directory/queries.js';
import {ticketWithCommentsTable} from './queries.js';

/** `values` are those of `ticketCreateSchema`. */
export async function insertTicket(transaction, values) {
  await assertActiveMembers(transaction, 'assigneeId', [values.assigneeId]);
  return insertRecord(transaction, ticketWithCommentsTable, values);
}
