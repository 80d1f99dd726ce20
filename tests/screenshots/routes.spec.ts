import { seedEmulators } from '@/dev/seed/seed-emulators';
import { test } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';
import { loadRouteUrl, openRoute, ROUTES_BY_LOGIN } from '@/tests/support/routes';

test.beforeAll(seedEmulators);

for (const [login, routes] of Object.entries(ROUTES_BY_LOGIN)) {
  test(`every route of ${login}`, async ({ openDevice }) => {
    const page = await openDevice(login === 'signedOut' ? null : login);
    for (const route of routes) {
      await openRoute(page, await loadRouteUrl(route));
      await captureScreen(
        page,
        `routes/${login}${route === '/' ? '' : route.replace(/[[\]]/g, '').replaceAll('/', '-')}`,
      );
    }
  });
}
