import { seedEmulators } from '@/dev/seed/seed-emulators';
import { studentsCollection } from '@/domain/school/student';
import { DEMO_SCHOOL, expect, pressButton, setOffline, test, VIEWPORTS } from '@/tests/support/browser';
import { openHomeTile, openMedicalSection } from '@/tests/support/document-actions';
import { captureScreen } from '@/tests/support/capture-screen';
import { updateDocument } from '@/tests/support/test-school';

test.beforeAll(seedEmulators);

async function captureRoute(page, route, name) {
  await page.goto(route);
  await expect(page.getByRole('heading').first()).toBeVisible();
  await captureScreen(page, `records/${name}`);
}

test('family', async ({ openDevice }) => {
  const relativePage = await openDevice('daniel');
  const page = await openDevice('elena');
  await openHomeTile(page, 'Medical record');
  await captureScreen(page, 'records/medical');
  await pressButton(page, 'Back');
  await openHomeTile(page, 'Address');
  await captureScreen(page, 'records/address');
  await page.getByRole('textbox', { name: 'City' }).fill('');
  await setOffline(page, true);
  await pressButton(page, 'Save');
  await captureScreen(page, 'records/address-offline-errors');
  await captureRoute(relativePage, '/address', 'master-only');
});

test('school', async ({ openDevice }) => {
  const page = await openDevice('admin');
  const staffPage = await openDevice('staff');
  await openMedicalSection(staffPage, 'Sofía Ruiz');
  await captureScreen(staffPage, 'records/staff-section');
  await captureRoute(page, '/admin/family-records/kim', 'admin-empty');
  await captureRoute(page, '/admin/family-records/ruiz', 'admin');
  await page.setViewportSize(VIEWPORTS.tablet);
  await captureScreen(page, 'records/admin-tablet');
});

test('narrow, in Spanish', async ({ openDevice }) => {
  await updateDocument(DEMO_SCHOOL, studentsCollection, 'noah', { name: 'Maximiliano Alejandro Kim de la Fuente' });
  const page = await openDevice('hana', { viewport: VIEWPORTS.narrow, locale: 'es-MX' });
  await openHomeTile(page, 'Ficha médica');
  await captureScreen(page, 'records/medical-narrow');
});
