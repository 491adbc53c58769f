/** Returns today's roster counts, or undefined when they are out of date or nobody is due at work. */
export function findTeamCounts(dashboard, today) {
  const counts = dashboard?.today === today ? dashboard.attendance?.rosterCounts : undefined;
  const isAnybodyDue = Object.entries(counts ?? {}).some(
    ([status, count]) => status !== 'dayOff' && count > 0,
  );
  return isAnybodyDue ? counts : undefined;
}

/** The screens about the member's own employment that their role permits. */
export function listShortcuts({employeeId, hasPermission, isReadOnly}) {
  if (!employeeId) {
    return [];
  }
  return [
    hasPermission('leave:create') &&
      !isReadOnly && {title: 'Request leave', icon: 'beach', route: 'LeaveForm'},
    hasPermission('payroll:view') && {
      title: 'My payslips',
      icon: 'receipt-text-outline',
      route: 'Payroll',
      params: {view: 'own'},
    },
    hasPermission('documents:view') && {
      title: 'My documents',
      icon: 'file-document-outline',
      route: 'Documents',
      params: {employeeId},
    },
  ].filter(Boolean);
}
