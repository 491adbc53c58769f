import {useState} from 'react';
import {InitialsAvatar, ListRow, Page, RowGroup, ScrollBody} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useProfile, useUserSession} from '../../context/UserSessionContext';
import {useStore} from '../../hooks/useStore';
import {SignOutSheet} from '../auth/SignOutSheet';

export function SettingsScreen({navigation}) {
  const {user} = useProfile();
  const {tenant, role} = useTenant();
  const entryCount = useStore(useUserSession().writeQueue.store, state => state.entries.length);
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <Page isTab title="Settings">
      <ScrollBody>
        <RowGroup>
          <ListRow
            title={user.displayName}
            subtitle={user.email}
            leading={<InitialsAvatar name={user.displayName} size={48} />}
          />
        </RowGroup>
        <RowGroup title="Organisation">
          <ListRow
            title="Switch organisation"
            subtitle={`${tenant.name} · ${role.name}`}
            icon="swap-horizontal"
            onPress={() => navigation.navigate('TenantPicker')}
          />
        </RowGroup>
        <RowGroup title="This phone">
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
