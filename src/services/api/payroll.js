import {useMemo} from 'react';
import {compareBy, compareDescendingBy} from '../../utils/comparators';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useOnlineWrite} from './hooks/useOnlineWrite';
import {useRecordQuery} from './hooks/useRecordQuery';
import {useResourceQuery} from './hooks/useResourceQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** The collections from which a draft is calculated. */
const RUN_DEPENDENCIES = ['payroll', 'employees', 'leave', 'holidays', 'tenant'];

const compareByEmployeeName = compareBy(record => record.employeeName);
const compareLatestPeriodFirst = compareDescendingBy(record => record.periodStart);
const getEmployeeName = record => record.employeeName;

const RUNS = defineCollection({
  name: 'payroll',
  getComparator: () => compareLatestPeriodFirst,
  isPersisted: false,
});

const PAYSLIPS = defineCollection({
  name: 'payslips',
  getSearchText: getEmployeeName,
  getComparator: ({runId}) => (runId ? compareByEmployeeName : compareLatestPeriodFirst),
  isPersisted: false,
});

/** @returns {{data?: Schemas['PayrollRun'][]}} */
export function usePayrollRunsQuery() {
  return useListQuery(RUNS);
}

/** @returns {{data?: Schemas['PayrollRun']}} */
export function usePayrollRunQuery(id) {
  return useRecordQuery(RUNS, id);
}

/** @returns {{data?: Schemas['PayrollPeriod']}} */
export function useNextPeriodQuery({isEnabled}) {
  return useResourceQuery({
    path: '/payroll/next-period',
    dependsOn: ['payroll'],
    isPersisted: false,
    isEnabled,
  });
}

/** @returns {{data?: Schemas['PayrollRunChecks']}} Without `data` once `run` is finalised. */
export function useRunChecksQuery(run) {
  const isDraft = run.status === 'draft';
  const query = useResourceQuery({
    path: `/payroll/${run.id}/checks`,
    dependsOn: RUN_DEPENDENCIES,
    isPersisted: false,
    isEnabled: isDraft,
  });
  return {...query, data: isDraft ? query.data : undefined};
}

/**
 * @param {import('./schema').operations['listPayrollOmissions']['parameters']['query']} filters
 * @returns {{data?: Schemas['PayrollOmission'][]}}
 */
export function useOmissionsQuery(runId, filters) {
  const collection = useMemo(
    () =>
      defineCollection({
        name: `payroll/${runId}/left-out`,
        getSearchText: getEmployeeName,
        getComparator: () => compareByEmployeeName,
        dependsOn: ['payroll'],
        isPersisted: false,
      }),
    [runId],
  );
  return useListQuery(collection, filters);
}

/** @returns {{data?: {items: Schemas['LedgerEntry'][]}}} `items` holds the run's expense, if it was recorded. */
export function useRunExpenseQuery(run, {isEnabled}) {
  return useResourceQuery({
    path: '/ledger',
    query: {payrollRunId: run.id},
    dependsOn: ['ledger'],
    isPersisted: false,
    isEnabled,
  });
}

/**
 * @param {import('./schema').operations['listPayslips']['parameters']['query']} filters
 * @returns {{data?: Schemas['Payslip'][]}}
 */
export function usePayslipsQuery(filters, options) {
  return useListQuery(PAYSLIPS, filters, options);
}

/** @returns {{data?: Schemas['Payslip']}} */
export function usePayslipQuery(id) {
  return useRecordQuery(PAYSLIPS, id);
}

/** Returns the params of the FileViewer route. */
export function getPayslipFile(payslip) {
  return {
    title: 'Payslip',
    path: `/payslips/${payslip.id}/pdf`,
    fileName: `Payslip ${payslip.periodEnd} ${payslip.employeeName}.pdf`,
    mimeType: 'application/pdf',
  };
}

export function usePayrollWrites() {
  const sendWrite = useOnlineWrite();
  const options = {changes: ['payroll', 'payslips']};
  return {
    /**
     * @param {Schemas['PayrollRunCreate']} body
     * @returns {Promise<Schemas['PayrollRun']>}
     */
    createRun: body => sendWrite({method: 'post', path: '/payroll', body}, options),
    recalculateRun: run =>
      sendWrite({method: 'post', path: `/payroll/${run.id}/recalculate`}, options),
    finaliseRun: run => sendWrite({method: 'post', path: `/payroll/${run.id}/finalise`}, options),
    deleteRun: run => sendWrite({method: 'delete', path: `/payroll/${run.id}`}, options),
    /** @param {Schemas['PayrollExpenseCreate']} body */
    recordRunExpense: (run, body) =>
      sendWrite(
        {method: 'post', path: `/payroll/${run.id}/record-expense`, body},
        {changes: ['ledger']},
      ),
    /** @param {Schemas['PayslipUpdate']} body */
    updatePayslip: (payslip, body) =>
      sendWrite({method: 'patch', path: `/payslips/${payslip.id}`, body}, options),
  };
}
