import { seedEmulators } from '@/dev/seed/seed-emulators';
import { expect, pressButton, test } from '@/tests/support/browser';
import { openHomeTile, openMedicalSection } from '@/tests/support/document-actions';

test.beforeAll(seedEmulators);

test("the master's medical record and address reach the admin", async ({ openDevice }) => {
  const admin = await openDevice('admin');
  const master = await openDevice('hana');
  await openHomeTile(master, 'Medical record');
  await master.getByRole('textbox', { name: 'Emergency phone' }).fill('202 555 0177');
  await master.getByRole('group', { name: 'Noah Kim' }).getByRole('textbox', { name: 'Allergies' }).fill('Bee stings');
  await pressButton(master, 'Save');
  await expect(master.getByText('Medical record saved')).toBeVisible();
  await openHomeTile(master, 'Address');
  await master.getByRole('textbox', { name: 'Street and number' }).fill('8 Linden Way');
  await master.getByRole('textbox', { name: 'City' }).fill('Maple Grove');
  await master.getByRole('textbox', { name: 'Postal code' }).fill('20011');
  await pressButton(master, 'Save');
  await expect(master.getByText('Address saved')).toBeVisible();

  await admin.goto('/admin/family-records/kim');

  await expect(admin.getByText('Bee stings')).toBeVisible();
  await expect(admin.getByText('8 Linden Way')).toBeVisible();
});

test("staff open one student's medical section from the student log", async ({ openDevice }) => {
  const staff = await openDevice('staff');

  await openMedicalSection(staff, 'Sofía Ruiz');

  await expect(staff.getByRole('dialog', { name: 'Medical record' })).toContainText('Peanuts');
});
