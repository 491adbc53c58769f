import {
  CustomValueGroup,
  FallbackPage,
  IdentityHeader,
  Page,
  PendingNote,
  RecordActions,
  ScrollBody,
  StatusIndicator,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useEmployeeQuery, useEmployeeWrites} from '../../services/api/employees';
import {HeldAssets} from '../assets/HeldAssets';
import {AttendanceSection} from './AttendanceSection';
import {describeEmployeeStatus} from './describeEmployeeStatus';
import {DocumentsSection} from './DocumentsSection';
import {EmploymentActions} from './EmploymentActions';
import {EmploymentSection} from './EmploymentSection';
import {hasAccessToEmployee} from './hasAccessToEmployee';
import {LeaveSection} from './LeaveSection';
import {PaySection} from './PaySection';
import {ProfileSection} from './ProfileSection';

/** With `route.params.isEditingPay` it opens on the pay form. */
export function EmployeeDetailScreen({route}) {
  const {id, isEditingPay} = route.params;
  const tenantContext = useTenant();
  const {hasPermission, today} = tenantContext;
  const query = useEmployeeQuery(id);
  const {deleteEmployee} = useEmployeeWrites();
  const employee = query.data;

  if (!employee) {
    return <FallbackPage title="Employee" query={query} />;
  }

  const hasAccess = permission => hasAccessToEmployee(tenantContext, permission, employee);
  // A queued create has no `tenantId`, and the server has no history for it yet.
  const isOnServer = Boolean(employee.tenantId);

  return (
    <Page
      title="Employee"
      actions={
        <RecordActions
          recordId={id}
          recordName={employee.fullName}
          formRoute="EmployeeForm"
          canEdit={hasPermission('employees:edit')}
          canDelete={hasPermission('employees:delete')}
          deletion={{
            noun: 'employee',
            message:
              'Use this for a record added by mistake. If they are leaving, terminate their employment instead to keep their history.',
            deleteRecord: () => deleteEmployee(employee),
          }}
        />
      }>
      <ScrollBody onRefresh={query.refetch}>
        <IdentityHeader name={employee.fullName} subtitle={employee.title}>
          <StatusIndicator {...describeEmployeeStatus(employee, today)} />
        </IdentityHeader>
        <PendingNote record={employee} />
        <ProfileSection employee={employee} />
        <EmploymentSection employee={employee} />
        <CustomValueGroup collection="employees" record={employee} />
        {hasAccess('documents:view') && <DocumentsSection employee={employee} />}
        <LeaveSection employee={employee} />
        {isOnServer && hasAccess('attendance:view') && <AttendanceSection employee={employee} />}
        <PaySection employee={employee} isInitiallyEditing={isEditingPay} />
        {isOnServer && <HeldAssets employeeId={id} />}
        <EmploymentActions employee={employee} />
      </ScrollBody>
    </Page>
  );
}
