import sql, {raw} from 'sql-template-tag';

/** For each table that the audit log refers to: a statement with the `id` and `name` of its rows. */
const NAME_SOURCES = {
  accounts: 'select id, name from account_directory',
  employees: 'select id, full_name as name from employee_directory',
  leads: 'select id, name from leads',
  memberships: `
    select id, coalesce((select display_name from users where users.id = user_id), invited_email) as name
    from memberships`,
  projects: 'select id, name from project_directory',
  roles: 'select id, name from roles',
  tickets: 'select id, subject as name from tickets',
};

/** A deleted row keeps the name in its last audit record, for members who may read that. */
function listNames(transaction, tableName, ids) {
  if (tableName === 'users') {
    return transaction.queryRows(sql`
      select user_id as id, display_name as name from member_directory where user_id = any(${ids})`);
  }
  return transaction.queryRows(sql`
    select reference_id as id, coalesce(
      (select name from (${raw(NAME_SOURCES[tableName])}) as names where id = reference_id) collate "default",
      (
        with subject_records as materialized (select * from audit_records where subject_id = reference_id)
        select coalesce(record_name, old_values ->> 'invited_email') from subject_records
        where table_name = ${tableName} and action = 'delete'
        order by id desc limit 1
      )
    ) as name
    from unnest(${ids}::uuid[]) as reference_id`);
}

/**
 * Reads the names of `references` with one statement for each table.
 * @param {{tableName: string, id: string}[]} references
 * @returns {Promise<(reference: {tableName: string, id: string}) => string | undefined>}
 */
export async function loadNameLookup(transaction, references) {
  const tableNames = [...new Set(references.map(reference => reference.tableName))];
  const entryLists = await Promise.all(
    tableNames.map(async tableName => {
      const ids = new Set(
        references.filter(reference => reference.tableName === tableName).map(({id}) => id),
      );
      const rows = await listNames(transaction, tableName, [...ids]);
      return rows.map(({id, name}) => [`${tableName}:${id}`, name]);
    }),
  );
  const names = new Map(entryLists.flat());
  return ({tableName, id}) => names.get(`${tableName}:${id}`) ?? undefined;
}
