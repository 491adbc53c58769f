import {
  ContactButtons,
  CustomValueGroup,
  EditAction,
  FallbackPage,
  IdentityHeader,
  OverflowMenu,
  Page,
  PendingNote,
  RowGroup,
  ScrollBody,
  ValueRow,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useDeleteAction} from '../../hooks/useDeleteAction';
import {useHistoryAction} from '../../hooks/useHistoryAction';
import {useAccountQuery, useAccountWrites} from '../../services/api/accounts';
import {formatCalendarDate, getTenantDate} from '../../utils/dates';
import {CustomerLeads, CustomerProjects, CustomerTickets} from './CustomerRecords';

export function CustomerDetailScreen({navigation, route}) {
  const {hasPermission, tenant} = useTenant();
  const query = useAccountQuery(route.params.id);
  const {deleteAccount} = useAccountWrites();
  const account = query.data;
  const historyAction = useHistoryAction(route.params.id, account?.name);
  const deleteAction = useDeleteAction({
    noun: 'customer',
    message:
      "It will be deleted for everyone. A customer with leads, projects or tickets can't be deleted.",
    deleteRecord: () => deleteAccount(account),
  });

  if (!account) {
    return <FallbackPage title="Customer" query={query} />;
  }

  return (
    <Page
      title="Customer"
      actions={
        <>
          {hasPermission('accounts:edit') && (
            <EditAction onPress={() => navigation.navigate('CustomerForm', {id: account.id})} />
          )}
          <OverflowMenu
            actions={[historyAction, hasPermission('accounts:delete') && deleteAction]}
          />
        </>
      }>
      <ScrollBody onRefresh={query.refetch}>
        <IdentityHeader
          name={account.name}
          subtitle={`Customer since ${formatCalendarDate(getTenantDate(tenant, account.createdAt))}`}
          isOrganisation
        />
        <PendingNote record={account} />
        <ContactButtons phone={account.contactPhone} email={account.contactEmail} />
        <RowGroup>
          <ValueRow label="Contact" value={account.contactName} />
          <ValueRow label="E-mail" value={account.contactEmail} />
          <ValueRow label="Phone" value={account.contactPhone} />
        </RowGroup>
        <CustomValueGroup collection="accounts" record={account} />
        {hasPermission('projects:view') && <CustomerProjects accountId={account.id} />}
        {hasPermission('tickets:view') && <CustomerTickets accountId={account.id} />}
        {hasPermission('leads:view') && <CustomerLeads account={account} />}
      </ScrollBody>
    </Page>
  );
}
