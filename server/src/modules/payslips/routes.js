import {getRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {getTenant} from '../tenants/queries.js';
import {listPayslips, payslipTable} from './queries.js';
import {payslipListQuerySchema, payslipSchema, payslipUpdateSchema} from './schemas.js';
import {updatePayslip} from './writePayslip.js';

const listPayslipsRoute = defineRoute({
  operationId: 'listPayslips',
  summary:
    'List payslips: by name within a run, else latest period first. Scope "own" gets finalised ones only',
  method: 'get',
  path: '/payslips',
  access: 'payroll:view',
  query: payslipListQuerySchema,
  response: createPageSchema(payslipSchema),
  handler: ({transaction, query}) => listPayslips(transaction, query),
});

const getPayslipRoute = defineRoute({
  operationId: 'getPayslip',
  summary: 'Get a payslip',
  method: 'get',
  path: '/payslips/{id}',
  access: 'payroll:view',
  response: payslipSchema,
  handler: ({transaction, params}) => getRecord(transaction, payslipTable, params.id),
});

const downloadPayslipRoute = defineRoute({
  operationId: 'downloadPayslip',
  summary: 'Download a payslip as a PDF',
  method: 'get',
  path: '/payslips/{id}/pdf',
  access: 'payroll:view',
  download: ['application/pdf'],
  async handler({transaction, member, params}) {
    const payslip = await getRecord(transaction, payslipTable, params.id);
    const tenant = await getTenant(transaction, member.tenantId);
    const name = payslip.employeeName.replace(/[^\p{L}\p{M}\p{N}]+/gu, '-');
    // Loaded on first use, because pdfkit slows start-up and holds memory.
    const {renderPayslipPdf} = await import('./renderPayslipPdf.js');
    return {
      fileName: `payslip-${payslip.periodEnd}-${name}.pdf`,
      contentType: 'application/pdf',
      stream: renderPayslipPdf(payslip, tenant),
    };
  },
});

const updatePayslipRoute = defineRoute({
  operationId: 'updatePayslip',
  summary: "Change a draft payslip's allowances or deductions",
  method: 'patch',
  path: '/payslips/{id}',
  access: 'payroll:edit',
  body: payslipUpdateSchema,
  response: payslipSchema,
  changes: ['payslips', 'payroll'],
  handler: ({transaction, params, body}) => updatePayslip(transaction, params.id, body),
});

export const routes = [
  listPayslipsRoute,
  getPayslipRoute,
  downloadPayslipRoute,
  updatePayslipRoute,
];
