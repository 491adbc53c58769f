import {useState} from 'react';
import {
  FallbackPage,
  IdentityHeader,
  InlineNote,
  ListRow,
  MemberName,
  Page,
  PendingNote,
  RecordActions,
  RowGroup,
  ScrollBody,
  StatusIndicator,
  ValueRow,
  WriteButton,
} from '../../components';
import {LEAVE_STATUSES, LEAVE_TYPES} from '../../config/leave';
import {useTenant} from '../../context/TenantContext';
import {describeError} from '../../services/api/describeError';
import {useLeaveRequestQuery, useLeaveWrites} from '../../services/api/leave';
import {formatInstant} from '../../utils/dates';
import {CancellationSheet} from './CancellationSheet';
import {LeaveDecisionSheet} from './LeaveDecisionSheet';
import {RequestFacts} from './RequestFacts';

function RequestHistory({request}) {
  const {tenant, today} = useTenant();
  return (
    <RowGroup title="History">
      <ValueRow label="Requested" value={formatInstant(tenant, request.createdAt, today)} />
      {Boolean(request.approverId) && (
        <ValueRow label={request.status === 'rejected' ? 'Rejected by' : 'Approved by'}>
          <MemberName userId={request.approverId} />
        </ValueRow>
      )}
      {Boolean(request.comment) && <ValueRow label="Comment" value={request.comment} />}
      {Boolean(request.cancelledBy) && (
        <ValueRow label="Cancelled by">
          <MemberName userId={request.cancelledBy} />
        </ValueRow>
      )}
      {Boolean(request.cancellationComment) && (
        <ValueRow label="Comment" value={request.cancellationComment} />
      )}
    </RowGroup>
  );
}

/** Returns the refusal that keeps approved leave from being cancelled, if it is not the role's. */
function findCancellationProblem(request, {employeeId, today}) {
  if (request.status !== 'approved' || request.canCancel) {
    return undefined;
  }
  if (request.isPayrollLocked) {
    return {code: 'leave_locked_by_payroll'};
  }
  const isUnderWay = request.start < today && today <= request.end;
  return isUnderWay && request.employeeId === employeeId
    ? {code: 'leave_already_started'}
    : undefined;
}

export function LeaveDetailScreen({navigation, route}) {
  const tenantContext = useTenant();
  const query = useLeaveRequestQuery(route.params.id);
  const {deleteRequest} = useLeaveWrites();
  const [openSheet, setOpenSheet] = useState(null);
  const request = query.data;

  if (!request) {
    return <FallbackPage title="Leave request" query={query} />;
  }

  const {id, employeeId, employeeName = 'Leave request'} = request;
  const cancellationProblem = findCancellationProblem(request, tenantContext);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Page
      title="Leave request"
      actions={
        <RecordActions
          recordId={id}
          recordName={request.employeeName}
          formRoute="LeaveForm"
          canEdit={request.canEdit}
          canDelete={request.canDelete}
          deletion={{
            noun: 'request',
            message: 'It will be deleted for everyone.',
            deleteRecord: () => deleteRequest(request),
          }}
        />
      }
      footer={
        (request.canReject || request.canCancel) && (
          <>
            {request.canReject && (
              <WriteButton label="Approve or reject" onPress={() => setOpenSheet('decision')} />
            )}
            {request.canCancel && (
              <WriteButton
                label="Cancel leave"
                variant="cautious"
                onPress={() => setOpenSheet('cancellation')}
              />
            )}
          </>
        )
      }>
      <ScrollBody onRefresh={query.refetch}>
        <IdentityHeader name={employeeName} subtitle={LEAVE_TYPES[request.type].title}>
          <StatusIndicator {...LEAVE_STATUSES[request.status]} />
        </IdentityHeader>
        <PendingNote record={request} />
        <RequestFacts request={request} />
        {cancellationProblem && <InlineNote message={describeError(cancellationProblem)} />}
        <RequestHistory request={request} />
        <RowGroup>
          <ListRow
            icon="scale-balance"
            title="Leave balance"
            onPress={() => navigation.navigate('LeaveBalance', {employeeId, employeeName})}
          />
        </RowGroup>
      </ScrollBody>
      {openSheet === 'decision' && <LeaveDecisionSheet requestId={id} onClose={closeSheet} />}
      {openSheet === 'cancellation' && <CancellationSheet request={request} onClose={closeSheet} />}
    </Page>
  );
}
