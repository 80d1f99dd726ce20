import { seedEmulators } from '@/dev/seed/seed-emulators';
import { usersCollection } from '@/domain/account/user';
import { studentsCollection } from '@/domain/school/student';
import {
  DEMO_SCHOOL,
  expect,
  openScanner,
  openTab,
  presentCredential,
  pressButton,
  setOffline,
  test,
  VIEWPORTS,
} from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';
import { finishNfcRead, scanAndConfirm } from '@/tests/support/gate-browser';
import { updateDocument } from '@/tests/support/test-school';

test.beforeAll(seedEmulators);

test('assisted reading', async ({ openDevice }) => {
  await updateDocument(DEMO_SCHOOL, studentsCollection, 'noah', { photoUrl: null });
  const page = await openDevice('staff');
  await openScanner(page);
  await pressButton(page, 'Read tag');
  await captureScreen(page, 'gate/nfc-reading');
  await finishNfcRead(page, { status: 'timedOut' });
  await captureScreen(page, 'gate/nfc-timed-out');
  await pressButton(page, 'Try again');
  await finishNfcRead(page, { status: 'read', tagId: '04FFFFFF' });
  await captureScreen(page, 'gate/nfc-unknown');
  await pressButton(page, 'Find by name');
  await page.getByRole('textbox', { name: 'Name of an adult or student' }).fill('ruiz');
  await captureScreen(page, 'gate/find-by-name');
  await pressButton(page, /^Daniel Ruiz/);
  await captureScreen(page, 'gate/find-by-name-photo');
  await pressButton(page, 'The photo matches');
  await pressButton(page, 'Close');
  await presentCredential(page, 'noah', 'student');
  await pressButton(page, 'Exit');
  await expect(page.getByRole('button', { name: 'Exit', exact: true })).toBeEnabled();
  await captureScreen(page, 'gate/card-student');
});

test('NFC turned off', async ({ openDevice }) => {
  const page = await openDevice('staff');
  await page.evaluate(() => window.bellgate.services.nfc.setAvailability('disabled'));
  await openScanner(page);
  await pressButton(page, 'Read tag');
  await captureScreen(page, 'gate/nfc-disabled');
});

test('sync', async ({ openDevice }) => {
  const page = await openDevice('staff');
  await pressButton(page, /^Sync/);
  await expect(page.getByText('Photos on this phone')).toBeVisible();
  await captureScreen(page, 'gate/sync-empty');
  await pressButton(page, 'Back');
  await openScanner(page);
  await setOffline(page, true);
  await scanAndConfirm(page, 'petra', 'Exit');
  await scanAndConfirm(page, 'rosa', 'Entry');
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'gate/scan-offline');
  await pressButton(page, /Open sync$/);
  await captureScreen(page, 'gate/sync-waiting');
  for (const id of ['petra', 'rosa']) await updateDocument(DEMO_SCHOOL, usersCollection, id, { status: 'suspended' });
  await setOffline(page, false);
  await expect(page.getByText('Refused · 1')).toBeVisible();
  await captureScreen(page, 'gate/sync-review');

  await pressButton(page, 'Back');
  await openTab(page, 'Home');
  await pressButton(page, 'Morning entry');
  await expect(page.getByText('Reading tags too')).toBeVisible();
  await captureScreen(page, 'gate/morning-ready');
  await presentCredential(page, 'liam', 'student');
  await expect(page.getByText(/^Entry registered/)).toBeVisible();
  await captureScreen(page, 'gate/morning-registered');
  await presentCredential(page, 'elena');
  await captureScreen(page, 'gate/morning-refused');
});

test('narrow, in Spanish', async ({ openDevice }) => {
  await updateDocument(DEMO_SCHOOL, studentsCollection, 'sofia', { name: 'Sofía Guadalupe Ruiz de la Fuente' });
  const page = await openDevice('staff', { viewport: VIEWPORTS.narrow, locale: 'es-MX' });
  await pressButton(page, 'Entrada matutina');
  await expect(page.getByText('Leyendo etiquetas')).toBeVisible();
  await presentCredential(page, 'sofia', 'student');
  await expect(page.getByText('Ya registrado')).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'gate/narrow-morning');
  await page.goBack();
  await openTab(page, 'Escanear');
  await expect(page.getByText('Apunta a una credencial o a un código')).toBeVisible();
  await scanAndConfirm(page, 'elena', 'Salida');
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'gate/narrow-scan');
  await pressButton(page, /Abrir sincronización$/);
  await captureScreen(page, 'gate/narrow-sync');
});

test('conflicts', async ({ openDevice }) => {
  const page = await openDevice('admin');
  await page.goto('/admin/conflicts');
  const resolveButton = page.getByRole('button', { name: /^Resolve the conflict/ }).first();
  await expect(resolveButton).toBeVisible();
  await captureScreen(page, 'gate/conflicts');
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await captureScreen(page, 'gate/conflicts-empty');
  await page.getByRole('radio', { name: 'Open' }).click();
  await resolveButton.click();
  await pressButton(page, 'Mark as resolved');
  await captureScreen(page, 'gate/conflicts-note-required');
  await page.getByRole('radio', { name: 'The family confirmed the pickup' }).click();
  await pressButton(page, 'Mark as resolved');
  await page.getByRole('radio', { name: 'Resolved' }).click();
  await page.setViewportSize(VIEWPORTS.tablet);
  await captureScreen(page, 'tablet/conflicts');
});
