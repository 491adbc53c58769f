import sql from 'sql-template-tag';
import {buildFilterConditions, listRecords} from '../../database/listRecords.js';
import {deleteRecord, getRecord, updateRecord} from '../../database/records.js';
import {buildUnindexedSearchCondition} from '../../database/search.js';
import {ConflictError} from '../../errors.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createListQuerySchema, createPageSchema} from '../../http/schemas.js';
import {
  countEmployeesWithoutSalary,
  countPendingUnpaidLeave,
  getDraftRun,
  getNextPeriod,
  LATEST_RUN_FIRST,
  lockDraftRun,
  OMISSIONS_BY_NAME,
  omissionTable,
  refreshPayslipNames,
  runTable,
} from './queries.js';
import {
  nextPeriodSchema,
  omissionSchema,
  runChecksSchema,
  runCreateSchema,
  runListQuerySchema,
  runSchema,
} from './schemas.js';
import {createDraftRun, listOutdatedEmployees, recalculateDraftRun} from './writeDraftRun.js';

const MAX_NAMED_EMPLOYEE_COUNT = 20;

async function summarizeOutdatedEmployees(transaction, run) {
  const employees = await listOutdatedEmployees(transaction, run);
  return {
    outdatedCount: employees.length,
    outdatedEmployees: employees.slice(0, MAX_NAMED_EMPLOYEE_COUNT),
  };
}

const listPayrollRunsRoute = defineRoute({
  operationId: 'listPayrollRuns',
  summary: 'List payroll runs, latest period first. Scope "own" gets none',
  method: 'get',
  path: '/payroll',
  access: 'payroll:view',
  query: runListQuerySchema,
  response: createPageSchema(runSchema),
  handler: ({transaction, query: {limit, cursor, ...filters}}) =>
    listRecords(transaction, runTable, {
      limit,
      cursor,
      order: LATEST_RUN_FIRST,
      conditions: buildFilterConditions(runTable, filters),
    }),
});

const getNextPayrollPeriodRoute = defineRoute({
  operationId: 'getNextPayrollPeriod',
  summary: 'Propose the period of the next run',
  method: 'get',
  path: '/payroll/next-period',
  access: 'payroll:create',
  response: nextPeriodSchema,
  handler: ({transaction}) => getNextPeriod(transaction),
});

const getPayrollRunRoute = defineRoute({
  operationId: 'getPayrollRun',
  summary: 'Get a payroll run',
  method: 'get',
  path: '/payroll/{id}',
  access: 'payroll:view',
  response: runSchema,
  handler: ({transaction, params}) => getRecord(transaction, runTable, params.id),
});

const listPayrollOmissionsRoute = defineRoute({
  operationId: 'listPayrollOmissions',
  summary: 'List the employees that a run leaves out, with the reason',
  method: 'get',
  path: '/payroll/{id}/left-out',
  access: 'payroll:view',
  query: createListQuerySchema(),
  response: createPageSchema(omissionSchema),
  async handler({transaction, params, query: {limit, cursor, search}}) {
    const run = await getRecord(transaction, runTable, params.id);
    const conditions = [
      sql`run_id = ${run.id}`,
      search && buildUnindexedSearchCondition(sql`app.build_search_text(employee_name)`, search),
    ].filter(Boolean);
    return listRecords(transaction, omissionTable, {
      limit,
      cursor,
      order: OMISSIONS_BY_NAME,
      conditions,
    });
  },
});

const getPayrollRunChecksRoute = defineRoute({
  operationId: 'getPayrollRunChecks',
  summary: 'Report what needs attention before a draft is finalised',
  method: 'get',
  path: '/payroll/{id}/checks',
  access: 'payroll:view',
  response: runChecksSchema,
  async handler({transaction, params}) {
    const run = await getDraftRun(transaction, params.id);
    return {
      ...(await summarizeOutdatedEmployees(transaction, run)),
      noSalaryCount: await countEmployeesWithoutSalary(transaction, run),
      pendingUnpaidLeaveCount: await countPendingUnpaidLeave(transaction, run),
    };
  },
});

const createPayrollRunRoute = defineRoute({
  operationId: 'createPayrollRun',
  summary: 'Create a draft run with a payslip for everyone employed during the period',
  method: 'post',
  path: '/payroll',
  access: 'payroll:create',
  body: runCreateSchema,
  response: runSchema,
  status: 201,
  changes: ['payroll', 'payslips'],
  handler: ({transaction, body}) => createDraftRun(transaction, body),
});

const recalculatePayrollRunRoute = defineRoute({
  operationId: 'recalculatePayrollRun',
  summary: "Update a draft from today's employees, salaries and leave, keeping manual edits",
  method: 'post',
  path: '/payroll/{id}/recalculate',
  access: 'payroll:edit',
  response: runSchema,
  changes: ['payroll', 'payslips'],
  handler: async ({transaction, params}) =>
    recalculateDraftRun(transaction, await lockDraftRun(transaction, params.id)),
});

const finalisePayrollRunRoute = defineRoute({
  operationId: 'finalisePayrollRun',
  summary:
    'Finalise an up-to-date draft, which shows employees their payslips and cannot be undone',
  method: 'post',
  path: '/payroll/{id}/finalise',
  access: 'payroll:approve',
  response: runSchema,
  changes: ['payroll', 'payslips', 'leave'],
  async handler({transaction, member, params, now}) {
    const run = await lockDraftRun(transaction, params.id);
    const outdated = await summarizeOutdatedEmployees(transaction, run);
    if (outdated.outdatedCount > 0) {
      throw new ConflictError(
        'payroll_outdated',
        `leave, pay or working days of ${outdated.outdatedCount} employees changed since run ${run.id} was calculated`,
        outdated,
      );
    }
    await refreshPayslipNames(transaction, run.id);
    return updateRecord(transaction, runTable, run.id, {
      status: 'finalised',
      finalisedAt: now,
      finalisedBy: member.userId,
    });
  },
});

const deletePayrollRunRoute = defineRoute({
  operationId: 'deletePayrollRun',
  summary: 'Delete a draft with its payslips',
  method: 'delete',
  path: '/payroll/{id}',
  access: 'payroll:delete',
  changes: ['payroll', 'payslips'],
  async handler({transaction, params}) {
    await lockDraftRun(transaction, params.id);
    await deleteRecord(transaction, runTable, params.id);
  },
});

export const routes = [
  listPayrollRunsRoute,
  getNextPayrollPeriodRoute,
  getPayrollRunRoute,
  listPayrollOmissionsRoute,
  getPayrollRunChecksRoute,
  createPayrollRunRoute,
  recalculatePayrollRunRoute,
  finalisePayrollRunRoute,
  deletePayrollRunRoute,
];
