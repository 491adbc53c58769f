import {useNavigation} from '@react-navigation/native';
import {ActionButton, ButtonRow, WriteButton} from '../../components';
import {useWriteBlockReason} from '../../hooks/useWriteBlockReason';

/** `account` and `category` are the form's first values. */
export function NewEntryButtons({account, category}) {
  const navigation = useNavigation();
  const openForm = kind => navigation.navigate('LedgerEntryForm', {kind, account, category});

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
