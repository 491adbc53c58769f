import {useEffect, useState} from 'react';
import {
  FigureStrip,
  Page,
  RecordList,
  RowGroup,
  ScrollBody,
  SearchInput,
  WriteButton,
} from '../../components';
import {useOptionalTenant} from '../../context/TenantContext';
import {useProfile, useUserSession} from '../../context/UserSessionContext';
import {useTenantOverviewQuery} from '../../services/api/tenants';
import {matchesSearch} from '../../utils/text';
import {AccountMenu} from './AccountMenu';
import {InviteCard} from './InviteCard';
import {groupTenants, listProviderTenants, sumOpenTickets} from './tenantGroups';
import {TenantRow} from './TenantRow';

const MAX_CLIENT_COUNT_WITHOUT_SEARCH = 8;
const NO_CLIENTS = {
  icon: 'briefcase-outline',
  title: 'No clients yet',
  message: 'Each client gets its own organisation, with separate records, members and plan.',
};
const getClientSectionTitle = () => 'Clients';

function ClientFigures({clients}) {
  const renewalCount = clients.filter(client => client.planStatus !== 'active').length;
  return (
    <FigureStrip
      figures={[
        {label: 'Clients', value: clients.length},
        {label: 'Open tickets', value: sumOpenTickets(clients)},
        {label: 'Need renewal', value: renewalCount, tone: 'warning'},
      ]}
    />
  );
}

export function TenantPickerScreen({navigation}) {
  const {user, memberships, invites} = useProfile();
  const {refreshProfile, selectTenant} = useUserSession().profile;
  const activeTenantId = useOptionalTenant()?.tenant.id;
  const overviewQuery = useTenantOverviewQuery();
  const [search, setSearch] = useState('');
  const [searchInputKey, setSearchInputKey] = useState(0);

  useEffect(() => {
    refreshProfile();
  }, [refreshProfile]);

  const {ownTenants, clients} = groupTenants(memberships, overviewQuery.data?.items);
  const canCreateClient = listProviderTenants(memberships).length > 0;
  const reloadTenants = () => Promise.all([refreshProfile(), overviewQuery.refetch()]);
  const openCreateOrganisation = () => navigation.navigate('CreateOrganisation');

  // The search would hide the new client.
  function openCreateClient() {
    setSearch('');
    setSearchInputKey(searchInputKey + 1);
    navigation.navigate('CreateClient');
  }

  function renderTenant(tenant, {isClient = false} = {}) {
    const isMarked = tenant.id === (activeTenantId ?? user.lastTenantId);
    return (
      <TenantRow
        key={tenant.id}
        tenant={tenant}
        isClient={isClient}
        markerLabel={isMarked && (activeTenantId ? 'Current' : 'Last used')}
        onPress={() =>
          tenant.id === activeTenantId ? navigation.goBack() : selectTenant(tenant.id)
        }
      />
    );
  }

  const ownSection = (
    <>
      {invites.map(invite => (
        <InviteCard key={invite.id} invite={invite} />
      ))}
      <RowGroup
        title={ownTenants.length > 1 ? 'Your organisations' : 'Your organisation'}
        action={
          canCreateClient ? {label: 'Create another', onPress: openCreateOrganisation} : undefined
        }>
        {ownTenants.map(tenant => renderTenant(tenant))}
      </RowGroup>
      {clients.length > 0 && <ClientFigures clients={clients} />}
    </>
  );
  const primaryAction = canCreateClient
    ? {label: 'New client tenant', onPress: openCreateClient}
    : {label: 'Create an organisation', variant: 'secondary', onPress: openCreateOrganisation};

  return (
    <Page
      title="Organisations"
      actions={<AccountMenu />}
      toolbar={
        clients.length > MAX_CLIENT_COUNT_WITHOUT_SEARCH && (
          <SearchInput key={searchInputKey} label="Search clients" onSearch={setSearch} />
        )
      }
      footer={<WriteButton icon="plus" isOnlineOnly allowsExpiredPlan {...primaryAction} />}>
      {canCreateClient || clients.length > 0 ? (
        <RecordList
          list={{
            status: 'ready',
            data: clients.filter(client => matchesSearch(client.name, search)),
            refetch: reloadTenants,
          }}
          header={!search && ownSection}
          isFiltered={Boolean(search)}
          emptyState={NO_CLIENTS}
          getSectionTitle={getClientSectionTitle}
          renderRow={client => renderTenant(client, {isClient: true})}
        />
      ) : (
        <ScrollBody onRefresh={reloadTenants}>{ownSection}</ScrollBody>
      )}
    </Page>
  );
}
