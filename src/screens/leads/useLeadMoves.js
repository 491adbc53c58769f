import {useNavigation} from '@react-navigation/native';
import {LEAD_STATUSES} from '../../config/leadStatuses';
import {useTenant} from '../../context/TenantContext';
import {isLeadOpen} from '../../services/api/leadRules';
import {useLeadWrites} from '../../services/api/leads';
import {notifyError, notifyWriteOutcome} from '../../utils/notifications';

/** Returns the statuses to which the user can move `lead`, and `moveLead(status)`. */
export function useLeadMoves(lead) {
  const navigation = useNavigation();
  const {hasPermission, isReadOnly} = useTenant();
  const {updateLead} = useLeadWrites();
  const isMovable = hasPermission('leads:edit') && !isReadOnly && lead.status !== 'converted';
  const isConvertible = isLeadOpen(lead) && hasPermission('accounts:create');
  const targetStatuses = Object.keys(LEAD_STATUSES).filter(
    status => isMovable && status !== lead.status && (status !== 'converted' || isConvertible),
  );

  function moveLead(status) {
    if (status === 'converted') {
      navigation.navigate('LeadConversion', {id: lead.id});
      return;
    }
    const undoMove = () => updateLead({...lead, status}, {status: lead.status}).catch(notifyError);
    updateLead(lead, {status}).then(
      outcome =>
        notifyWriteOutcome(outcome, `Moved to ${LEAD_STATUSES[status].label}`, {
          label: 'Undo',
          onPress: undoMove,
        }),
      notifyError,
    );
  }

  return {targetStatuses, moveLead};
}
