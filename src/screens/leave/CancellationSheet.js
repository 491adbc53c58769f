import {useState} from 'react';
import {AppText, FormSheet, TextInputField} from '../../components';
import {useApiForm} from '../../hooks/useApiForm';
import {useLeaveWrites} from '../../services/api/leave';
import {formatDayCount} from '../../utils/dayCounts';

export function CancellationSheet({request, onClose}) {
  const {cancelRequest} = useLeaveWrites();
  const [isRefunded] = useState(request.status === 'approved' && request.type !== 'unpaid');
  const form = useApiForm({
    schemaName: 'LeaveComment',
    defaultValues: {comment: ''},
    saveValues: body => cancelRequest(request, body),
    successMessage: 'Leave cancelled',
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="Cancel this leave?"
      submit={{label: 'Cancel leave', variant: 'destructive'}}
      onClose={onClose}>
      <AppText tone="secondary">
        {isRefunded && `${formatDayCount(request.days)} will go back to the balance. `}
        To take these days after all, make a new request.
      </AppText>
      <TextInputField form={form} name="comment" label="Comment" placeholder="Optional" />
    </FormSheet>
  );
}
