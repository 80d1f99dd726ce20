import { seedEmulators } from '@/dev/seed/seed-emulators';
import { usersCollection } from '@/domain/account/user';
import { studentsCollection } from '@/domain/school/student';
import { HOUR_MS } from '@/domain/time/duration';
import { DEMO_SCHOOL, expect, openTab, pressButton, setOffline, test, VIEWPORTS } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';
import { loadRouteUrl, openRoute, ROUTES_BY_LOGIN } from '@/tests/support/routes';
import { createTestCampus, createTestUser, updateDocument } from '@/tests/support/test-school';

const MASTER_ROUTES = [...ROUTES_BY_LOGIN.elena, '/help'];
const MASTER_ONLY_ROUTES = ['/address', '/invite', '/documents/[id]', '/attendance/[id]', '/exit-validations/[id]'];

test.beforeAll(seedEmulators);

function getImageName(state: string, route: string) {
  return `family-states/${state}-${route.slice(1).replace(/[[\]]/g, '').replaceAll('/', '-') || 'home'}`;
}

async function captureRoutes(page, state: string, routes: string[]) {
  for (const route of routes) {
    await openRoute(page, await loadRouteUrl(route));
    await captureScreen(page, getImageName(state, route));
  }
}

test('denied by role or policy', async ({ openDevice }) => {
  await captureRoutes(await openDevice('daniel'), 'denied', MASTER_ONLY_ROUTES);
  await captureRoutes(await openDevice((await createTestCampus()).relative), 'denied', ['/codes', '/codes/new']);
});

test('denied by the phone', async ({ openDevice }) => {
  const page = await openDevice('elena');
  await page.evaluate(() => {
    const { biometrics, filePicker, localNotifications } = window.bellgate.services;
    biometrics.isAvailable = async () => false;
    localNotifications.hasPermission = async () => false;
    filePicker.pickPhoto = async () => ({ status: 'permissionDenied' });
  });
  await captureRoutes(page, 'denied', ['/settings', '/notifications']);
  for (const [route, cameraLabel] of Object.entries({ '/codes/new': 'Take a photo', '/attendance/[id]': 'Camera' })) {
    await openRoute(page, await loadRouteUrl(route));
    await pressButton(page, cameraLabel);
    await page.getByRole('button', { name: 'Open settings' }).scrollIntoViewIfNeeded();
    await captureScreen(page, getImageName('denied-camera', route));
  }
});

test('inactive accounts', async ({ openDevice }) => {
  const fieldsByStatus = {
    expired: { validUntil: 1 },
    suspended: { status: 'suspended' },
    deleted: { status: 'deleted' },
  };
  for (const [status, fields] of Object.entries(fieldsByStatus)) {
    const user = await createTestUser(DEMO_SCHOOL, { role: 'temporary', ...fields });
    const page = await openDevice(null);
    await page.evaluate((email) => window.bellgate.signIn(email), user.email);
    await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
    await captureScreen(page, `family-states/account-${status}`);
  }
});

test('credential with no token', async ({ openDevice }) => {
  const user = await createTestUser(DEMO_SCHOOL, { role: 'temporary', name: 'Omar Haddad' });
  const page = await openDevice(user);
  await setOffline(page, true);
  await page.evaluate((durationMs) => window.bellgate.advanceDeviceClock(durationMs), 48 * HOUR_MS);
  await openTab(page, 'Credential');
  await captureScreen(page, 'family-states/credential-no-token');
});

test('narrow, in Spanish', async ({ openDevice }) => {
  const options = { viewport: VIEWPORTS.narrow, locale: 'es-MX' };
  await updateDocument(DEMO_SCHOOL, usersCollection, 'elena', { name: 'Guadalupe Elena Hernández de la Concepción' });
  await updateDocument(DEMO_SCHOOL, usersCollection, 'daniel', { name: 'Maximiliano Daniel Ruiz de la Fuente' });
  await updateDocument(DEMO_SCHOOL, studentsCollection, 'sofia', { name: 'Montserrat Sofía Ruiz de la Fuente' });
  await captureRoutes(await openDevice('elena', options), 'narrow', MASTER_ROUTES);
  await captureRoutes(await openDevice(null, options), 'narrow', ROUTES_BY_LOGIN.signedOut);
  await captureRoutes(await openDevice('supplier', options), 'narrow-temporary', ['/', '/credential']);
});
