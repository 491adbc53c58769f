import {buildFilterConditions, listRecords} from '../../database/listRecords.js';
import {getRecord, lockRecord, updateRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {assertPlanAllowsWrites} from '../../permissions.js';
import {listAllRoles} from '../roles/queries.js';
import {holdsRole} from '../roles/roleRules.js';
import {inviteRoutes} from './inviteRoutes.js';
import {assertHasJoined, assertHoldsRoleId} from './memberRules.js';
import {
  buildMemberSearchCondition,
  MEMBERS_BY_STATUS,
  MEMBERSHIP_COLLECTIONS,
  membershipTable,
} from './queries.js';
import {
  assignableRolesSchema,
  memberListQuerySchema,
  memberSchema,
  memberUpdateSchema,
} from './schemas.js';

const listMembersRoute = defineRoute({
  operationId: 'listMembers',
  summary: 'List members and invites',
  method: 'get',
  path: '/members',
  access: 'members:view',
  query: memberListQuerySchema,
  response: createPageSchema(memberSchema),
  handler({transaction, query: {limit, cursor, search, ...filters}}) {
    const conditions = buildFilterConditions(membershipTable, filters);
    if (search) {
      conditions.push(buildMemberSearchCondition(search));
    }
    return listRecords(transaction, membershipTable, {
      limit,
      cursor,
      order: MEMBERS_BY_STATUS,
      conditions,
    });
  },
});

const listAssignableRolesRoute = defineRoute({
  operationId: 'listAssignableRoles',
  summary: "List the roles that grant no more than the caller's",
  method: 'get',
  path: '/members/assignable-roles',
  access: 'members:view',
  response: assignableRolesSchema,
  async handler({transaction, member}) {
    const roles = await listAllRoles(transaction);
    return {
      items: roles
        .filter(role => holdsRole(member, role))
        .map(({id, name, system}) => ({id, name, system})),
    };
  },
});

const getMemberRoute = defineRoute({
  operationId: 'getMember',
  summary: 'Get a member or an invite',
  method: 'get',
  path: '/members/{id}',
  access: 'members:view',
  response: memberSchema,
  handler: ({transaction, params}) => getRecord(transaction, membershipTable, params.id),
});

const updateMemberRoute = defineRoute({
  operationId: 'updateMember',
  summary: "Change a member's role, or deactivate or reactivate them",
  method: 'patch',
  path: '/members/{id}',
  access: 'members:edit',
  body: memberUpdateSchema,
  response: memberSchema,
  changes: MEMBERSHIP_COLLECTIONS,
  allowsExpiredPlan: true,
  // The database's trigger enforces the seat limit and the last admin.
  async handler({transaction, member, params, body, dependencies}) {
    if (body.roleId || body.status !== 'deactivated') {
      assertPlanAllowsWrites(member);
    }
    const membership = await lockRecord(transaction, membershipTable, params.id);
    await assertHoldsRoleId(transaction, membership.roleId);
    if (body.roleId) {
      await assertHoldsRoleId(transaction, body.roleId);
    }
    if (body.status) {
      assertHasJoined(membership);
    }

    transaction.afterCommit(() =>
      dependencies.liveUpdates.disconnectMembership(member.tenantId, membership.id),
    );
    return updateRecord(transaction, membershipTable, membership.id, body);
  },
});

export const routes = [
  listMembersRoute,
  listAssignableRolesRoute,
  getMemberRoute,
  updateMemberRoute,
  ...inviteRoutes,
];
