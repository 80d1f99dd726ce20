import { seedEmulators } from '@/dev/seed/seed-emulators';
import { expect, openScanner, presentCredential, pressButton, test } from '@/tests/support/browser';
import { checkOptions, chooseOption, fillField } from '@/tests/support/form-controls';
import { pickPortrait } from '@/tests/support/student-log-actions';

test.beforeAll(seedEmulators);

async function openCard(openDevice, userId: string) {
  const gate = await openDevice('staff');
  await openScanner(gate);
  await presentCredential(gate, userId);
  await expect(gate.getByRole('dialog', { name: 'Family' })).toBeVisible();
  return gate;
}

/** Returns the admin's device, on the list of restrictions. */
async function restrictPersonWithNoAccount(openDevice, personName: string, studentName: string) {
  const admin = await openDevice('admin');
  await admin.goto('/admin/restrictions');
  await pressButton(admin, 'Add a restriction');
  await admin.getByRole('radio', { name: 'No account' }).click();
  await pickPortrait(admin);
  await expect(admin.getByRole('img', { name: /^Photo of/ })).toBeVisible();
  await fillField(admin, 'Full name', personName);
  await checkOptions(admin, 'Students to protect', [studentName]);
  await pressButton(admin, 'Continue');
  await pressButton(admin, 'Add restriction');
  return admin;
}

test('an open card refuses an account as soon as an admin restricts it', async ({ openDevice }) => {
  const [gate, admin] = await Promise.all([openCard(openDevice, 'daniel'), openDevice('admin')]);
  await admin.goto('/admin/restrictions/new');
  await checkOptions(admin, 'Students to protect', ['Mateo Ruiz']);
  await chooseOption(admin, 'Account', 'Daniel Ruiz');
  await pressButton(admin, 'Continue');

  await pressButton(admin, 'Add restriction');

  await expect(gate.getByRole('dialog', { name: 'No access' })).toContainText('This person is restricted');
});

test('a restricted person with no account must be acknowledged before an exit', async ({ openDevice }) => {
  await restrictPersonWithNoAccount(openDevice, 'Ralph Stone', 'Noah Kim');
  const gate = await openCard(openDevice, 'hana');
  await expect(gate.getByText('Never release to Ralph Stone')).toBeVisible();

  await pressButton(gate, 'Exit');

  await expect(gate.getByText('Read the alert about Noah Kim and tick its box first.')).toBeVisible();
});

test('a lifted restriction disappears from an open card', async ({ openDevice }) => {
  const admin = await restrictPersonWithNoAccount(openDevice, 'Victor Hale', 'Arjun Patel');
  const gate = await openCard(openDevice, 'priya');
  await expect(gate.getByText('Never release to Victor Hale')).toBeVisible();
  await pressButton(admin, /^Victor Hale,/);

  await pressButton(admin, 'Lift this restriction');
  await pressButton(admin, 'Lift restriction');

  await expect(gate.getByText('Never release to Victor Hale')).toBeHidden();
});
