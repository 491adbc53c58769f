import {ConfirmSheet, FallbackSheet} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useSolelyAdministeredTenantsQuery} from '../../services/api/ownUser';
import {useTenantWrites} from '../../services/api/tenants';
import {notifySuccess} from '../../utils/notifications';
import {HandoverSheet} from './HandoverSheet';

const TITLE = 'Leave this organisation?';

/** The last admin chooses a successor, and any other member confirms. */
export function LeaveOrganisationSheet({onClose}) {
  const {tenant} = useTenant();
  const query = useSolelyAdministeredTenantsQuery();
  const {leaveTenant} = useTenantWrites();
  const consequence = `You will lose access to ${tenant.name}, and its records stay with it. Only an admin can let you back in.`;

  async function leaveActiveTenant(successor) {
    await leaveTenant(tenant.id, {successorId: successor?.id});
    notifySuccess(`You left ${tenant.name}`);
  }

  if (query.status !== 'ready') {
    return <FallbackSheet title={TITLE} query={query} onClose={onClose} />;
  }
  if (query.data.items.some(({id}) => id === tenant.id)) {
    return (
      <HandoverSheet
        tenant={tenant}
        message="You are its only admin, so choose who takes over. Only they can let you back in."
        confirmLabel="Hand over and leave"
        onConfirm={leaveActiveTenant}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={TITLE}
      message={consequence}
      confirmLabel="Leave"
      onConfirm={() => leaveActiveTenant()}
      onClose={onClose}
    />
  );
}
