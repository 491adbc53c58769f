// `grants` are a role's `{permissions, scopes}` in the server's normal form: a module without
// actions is absent from both. `module` is an entry of `RoleOptions.modules`.
import {getRoleScope, hasRolePermission} from '../../utils/permissions';

const SCOPES_NARROWEST_FIRST = ['own', 'team', 'all'];

export const EMPTY_GRANTS = {permissions: {}, scopes: {}};

function isScopeWithin(scope, limit) {
  return SCOPES_NARROWEST_FIRST.indexOf(scope) <= SCOPES_NARROWEST_FIRST.indexOf(limit);
}

function requiresWiderScopeThanOwn(module, action) {
  return action === 'approve' || (module.name === 'payroll' && action !== 'view');
}

function replaceModuleGrant({permissions, scopes}, module, actions, scope) {
  const grants = {
    permissions: {...permissions, [module.name]: actions},
    scopes: {...scopes, [module.name]: scope},
  };
  if (actions.length === 0) {
    delete grants.permissions[module.name];
  }
  if (actions.length === 0 || module.scopes.length === 0) {
    delete grants.scopes[module.name];
  }
  return grants;
}

export function listGrantedActions(grants, module) {
  return grants.permissions[module.name] ?? [];
}

/** Adds `action` and "view". The scope widens if `action` needs it, but never past that of `editorRole`. */
export function grantAction(grants, module, action, editorRole) {
  const requestedActions = ['view', action, ...listGrantedActions(grants, module)];
  const actions = module.actions.filter(candidate => requestedActions.includes(candidate));
  const editorScope = getRoleScope(editorRole, module.name);
  const scope = grants.scopes[module.name] ?? module.defaultScope;
  const mustWiden = scope === 'own' && requiresWiderScopeThanOwn(module, action);
  const usesEditorScope = mustWiden || !isScopeWithin(scope, editorScope);
  return replaceModuleGrant(grants, module, actions, usesEditorScope ? editorScope : scope);
}

/** Revoking "view" revokes every action. */
export function revokeAction(grants, module, action) {
  const actions = listGrantedActions(grants, module).filter(
    candidate => action !== 'view' && candidate !== action,
  );
  return replaceModuleGrant(grants, module, actions, grants.scopes[module.name]);
}

/** Returns the granted actions that `scope` does not allow. */
export function listExcludedActions(grants, module, scope) {
  return listGrantedActions(grants, module).filter(
    action => scope === 'own' && requiresWiderScopeThanOwn(module, action),
  );
}

export function setScope(grants, module, scope) {
  const excludedActions = listExcludedActions(grants, module, scope);
  const actions = listGrantedActions(grants, module).filter(
    action => !excludedActions.includes(action),
  );
  return replaceModuleGrant(grants, module, actions, scope);
}

export function holdsScope(editorRole, moduleName, scope) {
  return isScopeWithin(scope, getRoleScope(editorRole, moduleName));
}

/** Whether `editorRole` holds everything that `grants` contains. */
export function holdsGrants(editorRole, grants) {
  return Object.entries(grants.permissions).every(
    ([moduleName, actions]) =>
      actions.every(action => hasRolePermission(editorRole, `${moduleName}:${action}`)) &&
      holdsScope(editorRole, moduleName, getRoleScope(grants, moduleName)),
  );
}
