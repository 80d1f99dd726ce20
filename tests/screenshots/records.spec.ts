import { seedEmulators } from '@/dev/seed/seed-emulators';
import { studentsCollection } from '@/domain/school/student';
import { DEMO_SCHOOL, expect, pressButton, setOffline, test, VIEWPORTS } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';
import { updateDocument } from '@/tests/support/test-school';

test.beforeAll(seedEmulators);

async function captureRoute(page, route, name) {
  await page.goto(route);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await captureScreen(page, `records/${name}`);
}

test('family', async ({ openDevice }) => {
  const page = await openDevice('elena');
  await captureRoute(page, '/medical-record', 'medical');
  await captureRoute(page, '/address', 'address');
  await page.getByRole('textbox', { name: 'City' }).fill('');
  await setOffline(page, true);
  await pressButton(page, 'Save');
  await captureScreen(page, 'records/address-offline-errors');
  await captureRoute(await openDevice('daniel'), '/address', 'master-only');
});

test('admin', async ({ openDevice }) => {
  const page = await openDevice('admin');
  await captureRoute(page, '/admin/family-records/kim', 'admin-empty');
  await captureRoute(page, '/admin/family-records/ruiz', 'admin');
  await page.setViewportSize(VIEWPORTS.tablet);
  await captureScreen(page, 'records/admin-tablet');
});

test('narrow, in Spanish', async ({ openDevice }) => {
  await updateDocument(DEMO_SCHOOL, studentsCollection, 'noah', { name: 'Maximiliano Alejandro Kim de la Fuente' });
  const page = await openDevice('hana', { viewport: VIEWPORTS.narrow, locale: 'es-MX' });
  await captureRoute(page, '/medical-record', 'medical-narrow');
});
