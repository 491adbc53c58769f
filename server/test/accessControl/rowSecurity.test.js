import {describe, expect, test} from 'vitest';
import {readBody} from '../../dev/scriptedServer.js';
import {beginMemberRequest} from '../../src/database/beginRequest.js';
import {runTransaction} from '../../src/database/transaction.js';
import {PERMISSION_MODULES} from '../../src/permissions.js';
import {startDemoServer} from '../support/demoServer.js';

// Names, settings and the dates that leave rules need, which every member may read.
const MEMBER_RELATIONS = [
  'custom_fields',
  'employee_directory',
  'finalised_payroll_periods',
  'holidays',
  'member_directory',
  'tenants',
];

const server = await startDemoServer();
const {pool} = server.dependencies;
const admin = await server.signInAsLogin('admin');
const {rows: relations} = await pool.query(`
  select relname as name, relkind = 'r' as "isTable",
    array(select attname::text from pg_attribute where attrelid = pg_class.oid) as columns
  from pg_class
  where relnamespace = 'public'::regnamespace and relkind in ('r', 'v')
    and has_any_column_privilege('firmstead_app', oid, 'select')
  order by relname`);

function signInAsNewUser(name) {
  return server.signInAs({subject: name, email: `${name}@example.com`, name});
}

async function createDemoMember(name, grants) {
  const role = await readBody(admin.post('/roles', {name, ...grants}));
  await readBody(admin.post('/invites', {email: `${name}@example.com`, roleId: role.id}));
  return (await signInAsNewUser(name)).selectTenant(admin.tenantId);
}

/** Runs a statement as the restricted role and rolls it back. Without `client` there is no request context. */
function queryRestricted(client, text, values) {
  return runTransaction(pool, async transaction => {
    if (client) {
      await beginMemberRequest(transaction, client, client.tenantId, new Date());
    } else {
      await transaction.execute({text: 'set local role firmstead_app'});
    }
    await transaction.execute({text: 'savepoint probe'});
    try {
      return await transaction.queryRows({text, values});
    } finally {
      await transaction.execute({text: 'rollback to probe'});
    }
  });
}

async function listNonEmptyRelations(client) {
  const names = [];
  for (const {name} of relations) {
    if ((await queryRestricted(client, `select from ${name}`)).length > 0) {
      names.push(name);
    }
  }
  return names;
}

function excludeMemberRelations(names) {
  return names.filter(name => !MEMBER_RELATIONS.includes(name));
}

describe('SQL without a WHERE clause, as the restricted role', () => {
  test('returns nothing outside a request', async () => {
    expect(await listNonEmptyRelations(null)).toEqual([]);
  });

  test("returns the demo tenant's rows to its admin", async () => {
    expect(await listNonEmptyRelations(admin)).toEqual(
      expect.arrayContaining(['employees', 'memberships', 'tasks', 'tickets', 'ticket_comments']),
    );
  });

  describe("in the demo admin's second, empty tenant", async () => {
    const tenant = await readBody(
      admin.post('/tenants', {name: 'Empty Ltd', currency: 'USD', timeZone: 'UTC'}),
    );
    const otherAdmin = admin.selectTenant(tenant.id);

    test.each(relations)("returns no other tenant's row of $name", async ({name, columns}) => {
      const rows = await queryRestricted(otherAdmin, `select to_json(${name}) as row from ${name}`);

      // A relation without tenant_id may hold only the tenant or the user themselves.
      const ownerIds = rows.map(({row}) =>
        columns.includes('tenant_id') ? row.tenant_id : row.id,
      );
      expect(ownerIds.filter(id => id !== tenant.id && id !== admin.userId)).toEqual([]);
    });

    test("counts no other tenant's seats", async () => {
      expect(
        await queryRestricted(otherAdmin, 'select app.count_used_seats($1) as count', [
          admin.tenantId,
        ]),
      ).toEqual([{count: 0}]);
    });
  });

  test('returns only names and settings to a member without permissions', async () => {
    const member = await createDemoMember('unprivileged', {permissions: {}});

    expect(excludeMemberRelations(await listNonEmptyRelations(member))).toEqual([]);
  });

  test('adds only the names of customers and projects for a member with scope "own" who owns nothing', async () => {
    const moduleNames = Object.keys(PERMISSION_MODULES).filter(name =>
      PERMISSION_MODULES[name].scopes.includes('own'),
    );
    const member = await createDemoMember('scoped', {
      permissions: Object.fromEntries(moduleNames.map(name => [name, ['view']])),
      scopes: Object.fromEntries(moduleNames.map(name => [name, 'own'])),
    });

    expect(excludeMemberRelations(await listNonEmptyRelations(member))).toEqual([
      'account_directory',
      'project_directory',
    ]);
  });

  // An asset's history names its earlier holders to the present one.
  test.each(
    relations.filter(
      ({name, columns}) => columns.includes('employee_id') && name !== 'asset_events',
    ),
  )("returns no colleague's row of $name to an employee", async ({name}) => {
    const employee = await server.signInAsLogin('employee');

    const rows = await queryRestricted(employee, `select employee_id as id from ${name}`);

    expect(rows.filter(({id}) => id !== null && id !== employee.employeeId)).toEqual([]);
  });

  describe('for a member who may only view', async () => {
    const moduleNames = Object.keys(PERMISSION_MODULES);
    const viewer = await createDemoMember('viewer', {
      permissions: Object.fromEntries(moduleNames.map(name => [name, ['view']])),
      scopes: Object.fromEntries(moduleNames.map(name => [name, 'all'])),
    });

    function listChangedRows(statement) {
      return queryRestricted(viewer, `${statement} returning 1`).catch(error => {
        expect(error.code).toBe('permission_denied');
        return [];
      });
    }

    test.each(relations.filter(({isTable}) => isTable))(
      'changes no row of $name',
      async ({name, columns}) => {
        const column = ['updated_at', 'tenant_id', 'id'].find(item => columns.includes(item));

        expect([
          await listChangedRows(`update ${name} set ${column} = ${column}`),
          await listChangedRows(`delete from ${name}`),
        ]).toEqual([[], []]);
      },
    );
  });
});
