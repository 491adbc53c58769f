import {expect, findButton, findText, openModule, signIn, test} from './support/fixtures.mjs';
import {answerWithProblem} from './support/network.mjs';

for (const [title, path, createLabel] of [
  ['Tasks', '/tasks', /New task/],
  ['Accounting', '/ledger', /New income|New expense/],
  ['Employees', '/employees', /New employee|Add me as an employee/],
]) {
  test(`${title} offers no create action when its list is refused`, async ({backend, openApp}) => {
    const admin = await backend.createTenant();
    const page = await openApp(null);
    await page.route(
      url => url.origin === backend.apiUrl && url.pathname === path,
      route => answerWithProblem(route, 403, 'permission_denied'),
    );
    await signIn(page, admin.email);

    await openModule(page, title);

    await expect(findText(page, "You don't have access to this")).toBeVisible();
    await expect(findButton(page, createLabel)).toHaveCount(0);
  });
}
