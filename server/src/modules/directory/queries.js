import sql from 'sql-template-tag';
import {selectFields} from '../../database/records.js';
import {buildUnindexedSearchCondition} from '../../database/search.js';
import {InvalidReferenceError} from '../../errors.js';

export function listDirectoryMembers(transaction) {
  return transaction.queryRows(sql`
    select user_id as "userId", display_name as "displayName", status = 'active' as "isActive"
    from member_directory
    order by display_name, user_id`);
}

/** Refuses `userIds` unless each is an active member. Skips null and undefined. */
export async function assertActiveMembers(transaction, field, userIds) {
  const otherUserIds = userIds.filter(userId => userId && userId !== transaction.member.userId);
  if (otherUserIds.length === 0) {
    return;
  }
  const invalidRow = await transaction.queryRow(sql`
    select unnest(${otherUserIds}::text[]) as "userId"
    except select user_id from member_directory where status = 'active'`);
  if (invalidRow) {
    throw new InvalidReferenceError(field, invalidRow.userId, 'active member of this tenant');
  }
}

export const employeeDirectoryTable = {
  name: 'employee_directory',
  module: 'directory',
  columns: selectFields('employee_directory', ['id', 'fullName', 'isTerminated']),
};

export const EMPLOYEES_BY_NAME = {
  columns: ['full_name', 'id'],
  direction: 'asc',
  getCursorValues: employee => [employee.fullName, employee.id],
};

export function buildEmployeeNameSearchCondition(search) {
  return buildUnindexedSearchCondition(sql`name_search_text`, search);
}
