import {getRecord, updateRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {parseAmount} from '../../money.js';
import {lockDraftRun, updateTotalNet} from '../payroll/queries.js';
import {getTenant} from '../tenants/queries.js';
import {calculatePayslip} from './calculatePayslip.js';
import {getRecurringAmounts, listPayslips, payslipTable} from './queries.js';
import {payslipListQuerySchema, payslipSchema, payslipUpdateSchema} from './schemas.js';

const EDIT_FLAGS = {allowances: 'isAllowancesEdited', deductions: 'isDeductionsEdited'};

const getPayslips = defineRoute({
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

const getPayslip = defineRoute({
  operationId: 'getPayslip',
  summary: 'Get a payslip',
  method: 'get',
  path: '/payslips/{id}',
  access: 'payroll:view',
  response: payslipSchema,
  handler: ({transaction, params}) => getRecord(transaction, payslipTable, params.id),
});

const downloadPayslip = defineRoute({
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

const updatePayslip = defineRoute({
  operationId: 'updatePayslip',
  summary: "Change a draft payslip's allowances or deductions",
  method: 'patch',
  path: '/payslips/{id}',
  access: 'payroll:edit',
  body: payslipUpdateSchema,
  response: payslipSchema,
  changes: ['payslips', 'payroll'],
  async handler({transaction, member, params, body}) {
    const {runId} = await getRecord(transaction, payslipTable, params.id);
    await lockDraftRun(transaction, runId);
    // Read again: the payslip may have changed while this request waited for the lock.
    const payslip = await getRecord(transaction, payslipTable, params.id);
    const recurringAmounts = await getRecurringAmounts(transaction, payslip.employeeId);

    const edits = {};
    for (const [field, amount] of Object.entries(body)) {
      edits[field] = parseAmount(field, amount, member.tenant) ?? recurringAmounts[field];
      edits[EDIT_FLAGS[field]] = amount !== null;
    }
    const updatedPayslip = await updateRecord(transaction, payslipTable, payslip.id, {
      ...edits,
      ...calculatePayslip({...payslip, ...edits}, member.tenant),
    });
    await updateTotalNet(transaction, runId);
    return updatedPayslip;
  },
});

export const routes = [getPayslips, getPayslip, downloadPayslip, updatePayslip];
