import { LOOPBACK_HOST, PORTS } from '@/dev/settings';
import { expect, pressButton, test } from '@/tests/support/browser';
import { fillField } from '@/tests/support/form-controls';
import { createTestCampus, createTestUser } from '@/tests/support/test-school';

const VIDEO_URL = `https://${LOOPBACK_HOST}:${PORTS.web}/videos/pickup`;

test('a family opens the video that an admin adds', async ({ openDevice }) => {
  const { school, master } = await createTestCampus();
  const parent = await openDevice(master);
  await pressButton(parent, 'Help');
  await expect(parent.getByText('No videos yet')).toBeVisible();

  const admin = await openDevice(await createTestUser(school, { role: 'admin' }));
  await pressButton(admin, 'Help');
  await pressButton(admin, 'Add a video');
  await fillField(admin, 'Title', 'Our pickup line');
  await fillField(admin, 'Link to the video', VIDEO_URL);
  await pressButton(admin, 'Save');

  // Records the navigation and cancels it, because nothing serves VIDEO_URL.
  await parent.evaluate(() => {
    window.navigation.addEventListener('navigate', (event) => {
      event.preventDefault();
      sessionStorage.openedUrl = event.destination.url;
    });
  });
  await parent.getByRole('link', { name: 'Our pickup line' }).click();
  await expect.poll(() => parent.evaluate(() => sessionStorage.openedUrl)).toBe(VIDEO_URL);
});

test('a guide opens the screen that it explains', async ({ openDevice }) => {
  const parent = await openDevice((await createTestCampus()).master);
  await pressButton(parent, 'Help');
  await pressButton(parent, 'Use the school bus');
  await pressButton(parent, 'Take me there');
  await expect(parent.getByText('No bus routes yet')).toBeVisible();

  await pressButton(parent, 'Back');
  await pressButton(parent, 'Help');
  await pressButton(parent, 'Use your credential');
  await pressButton(parent, 'Take me there');
  await expect(parent.getByRole('img', { name: 'Credential QR code' })).toBeVisible();
});
