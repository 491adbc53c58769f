import {useState} from 'react';
import {
  ActionRow,
  IdentityHeader,
  ListRow,
  Page,
  PendingNote,
  RowGroup,
  ScrollBody,
  SignOutSheet,
  ValueRow,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useOwnUser} from '../../services/api/ownUser';
import {DisplayNameSheet} from './DisplayNameSheet';
import {LeaveOrganisationSheet} from './LeaveOrganisationSheet';

const ONLINE_ACTION = {isOnlineOnly: true, allowsExpiredPlan: true};

export function AccountScreen({navigation}) {
  const user = useOwnUser();
  const {tenant, role} = useTenant();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Page title="Account">
      <ScrollBody>
        <IdentityHeader name={user.displayName} subtitle={user.email} />
        <PendingNote record={user} />
        <RowGroup>
          <ValueRow
            label="Display name"
            value={user.displayName}
            onPress={() => setOpenSheet('name')}
          />
        </RowGroup>
        <RowGroup title={tenant.name}>
          <ValueRow label="Your role" value={role.name} />
          <ActionRow
            {...ONLINE_ACTION}
            label="Leave organisation"
            icon="exit-run"
            onPress={() => setOpenSheet('leave')}
          />
        </RowGroup>
        <RowGroup title="Your account">
          <ListRow
            title="Create another organisation"
            icon="plus"
            onPress={() => navigation.navigate('CreateOrganisation')}
          />
          <ActionRow
            {...ONLINE_ACTION}
            label="Sign out everywhere"
            icon="devices"
            onPress={() => setOpenSheet('signOut')}
          />
          <ListRow
            title="Delete account"
            titleTone="danger"
            icon="account-remove-outline"
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScrollBody>
      {openSheet === 'name' && <DisplayNameSheet onClose={closeSheet} />}
      {openSheet === 'leave' && <LeaveOrganisationSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet isEverywhere onClose={closeSheet} />}
    </Page>
  );
}
