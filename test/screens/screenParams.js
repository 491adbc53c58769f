import {getViewerParams} from '../../src/screens/documents/getViewerParams';

const NO_PARAMS = undefined;

function createRecordLoader(path, matchesRecord) {
  return async findRecord => ({id: (await findRecord(path, matchesRecord)).id});
}

async function loadEmployeeParams(findRecord) {
  const {id, fullName} = await findRecord('/employees');
  return {employeeId: id, employeeName: fullName};
}

function createFileLoader(contentType) {
  return async findRecord =>
    getViewerParams(await findRecord('/documents', file => file.contentType === contentType));
}

/** The route params with which each screen is opened: objects, or functions of `findRecord`. */
export const PARAMS_BY_SCREEN = {
  Account: [NO_PARAMS],
  AssetDetail: [createRecordLoader('/assets')],
  AssetForm: [NO_PARAMS, createRecordLoader('/assets')],
  Assets: [NO_PARAMS],
  Attendance: [{view: 'own'}, {view: 'team'}],
  AuditLog: [NO_PARAMS],
  CreateClient: [NO_PARAMS],
  CreateOrganisation: [NO_PARAMS],
  CustomFieldForm: [{collection: 'leads'}],
  CustomFieldModules: [NO_PARAMS],
  CustomFields: [{collection: 'leads'}],
  CustomerDetail: [createRecordLoader('/accounts')],
  CustomerForm: [NO_PARAMS],
  Customers: [NO_PARAMS],
  DeleteAccount: [NO_PARAMS],
  DocumentDetail: [createRecordLoader('/documents')],
  DocumentForm: [NO_PARAMS],
  Documents: [NO_PARAMS],
  EmployeeAttendance: [loadEmployeeParams],
  EmployeeDetail: [createRecordLoader('/employees')],
  EmployeeForm: [NO_PARAMS, createRecordLoader('/employees')],
  Employees: [NO_PARAMS],
  FileViewer: [createFileLoader('application/pdf'), createFileLoader('image/png')],
  Holidays: [NO_PARAMS],
  Import: [{collection: 'leads'}],
  LeadConversion: [createRecordLoader('/leads?status=qualified')],
  LeadDetail: [createRecordLoader('/leads')],
  LeadForm: [NO_PARAMS],
  Leads: [{view: 'list'}, {view: 'board'}],
  Leave: [{view: 'own'}, {view: 'approvals'}],
  LeaveBalance: [loadEmployeeParams],
  LeaveBalances: [NO_PARAMS],
  LeaveDetail: [createRecordLoader('/leave')],
  LeaveForm: [NO_PARAMS],
  LeaveYear: [NO_PARAMS],
  Ledger: [NO_PARAMS],
  LedgerEntryDetail: [createRecordLoader('/ledger')],
  LedgerEntryForm: [NO_PARAMS],
  Members: [{isInviting: true}],
  ModuleResults: [{module: 'employees', search: 'ri'}],
  OrganisationForm: [NO_PARAMS],
  OrganisationSettings: [NO_PARAMS],
  Payroll: [NO_PARAMS],
  PayrollRun: [createRecordLoader('/payroll')],
  PayslipDetail: [createRecordLoader('/payslips')],
  ProjectDetail: [createRecordLoader('/projects')],
  ProjectForm: [NO_PARAMS],
  Projects: [NO_PARAMS],
  RoleForm: [createRecordLoader('/roles', role => !role.system)],
  RoleTemplates: [NO_PARAMS],
  Roles: [NO_PARAMS],
  Search: [NO_PARAMS],
  Subscription: [NO_PARAMS],
  TaskDetail: [createRecordLoader('/tasks')],
  TaskForm: [NO_PARAMS],
  Tasks: [NO_PARAMS],
  TenantPicker: [NO_PARAMS],
  TicketDetail: [createRecordLoader('/tickets')],
  TicketForm: [NO_PARAMS],
  Tickets: [NO_PARAMS],
  UnsentChanges: [NO_PARAMS],
};
