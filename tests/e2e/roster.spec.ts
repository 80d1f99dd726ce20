import { studentsCollection } from '@/domain/school/student';
import { expect, pressButton, setOffline, test } from '@/tests/support/browser';
import { createCsvFile, pickFile } from '@/tests/support/pick-file';
import { createTestSchool, createTestStudent, createTestUser, readDocument } from '@/tests/support/test-school';

async function openRosterPreview(openDevice, school, csv: string) {
  const page = await openDevice(await createTestUser(school, { role: 'admin' }));
  await pressButton(page, /^Import your roster/);
  await pickFile(page, 'Choose a file', createCsvFile(csv));
  return page;
}

test('an admin maps an unknown column and chooses who may collect', async ({ openDevice }) => {
  const csv = 'Ref,Name,Contact name,Relationship\nS1,Sofía Ruiz,Rosa Gil,Aunt';
  const page = await openRosterPreview(openDevice, await createTestSchool(), csv);

  await pressButton(page, 'Student ID, Not used');
  await page.getByRole('radio', { name: /^Ref/ }).click();
  await pressButton(page, 'Who may collect, No one · not Aunt');
  await page.getByRole('switch', { name: /^Aunt/ }).click();
  await pressButton(page, 'Done');
  await pressButton(page, 'Import 1 student');

  await expect(page.getByRole('group', { name: 'New relatives: 1' })).toBeVisible();
});

test('an import that lost the connection continues', async ({ openDevice }) => {
  const page = await openRosterPreview(openDevice, await createTestSchool(), 'Student ID,Name\nS1,Sofía Ruiz');
  await setOffline(page, true);
  await pressButton(page, 'Import 1 student');
  await expect(page.getByText('The import paused')).toBeVisible();

  await setOffline(page, false);
  await pressButton(page, 'Continue importing');

  await expect(page.getByText('Roster imported')).toBeVisible();
});

test('a new school year withdraws the students who are no longer listed', async ({ openDevice }) => {
  const school = await createTestSchool();
  const graduate = await createTestStudent(school, { externalId: 'S0', name: 'Liam Novak' });
  const page = await openRosterPreview(openDevice, school, 'Student ID,Name\nS1,Sofía Ruiz');

  await pressButton(page, 'Import 1 student');
  await pressButton(page, /^1 student is no longer listed/);
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await pressButton(page, 'Withdraw 1 student');

  await expect(page.getByText('1 student withdrawn')).toBeVisible();
  expect(await readDocument(school, studentsCollection, graduate.id)).toMatchObject({ status: 'withdrawn' });
});
