import {useNavigation} from '@react-navigation/native';
import {ActionButton, ButtonRow, WriteButton} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useWriteBlockReason} from '../../hooks/useWriteBlockReason';

/** Takes the list's filters, and starts the form with values that they match. */
export function NewEntryButtons({account, category, to}) {
  const navigation = useNavigation();
  const {today} = useTenant();
  const date = to && to < today ? to : today;
  const openForm = kind => navigation.navigate('LedgerEntryForm', {kind, account, category, date});

  if (useWriteBlockReason()) {
    return <WriteButton label="New entry" icon="plus" />;
  }
  return (
    <ButtonRow>
      <ActionButton label="New income" variant="secondary" onPress={() => openForm('income')} />
      <ActionButton label="New expense" onPress={() => openForm('expense')} />
    </ButtonRow>
  );
}
