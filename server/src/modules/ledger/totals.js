import Big from 'big.js';
import {endOfMonth} from 'date-fns/endOfMonth';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {subMonths} from 'date-fns/subMonths';
import sql from 'sql-template-tag';
import {selectLabelSpelling} from '../../database/labels.js';
import {buildListCondition} from '../../database/listRecords.js';
import {formatAmount} from '../../money.js';
import {buildLedgerConditions, ledgerTable} from './queries.js';

const DASHBOARD_MONTH_COUNT = 6;

/** The FROM and WHERE clauses of the entries that GET /ledger lists for the same filters. */
async function buildEntrySource(transaction, {search, ...filters}) {
  const conditions = buildLedgerConditions(filters);
  return sql`from ledger_entries where ${await buildListCondition(transaction, ledgerTable, {conditions, search})}`;
}

function sumField(rows, field) {
  return rows.reduce((sum, row) => sum.plus(row[field]), new Big(0));
}

function presentTotals({income, expense}, tenant) {
  return {
    income: formatAmount(income, tenant),
    expense: formatAmount(expense, tenant),
    net: formatAmount(new Big(income).minus(expense), tenant),
  };
}

/** `month` has the form "YYYY-MM". */
function getMonthRange(month) {
  return {from: `${month}-01`, to: format(endOfMonth(parseISO(month)), 'yyyy-MM-dd')};
}

function presentMonthTotal(row, tenant) {
  return {month: row.month, ...getMonthRange(row.month), ...presentTotals(row, tenant)};
}

export async function getBalances(transaction, filters) {
  const {member} = transaction;
  const items = await transaction.queryRows(sql`
    select ${selectLabelSpelling(member, ledgerTable, 'account', sql`accounts.key`)} as account, balance
    from (
      select account_key as key, sum(case kind when 'income' then amount else -amount end) as balance
      ${await buildEntrySource(transaction, filters)}
      group by key
    ) as accounts
    order by key collate "und-x-icu"`);
  return {items, total: formatAmount(sumField(items, 'balance'), member.tenant)};
}

export async function getCategoryTotals(transaction, filters) {
  const {member} = transaction;
  const items = await transaction.queryRows(sql`
    select kind, ${selectLabelSpelling(member, ledgerTable, 'category', sql`categories.key`)} as category, total
    from (
      select category_key as key, kind, sum(amount) as total
      ${await buildEntrySource(transaction, filters)}
      group by key, kind
    ) as categories
    order by total desc, key`);
  return {items};
}

/** Lists the months that have an entry, oldest first. */
export async function getMonthlyTotals(transaction, filters) {
  const {tenant} = transaction.member;
  // Summing by day first formats one month for each day, not for each entry.
  const rows = await transaction.queryRows(sql`
    select to_char(date::timestamp, 'YYYY-MM') as month,
      coalesce(sum(income), 0) as income, coalesce(sum(expense), 0) as expense
    from (
      select date,
        sum(amount) filter (where kind = 'income') as income,
        sum(amount) filter (where kind = 'expense') as expense
      ${await buildEntrySource(transaction, filters)}
      group by date
    ) as days
    group by month
    order by month`);
  return {
    items: rows.map(row => presentMonthTotal(row, tenant)),
    ...presentTotals(
      {income: sumField(rows, 'income'), expense: sumField(rows, 'expense')},
      tenant,
    ),
  };
}

/** The totals of the tenant's current month and the five before it, oldest first. */
export async function summarizeLedger(transaction) {
  const {tenant} = transaction.member;
  const months = Array.from({length: DASHBOARD_MONTH_COUNT}, (_, monthsAgo) =>
    format(subMonths(parseISO(tenant.today), monthsAgo), 'yyyy-MM'),
  ).reverse();
  const {items} = await getMonthlyTotals(transaction, {
    from: getMonthRange(months[0]).from,
    to: getMonthRange(months.at(-1)).to,
  });
  return {
    months: months.map(
      month =>
        items.find(item => item.month === month) ??
        presentMonthTotal({month, income: 0, expense: 0}, tenant),
    ),
  };
}
