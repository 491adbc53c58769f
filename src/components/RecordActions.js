import {useNavigation} from '@react-navigation/native';
import {useDeleteAction} from '../hooks/useDeleteAction';
import {useHistoryAction} from '../hooks/useHistoryAction';
import {EditAction} from './EditAction';
import {OverflowMenu} from './sheets/OverflowMenu';

/**
 * The header actions of a detail screen: Edit, which opens `formRoute`, and a menu with the change
 * history and Delete. `deletion` has the options of useDeleteAction.
 */
export function RecordActions({recordId, recordName, formRoute, canEdit, canDelete, deletion}) {
  const navigation = useNavigation();
  const historyAction = useHistoryAction(recordId, recordName);
  const deleteAction = useDeleteAction(deletion);
  return (
    <>
      {canEdit && <EditAction onPress={() => navigation.navigate(formRoute, {id: recordId})} />}
      <OverflowMenu actions={[historyAction, canDelete && deleteAction]} />
    </>
  );
}
