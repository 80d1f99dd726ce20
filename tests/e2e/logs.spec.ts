import { readFileSync } from 'node:fs';
import { parse } from 'papaparse';
import { seedEmulators } from '@/dev/seed/seed-emulators';
import { studentsCollection } from '@/domain/school/student';
import { DEMO_SCHOOL, expect, openTab, pressButton, test } from '@/tests/support/browser';
import { updateDocument } from '@/tests/support/test-school';

test.beforeAll(seedEmulators);

test('a filtered export has no cell that starts a formula', async ({ openDevice }) => {
  await updateDocument(DEMO_SCHOOL, studentsCollection, 'noah', { name: '=1+1 Kim' });
  const admin = await openDevice('admin');
  await openTab(admin, 'Logs');
  await pressButton(admin, /^Filter the log/);
  await pressButton(admin, 'Student, All');
  await admin.getByRole('textbox', { name: 'Search' }).fill('kim');
  await admin.getByRole('radio', { name: /Kim/ }).click();
  await pressButton(admin, 'Done');
  await expect(admin.getByTestId('log-row')).toHaveText([/=1\+1 Kim came in/]);

  const [download] = await Promise.all([admin.waitForEvent('download'), pressButton(admin, 'Export as CSV')]);

  expect(parse(readFileSync(await download.path(), 'utf8'), { header: true }).data).toMatchObject([
    { Student: "'=1+1 Kim", Description: "'=1+1 Kim came in", 'Registered by': 'Marcus Reed' },
  ]);
});
