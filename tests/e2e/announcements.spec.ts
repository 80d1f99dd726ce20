import { expect, pressButton, test } from '@/tests/support/browser';
import { fillField } from '@/tests/support/form-controls';
import { createTestCampus, createTestUser } from '@/tests/support/test-school';

/** Returns the devices of the admin who published it and of a parent, both on the list. */
async function publishAnnouncement(openDevice) {
  const { school, master } = await createTestCampus();
  const [admin, parent] = await Promise.all([
    openDevice(await createTestUser(school, { role: 'admin' })),
    openDevice(master),
  ]);
  await pressButton(parent, 'Announcements');
  await pressButton(admin, 'Announcements');
  await pressButton(admin, 'New announcement');
  await fillField(admin, 'Title', 'No class');
  await fillField(admin, 'Message', 'The school is closed on Friday.');
  await pressButton(admin, 'Publish');
  await expect(parent.getByRole('button', { name: /^New · No class/ })).toBeVisible();
  return { admin, parent };
}

test('an announcement is unread until a family opens it', async ({ openDevice }) => {
  const { parent } = await publishAnnouncement(openDevice);

  await pressButton(parent, /^New · No class/);
  await pressButton(parent, 'Back');

  await expect(parent.getByRole('button', { name: /^No class/ })).toBeVisible();
});

test('an edit of an announcement reaches the family', async ({ openDevice }) => {
  const { admin, parent } = await publishAnnouncement(openDevice);
  await pressButton(admin, /^No class/);

  await pressButton(admin, 'Edit announcement');
  await fillField(admin, 'Message', 'The school is closed on Monday.');
  await pressButton(admin, 'Save');

  await expect(parent.getByRole('button', { name: /No class/ })).toContainText('closed on Monday');
});

test('a withdrawn announcement disappears for everyone', async ({ openDevice }) => {
  const { admin, parent } = await publishAnnouncement(openDevice);
  await pressButton(admin, /^No class/);

  await pressButton(admin, 'Withdraw announcement');
  await admin.getByRole('dialog').getByRole('button', { name: 'Withdraw announcement' }).click();

  await expect(parent.getByText('No announcements yet')).toBeVisible();
  await expect(admin.getByText('No announcements yet')).toBeVisible();
});
