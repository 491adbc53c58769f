import {useNavigation} from '@react-navigation/native';
import {TransferMenu} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {hasFullAccess} from '../../utils/permissions';

/** `filters` select the requests to export. */
export function LeaveMenu({filters}) {
  const navigation = useNavigation();
  const tenantContext = useTenant();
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
        tenantContext.getScope('leave') !== 'own' &&
          createLink('Balances', 'scale-balance', 'LeaveBalances'),
        createLink('Holidays', 'calendar-star', 'Holidays'),
        hasFullAccess(tenantContext, 'leave:approve') &&
          createLink('New leave year', 'calendar-refresh-outline', 'LeaveYear'),
      ]}
    />
  );
}
