import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {PENDING_LABEL} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {formatCalendarDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {AmountRow} from './AmountRow';
import {ENTRY_KINDS, formatSignedAmount} from './entryKinds';

function LedgerEntryRowContent({entry, showsYear = false}) {
  const navigation = useNavigation();
  const {tenant} = useTenant();
  return (
    <AmountRow
      title={entry.memo || entry.category}
      details={joinDetails(
        entry.isPending && PENDING_LABEL,
        formatCalendarDate(entry.date, showsYear ? 'd MMM yyyy' : 'd MMM'),
        entry.memo && entry.category,
        entry.account,
      )}
      amountText={formatSignedAmount(entry, tenant)}
      tone={ENTRY_KINDS[entry.kind].tone}
      onPress={() => navigation.navigate('LedgerEntryDetail', {id: entry.id})}
    />
  );
}

export const LedgerEntryRow = memo(LedgerEntryRowContent);
