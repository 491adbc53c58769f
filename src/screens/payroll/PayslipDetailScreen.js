import {useState} from 'react';
import {
  ActionButton,
  ActionRow,
  EditAction,
  FallbackPage,
  FigureStrip,
  OverflowMenu,
  Page,
  RowGroup,
  ScrollBody,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useHistoryAction} from '../../hooks/useHistoryAction';
import {getPayslipFile, usePayrollWrites, usePayslipQuery} from '../../services/api/payroll';
import {notifySuccess} from '../../utils/notifications';
import {formatPayPeriod} from '../../utils/payPeriods';
import {joinDetails} from '../../utils/text';
import {isPayslipEdited} from './describePayslip';
import {PayHeadline} from './PayHeadline';
import {PayslipEditSheet} from './PayslipEditSheet';
import {PayslipLines} from './PayslipLines';

export function PayslipDetailScreen({navigation, route}) {
  const {hasPermission} = useTenant();
  const query = usePayslipQuery(route.params.id);
  const payslip = query.data;
  const historyAction = useHistoryAction(route.params.id, payslip?.employeeName);
  const {updatePayslip} = usePayrollWrites();
  const [isEditing, setIsEditing] = useState(false);
  const [restoreRecurringAmounts] = useAsyncAction(async () => {
    await updatePayslip(payslip, {allowances: null, deductions: null});
    notifySuccess('Usual amounts restored');
  });

  if (!payslip) {
    return <FallbackPage title="Payslip" query={query} />;
  }
  const canEdit = payslip.status === 'draft' && hasPermission('payroll:edit');

  return (
    <Page
      title="Payslip"
      actions={
        <>
          {canEdit && <EditAction onPress={() => setIsEditing(true)} />}
          <OverflowMenu actions={[historyAction]} />
        </>
      }
      footer={
        <ActionButton
          label="View PDF"
          icon="file-document-outline"
          variant="secondary"
          onPress={() => navigation.navigate('FileViewer', getPayslipFile(payslip))}
        />
      }>
      <ScrollBody onRefresh={query.refetch}>
        <PayHeadline
          caption={joinDetails(formatPayPeriod(payslip), payslip.employeeName)}
          amount={payslip.net}
          status={payslip.status}
        />
        <FigureStrip
          figures={[
            {label: 'Working days', value: payslip.workingDays},
            {label: 'Paid days', value: payslip.paidDays},
            {label: 'Unpaid days', value: payslip.workingDays - payslip.paidDays},
          ]}
        />
        <PayslipLines payslip={payslip} />
        <RowGroup>
          {canEdit && isPayslipEdited(payslip) && (
            <ActionRow
              label="Restore their usual amounts"
              icon="restore"
              isOnlineOnly
              onPress={restoreRecurringAmounts}
            />
          )}
        </RowGroup>
      </ScrollBody>
      {isEditing && <PayslipEditSheet payslip={payslip} onClose={() => setIsEditing(false)} />}
    </Page>
  );
}
