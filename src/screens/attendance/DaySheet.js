import {useState} from 'react';
import {
  ActionRow,
  BottomSheet,
  ConfirmSheet,
  InlineNote,
  ListRow,
  PendingNote,
  PersonHeading,
  RowGroup,
  StatusIndicator,
  ValueRow,
} from '../../components';
import {DAY_STATUSES} from '../../config/attendanceStatuses';
import {useTenant} from '../../context/TenantContext';
import {useAttendanceWrites} from '../../services/api/attendance';
import {describeError} from '../../services/api/describeError';
import {formatCalendarDate} from '../../utils/dates';
import {notifyWriteOutcome} from '../../utils/notifications';
import {CorrectionSheet} from './CorrectionSheet';
import {formatMinuteCount} from './describeAttendance';
import {RecordGroup} from './RecordGroup';

/** One employee's day. With `onOpenHistory` it links to their other days. */
export function DaySheet({day, onOpenHistory, onClose}) {
  const {hasPermission} = useTenant();
  const {deleteRecord} = useAttendanceWrites();
  const [correction, setCorrection] = useState(null);
  const [recordToDelete, setRecordToDelete] = useState(null);
  const isApprover = hasPermission('attendance:approve');
  const canCorrect = isApprover && !day.needsOtherApprover;
  const canDelete = hasPermission('attendance:delete') && !day.needsOtherApprover;
  const hasOpenRecord = day.records.some(record => !record.checkOut);

  return (
    <BottomSheet
      title={day.employeeName}
      header={
        <PersonHeading
          name={day.employeeName}
          subtitle={formatCalendarDate(day.date, 'EEEE, d MMMM yyyy')}
        />
      }
      onClose={onClose}>
      <PendingNote record={day} />
      <RowGroup>
        <ValueRow label="Status">
          <StatusIndicator {...DAY_STATUSES[day.status]} />
          {day.status === 'incomplete' && day.isLate && <StatusIndicator {...DAY_STATUSES.late} />}
        </ValueRow>
        {day.workedMinutes > 0 && (
          <ValueRow label="Worked" value={formatMinuteCount(day.workedMinutes)} />
        )}
        {day.leaveDays > 0 && (
          <ValueRow label="Leave" value={day.leaveDays < 1 ? 'Half day' : 'Whole day'} />
        )}
        {Boolean(day.holidayName) && <ValueRow label="Holiday" value={day.holidayName} />}
      </RowGroup>
      {day.records.map((record, index) => (
        <RecordGroup
          key={record.id}
          record={record}
          title={day.records.length > 1 ? `Record ${index + 1}` : undefined}
          onCorrect={canCorrect && (() => setCorrection({record}))}
          onDelete={canDelete && (() => setRecordToDelete(record))}
        />
      ))}
      {isApprover && !canCorrect && (
        <InlineNote message={describeError({code: 'own_attendance_correction'})} />
      )}
      {!isApprover && ['absent', 'incomplete'].includes(day.status) && (
        <InlineNote message="If this is wrong, a manager or HR can correct it." />
      )}
      <RowGroup>
        {canCorrect && !hasOpenRecord && (
          <ActionRow label="Add a missing record" icon="plus" onPress={() => setCorrection({})} />
        )}
        {onOpenHistory && (
          <ListRow icon="calendar-month-outline" title="View history" onPress={onOpenHistory} />
        )}
      </RowGroup>
      {correction && (
        <CorrectionSheet day={day} record={correction.record} onClose={() => setCorrection(null)} />
      )}
      {recordToDelete && (
        <ConfirmSheet
          title="Delete this record?"
          message="Its check-in and check-out will be deleted for everyone."
          confirmLabel="Delete"
          onConfirm={async () =>
            notifyWriteOutcome(await deleteRecord(day, recordToDelete), 'Record deleted')
          }
          onClose={() => setRecordToDelete(null)}
        />
      )}
    </BottomSheet>
  );
}
