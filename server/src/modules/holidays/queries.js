import sql from 'sql-template-tag';
import {selectFields} from '../../database/records.js';
import {buildUnindexedSearchCondition} from '../../database/search.js';

export const holidayTable = {
  name: 'holidays',
  module: 'tenant',
  columns: selectFields('holidays', ['id', 'tenantId', 'date', 'name', 'createdAt', 'updatedAt']),
};

export const HOLIDAYS_BY_DATE = {
  columns: ['date'],
  direction: 'asc',
  getCursorValues: holiday => [holiday.date],
};

export function buildHolidayConditions({from = '-infinity', to = 'infinity', search = ''}) {
  return [
    sql`holidays.date between ${from} and ${to}`,
    buildUnindexedSearchCondition(sql`app.build_search_text(holidays.name)`, search),
  ];
}
