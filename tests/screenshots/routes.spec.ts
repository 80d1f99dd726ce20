import type { Page } from '@playwright/test';
import { TEST_LOGINS } from '@/dev/seed/logins';
import { seedEmulators } from '@/dev/seed/seed-emulators';
import { usersCollection } from '@/domain/account/user';
import { familiesCollection } from '@/domain/family/family';
import { studentsCollection } from '@/domain/school/student';
import { DEMO_SCHOOL, expect, setOffline, test, VIEWPORTS } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';
import { loadRouteUrl, ROUTES_BY_LOGIN } from '@/tests/support/routes';
import { createTestSchool, createTestUser, saveDocument, updateDocument } from '@/tests/support/test-school';

const ROLE_BY_LOGIN = { admin: 'admin', staff: 'staff', elena: 'master', viewer: 'viewer', supplier: 'temporary' };
const LOAD_STATES = ['loading', 'error', 'offline'] as const;
const CAMERA_ROUTES = ['/scan', '/morning-entry', '/boarding/[id]/scan', '/event-attendance/[id]/scan'];

test.beforeAll(seedEmulators);

/** Saves each route as `routes/DIRECTORY/LOGIN-ROUTE`. */
async function captureRoutes(page: Page, directory: string, login: string, routes = ROUTES_BY_LOGIN[login]) {
  for (const route of routes) {
    const url = await loadRouteUrl(route);
    await page.evaluate((href) => window.bellgate.openRoute(href), url);
    await expect(page).toHaveURL(url);
    const suffix = route === '/' ? '' : route.replace(/[[\]]/g, '').replaceAll('/', '-');
    await captureScreen(page, `routes/${directory}/${login}${suffix}`, { isLoading: directory === 'loading' });
  }
}

/** Runs in the page. Reads of a school's data then never answer, or fail. The account still loads. */
function stubDatabaseReads(state: (typeof LOAD_STATES)[number]) {
  const { database } = window.bellgate.services;
  const { subscribeToDocument } = database;
  const error = new Error(`Simulated read failure for state (${state})`);

  function subscribeWithoutData(_collection, _schoolId, _target, observer) {
    if (state === 'error') queueMicrotask(() => observer.onError(error));
    return () => undefined;
  }
  const fetchOnce = () => (state === 'loading' ? new Promise(() => undefined) : Promise.reject(error));

  Object.assign(database, {
    subscribeToDocument: (collection, schoolId, id, observer) =>
      (schoolId === null ? subscribeToDocument : subscribeWithoutData)(collection, schoolId, id, observer),
    subscribeToQuery: subscribeWithoutData,
    subscribeToChanges: subscribeWithoutData,
    fetchQuery: fetchOnce,
    countDocuments: fetchOnce,
  });
}

for (const login of Object.keys(ROUTES_BY_LOGIN)) {
  test(`loaded routes of ${login}`, async ({ openDevice }) => {
    await captureRoutes(await openDevice(login === 'signedOut' ? null : login), 'loaded', login);
  });
}

for (const [login, role] of Object.entries(ROLE_BY_LOGIN)) {
  for (const state of LOAD_STATES) {
    test(`${state} routes of ${login}`, async ({ openDevice }) => {
      const page = await openDevice(null);
      await page.evaluate(stubDatabaseReads, state);
      await page.evaluate((email) => window.bellgate.signIn(email), TEST_LOGINS[login].email);
      await expect(page.getByRole('tablist')).toBeVisible();
      if (state === 'offline') await setOffline(page, true);
      await captureRoutes(page, state, login);
    });
  }

  // The school has none of the ids, so a route with a parameter shows its missing record state.
  test(`empty routes of ${login}`, async ({ openDevice }) => {
    const school = await createTestSchool();
    const user = await createTestUser(school, { role, familyId: role === 'master' ? 'new' : null });
    if (user.familyId) {
      const family = { id: user.familyId, name: 'Ortiz', masterUserId: user.id, memberIds: [user.id] };
      await saveDocument(school, familiesCollection, family);
    }
    await captureRoutes(await openDevice(user), 'empty', login);
  });
}

test('camera-denied routes of staff', async ({ openDevice }) => {
  const page = await openDevice('staff');
  await page.evaluate(() => window.bellgate.services.camera.setPermission('blocked'));
  await captureRoutes(page, 'camera-denied', 'staff', CAMERA_ROUTES);
});

for (const login of ['admin', 'viewer']) {
  test(`tablet routes of ${login}`, async ({ openDevice }) => {
    await captureRoutes(await openDevice(login, { viewport: VIEWPORTS.tablet }), 'tablet', login);
  });
}

test.describe('with long names, in Spanish', () => {
  test.beforeAll(async () => {
    const names = { sofia: 'Sofía Guadalupe Ruiz de la Concepción', liam: 'Liam Maximiliano Novak Villaseñor' };
    for (const [id, name] of Object.entries(names)) await updateDocument(DEMO_SCHOOL, studentsCollection, id, { name });
    await updateDocument(DEMO_SCHOOL, usersCollection, 'elena', { name: 'María Elena Ruiz de la Concepción' });
  });

  for (const login of ['staff', 'admin', 'viewer']) {
    test(`narrow routes of ${login}`, async ({ openDevice }) => {
      await captureRoutes(await openDevice(login, { viewport: VIEWPORTS.narrow, locale: 'es-MX' }), 'narrow', login);
    });
  }
});
