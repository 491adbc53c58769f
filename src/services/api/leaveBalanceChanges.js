/**
 * What a queued write will do to one balance. A write lists these as `balanceChanges` among its
 * predicted values.
 * @typedef {{employeeId: string, type: string, days: number, pendingDays: number}} BalanceChange
 */

function getRequestShare({employeeId, type, status, days}, sign) {
  return {
    employeeId,
    type,
    days: status === 'approved' ? -sign * days : 0,
    pendingDays: status === 'pending' ? sign * days : 0,
  };
}

/**
 * `previousRequest` is null for a new request.
 * @returns {BalanceChange[]}
 */
export function listBalanceChanges(previousRequest, request) {
  return [
    ...(previousRequest ? [getRequestShare(previousRequest, -1)] : []),
    getRequestShare(request, 1),
  ];
}

/** Returns `employeeBalance` after those of `effects` that are waiting to sync. */
export function applyBalanceChanges(employeeBalance, effects) {
  const balance = {...employeeBalance.balance};
  const pendingDays = {...employeeBalance.pendingDays};
  const changes = effects
    .filter(effect => effect.isPending)
    .flatMap(effect => effect.values?.balanceChanges ?? [])
    .filter(change => change.employeeId === employeeBalance.employeeId && change.type in balance);
  for (const change of changes) {
    balance[change.type] += change.days;
    pendingDays[change.type] += change.pendingDays;
  }
  return {...employeeBalance, balance, pendingDays};
}
