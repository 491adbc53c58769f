import {createMember, createTenant, generateEmail, readBody} from './factories.js';

export function createEmployee(client, fields = {}) {
  return readBody(
    client.post('/employees', {fullName: 'Cara Example', hireDate: '2020-01-06', ...fields}),
  );
}

/** Creates an employee and the member linked to it. Returns the member's client, with `employeeId`. */
export async function createEmployeeMember(
  admin,
  {permissions, scopes, roleId, email = generateEmail(), ...employeeFields} = {},
) {
  const employee = await createEmployee(admin, {email, ...employeeFields});
  const name = employee.fullName;
  const member = await createMember(admin, {permissions, scopes, roleId, email, name});
  return {...member, employeeId: employee.id};
}

export const SELF_SERVICE = {leave: ['view', 'create'], payroll: ['view']};

/** A tenant with one self-service employee, who has 10 annual days and a base salary of 3000. */
export async function createTenantWithEmployee(employeeFields = {}, tenantFields = {}) {
  const {admin, tenant} = await createTenant(tenantFields);
  const employee = await createEmployeeMember(admin, {
    permissions: SELF_SERVICE,
    baseSalary: '3000',
    leaveBalance: {annual: 10},
    ...employeeFields,
  });
  return {admin, tenant, employee};
}
