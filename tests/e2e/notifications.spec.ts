import { seedEmulators } from '@/dev/seed/seed-emulators';
import { expect, pressButton, test } from '@/tests/support/browser';

test.beforeAll(seedEmulators);

test('a notification about a tab closes the screens above the tabs', async ({ openDevice }) => {
  const page = await openDevice('elena');
  await pressButton(page, 'Help');
  await expect(page.getByRole('heading', { name: 'Quick guides' })).toBeVisible();

  await page.evaluate(() =>
    window.bellgate.services.localNotifications.pressMessage({
      data: { notificationId: 'first', subject: { type: 'family', id: 'ruiz' } },
    }),
  );

  await expect(page.getByRole('heading', { name: 'Family network' })).toBeVisible();
  await expect(page.getByRole('tablist', { includeHidden: true })).toHaveCount(1);
});

test('a notification about a missing exit request says that it is not available', async ({ openDevice }) => {
  const page = await openDevice('elena');

  await page.evaluate(() =>
    window.bellgate.services.localNotifications.pressMessage({
      data: { notificationId: 'first', subject: { type: 'exitValidation', id: 'missing' } },
    }),
  );

  await expect(page.getByText('This request is not available')).toBeVisible();
});
