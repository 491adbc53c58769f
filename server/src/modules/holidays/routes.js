import {listRecords} from '../../database/listRecords.js';
import {deleteRecord, insertRecord, updateRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {buildHolidayConditions, HOLIDAYS_BY_DATE, holidayTable} from './queries.js';
import {
  holidayCreateSchema,
  holidayListQuerySchema,
  holidaySchema,
  holidayUpdateSchema,
} from './schemas.js';

// Absences are derived from the working days.
const HOLIDAY_COLLECTIONS = ['holidays', 'attendance'];

const listHolidaysRoute = defineRoute({
  operationId: 'listHolidays',
  summary: 'List holidays by date',
  method: 'get',
  path: '/holidays',
  access: 'member',
  query: holidayListQuerySchema,
  response: createPageSchema(holidaySchema),
  handler: ({transaction, query: {limit, cursor, ...filters}}) =>
    listRecords(transaction, holidayTable, {
      limit,
      cursor,
      order: HOLIDAYS_BY_DATE,
      conditions: buildHolidayConditions(filters),
    }),
});

const createHolidayRoute = defineRoute({
  operationId: 'createHoliday',
  summary: 'Add a holiday',
  method: 'post',
  path: '/holidays',
  access: 'tenant:edit',
  body: holidayCreateSchema,
  response: holidaySchema,
  status: 201,
  changes: HOLIDAY_COLLECTIONS,
  handler: ({transaction, body}) => insertRecord(transaction, holidayTable, body),
});

const updateHolidayRoute = defineRoute({
  operationId: 'updateHoliday',
  summary: 'Change a holiday',
  method: 'patch',
  path: '/holidays/{id}',
  access: 'tenant:edit',
  body: holidayUpdateSchema,
  response: holidaySchema,
  changes: HOLIDAY_COLLECTIONS,
  handler: ({transaction, params, body}) =>
    updateRecord(transaction, holidayTable, params.id, body),
});

const deleteHolidayRoute = defineRoute({
  operationId: 'deleteHoliday',
  summary: 'Delete a holiday',
  method: 'delete',
  path: '/holidays/{id}',
  access: 'tenant:edit',
  changes: HOLIDAY_COLLECTIONS,
  handler: ({transaction, params}) => deleteRecord(transaction, holidayTable, params.id),
});

export const routes = [
  listHolidaysRoute,
  createHolidayRoute,
  updateHolidayRoute,
  deleteHolidayRoute,
];
