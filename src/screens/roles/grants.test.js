import {EMPTY_GRANTS, grantAction, holdsGrants, revokeAction, setScope} from './grants';

const RECORD_ACTIONS = ['view', 'create', 'edit', 'delete'];
const APPROVAL_ACTIONS = [...RECORD_ACTIONS, 'approve'];
const SCOPES = ['own', 'team', 'all'];
const TASKS = {name: 'tasks', actions: RECORD_ACTIONS, scopes: SCOPES, defaultScope: 'all'};
const LEAVE = {name: 'leave', actions: APPROVAL_ACTIONS, scopes: SCOPES, defaultScope: 'own'};
const PAYROLL = {...LEAVE, name: 'payroll', scopes: ['own', 'all']};
const LEDGER = {name: 'ledger', actions: RECORD_ACTIONS, scopes: [], defaultScope: 'all'};
const ADMIN = {permissions: {}, scopes: {}};

function buildGrants({name}, actions, scope) {
  return {permissions: {[name]: actions}, scopes: scope ? {[name]: scope} : {}};
}

describe('grantAction', () => {
  test.each([
    ['an action implies view', TASKS, 'edit', 'all'],
    ['an HR module starts with scope own', LEAVE, 'create', 'own'],
    ['approve moves scope own to all', LEAVE, 'approve', 'all'],
    ['a payroll write moves scope own to all', PAYROLL, 'edit', 'all'],
    ['a module without scopes gets none', LEDGER, 'create', undefined],
  ])('%s', (_, module, action, expectedScope) => {
    expect(grantAction(EMPTY_GRANTS, module, action, ADMIN)).toStrictEqual(
      buildGrants(module, ['view', action], expectedScope),
    );
  });

  test('approve keeps scope team', () => {
    const grants = grantAction(buildGrants(LEAVE, ['view'], 'team'), LEAVE, 'approve', ADMIN);

    expect(grants.scopes).toEqual({leave: 'team'});
  });

  test("the default scope is limited to the editor's", () => {
    const editorRole = buildGrants(TASKS, RECORD_ACTIONS, 'own');

    expect(grantAction(EMPTY_GRANTS, TASKS, 'view', editorRole).scopes).toEqual({tasks: 'own'});
  });

  test("approve widens no further than the editor's scope", () => {
    const editorRole = buildGrants(LEAVE, APPROVAL_ACTIONS, 'team');

    expect(grantAction(EMPTY_GRANTS, LEAVE, 'approve', editorRole).scopes).toEqual({leave: 'team'});
  });
});

describe('revokeAction', () => {
  const grants = buildGrants(TASKS, ['view', 'edit'], 'team');

  test('keeps the other actions and the scope', () => {
    expect(revokeAction(grants, TASKS, 'edit')).toEqual(buildGrants(TASKS, ['view'], 'team'));
  });

  test('removes the module with view', () => {
    expect(revokeAction(grants, TASKS, 'view')).toStrictEqual({permissions: {}, scopes: {}});
  });
});

describe('setScope', () => {
  test('scope own removes approve', () => {
    const grants = buildGrants(LEAVE, ['view', 'create', 'approve'], 'all');

    expect(setScope(grants, LEAVE, 'own')).toEqual(buildGrants(LEAVE, ['view', 'create'], 'own'));
  });

  test('scope own leaves payroll with view only', () => {
    const grants = buildGrants(PAYROLL, APPROVAL_ACTIONS, 'all');

    expect(setScope(grants, PAYROLL, 'own')).toEqual(buildGrants(PAYROLL, ['view'], 'own'));
  });
});

describe('holdsGrants', () => {
  test.each([
    [['view'], 'own', true],
    [['view', 'edit'], 'team', true],
    [['view', 'delete'], 'own', false],
    [['view'], 'all', false],
  ])('view and edit with scope team holds %j with scope %s: %s', (actions, scope, expected) => {
    const editorRole = buildGrants(TASKS, ['view', 'edit'], 'team');

    expect(holdsGrants(editorRole, buildGrants(TASKS, actions, scope))).toBe(expected);
  });
});
