import { seedEmulators } from '@/dev/seed/seed-emulators';
import { usersCollection } from '@/domain/account/user';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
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
import { readDocuments, saveDocument, updateDocument } from '@/tests/support/test-school';

const NARROW_SPANISH_DEVICE = { viewport: VIEWPORTS.narrow, locale: 'es-MX' };

test.beforeAll(seedEmulators);

test('family', async ({ openDevice }) => {
  await captureScreen(await openDevice(null), 'pickup/sign-in');
  const page = await openDevice('elena');
  await captureScreen(page, 'pickup/home-master');
  await openTab(page, 'Credential');
  await captureScreen(page, 'pickup/credential');
  await pressButton(page, 'Edit phone');
  await page.getByRole('textbox', { name: 'Phone' }).fill('555');
  await pressButton(page, 'Save');
  await captureScreen(page, 'pickup/credential-phone-error');
  await page.goto('/notifications');
  await captureScreen(page, 'pickup/notifications');
});

test('gate', async ({ openDevice }) => {
  const page = await openDevice('staff');
  await captureScreen(page, 'pickup/home-staff');
  await openScanner(page);
  await captureScreen(page, 'pickup/scan');
  for (const [name, id, type] of [
    ['family', 'daniel', 'credential'],
    ['foreign', 'neighbor', 'pickup'],
    ['not-valid', 'ingrid', 'credential'],
  ] as const) {
    await presentCredential(page, id, type);
    await expect(page.getByRole('dialog')).toBeVisible();
    await captureScreen(page, `pickup/card-${name}`);
    await pressButton(page, 'Close');
  }
  await openTab(page, 'Carousel');
  await captureScreen(page, 'pickup/carousel');
  for (const section of ['Arriving', 'Delivered']) {
    await page.getByRole('radio', { name: section }).click();
    await captureScreen(page, `pickup/carousel-${section.toLowerCase()}`);
  }
  await page.getByRole('radio', { name: 'In line' }).click();
  await page
    .getByRole('button', { name: /^Cancel pickup of/ })
    .first()
    .click();
  await captureScreen(page, 'pickup/carousel-cancel');
});

test('viewer', async ({ openDevice }) => {
  const page = await openDevice('viewer');
  await captureScreen(page, 'pickup/home-viewer');
  await pressButton(page, 'Open the viewer');
  await captureScreen(page, 'pickup/viewer');
  await page.setViewportSize(VIEWPORTS.tablet);
  await page.getByTestId('viewer-entry').first().click();
  await captureScreen(page, 'tablet/viewer-flag');
});

test('camera permission denied', async ({ openDevice }) => {
  const page = await openDevice('staff', NARROW_SPANISH_DEVICE);
  await page.evaluate(() => window.bellgate.services.camera.setPermission('blocked'));
  await openTab(page, 'Escanear');
  await expect(page.getByText('La cámara está desactivada')).toBeVisible();
  await captureScreen(page, 'narrow/scan-camera-denied');
});

test('photo permission denied', async ({ openDevice }) => {
  const page = await openDevice('staff');
  await page.evaluate(() => {
    window.bellgate.services.filePicker.pickPhoto = async () => ({ status: 'permissionDenied' });
    window.bellgate.openRoute('/visits/new');
  });
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'visits/photo-denied');
});

test('narrow phone, Spanish and long names', async ({ openDevice }) => {
  await updateDocument(DEMO_SCHOOL, usersCollection, 'daniel', { name: 'Daniel Maximiliano Ruiz de la Concepción' });
  await updateDocument(DEMO_SCHOOL, studentsCollection, 'sofia', { name: 'Sofía Guadalupe Ruiz de la Concepción' });
  const page = await openDevice('staff', NARROW_SPANISH_DEVICE);
  await openTab(page, 'Escanear');
  await expect(page.getByText('Apunta a una credencial o a un código')).toBeVisible();
  await presentCredential(page, 'neighbor', 'pickup');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'narrow/card-foreign');
  await pressButton(page, 'Cerrar');
  await presentCredential(page, 'daniel');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'narrow/card-family');
  await pressButton(page, 'Agregar al carrusel');
  await openTab(page, 'Carrusel');
  await page.getByTestId('carousel-entry').first().hover();
  await page.mouse.wheel(0, 5000);
  await expect(page.getByRole('status')).toBeHidden();
  await page.getByRole('button', { name: /^Entregar a Sofía Guadalupe/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'narrow/carousel');
  await pressButton(page, 'Abrir el visor');
  await expect(page.getByText('En vivo')).toBeVisible();
  await captureScreen(page, 'narrow/viewer');
  await setOffline(page, true);
  await captureScreen(page, 'narrow/viewer-offline');
});

test('card with a restriction', async ({ openDevice }) => {
  const [restriction] = await readDocuments(DEMO_SCHOOL, pickupRestrictionsCollection);
  await saveDocument(DEMO_SCHOOL, pickupRestrictionsCollection, { ...restriction, id: 'noah' });
  const page = await openDevice('staff');
  await openScanner(page);
  await presentCredential(page, 'hana');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'pickup/card-restriction');
  await page.setViewportSize(VIEWPORTS.narrow);
  await pressButton(page, 'Exit');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'narrow/card-restriction-refused');

  const narrowPage = await openDevice('staff', NARROW_SPANISH_DEVICE);
  await openTab(narrowPage, 'Escanear');
  await expect(narrowPage.getByText('Apunta a una credencial o a un código')).toBeVisible();
  await presentCredential(narrowPage, 'hana');
  await expect(narrowPage.getByRole('checkbox', { name: /^Noah Kim/ })).toBeInViewport({ ratio: 1 });
  await captureScreen(narrowPage, 'narrow/card-restriction');
});
