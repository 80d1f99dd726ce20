import { seedEmulators } from '@/dev/seed/seed-emulators';
import { openTab, pressButton, setOffline, test, VIEWPORTS } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';

test.beforeAll(seedEmulators);

test('logs', async ({ openDevice }) => {
  const page = await openDevice('admin');
  await openTab(page, 'Logs');
  await captureScreen(page, 'logs/access');
  await pressButton(page, /^Filter the log/);
  await captureScreen(page, 'logs/filter');
  await pressButton(page, 'Done');
  await page.getByRole('radio', { name: 'Activity' }).click();
  await captureScreen(page, 'logs/activity');
  await page.setViewportSize(VIEWPORTS.tablet);
  await captureScreen(page, 'tablet/logs');
  await page.setViewportSize(VIEWPORTS.phone);
  await setOffline(page, true);
  await page.getByRole('radio', { name: 'Access' }).click();
  await captureScreen(page, 'logs/offline');
});

test('empty logs', async ({ openDevice }) => {
  const page = await openDevice('otherAdmin', { viewport: VIEWPORTS.narrow, locale: 'es-MX' });
  await openTab(page, 'Registros');
  await captureScreen(page, 'narrow/logs-empty');
});
