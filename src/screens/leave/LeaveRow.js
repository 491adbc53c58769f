import {InitialsAvatar, ListRow, StatusIndicator, SyncMarker} from '../../components';
import {DateTile} from '../../components/DateTile';
import {useTenant} from '../../context/TenantContext';
import {joinDetails} from '../../utils/text';
import {formatDateRange, formatDays, LEAVE_STATUSES, LEAVE_TYPES} from './leaveText';

/** `variant` is "own" (no name), "queue" (no status, as all are pending) or "full". */
export function LeaveRow({request, variant, onPress}) {
  const {today} = useTenant();
  const {label, title} = LEAVE_TYPES[request.type];
  const dates = formatDateRange(request, today);
  const duration = request.isHalfDay ? 'Half day' : formatDays(request.days);
  const status = <StatusIndicator {...LEAVE_STATUSES[request.status]} />;
  const trailing = variant === 'queue' ? duration : status;

  const identity =
    variant === 'own'
      ? {leading: <DateTile date={request.start} />, title, subtitle: joinDetails(dates, duration)}
      : {
          leading: <InitialsAvatar name={request.employeeName} />,
          title: request.employeeName ?? 'An employee',
          subtitle: joinDetails(label, dates),
        };

  return (
    <ListRow
      {...identity}
      trailing={
        request.isPending ? (
          <>
            <SyncMarker />
            {status}
          </>
        ) : (
          trailing
        )
      }
      onPress={onPress}
    />
  );
}
