import { seedEmulators } from '@/dev/seed/seed-emulators';
import { expect, pressButton, test } from '@/tests/support/browser';
import { openHomeTile, openMedicalSection } from '@/tests/support/document-actions';

test.beforeAll(seedEmulators);

async function openFamilyRecords(openDevice) {
  const admin = await openDevice('admin');
  await admin.goto('/admin/family-records/kim');
  return admin;
}

test("the master's medical record reaches the admin", async ({ openDevice }) => {
  const master = await openDevice('hana');
  await openHomeTile(master, 'Medical record');
  await master.getByRole('textbox', { name: 'Emergency phone' }).fill('202 555 0177');
  await master.getByRole('group', { name: 'Noah Kim' }).getByRole('textbox', { name: 'Allergies' }).fill('Bee stings');

  await pressButton(master, 'Save');

  await expect(master.getByText('Medical record saved')).toBeVisible();
  await expect((await openFamilyRecords(openDevice)).getByText('Bee stings')).toBeVisible();
});

test("the master's address reaches the admin", async ({ openDevice }) => {
  const master = await openDevice('hana');
  await openHomeTile(master, 'Address');
  await master.getByRole('textbox', { name: 'Street and number' }).fill('8 Linden Way');
  await master.getByRole('textbox', { name: 'City' }).fill('Maple Grove');
  await master.getByRole('textbox', { name: 'Postal code' }).fill('20011');

  await pressButton(master, 'Save');

  await expect(master.getByText('Address saved')).toBeVisible();
  await expect((await openFamilyRecords(openDevice)).getByText('8 Linden Way')).toBeVisible();
});

test("staff open one student's medical section from the student log", async ({ openDevice }) => {
  const staff = await openDevice('staff');

  await openMedicalSection(staff, 'Sofía Ruiz');

  await expect(staff.getByRole('dialog', { name: 'Medical record' })).toContainText('Peanuts');
});
