import {readBody} from '../../server/dev/scriptedServer.js';

const OWN_GRANTS = ['view', 'create'];

/** Returns the admin of a new tenant, and a member linked to the employee Ben Lee, who has 10 annual days. */
export async function createTenantWithEmployee(backend, tenantFields) {
  const admin = await backend.createTenant(tenantFields);
  const member = await backend.createMember(admin, {
    permissions: {attendance: OWN_GRANTS, leave: OWN_GRANTS},
  });
  const employee = await readBody(
    admin.post('/employees', {
      fullName: 'Ben Lee',
      email: member.email,
      hireDate: '2025-01-06',
      leaveBalance: {annual: 10},
    }),
  );
  return {admin, member, employee};
}
