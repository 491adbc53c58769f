import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {ListRow, PENDING_LABEL} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {formatDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {AmountText} from './AmountText';
import {ENTRY_KINDS, formatSignedAmount} from './entryKinds';

function EntryRowContent({entry}) {
  const navigation = useNavigation();
  const {tenant} = useTenant();
  return (
    <ListRow
      title={entry.memo || entry.category}
      subtitle={joinDetails(
        entry.isPending && PENDING_LABEL,
        formatDate(entry.date, 'd MMM'),
        entry.memo && entry.category,
        entry.account,
      )}
      trailing={
        <AmountText tone={ENTRY_KINDS[entry.kind].tone}>
          {formatSignedAmount(entry, tenant)}
        </AmountText>
      }
      hasChevron={false}
      onPress={() => navigation.navigate('LedgerEntryDetail', {id: entry.id})}
    />
  );
}

export const EntryRow = memo(EntryRowContent);
