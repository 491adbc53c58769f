/** `permission` has the form "module:action". */
export function hasRolePermission(role, permission) {
  const [module, action] = permission.split(':');
  return role.permissions[module]?.includes(action) ?? false;
}

export function getRoleScope(role, module) {
  return role.scopes[module] ?? 'all';
}
