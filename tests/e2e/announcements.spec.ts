import { expect, pressButton, test } from '@/tests/support/browser';
import { fillField } from '@/tests/support/form-controls';
import { createTestCampus, createTestUser } from '@/tests/support/test-school';

test('an announcement is unread until a family opens it, follows an edit and can be withdrawn', async ({
  openDevice,
}) => {
  const { school, master } = await createTestCampus();
  const admin = await openDevice(await createTestUser(school, { role: 'admin' }));
  const parent = await openDevice(master);
  await pressButton(parent, 'Announcements');
  await pressButton(admin, 'Announcements');

  await pressButton(admin, 'New announcement');
  await fillField(admin, 'Title', 'No class');
  await fillField(admin, 'Message', 'The school is closed on Friday.');
  await pressButton(admin, 'Publish');
  await pressButton(parent, /^New · No class/);
  await pressButton(admin, /^No class/);
  await pressButton(admin, 'Edit announcement');
  await fillField(admin, 'Message', 'The school is closed on Monday.');
  await pressButton(admin, 'Save');
  await pressButton(parent, 'Back');
  await expect(parent.getByRole('button', { name: /^No class/ })).toContainText('closed on Monday');

  await pressButton(admin, 'Withdraw announcement');
  await admin.getByRole('dialog').getByRole('button', { name: 'Withdraw announcement' }).click();
  await expect(parent.getByText('No announcements yet')).toBeVisible();
  await expect(admin.getByText('No announcements yet')).toBeVisible();
});
