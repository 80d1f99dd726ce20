import AxeBuilder from '@axe-core/playwright';
import { readdirSync } from 'node:fs';
import { seedEmulators } from '@/dev/seed/seed-emulators';
import { DEMO_SCHOOL, expect, test, waitUntilLoaded } from '@/tests/support/browser';
import { ACCOUNT_FIELDS_BY_ROUTE, loadRouteUrl, openRoute, ROUTES_BY_LOGIN } from '@/tests/support/routes';
import { createTestUser } from '@/tests/support/test-school';

const BLOCKING_IMPACTS = ['serious', 'critical'];

test.beforeAll(seedEmulators);

async function listFindings(page, label) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => BLOCKING_IMPACTS.includes(impact))
    .map(({ id, nodes: [node] }) => `${label} ${id}: ${node.any[0]?.message ?? ''} ${node.html.slice(0, 200)}`);
}

test('the route table lists every file in app/', () => {
  const routes = readdirSync('app', { recursive: true })
    .filter((filePath) => /\.tsx$/.test(filePath) && !/(_layout|\+not-found)/.test(filePath))
    .map((filePath) => `/${filePath}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

  expect(
    [...new Set([...Object.values(ROUTES_BY_LOGIN).flat(), ...Object.keys(ACCOUNT_FIELDS_BY_ROUTE)])].sort(),
  ).toEqual(routes.sort());
});

for (const [index, [login, routes]] of Object.entries(ROUTES_BY_LOGIN).entries()) {
  const colorScheme = index % 2 === 0 ? 'light' : 'dark';

  test(`the routes of ${login} have no serious finding in the ${colorScheme} theme`, async ({ openDevice }) => {
    test.slow();
    const page = await openDevice(login === 'signedOut' ? null : login, { colorScheme, reducedMotion: 'reduce' });
    const findings = [];

    for (const route of routes) {
      await openRoute(page, await loadRouteUrl(route));
      findings.push(...(await listFindings(page, route)));
    }

    expect(findings).toEqual([]);
  });
}

for (const [route, fields] of Object.entries(ACCOUNT_FIELDS_BY_ROUTE)) {
  test(`${route} has no serious finding`, async ({ openDevice }) => {
    const { email } = await createTestUser(DEMO_SCHOOL, { role: 'relative', familyId: 'patel', ...fields });
    const page = await openDevice(null, { reducedMotion: 'reduce' });

    await page.evaluate((address) => window.bellgate.signIn(address), email);

    await expect(page).toHaveURL(route);
    await waitUntilLoaded(page);
    expect(await listFindings(page, route)).toEqual([]);
  });
}
