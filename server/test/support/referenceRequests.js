import {createAsset, createAssignedAsset} from './assetFactories.js';
import {createAccount, createLead, createProject} from './customerFactories.js';
import {uploadDocument} from './documentFactories.js';
import {createEmployee} from './employeeFactories.js';
import {
  createMember,
  createRole,
  createTask,
  createTicket,
  generateEmail,
  readBody,
} from './factories.js';

const createEmployeeId = async admin => (await createEmployee(admin)).id;

/** For each field that refers to a record: returns a valid value in the tenant of `admin`. */
export const REFERENCE_FACTORIES = {
  accountId: async admin => (await createAccount(admin)).id,
  assigneeId: admin => admin.userId,
  employeeId: createEmployeeId,
  lastTenantId: admin => admin.tenantId,
  managerId: createEmployeeId,
  memberIds: admin => [admin.userId],
  ownerId: admin => admin.userId,
  async parentTenantId(admin) {
    await readBody(admin.patch('/tenant', {managesClients: true}));
    return admin.tenantId;
  },
  projectId: async admin => (await createProject(admin)).id,
  roleId: async admin => (await createRole(admin)).id,
};

function buildCreateSender(path, requiredFields) {
  return (admin, fields) => admin.post(path, {...requiredFields, ...fields});
}

function buildUpdateSender(path, createRecord) {
  return async (admin, fields) => admin.patch(`${path}/${(await createRecord(admin)).id}`, fields);
}

function buildActionSender(path, action, createRecord) {
  return async (admin, fields) =>
    admin.post(`${path}/${(await createRecord(admin)).id}/${action}`, fields);
}

/**
 * For each operation whose body refers to a record: sends a request as `admin` that includes
 * `fields` and is otherwise valid. `ownFields` holds the same fields with the tenant's own ids.
 */
export const REQUEST_SENDERS = {
  addMissingAttendanceRecord: buildCreateSender('/attendance/corrections', {
    checkIn: '2026-02-02T09:00:00Z',
    checkOut: '2026-02-02T17:00:00Z',
    reason: 'Forgot to check in',
  }),
  adjustLeaveBalance: buildCreateSender('/leave/adjustments', {
    type: 'annual',
    days: 1,
    reason: 'Long service',
  }),
  assignAsset: buildActionSender('/assets', 'assign', createAsset),
  convertLead: buildActionSender('/leads', 'convert', createLead),
  createDocument: (admin, fields) => uploadDocument(admin, fields),
  createEmployee: buildCreateSender('/employees', {
    fullName: 'Cara Example',
    hireDate: '2020-01-06',
  }),
  createInvite: (admin, fields) => admin.post('/invites', {email: generateEmail(), ...fields}),
  createLead: buildCreateSender('/leads', {name: 'Elena Rossi'}),
  createLeaveRequest: buildCreateSender('/leave', {
    type: 'unpaid',
    start: '2026-02-02',
    end: '2026-02-03',
  }),
  createProject: buildCreateSender('/projects', {name: 'Refit'}),
  createTask: buildCreateSender('/tasks', {title: 'Order paper'}),
  createTenant: buildCreateSender('/tenants', {
    name: 'Birch Dental',
    currency: 'GBP',
    timeZone: 'UTC',
  }),
  createTicket: buildCreateSender('/tickets', {subject: 'Printer jams'}),
  async returnAsset(admin, fields, ownFields) {
    const asset = await createAssignedAsset(admin, ownFields.employeeId);
    return admin.post(`/assets/${asset.id}/return`, fields);
  },
  updateEmployee: buildUpdateSender('/employees', createEmployee),
  updateLead: buildUpdateSender('/leads', createLead),
  async updateMember(admin, fields) {
    const {membershipId} = await createMember(admin);
    return admin.patch(`/members/${membershipId}`, fields);
  },
  updateProfile: (admin, fields) => admin.patch('/me', fields),
  updateProject: buildUpdateSender('/projects', createProject),
  updateTask: buildUpdateSender('/tasks', createTask),
  updateTicket: buildUpdateSender('/tickets', createTicket),
};
