import {HistoryPage} from './HistoryPage';

export function EmployeeAttendanceScreen({route: {params}}) {
  return <HistoryPage employeeId={params.employeeId} employeeName={params.employeeName} />;
}
