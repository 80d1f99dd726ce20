import { seedEmulators } from '@/dev/seed/seed-emulators';
import { expect, openScanner, openTab, presentCredential, pressButton, test, VIEWPORTS } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';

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
  await captureScreen(page, 'tablet/viewer');
});
