import {groupTenants, sumOpenTickets} from './tenantGroups';

function buildMembership(id, parentTenantId = null, planStatus = 'active') {
  return {
    tenantId: id,
    tenant: {id, parentTenantId, planStatus},
    role: {name: 'Tenant Admin', permissions: {}},
  };
}

test('lists a tenant as a client for a member of its parent', () => {
  const groups = groupTenants([buildMembership('provider'), buildMembership('client', 'provider')]);

  expect(groups).toMatchObject({ownTenants: [{id: 'provider'}], clients: [{id: 'client'}]});
});

test("lists a client as its own staff's organisation", () => {
  const groups = groupTenants([buildMembership('client', 'provider')]);

  expect(groups).toMatchObject({ownTenants: [{id: 'client'}], clients: []});
});

test('lists clients that need renewal first', () => {
  const {clients} = groupTenants([
    buildMembership('provider'),
    ...['active', 'grace', 'expired'].map(status => buildMembership(status, 'provider', status)),
  ]);

  expect(clients.map(client => client.id)).toEqual(['expired', 'grace', 'active']);
});

test('sums only the permitted ticket counts', () => {
  expect(
    sumOpenTickets([{openTicketCount: 2}, {openTicketCount: null}, {openTicketCount: 3}]),
  ).toBe(5);
});

test('has no ticket total while no count is known', () => {
  expect(sumOpenTickets([{openTicketCount: null}])).toBeNull();
});
