import {useState} from 'react';
import {
  ActionRow,
  EditAction,
  IdentityHeader,
  ListRow,
  Page,
  PendingNote,
  RowGroup,
  ScrollBody,
  SwitchRow,
  ValueRow,
} from '../../components';
import {PLANS} from '../../config/plans';
import {useTenant} from '../../context/TenantContext';
import {useUserSession} from '../../context/UserSessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useWriteBlockReason} from '../../hooks/useWriteBlockReason';
import {
  useCurrencyLockQuery,
  useTenantSettings,
  useTenantUpdate,
  useTenantWrites,
} from '../../services/api/tenants';
import {formatTimeZone} from '../../utils/dates';
import {notifyWriteOutcome} from '../../utils/notifications';
import {describeSeats} from '../../utils/planStatus';
import {joinDetails} from '../../utils/text';
import {formatWorkWeek} from '../../utils/workWeek';
import {DeleteOrganisationSheet} from './DeleteOrganisationSheet';

function ClientSettings({managesClients, onOpenClients}) {
  const {hasPermission} = useTenant();
  const blockReason = useWriteBlockReason();
  const updateTenant = useTenantUpdate();
  const [setManagesClients] = useAsyncAction(async isOn => {
    const outcome = await updateTenant({managesClients: isOn});
    notifyWriteOutcome(outcome, isOn ? 'You can now add clients' : 'Existing clients are kept');
  });
  return (
    <RowGroup title="Service provider">
      <SwitchRow
        title="Manage clients"
        subtitle={blockReason ?? 'Create and run organisations for other companies'}
        isOn={managesClients}
        isDisabled={Boolean(blockReason) || !hasPermission('tenant:edit')}
        onChange={setManagesClients}
      />
      {managesClients && hasPermission('clients:view') && (
        <ListRow title="Clients" onPress={onOpenClients} />
      )}
    </RowGroup>
  );
}

export function OrganisationSettingsScreen({navigation}) {
  const {hasPermission} = useTenant();
  const {refreshProfile} = useUserSession().profile;
  const tenant = useTenantSettings();
  const isCurrencyLocked = useCurrencyLockQuery().data?.isLocked;
  const {deleteTenant} = useTenantWrites();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <Page
      title="Organisation"
      actions={
        hasPermission('tenant:edit') && (
          <EditAction onPress={() => navigation.navigate('OrganisationForm')} />
        )
      }>
      <ScrollBody onRefresh={refreshProfile}>
        <IdentityHeader
          isOrganisation
          name={tenant.name}
          subtitle={joinDetails(`${PLANS[tenant.plan].label} plan`, describeSeats(tenant))}
        />
        <PendingNote record={tenant} />
        <RowGroup title="Region">
          <ValueRow
            label="Currency"
            value={joinDetails(tenant.currency, isCurrencyLocked && 'Fixed')}
          />
          <ValueRow label="Time zone" value={formatTimeZone(tenant.timeZone)} />
        </RowGroup>
        <RowGroup title="Working time">
          <ValueRow label="Work week" value={formatWorkWeek(tenant.workWeek)} />
          <ValueRow label="Late after" value={tenant.lateThreshold} />
          <ListRow
            title="Holidays"
            subtitle="Days off for everyone"
            onPress={() => navigation.navigate('Holidays')}
          />
        </RowGroup>
        <RowGroup title="Records">
          <ListRow
            title="Custom fields"
            subtitle="Your own fields on leads, employees and more"
            onPress={() => navigation.navigate('CustomFieldModules')}
          />
        </RowGroup>
        {!tenant.parentTenantId && (
          <ClientSettings
            managesClients={tenant.managesClients}
            onOpenClients={() => navigation.navigate('TenantPicker')}
          />
        )}
        {hasPermission('tenant:delete') && (
          <RowGroup>
            <ActionRow
              label="Delete organisation"
              icon="trash-can-outline"
              isDestructive
              isOnlineOnly
              allowsExpiredPlan
              onPress={() => setIsDeleting(true)}
            />
          </RowGroup>
        )}
      </ScrollBody>
      {isDeleting && (
        <DeleteOrganisationSheet
          tenant={tenant}
          successMessage="Organisation deleted"
          onConfirm={body => deleteTenant(tenant.id, body)}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Page>
  );
}
