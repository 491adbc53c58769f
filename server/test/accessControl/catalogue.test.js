import {describe, expect, test} from 'vitest';
import {queryAsOwner} from '../support/server.js';

// The restricted role has no privilege on these.
const OWNER_ONLY_TABLES = ['migrations', 'sessions', 'socket_io_attachments'];
const TENANT_CONTEXT_PATTERN = 'app\\.get_(permitted_)?tenant_id\\(';

const RELATIONS = `
  select pg_class.oid, relname as name, relkind, relrowsecurity, relforcerowsecurity, reloptions
  from pg_class
  where relnamespace in ('public'::regnamespace, 'app'::regnamespace)`;
const DEFINER_FUNCTIONS = `
  select proname as name, pg_get_functiondef(oid) as definition, proconfig, prorettype,
    has_function_privilege('firmstead_app', oid, 'execute') as is_executable
  from pg_proc
  where prosecdef and pronamespace in ('public'::regnamespace, 'app'::regnamespace)`;

async function listNames(source, condition, values) {
  const rows = await queryAsOwner(
    `select name from (${source}) as source where ${condition} order by name`,
    values,
  );
  return rows.map(row => row.name);
}

describe('tables', () => {
  test('have forced row-level security', async () => {
    const names = await listNames(
      RELATIONS,
      `relkind in ('r', 'p', 'm', 'f') and not (relrowsecurity and relforcerowsecurity)`,
    );

    expect(names).toEqual(OWNER_ONLY_TABLES);
  });

  test('without it are closed to the restricted role', async () => {
    const names = await listNames(
      RELATIONS,
      `name = any ($1) and has_any_column_privilege('firmstead_app', oid, 'select, insert, update')`,
      [OWNER_ONLY_TABLES],
    );

    expect(names).toEqual([]);
  });

  test('have tenant_id in every foreign key to a tenant table', async () => {
    const names = await listNames(
      `select conname as name, confrelid, pg_get_constraintdef(oid) as definition
       from pg_constraint where contype = 'f'`,
      `definition not like 'FOREIGN KEY (tenant_id, %'
       and exists (select from pg_attribute where attrelid = confrelid and attname = 'tenant_id')`,
    );

    expect(names).toEqual([]);
  });

  test('have no restrictive policy and none for every role', async () => {
    const names = await listNames(
      `select tablename || '.' || policyname as name, permissive, roles from pg_policies`,
      `permissive <> 'PERMISSIVE' or 'public' = any (roles)`,
    );

    expect(names).toEqual([]);
  });
});

describe("code that runs with the owner's rights", () => {
  test('filters by the active tenant in each view', async () => {
    const names = await listNames(
      RELATIONS,
      `relkind = 'v' and coalesce(reloptions::text, '') !~ 'security_invoker=(true|on)'
       and pg_get_viewdef(oid) !~ $1`,
      [TENANT_CONTEXT_PATTERN],
    );

    expect(names).toEqual([]);
  });

  test('cannot be written through a view', async () => {
    const names = await listNames(
      RELATIONS,
      `relkind = 'v' and has_table_privilege('firmstead_app', oid, 'insert, update, delete')`,
    );

    expect(names).toEqual([]);
  });

  test('reads the active tenant in each function that the restricted role can call', async () => {
    const names = await listNames(
      DEFINER_FUNCTIONS,
      `is_executable and prorettype <> 'trigger'::regtype and definition !~ $1`,
      [TENANT_CONTEXT_PATTERN],
    );

    // The first establishes the active tenant. The other reads the caller's own user.
    expect(names).toEqual(['begin_request', 'get_verified_user_email']);
  });

  test('fixes search_path in each function', async () => {
    const names = await listNames(
      DEFINER_FUNCTIONS,
      `coalesce(proconfig::text, '') not like '%search_path=%pg_temp%'`,
    );

    expect(names).toEqual([]);
  });
});

test('the restricted role cannot log in or bypass row-level security', async () => {
  expect(
    await queryAsOwner(
      `select rolcanlogin, rolsuper, rolbypassrls from pg_roles where rolname = 'firmstead_app'`,
    ),
  ).toEqual([{rolcanlogin: false, rolsuper: false, rolbypassrls: false}]);
});
