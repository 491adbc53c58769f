import {listSetupSteps} from './setupSteps';

const TENANT = {
  createdAt: '2026-02-01T09:00:00.000Z',
  utcOffsets: [{from: '2026-01-01T00:00:00.000Z', minutes: 0}],
};

function listRoutes({populatedTables = [], ...tenantContext} = {}) {
  const adminContext = {
    tenant: TENANT,
    today: '2026-02-02',
    hasPermission: () => true,
    getScope: () => 'all',
  };
  return listSetupSteps({...adminContext, ...tenantContext}, populatedTables).map(
    step => step.route,
  );
}

test('offers the admin of a new tenant every step', () => {
  expect(listRoutes()).toEqual([
    'Members',
    'EmployeeForm',
    'LeadForm',
    'TaskForm',
    'LedgerEntryForm',
    'OrganisationSettings',
  ]);
});

test("offers only the steps of the member's role", () => {
  const hasPermission = permission => permission === 'ledger:create';

  expect(listRoutes({hasPermission})).toEqual(['LedgerEntryForm']);
});

test('offers nothing to a member with scope own', () => {
  expect(listRoutes({getScope: () => 'own'})).toEqual([]);
});

test('ends once every first record exists', () => {
  expect(
    listRoutes({populatedTables: ['members', 'employees', 'leads', 'tasks', 'ledger']}),
  ).toEqual([]);
});

test('ends after 30 days for a tenant that holds a record', () => {
  expect(listRoutes({today: '2026-03-03', populatedTables: ['tasks']})).toEqual([]);
});

test('continues after 30 days for an empty tenant', () => {
  expect(listRoutes({today: '2026-03-03'})).toHaveLength(6);
});

test('does not offer clients to a client tenant', () => {
  expect(listRoutes({tenant: {...TENANT, parentTenantId: 'provider'}})).not.toContain(
    'OrganisationSettings',
  );
});

test('offers nothing on a read-only plan', () => {
  expect(listRoutes({isReadOnly: true})).toEqual([]);
});
