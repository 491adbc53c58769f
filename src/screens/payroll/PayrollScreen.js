import {useState} from 'react';
import {
  MessageState,
  Page,
  RecordList,
  SegmentedTabs,
  StatusIndicator,
  TransferMenu,
  WriteButton,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {
  useNextPeriodQuery,
  usePayrollRunsQuery,
  usePayslipsQuery,
} from '../../services/api/payroll';
import {formatPayPeriod, getPeriodYear} from '../../utils/payPeriods';
import {describePartPay} from './describePayslip';
import {NewRunSheet} from './NewRunSheet';
import {PayRow} from './PayRow';
import {RUN_STATUSES} from './runStatuses';

const VIEW_OPTIONS = [
  {value: 'runs', label: 'Runs'},
  {value: 'own', label: 'My payslips'},
];

function RunList({canCreate, onOpenRun}) {
  return (
    <RecordList
      list={usePayrollRunsQuery()}
      getSectionTitle={getPeriodYear}
      renderRow={run => (
        <PayRow
          title={formatPayPeriod(run)}
          subtitle={<StatusIndicator {...RUN_STATUSES[run.status]} />}
          amount={run.totalNet}
          onPress={() => onOpenRun(run)}
        />
      )}
      emptyState={{
        icon: 'cash-multiple',
        title: 'No payroll runs yet',
        message:
          canCreate && 'Start a run to get a draft payslip for every employee with a salary.',
      }}
    />
  );
}

function OwnPayslipList({onOpenPayslip}) {
  const {employeeId} = useTenant();
  const list = usePayslipsQuery(
    {employeeId, status: 'finalised'},
    {isEnabled: Boolean(employeeId)},
  );
  if (!employeeId) {
    return (
      <MessageState
        icon="account-question-outline"
        title="You're not on the payroll"
        message="Ask whoever looks after HR to add you as an employee, with the e-mail address that you sign in with."
      />
    );
  }
  return (
    <RecordList
      list={list}
      getSectionTitle={getPeriodYear}
      renderRow={payslip => (
        <PayRow
          title={formatPayPeriod(payslip)}
          subtitle={describePartPay(payslip)}
          amount={payslip.net}
          onPress={() => onOpenPayslip(payslip)}
        />
      )}
      emptyState={{
        icon: 'receipt-text-outline',
        title: 'No payslips yet',
        message: 'Each one appears here once its payroll run is finalised.',
      }}
    />
  );
}

/** `route.params.view` is "runs" or "own". */
export function PayrollScreen({navigation, route}) {
  const {employeeId, getScope, hasPermission} = useTenant();
  const [selectedView, setSelectedView] = useState(route.params?.view ?? 'runs');
  const [isCreating, setIsCreating] = useState(false);
  const canViewRuns = getScope('payroll') === 'all';
  const canCreate = hasPermission('payroll:create');
  const nextPeriodQuery = useNextPeriodQuery({isEnabled: canCreate});
  const showsRuns = canViewRuns && (selectedView === 'runs' || !employeeId);

  function openRun(run) {
    setIsCreating(false);
    navigation.navigate('PayrollRun', {id: run.id});
  }

  return (
    <Page
      title={canViewRuns ? 'Payroll' : 'My payslips'}
      actions={
        showsRuns ? (
          <TransferMenu collection="payroll" />
        ) : (
          employeeId && (
            <TransferMenu collection="payslips" filters={{employeeId, status: 'finalised'}} />
          )
        )
      }
      toolbar={
        canViewRuns &&
        employeeId && (
          <SegmentedTabs options={VIEW_OPTIONS} value={selectedView} onChange={setSelectedView} />
        )
      }
      footer={
        showsRuns &&
        canCreate && (
          <WriteButton
            label="New run"
            icon="plus"
            isOnlineOnly
            onPress={() => setIsCreating(true)}
          />
        )
      }>
      {showsRuns ? (
        <RunList canCreate={canCreate} onOpenRun={openRun} />
      ) : (
        <OwnPayslipList onOpenPayslip={({id}) => navigation.navigate('PayslipDetail', {id})} />
      )}
      {isCreating && (
        <NewRunSheet
          nextPeriodQuery={nextPeriodQuery}
          onCreated={openRun}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Page>
  );
}
