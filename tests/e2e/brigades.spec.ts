import { expect, pressButton, test } from '@/tests/support/browser';
import { fillField, getPicker } from '@/tests/support/form-controls';
import { createTestCampus, createTestFamily, createTestUser } from '@/tests/support/test-school';

test('a brigade for next week becomes the next turn of its member, beside another family', async ({ openDevice }) => {
  const { school, master } = await createTestCampus();
  await createTestFamily(school, 'Kim');
  const admin = await openDevice(await createTestUser(school, { role: 'admin' }));
  const parent = await openDevice(master);
  await pressButton(parent, 'Brigades');
  await pressButton(admin, 'Brigades');

  await pressButton(admin, 'Show the week after');
  await pressButton(admin, 'New brigade');
  await fillField(admin, 'Task', 'Morning crosswalk');
  await getPicker(admin, 'People').click();
  await admin.getByRole('checkbox', { name: 'Elena Ruiz' }).click();
  await admin.getByRole('checkbox', { name: 'Daniel Kim' }).click();
  await pressButton(admin, 'Done');
  await pressButton(admin, 'Save');

  await pressButton(parent, /^Your next turn · Morning crosswalk · Next week/);
  await expect(parent.getByTestId('brigade')).toHaveText([/Morning crosswalk.*Daniel Kim.*Elena Ruiz/]);
});
