import {insertRecord, lockRecord} from '../../database/records.js';
import {updateAssignedRecord} from '../../database/updateAssignedRecord.js';
import {mergeCustomValues} from '../customFields/values.js';
import {assertActiveMembers} from '../directory/queries.js';
import {ticketTable, ticketWithCommentsTable} from './queries.js';
import {assertStatusChangeIsAllowed, assertTicketIsNotClosed} from './ticketRules.js';

/** `values` are those of `ticketCreateSchema`. */
export async function createTicket(transaction, values) {
  await assertActiveMembers(transaction, 'assigneeId', [values.assigneeId]);
  return insertRecord(transaction, ticketWithCommentsTable, values);
}

/** `body` matches `ticketUpdateSchema`. */
export async function updateTicket(transaction, id, body) {
  const ticket = await lockRecord(transaction, ticketTable, id);
  assertTicketIsNotClosed(ticket);
  assertStatusChangeIsAllowed(ticket, body.status ?? ticket.status);
  await assertActiveMembers(transaction, 'assigneeId', [body.assigneeId]);
  const values = await mergeCustomValues(transaction, 'tickets', body);
  return updateAssignedRecord(
    transaction,
    ticketWithCommentsTable,
    ticket.id,
    values,
    'assigneeId',
  );
}
