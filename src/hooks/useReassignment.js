import {useNavigation} from '@react-navigation/native';
import {useTenant} from '../context/TenantContext';

const WARNINGS = {
  own: 'If you hand this to someone else, you will no longer see it.',
  team: 'If you hand this to someone outside your team, you may no longer see it.',
};

/** For a task, ticket or lead that can leave the user's scope when it gets another assignee or owner. */
export function useReassignment(module, record) {
  const navigation = useNavigation();
  const {getScope, userId} = useTenant();
  const scope = getScope(module);
  const canLeaveScope = Boolean(record) && scope !== 'all' && record.createdBy !== userId;
  const leavesScope = newUserId => canLeaveScope && scope === 'own' && newUserId !== userId;
  return {
    warning: canLeaveScope ? WARNINGS[scope] : undefined,
    leavesScope,
    /** Also closes the detail screen under the form when it can no longer show the record. */
    closeForm: newUserId => navigation.pop(leavesScope(newUserId) ? 2 : 1),
  };
}
