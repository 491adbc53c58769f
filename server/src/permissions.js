import {ForbiddenError} from './errors.js';

export const RECORD_ACTIONS = ['view', 'create', 'edit', 'delete'];
const APPROVAL_ACTIONS = [...RECORD_ACTIONS, 'approve'];

/** From narrowest to widest. */
export const SCOPES = ['own', 'team', 'all'];

const HR_SCOPES = {scopes: SCOPES, defaultScope: 'own'};
const CONFIDENTIAL_SCOPES = {scopes: ['own', 'all'], defaultScope: 'own'};
const WORK_SCOPES = {scopes: SCOPES, defaultScope: 'all'};
const NO_SCOPES = {scopes: [], defaultScope: 'all'};

export const PERMISSION_MODULES = {
  employees: {actions: RECORD_ACTIONS, ...HR_SCOPES},
  attendance: {actions: APPROVAL_ACTIONS, ...HR_SCOPES},
  leave: {actions: APPROVAL_ACTIONS, ...HR_SCOPES},
  payroll: {actions: APPROVAL_ACTIONS, ...CONFIDENTIAL_SCOPES},
  documents: {actions: RECORD_ACTIONS, ...CONFIDENTIAL_SCOPES},
  leads: {actions: RECORD_ACTIONS, ...WORK_SCOPES},
  accounts: {actions: RECORD_ACTIONS, ...NO_SCOPES},
  projects: {actions: RECORD_ACTIONS, ...WORK_SCOPES},
  tasks: {actions: RECORD_ACTIONS, ...WORK_SCOPES},
  tickets: {actions: RECORD_ACTIONS, ...WORK_SCOPES},
  assets: {actions: RECORD_ACTIONS, ...WORK_SCOPES},
  ledger: {actions: RECORD_ACTIONS, ...NO_SCOPES},
  members: {actions: RECORD_ACTIONS, ...NO_SCOPES},
  roles: {actions: RECORD_ACTIONS, ...NO_SCOPES},
  tenant: {actions: ['view', 'edit', 'delete'], ...NO_SCOPES},
  subscription: {actions: ['view', 'edit'], ...NO_SCOPES},
  clients: {actions: ['view', 'create'], ...NO_SCOPES},
  audit: {actions: ['view'], ...NO_SCOPES},
};

/** `permission` has the form "module:action". */
export function hasPermission({role}, permission) {
  const [module, action] = permission.split(':');
  return role.system || (role.permissions[module]?.includes(action) ?? false);
}

export function getScope({role}, module) {
  return role.scopes[module] ?? 'all';
}

/** Whether `member` holds `permission` with scope "all". */
export function hasFullScope(member, permission) {
  const [module] = permission.split(':');
  return hasPermission(member, permission) && getScope(member, module) === 'all';
}

export function assertPermission(member, permission) {
  if (!hasPermission(member, permission)) {
    throw new ForbiddenError(
      'permission_denied',
      `role ${member.role.id} lacks permission "${permission}"`,
    );
  }
}

export function assertFullScope(member, permission) {
  if (!hasFullScope(member, permission)) {
    throw new ForbiddenError(
      'permission_denied',
      `role ${member.role.id} lacks permission "${permission}" with scope "all"`,
    );
  }
}

export function assertPlanAllowsWrites(member) {
  if (member.tenant.planStatus === 'expired') {
    throw new ForbiddenError('plan_expired', `tenant ${member.tenantId} has planStatus "expired"`);
  }
}
