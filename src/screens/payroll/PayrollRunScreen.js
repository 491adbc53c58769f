import {useState} from 'react';
import {
  FallbackPage,
  Page,
  SearchInput,
  SegmentedTabs,
  TransferMenu,
  WriteButton,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useDeleteAction} from '../../hooks/useDeleteAction';
import {useHistoryAction} from '../../hooks/useHistoryAction';
import {
  usePayrollRunQuery,
  usePayrollWrites,
  useRunChecksQuery,
  useRunExpenseQuery,
} from '../../services/api/payroll';
import {groupDigits} from '../../utils/amounts';
import {notifySuccess} from '../../utils/notifications';
import {formatPayPeriod} from '../../utils/payPeriods';
import {joinDetails} from '../../utils/text';
import {FinaliseSheet} from './FinaliseSheet';
import {RecordExpenseSheet} from './RecordExpenseSheet';
import {RunOmissionList} from './RunOmissionList';
import {RunPayslipList} from './RunPayslipList';
import {RunSummary} from './RunSummary';

// A finalised run keeps its period for good, so an empty one would leave everybody unpaid for it.
const EMPTY_RUN_REASON = 'Nobody is paid in this run. Set their salaries, then recalculate.';

function listViewOptions(run) {
  const formatLabel = (label, count) => joinDetails(label, count > 0 && groupDigits(count));
  return [
    {value: 'all', label: formatLabel('All', run.payslipCount)},
    {value: 'partPaid', label: formatLabel('Part-paid', run.partPaidCount)},
    {value: 'leftOut', label: formatLabel('Left out', run.leftOutCount)},
  ];
}

function RunMenu({run, filters, onRecalculate}) {
  const isDraft = run.status === 'draft';
  const {hasPermission} = useTenant();
  const {deleteRun} = usePayrollWrites();
  const historyAction = useHistoryAction(run.id, formatPayPeriod(run));
  const deleteAction = useDeleteAction({
    noun: 'draft',
    message: 'Its payslips and any edits to them will be deleted. You can start the period again.',
    deleteRecord: () => deleteRun(run),
  });
  return (
    <TransferMenu
      collection="payslips"
      filters={{...filters, runId: run.id}}
      exportLabel="Export the payslips"
      actions={[
        historyAction,
        isDraft &&
          hasPermission('payroll:edit') && {
            label: 'Recalculate',
            icon: 'refresh',
            isOnlineOnly: true,
            onPress: onRecalculate,
          },
        isDraft && hasPermission('payroll:delete') && {...deleteAction, isOnlineOnly: true},
      ]}
    />
  );
}

function PayrollRun({run}) {
  const {hasPermission} = useTenant();
  const {recalculateRun} = usePayrollWrites();
  const [view, setView] = useState('all');
  const [search, setSearch] = useState('');
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const isDraft = run.status === 'draft';
  const isPartPaid = view === 'partPaid' || undefined;
  const checks = useRunChecksQuery(run).data;
  const expenses = useRunExpenseQuery(run, {isEnabled: !isDraft && hasPermission('ledger:view')})
    .data?.items;
  const canFinalise = isDraft && hasPermission('payroll:approve');
  const canRecordExpense =
    expenses?.length === 0 && hasPermission('ledger:create') && Number(run.totalNet) > 0;

  async function recalculateDraft() {
    await recalculateRun(run);
    notifySuccess('Draft recalculated');
  }

  const listProps = {
    run,
    search,
    header: !search && (
      <RunSummary
        run={run}
        checks={checks}
        expense={expenses?.[0]}
        onRecalculate={recalculateDraft}
        onShowLeftOut={view !== 'leftOut' && (() => setView('leftOut'))}
      />
    ),
  };

  return (
    <Page
      title="Payroll run"
      actions={
        <RunMenu run={run} filters={{search, isPartPaid}} onRecalculate={recalculateDraft} />
      }
      toolbar={
        <>
          <SearchInput label="Search employees" onSearch={setSearch} />
          <SegmentedTabs options={listViewOptions(run)} value={view} onChange={setView} />
        </>
      }
      footer={
        (canFinalise && (
          <WriteButton
            label="Finalise"
            isOnlineOnly
            disabledReason={run.payslipCount === 0 && EMPTY_RUN_REASON}
            onPress={() => setOpenSheet('finalise')}
          />
        )) ||
        (canRecordExpense && (
          <WriteButton
            label="Record as an expense"
            icon="book-open-outline"
            variant="secondary"
            isOnlineOnly
            onPress={() => setOpenSheet('expense')}
          />
        ))
      }>
      {view === 'leftOut' ? (
        <RunOmissionList {...listProps} />
      ) : (
        <RunPayslipList key={view} {...listProps} isPartPaid={isPartPaid} />
      )}
      {openSheet === 'finalise' && isDraft && (
        <FinaliseSheet
          run={run}
          checks={checks}
          onRecalculate={recalculateDraft}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'expense' && <RecordExpenseSheet run={run} onClose={closeSheet} />}
    </Page>
  );
}

export function PayrollRunScreen({route}) {
  const query = usePayrollRunQuery(route.params.id);
  return query.data ? (
    <PayrollRun run={query.data} />
  ) : (
    <FallbackPage title="Payroll run" query={query} />
  );
}
