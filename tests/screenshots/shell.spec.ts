import { seedEmulators } from '@/dev/seed/seed-emulators';
import { DEMO_SCHOOL, expect, openTab, pressButton, test, VIEWPORTS } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';
import { fillField, getPicker } from '@/tests/support/form-controls';
import { createTestUser } from '@/tests/support/test-school';

const NARROW_SPANISH = { viewport: VIEWPORTS.narrow, locale: 'es-MX' };

test.beforeAll(seedEmulators);

async function capturePickers(page, directory, labels) {
  await page.goto('/codes/new');
  await page.getByRole('radio', { name: labels.customValidity }).click();
  await getPicker(page, labels.day).click();
  await captureScreen(page, `${directory}/date-picker`);
  await pressButton(page, labels.close);
  await getPicker(page, labels.time).click();
  await captureScreen(page, `${directory}/time-picker`);
}

test('date and time pickers', async ({ openDevice }) => {
  await capturePickers(await openDevice('elena'), 'shell', {
    customValidity: 'Choose times',
    day: 'Start day',
    time: 'Start time',
    close: 'Close',
  });
});

test('date and time pickers on a narrow phone', async ({ openDevice }) => {
  await capturePickers(await openDevice('elena', NARROW_SPANISH), 'narrow', {
    customValidity: 'Elegir horario',
    day: 'Día de inicio',
    time: 'Hora de inicio',
    close: 'Cerrar',
  });
});

test('recovery from a render error', async ({ openDevice }) => {
  const page = await openDevice('elena');
  await page.evaluate(() => {
    // React logs the error that this test causes.
    console.error = () => undefined;
    window.bellgate.services.biometrics.isAvailable = () => {
      throw new Error('Render failure');
    };
  });
  await openTab(page, 'Settings');
  await expect(page.getByRole('button', { name: 'Reopen Bellgate' })).toBeVisible();
  await captureScreen(page, 'shell/recovery');
});

test('discarding the input of a sheet', async ({ openDevice }) => {
  const page = await openDevice('elena');
  await openTab(page, 'Credential');
  await pressButton(page, 'Edit phone');
  await expect(page.getByRole('textbox', { name: 'Phone' })).toBeFocused();
  await fillField(page, 'Phone', '202 555 0188');
  await pressButton(page, 'Close');
  await captureScreen(page, 'shell/discard');
});

test('temporary account', async ({ openDevice }) => {
  const page = await openDevice('supplier');
  await captureScreen(page, 'shell/home-temporary');
  await openTab(page, 'Credential');
  await captureScreen(page, 'shell/credential-temporary');
});

test('Home and the credential on a narrow phone', async ({ openDevice }) => {
  const relative = await createTestUser(DEMO_SCHOOL, {
    role: 'relative',
    familyId: 'ruiz',
    relationship: 'grandmother',
    name: 'Guadalupe Hernández de la Concepción',
  });
  const page = await openDevice(relative, NARROW_SPANISH);
  await captureScreen(page, 'narrow/home');
  await page.getByRole('button', { name: 'Ayuda' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'narrow/home-end');
  await openTab(page, 'Credencial');
  await captureScreen(page, 'narrow/credential');
});
