import {insertRecord, updateRecord} from '../../database/records.js';
import {assertActiveMembers} from '../directory/queries.js';
import {deleteOtherProjectMembers, insertProjectMembers, projectTable} from './queries.js';

/** Returns `project` with its new members. A deactivated member may stay but cannot be added. */
async function replaceMembers(transaction, project, memberIds) {
  const addedMemberIds = memberIds.filter(userId => !project.memberIds.includes(userId));
  await assertActiveMembers(transaction, 'memberIds', addedMemberIds);
  await insertProjectMembers(transaction, project.id, memberIds);
  // Deleted last and not read back: a caller who leaves the project may lose access to it.
  await deleteOtherProjectMembers(transaction, project.id, memberIds);
  return {...project, memberIds: [...new Set(memberIds)].sort()};
}

/** `values` are those of `projectCreateSchema`. The caller is the only member by default. */
export async function createProject(
  transaction,
  {memberIds = [transaction.member.userId], ...values},
) {
  const project = await insertRecord(transaction, projectTable, values);
  return replaceMembers(transaction, project, memberIds);
}

/** `values` are those of `projectUpdateSchema`. */
export async function updateProject(transaction, id, {memberIds, ...values}) {
  const project = await updateRecord(transaction, projectTable, id, values);
  return memberIds ? replaceMembers(transaction, project, memberIds) : project;
}
