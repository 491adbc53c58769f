import sql, {join, raw} from 'sql-template-tag';

const SETUP_TABLE_NAMES = ['tasks', 'tickets'];

export async function listPopulatedTables(transaction) {
  const checks = SETUP_TABLE_NAMES.map(
    name =>
      sql`select ${name} as name where exists (select from ${raw(name)} where tenant_id = ${transaction.member.tenantId})`,
  );
  const rows = await transaction.queryRows(join(checks, ' union all '));
  return rows.map(row => row.name);
}
