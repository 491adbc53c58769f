import {
  EditAction,
  FallbackPage,
  MemberName,
  OverflowMenu,
  Page,
  PendingNote,
  RowGroup,
  ScrollBody,
  TextBlock,
  ValueRow,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useDeleteAction} from '../../hooks/useDeleteAction';
import {useHistoryAction} from '../../hooks/useHistoryAction';
import {useLedgerEntryQuery, useLedgerWrites} from '../../services/api/ledger';
import {formatCalendarDate} from '../../utils/dates';
import {hasFullAccess} from '../../utils/permissions';
import {AmountCard} from './AmountCard';
import {ENTRY_KINDS, formatSignedAmount} from './entryKinds';

export function LedgerEntryDetailScreen({navigation, route}) {
  const tenantContext = useTenant();
  const {tenant, hasPermission} = tenantContext;
  const query = useLedgerEntryQuery(route.params.id);
  const {deleteEntry} = useLedgerWrites();
  const entry = query.data;
  const historyAction = useHistoryAction(route.params.id, entry?.memo || entry?.category);
  const deleteAction = useDeleteAction({
    noun: 'entry',
    message: 'It will be deleted for everyone, and the balance of its account will change.',
    deleteRecord: () => deleteEntry(entry),
  });

  if (!entry) {
    return <FallbackPage title="Entry" query={query} />;
  }

  const {kind, account, category, payrollRunId} = entry;
  const canOpenRun = hasFullAccess(tenantContext, 'payroll:view');
  const openRun = () => navigation.navigate('PayrollRun', {id: payrollRunId});

  return (
    <Page
      title={ENTRY_KINDS[kind].label}
      actions={
        <>
          {hasPermission('ledger:edit') && (
            <EditAction onPress={() => navigation.navigate('LedgerEntryForm', {id: entry.id})} />
          )}
          <OverflowMenu actions={[historyAction, hasPermission('ledger:delete') && deleteAction]} />
        </>
      }>
      <ScrollBody onRefresh={query.refetch}>
        <AmountCard
          label={formatCalendarDate(entry.date, 'EEEE, d MMMM yyyy')}
          amountText={formatSignedAmount(entry, tenant)}
          tone={ENTRY_KINDS[kind].tone}
        />
        <PendingNote record={entry} />
        <RowGroup>
          <ValueRow
            label="Category"
            value={category}
            onPress={() => navigation.push('Ledger', {kind, category})}
          />
          <ValueRow
            label="Account"
            value={account}
            onPress={() => navigation.push('Ledger', {account})}
          />
          {Boolean(payrollRunId) && (
            <ValueRow
              label="Source"
              value="Payroll run"
              onPress={canOpenRun ? openRun : undefined}
            />
          )}
          <ValueRow label="Recorded by">
            <MemberName userId={entry.createdBy} />
          </ValueRow>
        </RowGroup>
        <TextBlock title="Memo" text={entry.memo} />
      </ScrollBody>
    </Page>
  );
}
