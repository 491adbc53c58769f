import {ConflictError, ForbiddenError} from '../../errors.js';
import {getScope, hasPermission, SCOPES} from '../../permissions.js';

function holdsModule(member, role, module) {
  return (
    role.permissions[module].every(action => hasPermission(member, `${module}:${action}`)) &&
    SCOPES.indexOf(getScope({role}, module)) <= SCOPES.indexOf(getScope(member, module))
  );
}

/** Whether `member` holds everything that `role` grants. */
export function holdsRole(member, role) {
  if (role.system) {
    return member.role.system;
  }
  return Object.keys(role.permissions).every(module => holdsModule(member, role, module));
}

export function assertHoldsRole(member, role) {
  if (!holdsRole(member, role)) {
    throw new ForbiddenError(
      'role_exceeds_own',
      `role "${role.name}" grants more than role ${member.role.id} holds`,
    );
  }
}

export function assertRoleIsEditable(role) {
  if (role.system) {
    throw new ConflictError('system_role_locked', `role ${role.id} is the system role`);
  }
}
