import {listRecords} from '../../database/listRecords.js';
import {
  deleteRecord,
  getRecord,
  insertRecord,
  lockRecord,
  updateRecord,
} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {PERMISSION_MODULES} from '../../permissions.js';
import {normalizeGrants} from './normalizeGrants.js';
import {buildRoleSearchCondition, presentRole, ROLES_BY_NAME, roleTable} from './queries.js';
import {assertHoldsRole, assertRoleIsEditable} from './roleRules.js';
import {
  roleCreateSchema,
  roleListQuerySchema,
  roleOptionsSchema,
  roleSchema,
  roleUpdateSchema,
} from './schemas.js';
import {ROLE_TEMPLATES} from './templates.js';

const listRolesRoute = defineRoute({
  operationId: 'listRoles',
  summary: 'List roles by name',
  method: 'get',
  path: '/roles',
  access: 'roles:view',
  query: roleListQuerySchema,
  response: createPageSchema(roleSchema),
  async handler({transaction, query: {search, ...paging}}) {
    const conditions = search ? [buildRoleSearchCondition(search)] : [];
    const page = await listRecords(transaction, roleTable, {
      ...paging,
      order: ROLES_BY_NAME,
      conditions,
    });
    return {...page, items: page.items.map(presentRole)};
  },
});

const getRoleOptionsRoute = defineRoute({
  operationId: 'getRoleOptions',
  summary: 'Get the actions and scopes of each module, and the role templates',
  method: 'get',
  path: '/roles/options',
  access: 'roles:view',
  response: roleOptionsSchema,
  handler: () => ({
    modules: Object.entries(PERMISSION_MODULES).map(([name, module]) => ({name, ...module})),
    templates: ROLE_TEMPLATES,
  }),
});

const getRoleRoute = defineRoute({
  operationId: 'getRole',
  summary: 'Get a role',
  method: 'get',
  path: '/roles/{id}',
  access: 'roles:view',
  response: roleSchema,
  handler: async ({transaction, params}) =>
    presentRole(await getRecord(transaction, roleTable, params.id)),
});

const createRoleRoute = defineRoute({
  operationId: 'createRole',
  summary: 'Create a role that grants no more than the caller holds',
  method: 'post',
  path: '/roles',
  access: 'roles:create',
  body: roleCreateSchema,
  response: roleSchema,
  status: 201,
  changes: ['roles', 'members'],
  handler({transaction, member, body}) {
    const role = {...body, ...normalizeGrants(body.permissions, body.scopes)};
    assertHoldsRole(member, role);
    return insertRecord(transaction, roleTable, role);
  },
});

const updateRoleRoute = defineRoute({
  operationId: 'updateRole',
  summary: 'Change a role, with effect from the next request of its members',
  method: 'patch',
  path: '/roles/{id}',
  access: 'roles:edit',
  body: roleUpdateSchema,
  response: roleSchema,
  changes: ['roles', 'members'],
  async handler({transaction, member, params, body, dependencies}) {
    const role = await lockRecord(transaction, roleTable, params.id);
    assertRoleIsEditable(role);
    assertHoldsRole(member, role);
    const grants = normalizeGrants(body.permissions ?? role.permissions, {
      ...role.scopes,
      ...body.scopes,
    });
    assertHoldsRole(member, {...role, ...grants});

    transaction.afterCommit(() =>
      dependencies.liveUpdates.disconnectRole(member.tenantId, role.id),
    );
    return updateRecord(transaction, roleTable, role.id, {name: body.name, ...grants});
  },
});

const deleteRoleRoute = defineRoute({
  operationId: 'deleteRole',
  summary: 'Delete a role that no member or invite holds',
  method: 'delete',
  path: '/roles/{id}',
  access: 'roles:delete',
  changes: ['roles', 'members'],
  async handler({transaction, member, params}) {
    const role = await getRecord(transaction, roleTable, params.id);
    assertRoleIsEditable(role);
    assertHoldsRole(member, role);
    await deleteRecord(transaction, roleTable, role.id);
  },
});

export const routes = [
  listRolesRoute,
  getRoleOptionsRoute,
  getRoleRoute,
  createRoleRoute,
  updateRoleRoute,
  deleteRoleRoute,
];
