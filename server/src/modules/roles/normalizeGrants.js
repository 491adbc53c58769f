import {InvalidFieldError} from '../../errors.js';
import {PERMISSION_MODULES} from '../../permissions.js';

function resolveScope(moduleName, actions, requestedScope) {
  const scope = requestedScope ?? PERMISSION_MODULES[moduleName].defaultScope;
  if (scope === 'own' && actions.includes('approve')) {
    return 'all';
  }
  if (moduleName === 'payroll' && scope === 'own' && actions.length > 1) {
    throw new InvalidFieldError(
      'scopes.payroll',
      'own_payroll_is_view_only',
      `payroll scope "own" allows only "view", not ${JSON.stringify(actions)}`,
    );
  }
  return scope;
}

/**
 * Returns `permissions` and `scopes` as they are stored: any action implies "view", a module
 * without actions is left out, and each granted module that offers scopes has one.
 */
export function normalizeGrants(permissions = {}, scopes = {}) {
  const grants = {permissions: {}, scopes: {}};
  for (const [moduleName, module] of Object.entries(PERMISSION_MODULES)) {
    const requestedActions = permissions[moduleName] ?? [];
    if (requestedActions.length === 0) {
      continue;
    }
    const actions = module.actions.filter(
      action => action === 'view' || requestedActions.includes(action),
    );
    grants.permissions[moduleName] = actions;
    if (module.scopes.length > 0) {
      grants.scopes[moduleName] = resolveScope(moduleName, actions, scopes[moduleName]);
    }
  }
  return grants;
}
