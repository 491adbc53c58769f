/** `permission` has the form "module:action". */
export function hasRolePermission(role, permission) {
  const [module, action] = permission.split(':');
  return role.permissions[module]?.includes(action) ?? false;
}

export function getRoleScope(role, module) {
  return role.scopes[module] ?? 'all';
}

/** Whether the role holds `permission` with scope "all". */
export function hasFullAccess({hasPermission, getScope}, permission) {
  return hasPermission(permission) && getScope(permission.split(':')[0]) === 'all';
}
