import {useState} from 'react';
import {
  AppText,
  ConfirmSheet,
  FallbackPage,
  InlineNote,
  ListRow,
  Page,
  RowGroup,
  ScrollBody,
  WriteButton,
} from '../../components';
import {useProfile} from '../../context/UserSessionContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useQueueLength} from '../../hooks/useQueueLength';
import {useOwnUserWrites, useSolelyAdministeredTenantsQuery} from '../../services/api/ownUser';
import {useTenantWrites} from '../../services/api/tenants';
import {notifyError, notifySuccess} from '../../utils/notifications';
import {formatCount} from '../../utils/text';
import {LastAdminGroup} from './LastAdminGroup';

export function DeleteAccountScreen() {
  const {user} = useProfile();
  const entryCount = useQueueLength();
  const query = useSolelyAdministeredTenantsQuery();
  const {deleteTenant, leaveTenant} = useTenantWrites();
  const {deleteAccount} = useOwnUserWrites();
  const [decisionsById, setDecisionsById] = useState({});
  const [isConfirming, setIsConfirming] = useState(false);
  const tenants = query.data?.items ?? [];
  const tenantsToDelete = tenants.filter(tenant => decisionsById[tenant.id]?.successor === null);

  // Leaving or deleting the active tenant unmounts this screen, so the result is shown as a toast.
  const [deleteTenantsAndAccount] = useAsyncAction(
    async () => {
      for (const {id, name} of tenants) {
        const {successor} = decisionsById[id];
        await (successor ? leaveTenant(id, {successorId: successor.id}) : deleteTenant(id, {name}));
      }
      await deleteAccount();
      notifySuccess('Your account has been deleted');
    },
    error => {
      notifyError(error);
      query.refetch();
    },
  );

  if (query.status !== 'ready') {
    return <FallbackPage title="Delete account" query={query} />;
  }
  const namesToDelete = [
    `the account of ${user.email}`,
    ...tenantsToDelete.map(tenant => tenant.name),
  ];

  return (
    <Page
      title="Delete account"
      footer={
        <WriteButton
          label="Delete my account"
          variant="destructive"
          isOnlineOnly
          allowsExpiredPlan
          disabledReason={
            tenants.some(tenant => !decisionsById[tenant.id])
              ? 'First hand over or delete each organisation above.'
              : undefined
          }
          onPress={() => setIsConfirming(true)}
        />
      }>
      <ScrollBody onRefresh={query.refetch}>
        <AppText role="heading" variant="heading">
          Before you go
        </AppText>
        <RowGroup>
          <ListRow
            icon="account-remove-outline"
            title="Your name and sign-in address are removed"
          />
          <ListRow icon="logout" title="You are signed out everywhere" />
          <ListRow
            icon="domain"
            title="Your organisations keep their business records"
            subtitle="Including your employee record and payslips"
          />
        </RowGroup>
        {entryCount > 0 && (
          <InlineNote
            tone="warning"
            message={`${formatCount(entryCount, 'unsent change')} will be lost.`}
          />
        )}
        {tenants.map(tenant => (
          <LastAdminGroup
            key={tenant.id}
            tenant={tenant}
            decision={decisionsById[tenant.id]}
            onDecide={decision => setDecisionsById({...decisionsById, [tenant.id]: decision})}
          />
        ))}
      </ScrollBody>
      {isConfirming && (
        <ConfirmSheet
          title="Delete your account?"
          message={`This deletes ${namesToDelete.join(' and ')}. It can't be undone.`}
          confirmLabel="Delete"
          onConfirm={deleteTenantsAndAccount}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}
