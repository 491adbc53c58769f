import {useNavigation} from '@react-navigation/native';
import {InitialsAvatar, ListRow, PENDING_LABEL, SyncMarker} from '../../components';
import {joinDetails} from '../../utils/text';

export function CustomerRow({account}) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={account.name}
      subtitle={joinDetails(
        account.contactName || account.contactEmail,
        account.isPending && PENDING_LABEL,
      )}
      leading={<InitialsAvatar name={account.name} isSquare />}
      trailing={account.isPending && <SyncMarker />}
      onPress={() => navigation.navigate('CustomerDetail', {id: account.id})}
    />
  );
}
