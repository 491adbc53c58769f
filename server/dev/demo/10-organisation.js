import {readBody} from '../scriptedServer.js';
import {TEST_LOGINS} from '../testLogins.js';
import {shiftDate} from './dates.js';

const TEMPLATE_NAMES = {
  hrManager: 'HR manager',
  manager: 'Manager',
  employee: 'Employee',
  accountant: 'Accountant',
};

/** Adds `demo.tenant`, `demo.today`, and a client for each Harbour Studio login as `demo.clients`. */
export async function seedData(demo) {
  const {server} = demo;
  const founder = await server.signInAs(TEST_LOGINS.admin);
  const tenant = await readBody(
    founder.post('/tenants', {name: 'Harbour Studio', currency: 'GBP', timeZone: 'Europe/London'}),
  );
  await server.setPlan(tenant.id, 'business', shiftDate(tenant.today, 300));

  const admin = founder.selectTenant(tenant.id);
  const clients = {admin};
  const {templates} = await readBody(admin.get('/roles/options'));
  for (const [loginName, templateName] of Object.entries(TEMPLATE_NAMES)) {
    const {name, permissions, scopes} = templates.find(template => template.name === templateName);
    const role = await readBody(admin.post('/roles', {name, permissions, scopes}));
    await readBody(admin.post('/invites', {email: TEST_LOGINS[loginName].email, roleId: role.id}));
    clients[loginName] = (await server.signInAs(TEST_LOGINS[loginName])).selectTenant(tenant.id);
    if (loginName === 'employee') {
      await readBody(admin.post('/invites', {email: 'dan@harbour.example', roleId: role.id}));
    }
  }
  Object.assign(demo, {tenant, today: tenant.today, clients});
}
