import {useNavigation} from '@react-navigation/native';
import {DateTile, ListRow, RowGroup} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useAttendanceHistoryQuery} from '../../services/api/attendance';
import {shiftDate} from '../../utils/dates';
import {DayStatus} from '../attendance/DayStatus';
import {describeDayMarkers, describeDayTimes} from '../attendance/describeAttendance';
import {SectionFallback} from './SectionFallback';

const TITLE = 'Recent attendance';
const REQUESTED_DAY_COUNT = 14;
const SHOWN_DAY_COUNT = 3;

export function AttendanceSection({employee}) {
  const navigation = useNavigation();
  const {tenant, today} = useTenant();
  const history = useAttendanceHistoryQuery({
    employeeId: employee.id,
    from: shiftDate(today, 1 - REQUESTED_DAY_COUNT),
    to: today,
  });
  if (!history.data) {
    return <SectionFallback title={TITLE} query={history} />;
  }

  const days = history.data.filter(day => day.status !== 'dayOff').slice(0, SHOWN_DAY_COUNT);
  const openHistory = () =>
    navigation.navigate('EmployeeAttendance', {
      employeeId: employee.id,
      employeeName: employee.fullName,
    });

  return (
    <RowGroup
      title={TITLE}
      action={{label: 'History', accessibilityLabel: 'Attendance history', onPress: openHistory}}>
      {days.map(day => (
        <ListRow
          key={day.date}
          leading={<DateTile date={day.date} captionPattern="EEE" />}
          title={describeDayTimes(day, tenant)}
          subtitle={describeDayMarkers(day)}
          trailing={<DayStatus day={day} />}
        />
      ))}
      {days.length === 0 && <ListRow title="No recent working days" titleTone="muted" />}
    </RowGroup>
  );
}
