import {useNavigation} from '@react-navigation/native';
import {OverflowMenu} from '../../components';
import {useTenant} from '../../context/TenantContext';

export function LeaveMenu() {
  const navigation = useNavigation();
  const {getScope, hasPermission} = useTenant();
  const createLink = (label, icon, routeName) => ({
    label,
    icon,
    isWrite: false,
    onPress: () => navigation.navigate(routeName),
  });
  return (
    <OverflowMenu
      actions={[
        getScope('leave') !== 'own' && createLink('Balances', 'scale-balance', 'LeaveBalances'),
        createLink('Holidays', 'calendar-star', 'Holidays'),
        hasPermission('leave:approve') &&
          getScope('leave') === 'all' &&
          createLink('New leave year', 'calendar-refresh-outline', 'LeaveYear'),
      ]}
    />
  );
}
