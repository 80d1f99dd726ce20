import type { Page } from '@playwright/test';
import { writeAppConfig } from '@/dev/backend';
import { groupsCollection } from '@/domain/school/group';
import { expect, pressButton, setOffline, test } from '@/tests/support/browser';
import { chooseOption } from '@/tests/support/form-controls';
import { createTestCampus, createTestUser, saveDocument } from '@/tests/support/test-school';

test.beforeAll(() => writeAppConfig());

/** Opens `path` as the admin of a new school that has the Ruiz family and the empty group "4 B". */
async function openAdminScreen(openDevice, path: string): Promise<Page> {
  const { school } = await createTestCampus();
  await saveDocument(school, groupsCollection, { id: 'group', name: '4 B' });
  const page = await openDevice(await createTestUser(school, { role: 'admin' }));
  await page.goto(path);
  return page;
}

test('an admin enrols a student in a family', async ({ openDevice }) => {
  const page = await openAdminScreen(openDevice, '/admin/students');

  await pressButton(page, 'Add a student');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Lola Ruiz');
  await chooseOption(page, 'Group', '4 B');
  await chooseOption(page, 'Family', 'Ruiz family');
  await pressButton(page, 'Save');
  await expect(page.getByRole('heading', { name: 'Lola Ruiz' })).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Lola Ruiz, 4 B', exact: true })).toBeVisible();
});

test('a group that was assigned in bulk cannot be deleted', async ({ openDevice }) => {
  const page = await openAdminScreen(openDevice, '/admin/students');
  await pressButton(page, 'Select');
  await pressButton(page, 'Select all');
  await pressButton(page, 'Set group');
  await page.getByRole('radio', { name: '4 B' }).click();
  await pressButton(page, 'Assign to 2 students');
  await expect(page.getByRole('button', { name: 'Mateo Ruiz, 4 B' })).toBeVisible();

  await page.goto('/admin/groups');
  await pressButton(page, 'Edit 4 B');
  await pressButton(page, 'Delete group');
  await page.getByRole('dialog', { name: 'Delete 4 B?' }).getByRole('button', { name: 'Delete group' }).click();

  await expect(page.getByText(/^This group still has students, such as \S+ Ruiz/)).toBeVisible();
});

test('an admin gives a tag to a relative who has no smartphone', async ({ openDevice }) => {
  const page = await openAdminScreen(openDevice, '/admin/families');
  await pressButton(page, /^Ruiz family/);
  await pressButton(page, 'Add a relative');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Rosa Medina');
  await chooseOption(page, 'Relationship', 'Grandmother');
  await pressButton(page, 'Save');

  await pressButton(page, 'Assign a tag');
  await page.waitForFunction(() => window.bellgate.services.nfc.isReading());
  await page.evaluate(() => window.bellgate.services.nfc.finishRead({ status: 'read', tagId: '04:a2:5b:1c' }));

  await expect(page.getByText('04 A2 5B 1C')).toBeVisible();
});

test('printing a letter again keeps its code', async ({ openDevice }) => {
  const page = await openAdminScreen(openDevice, '/admin/people/new');
  await page.getByRole('textbox', { name: 'Full name' }).fill('Marcus Reed');
  await pressButton(page, 'Save');
  await pressButton(page, /^Print registration letter/);
  await pressButton(page, 'Issue code and print');

  await pressButton(page, 'Print again');

  const documents = await page.evaluate(() => window.bellgate.services.printer.printedDocuments);
  expect(documents).toEqual([expect.stringContaining('Dear Marcus Reed,'), documents[0]]);
});

test('a form that was refused offline saves when the connection returns', async ({ openDevice }) => {
  const page = await openAdminScreen(openDevice, '/admin/islands');
  await expect(page.getByText('Blue island')).toBeVisible();
  await pressButton(page, 'Add an island');
  await page.getByRole('textbox', { name: 'Name' }).fill('North');
  await setOffline(page, true);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toContainText('No connection');

  await setOffline(page, false);
  await pressButton(page, 'Save');

  await expect(page.getByText('North island')).toBeVisible();
});
