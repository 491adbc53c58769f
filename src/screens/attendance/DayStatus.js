import {StatusIndicator, SyncMarker} from '../../components';
import {DAY_STATUSES} from '../../config/attendanceStatuses';

/** The trailing part of a row of the roster or the history. */
export function DayStatus({day}) {
  return (
    <>
      {day.isPending && <SyncMarker />}
      <StatusIndicator {...DAY_STATUSES[day.status]} />
    </>
  );
}
