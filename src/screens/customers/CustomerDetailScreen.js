import {
  ContactButtons,
  CustomValueGroup,
  FallbackPage,
  IdentityHeader,
  Page,
  PendingNote,
  RecordActions,
  RowGroup,
  ScrollBody,
  ValueRow,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useAccountQuery, useAccountWrites} from '../../services/api/accounts';
import {formatCalendarDate, getTenantDate} from '../../utils/dates';
import {CustomerLeads, CustomerProjects, CustomerTickets} from './CustomerRecords';

export function CustomerDetailScreen({route}) {
  const {hasPermission, tenant} = useTenant();
  const query = useAccountQuery(route.params.id);
  const {deleteAccount} = useAccountWrites();
  const account = query.data;

  if (!account) {
    return <FallbackPage title="Customer" query={query} />;
  }

  return (
    <Page
      title="Customer"
      actions={
        <RecordActions
          recordId={account.id}
          recordName={account.name}
          formRoute="CustomerForm"
          canEdit={hasPermission('accounts:edit')}
          canDelete={hasPermission('accounts:delete')}
          deletion={{
            noun: 'customer',
            message:
              "It will be deleted for everyone. A customer with leads, projects or tickets can't be deleted.",
            deleteRecord: () => deleteAccount(account),
          }}
        />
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
