import sql from 'sql-template-tag';
import {hasPermission} from '../../permissions.js';
import {INBOX_SOURCES, retentionStart} from './sources.js';

async function listItems(transaction) {
  const itemLists = await Promise.all(
    Object.entries(INBOX_SOURCES)
      .filter(([, source]) => hasPermission(transaction.member, source.permission))
      .map(async ([kind, source]) => {
        const rows = await source.listRows(transaction);
        return rows.map(({version, ...row}) => ({
          key: `${kind}:${row.recordId ?? 'summary'}:${version}`,
          kind,
          ...row,
        }));
      }),
  );
  return itemLists.flat();
}

export async function getInbox(transaction) {
  const [items, marks] = await Promise.all([
    listItems(transaction),
    transaction.queryRows(sql`select item_key as key from inbox_read_marks`),
  ]);
  const readKeys = new Set(marks.map(mark => mark.key));
  return {
    items: items.map(item => ({...item, isRead: readKeys.has(item.key)})),
    unreadCount: items.filter(item => !readKeys.has(item.key)).length,
  };
}

export async function markItemsRead(transaction, keys) {
  const currentKeys = (await listItems(transaction)).map(item => item.key);
  const readKeys = currentKeys.filter(key => keys.includes(key));
  await transaction.execute(sql`
      insert into inbox_read_marks (item_key) select unnest(${readKeys}::text[]) on conflict do nothing`);
  // Row-level security limits both deletes to the caller's rows.
  await transaction.execute(sql`
      delete from inbox_read_marks where created_at < ${retentionStart} and item_key <> all(${currentKeys})`);
  await transaction.execute(sql`delete from inbox_events where at < ${retentionStart}`);
}
