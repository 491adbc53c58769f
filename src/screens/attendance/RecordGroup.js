import {ActionRow, ListRow, RowGroup} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useMemberNameLookup} from '../../services/api/directory';
import {formatCalendarDate, getTenantDate, getTenantTime} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {formatCoordinates} from './describeAttendance';

/** The times, positions and correction of one record, and an action for each handler given. */
export function RecordGroup({record, title, onCorrect, onDelete}) {
  const {tenant} = useTenant();
  const correctorName = useMemberNameLookup()(record.correctedBy);

  function formatRecordTime(instant) {
    const date = getTenantDate(tenant, instant);
    const time = getTenantTime(tenant, instant);
    return date === record.date ? time : `${formatCalendarDate(date, 'd MMM')}, ${time}`;
  }

  const renderOfflineRow = (tapTime, receivedAt) => (
    <ListRow
      icon="cloud-off-outline"
      title="Recorded offline"
      subtitle={`Tapped ${formatRecordTime(tapTime)} · received ${formatRecordTime(receivedAt)}`}
    />
  );

  const originalTimes =
    record.originalCheckIn &&
    `Was ${formatRecordTime(record.originalCheckIn)} – ${record.originalCheckOut ? formatRecordTime(record.originalCheckOut) : 'no check-out'}`;
  const correctionNote =
    record.correctionReason &&
    joinDetails(
      `Corrected${correctorName ? ` by ${correctorName}` : ''}: ${record.correctionReason}`,
      originalTimes,
    );

  return (
    <RowGroup title={title} footnote={correctionNote}>
      <ListRow
        icon="login"
        title="Check-in"
        subtitle={formatCoordinates(record.checkInLat, record.checkInLng)}
        trailing={formatRecordTime(record.checkIn)}
      />
      {record.isRecordedOffline &&
        renderOfflineRow(record.originalCheckIn ?? record.checkIn, record.checkInReceivedAt)}
      <ListRow
        icon="logout"
        title="Check-out"
        subtitle={record.checkOut && formatCoordinates(record.checkOutLat, record.checkOutLng)}
        trailing={record.checkOut ? formatRecordTime(record.checkOut) : 'None'}
      />
      {record.isCheckOutRecordedOffline &&
        Boolean(record.originalCheckOut ?? record.checkOut) &&
        renderOfflineRow(record.originalCheckOut ?? record.checkOut, record.checkOutReceivedAt)}
      {onCorrect && <ActionRow label="Correct times" icon="pencil-outline" onPress={onCorrect} />}
      {onDelete && (
        <ActionRow
          label="Delete record"
          icon="trash-can-outline"
          isDestructive
          onPress={onDelete}
        />
      )}
    </RowGroup>
  );
}
