import {HistoryPage} from './HistoryPage';

export function AttendanceHistoryScreen({route: {params}}) {
  return <HistoryPage employeeId={params.employeeId} employeeName={params.employeeName} />;
}
