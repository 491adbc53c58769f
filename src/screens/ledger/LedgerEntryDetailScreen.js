import {
  FallbackPage,
  MemberName,
  Page,
  PendingNote,
  RecordActions,
  RowGroup,
  ScrollBody,
  TextBlock,
  ValueRow,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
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
        <RecordActions
          recordId={entry.id}
          recordName={entry.memo || entry.category}
          formRoute="LedgerEntryForm"
          canEdit={hasPermission('ledger:edit')}
          canDelete={hasPermission('ledger:delete')}
          deletion={{
            noun: 'entry',
            message: 'It will be deleted for everyone, and the balance of its account will change.',
            deleteRecord: () => deleteEntry(entry),
          }}
        />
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
