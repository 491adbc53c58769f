import {groupTenants, sumOpenTickets} from './tenantGroups';

function buildMembership(id, parentTenantId = null) {
  return {tenantId: id, tenant: {id, parentTenantId}, role: {name: 'Tenant Admin'}};
}

test('lists a tenant as a client for a member of its parent', () => {
  const groups = groupTenants([buildMembership('provider'), buildMembership('client', 'provider')]);

  expect(groups).toMatchObject({ownTenants: [{id: 'provider'}], clients: [{id: 'client'}]});
});

test("lists a client as its own staff's organisation", () => {
  const groups = groupTenants([buildMembership('client', 'provider')]);

  expect(groups).toMatchObject({ownTenants: [{id: 'client'}], clients: []});
});

test('sums only the permitted ticket counts', () => {
  expect(
    sumOpenTickets([{openTicketCount: 2}, {openTicketCount: null}, {openTicketCount: 3}]),
  ).toBe(5);
});

test('has no ticket total while no count is known', () => {
  expect(sumOpenTickets([{openTicketCount: null}])).toBeNull();
});
