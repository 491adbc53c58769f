import {useNavigation} from '@react-navigation/native';
import {useTenant} from '../context/TenantContext';

/** The OverflowMenu action that opens a record's audit log, or null without "audit:view". */
export function useHistoryAction(recordId, title) {
  const navigation = useNavigation();
  const {hasPermission} = useTenant();
  if (!hasPermission('audit:view')) {
    return null;
  }
  return {
    label: 'Change history',
    icon: 'history',
    isWrite: false,
    onPress: () => navigation.navigate('AuditLog', {recordId, title}),
  };
}
