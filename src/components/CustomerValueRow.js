import {useNavigation} from '@react-navigation/native';
import {useTenant} from '../context/TenantContext';
import {ValueRow} from './ValueRow';

/** Names a record's customer, and opens it for a member who may view customers. */
export function CustomerValueRow({accountId, accountName}) {
  const navigation = useNavigation();
  const canOpen = useTenant().hasPermission('accounts:view') && Boolean(accountId);
  return (
    <ValueRow
      label="Customer"
      value={accountName}
      onPress={canOpen ? () => navigation.navigate('CustomerDetail', {id: accountId}) : undefined}
    />
  );
}
