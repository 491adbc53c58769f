import {useState} from 'react';
import {
  InitialsAvatar,
  ListRow,
  Page,
  RowGroup,
  ScrollBody,
  SignOutSheet,
  ToneBadge,
} from '../../components';
import {PLANS} from '../../config/plans';
import {useTenant} from '../../context/TenantContext';
import {useQueueLength} from '../../hooks/useQueueLength';
import {useOwnUser} from '../../services/api/ownUser';
import {BiometricLockRow} from './BiometricLockRow';

export function SettingsScreen({navigation}) {
  const user = useOwnUser();
  const {tenant, role, hasPermission} = useTenant();
  const entryCount = useQueueLength();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Page isTab title="Settings">
      <ScrollBody>
        <RowGroup>
          <ListRow
            title={user.displayName}
            subtitle={user.email}
            leading={<InitialsAvatar name={user.displayName} size={48} />}
            onPress={() => navigation.navigate('Account')}
          />
        </RowGroup>
        <RowGroup title="Organisation">
          <ListRow
            title="Switch organisation"
            subtitle={`${tenant.name} · ${role.name}`}
            showsFullText
            icon="swap-horizontal"
            onPress={() => navigation.navigate('TenantPicker')}
          />
          {hasPermission('tenant:view') && (
            <ListRow
              title="Organisation settings"
              icon="office-building-cog-outline"
              onPress={() => navigation.navigate('OrganisationSettings')}
            />
          )}
          {hasPermission('subscription:view') && (
            <ListRow
              title="Subscription"
              icon="credit-card-outline"
              trailing={<ToneBadge {...PLANS[tenant.plan]} />}
              onPress={() => navigation.navigate('Subscription')}
            />
          )}
        </RowGroup>
        <RowGroup title="This phone">
          <BiometricLockRow />
          <ListRow
            title="Unsent changes"
            icon="cloud-upload-outline"
            trailing={entryCount || 'None'}
            onPress={() => navigation.navigate('UnsentChanges')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            title="Sign out"
            titleTone="danger"
            icon="logout"
            hasChevron={false}
            onPress={() => setIsSigningOut(true)}
          />
        </RowGroup>
      </ScrollBody>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Page>
  );
}
