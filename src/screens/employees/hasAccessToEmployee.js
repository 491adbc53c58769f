/** Whether the role holds `permission` with a scope that reaches `employee`. */
export function hasAccessToEmployee({hasPermission, getScope, employeeId}, permission, employee) {
  const scope = getScope(permission.split(':')[0]);
  const isOwn = employee.id === employeeId;
  const isDirectReport = Boolean(employeeId) && employee.managerId === employeeId;
  return (
    hasPermission(permission) && (scope === 'all' || isOwn || (scope === 'team' && isDirectReport))
  );
}
