import {useState} from 'react';
import {
  ActionButton,
  ButtonRow,
  FallbackSheet,
  FormSheet,
  InlineNote,
  PersonHeading,
  TextInputField,
} from '../../components';
import {LEAVE_TYPES} from '../../config/leave';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useWriteBlockReason} from '../../hooks/useWriteBlockReason';
import {describeError} from '../../services/api/describeError';
import {useLeaveRequestQuery, useLeaveWrites} from '../../services/api/leave';
import {countDaysBetween, formatRelativeDate, getTenantDate} from '../../utils/dates';
import {notifyWriteOutcome} from '../../utils/notifications';
import {OthersAwayNote} from './OthersAwayNote';
import {RequestFacts} from './RequestFacts';

/** Returns the refusal that keeps the member from approving `request`, if there is one. */
function findApprovalProblem(request, employeeId) {
  if (request.canApprove) {
    return undefined;
  }
  if (request.status !== 'pending') {
    return {code: 'leave_not_pending'};
  }
  if (!request.canReject) {
    return {code: request.employeeId === employeeId ? 'own_leave_decision' : 'permission_denied'};
  }
  return request.isPayrollLocked
    ? {code: 'leave_locked_by_payroll'}
    : {code: 'insufficient_leave_balance', availableDays: request.balance};
}

function describeRequestDate({createdAt}, {tenant, today}) {
  const date = getTenantDate(tenant, createdAt);
  const text = formatRelativeDate(date, today);
  return `asked ${Math.abs(countDaysBetween(date, today)) <= 1 ? text.toLowerCase() : text}`;
}

function DecisionForm({currentRequest, onClose}) {
  const tenantContext = useTenant();
  const blockReason = useWriteBlockReason();
  const {approveRequest, rejectRequest} = useLeaveWrites();
  const [decision, setDecision] = useState(null);

  const form = useApiForm({
    schemaName: 'LeaveComment',
    defaultValues: {comment: '', isApproval: null},
    async saveValues({comment, isApproval}) {
      const decideRequest = isApproval ? approveRequest : rejectRequest;
      const outcome = await decideRequest(currentRequest, {comment});
      notifyWriteOutcome(outcome, isApproval ? 'Leave approved' : 'Leave rejected');
    },
    onSaved: onClose,
  });

  function submitDecision(isApproval) {
    if (!form.isSubmitting) {
      setDecision({isApproval, request: currentRequest});
      form.setValue('isApproval', isApproval);
      form.submitForm();
    }
  }

  // The queued decision changes the request at once, but the sheet stays as it was until it closes.
  const request = form.isSubmitting || form.isSaved ? decision.request : currentRequest;
  const problem = findApprovalProblem(request, tenantContext.employeeId);
  const disabledReason = blockReason ?? (problem && describeError(problem));

  return (
    <FormSheet
      form={form}
      title={`Leave request of ${request.employeeName}`}
      header={
        <PersonHeading
          name={request.employeeName}
          subtitle={`${LEAVE_TYPES[request.type].title} · ${describeRequestDate(request, tenantContext)}`}
        />
      }
      footer={
        <>
          {form.formError ? (
            <InlineNote tone="danger" message={form.formError} />
          ) : (
            Boolean(disabledReason) && <InlineNote tone="warning" message={disabledReason} />
          )}
          <ButtonRow>
            <ActionButton
              label="Reject"
              variant="cautious"
              isDisabled={Boolean(blockReason) || !request.canReject}
              isLoading={form.isSubmitting && !decision.isApproval}
              onPress={() => submitDecision(false)}
            />
            <ActionButton
              label="Approve"
              isDisabled={Boolean(disabledReason)}
              isLoading={form.isSubmitting && decision.isApproval}
              onPress={() => submitDecision(true)}
            />
          </ButtonRow>
        </>
      }
      onClose={onClose}>
      <RequestFacts request={request} />
      <OthersAwayNote request={request} />
      <TextInputField form={form} name="comment" label="Comment" placeholder="Optional" />
    </FormSheet>
  );
}

/** Approves or rejects the request `requestId` in place, then calls `onClose`. */
export function LeaveDecisionSheet({requestId, onClose}) {
  const query = useLeaveRequestQuery(requestId);
  if (!query.data) {
    return <FallbackSheet title="Leave request" query={query} onClose={onClose} />;
  }
  return <DecisionForm currentRequest={query.data} onClose={onClose} />;
}
