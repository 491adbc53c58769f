import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useReassignment} from '../hooks/useReassignment';
import {notifyError, notifyWriteOutcome} from '../utils/notifications';
import {ConfirmSheet} from './sheets/ConfirmSheet';
import {MemberName} from './MemberName';
import {MemberSheet} from './sheets/MemberSheet';
import {ValueRow} from './ValueRow';

const RECORD_LABELS = {tasks: 'Task', tickets: 'Ticket'};

/**
 * The assignee of a task or a ticket, changed in place when `isEditable`. `saveAssignee(userId)`
 * returns the write's outcome. A change that takes `record` out of the user's scope asks first.
 */
export function AssigneeRow({module, record, isEditable, saveAssignee}) {
  const label = RECORD_LABELS[module];
  const noun = label.toLowerCase();
  const navigation = useNavigation();
  const reassignment = useReassignment(module, record);
  const [isChoosing, setIsChoosing] = useState(false);
  const [newAssignee, setNewAssignee] = useState(null);

  function selectAssignee(option) {
    if (reassignment.leavesScope(option.value)) {
      setNewAssignee(option);
    } else if (option.value !== record.assigneeId) {
      saveAssignee(option.value).catch(notifyError);
    }
  }

  async function handOverRecord() {
    const outcome = await saveAssignee(newAssignee.value);
    notifyWriteOutcome(
      outcome,
      newAssignee.value ? `${label} handed to ${newAssignee.label}` : `${label} unassigned`,
    );
    navigation.goBack();
  }

  return (
    <>
      <ValueRow label="Assignee" onPress={isEditable ? () => setIsChoosing(true) : undefined}>
        <MemberName userId={record.assigneeId} />
      </ValueRow>
      {isChoosing && (
        <MemberSheet
          title="Assignee"
          noneLabel="Unassigned"
          value={record.assigneeId}
          onSelect={selectAssignee}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {newAssignee && (
        <ConfirmSheet
          title={
            newAssignee.value
              ? `Hand this ${noun} to ${newAssignee.label}?`
              : `Unassign this ${noun}?`
          }
          message={`You see only your own ${noun}s, so it will leave your list.`}
          confirmLabel={newAssignee.value ? 'Hand over' : 'Unassign'}
          isDestructive={false}
          onConfirm={handOverRecord}
          onClose={() => setNewAssignee(null)}
        />
      )}
    </>
  );
}
