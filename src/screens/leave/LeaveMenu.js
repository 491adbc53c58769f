import {useNavigation} from '@react-navigation/native';
import {TransferMenu} from '../../components/lists/TransferMenu';
import {useTenant} from '../../context/TenantContext';

/** `filters` select the requests to export. */
export function LeaveMenu({filters}) {
  const navigation = useNavigation();
  const {getScope, hasPermission} = useTenant();
  const createLink = (label, icon, routeName) => ({
    label,
    icon,
    isWrite: false,
    onPress: () => navigation.navigate(routeName),
  });
  return (
    <TransferMenu
      collection="leave"
      filters={filters}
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
