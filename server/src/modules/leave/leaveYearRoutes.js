import {z} from 'zod';
import {defineRoute} from '../../http/defineRoute.js';
import {leaveYearCreateSchema, leaveYearPreviewSchema, leaveYearSchema} from './balanceSchemas.js';
import {listLeaveYears, previewYear, startYear} from './leaveYears.js';

const listLeaveYearsRoute = defineRoute({
  operationId: 'listLeaveYears',
  summary: 'List the leave years that have been started, latest first',
  method: 'get',
  path: '/leave/years',
  access: 'leave:view',
  response: z.object({items: z.array(leaveYearSchema)}),
  handler: async ({transaction}) => ({items: await listLeaveYears(transaction)}),
});

const previewLeaveYearRoute = defineRoute({
  operationId: 'previewLeaveYear',
  summary: 'Show what starting a leave year would do to each balance. Needs scope "all"',
  method: 'post',
  path: '/leave/years/preview',
  access: 'leave:approve',
  body: leaveYearCreateSchema,
  response: leaveYearPreviewSchema,
  changes: [],
  handler: ({transaction, body}) => previewYear(transaction, body),
});

const startLeaveYearRoute = defineRoute({
  operationId: 'startLeaveYear',
  summary: 'Start a leave year for everyone, once. Needs scope "all"',
  method: 'post',
  path: '/leave/years',
  access: 'leave:approve',
  body: leaveYearCreateSchema,
  response: leaveYearSchema,
  status: 201,
  changes: ['leave', 'employees'],
  handler: ({transaction, body}) => startYear(transaction, body),
});

export const leaveYearRoutes = [listLeaveYearsRoute, previewLeaveYearRoute, startLeaveYearRoute];
