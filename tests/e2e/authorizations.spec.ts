import { deriveCredentialId } from '@/dev/seed/builders';
import { seedEmulators } from '@/dev/seed/seed-emulators';
import { expect, openScanner, presentCredential, pressButton, test } from '@/tests/support/browser';
import { selectOption, toggleStudent } from '@/tests/support/family-screens';
import { fillField } from '@/tests/support/form-controls';

test.beforeAll(seedEmulators);

/** Scans the credential of `userId`, and returns the students on its "Not family" card. */
async function scanForeignReceiver(openDevice, userId: string) {
  const gate = await openDevice('staff');
  await openScanner(gate);
  await presentCredential(gate, userId);
  return gate.getByRole('dialog', { name: 'Not family' }).getByRole('checkbox');
}

test('a carpool adds its student to the card of the driver', async ({ openDevice }) => {
  const master = await openDevice('hana');
  await master.goto('/codes/carpool');
  await fillField(master, 'Their credential ID', deriveCredentialId('priya'));
  await pressButton(master, 'Continue');

  await pressButton(master, 'Yes, authorize');

  await expect(master.getByText('Priya shows their own credential')).toBeVisible();
  await expect(await scanForeignReceiver(openDevice, 'priya')).toHaveText([/Arjun Patel/, /Noah Kim/]);
});

test('a standing authorization adds its student to the card of its holder', async ({ openDevice }) => {
  const admin = await openDevice('admin');
  await admin.goto('/admin/authorizations');
  await pressButton(admin, 'New standing authorization');
  await selectOption(admin, 'Person', 'Hana Kim');
  await selectOption(admin, 'Family', 'Novak family');
  await toggleStudent(admin, 'Liam Novak');

  await pressButton(admin, 'Authorize');

  await expect(admin.getByRole('button', { name: 'Hana Kim, Liam Novak' })).toBeVisible();
  await expect(await scanForeignReceiver(openDevice, 'hana')).toHaveText([/Liam Novak/, /Noah Kim/]);
});
