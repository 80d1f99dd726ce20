import { readFileSync } from 'node:fs';
import { expect, pressButton, setOffline, test, VIEWPORTS } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';
import { createCsvFile, pickFile } from '@/tests/support/pick-file';
import { createTestSchool, createTestStudent, createTestUser } from '@/tests/support/test-school';

const CONTACT_ROWS = `${readFileSync('tests/fixtures/rosters/contact-rows.csv', 'utf8')}2004,,,4 B
2005,Kim,Noah,2 A,,Mother,Primary,Hana Kim,555,Mobile`;

test('import', async ({ openDevice }) => {
  const school = await createTestSchool();
  for (const [externalId, name] of [
    ['2004', 'Isla Brennan'],
    ['1900', 'Liam Novak'],
    ['1901', 'Amara Diallo'],
  ])
    await createTestStudent(school, { externalId, name });
  const page = await openDevice(await createTestUser(school, { role: 'admin' }));
  await page.goto('/admin/roster');
  await expect(page.getByText('Get the template')).toBeVisible();
  await captureScreen(page, 'roster/start');
  await pickFile(page, 'Choose a file', createCsvFile('PK\u0003\u0004\0', 'students.xlsx'));
  await captureScreen(page, 'roster/workbook');

  await pickFile(page, 'Choose a file', createCsvFile(CONTACT_ROWS));
  await captureScreen(page, 'roster/preview');
  await pressButton(page, /^Check the families/);
  await captureScreen(page, 'roster/families');
  await pressButton(page, 'Close');
  await pressButton(page, /^Who may collect/);
  await captureScreen(page, 'roster/collectors');
  await pressButton(page, 'Done');
  await page.getByText('The file says they may not pick up').scrollIntoViewIfNeeded();
  await captureScreen(page, 'roster/issues');

  await setOffline(page, true);
  await pressButton(page, 'Import 4 students');
  await captureScreen(page, 'roster/paused');
  await setOffline(page, false);
  await pressButton(page, 'Continue importing');
  await expect(page.getByText('Roster imported')).toBeVisible();
  await captureScreen(page, 'roster/result');
  await pressButton(page, /no longer listed/);
  await page.getByRole('checkbox', { name: 'Select all' }).click();
  await captureScreen(page, 'roster/withdraw');
});

test('mapping in Spanish', async ({ openDevice }) => {
  const admin = await createTestUser(await createTestSchool(), { role: 'admin' });
  const page = await openDevice(admin, { viewport: VIEWPORTS.narrow, locale: 'es-MX' });
  await page.goto('/admin/roster');
  const csv = readFileSync('tests/fixtures/rosters/student-rows.csv', 'utf8');
  await pickFile(page, 'Elegir un archivo', createCsvFile(csv, 'Lista de alumnos de primaria, ciclo 2026-2027.csv'));
  await captureScreen(page, 'roster/narrow-preview');
  await page.setViewportSize(VIEWPORTS.tablet);
  await captureScreen(page, 'tablet/roster');
  await page.setViewportSize(VIEWPORTS.narrow);
  await pressButton(page, /^Contactos,/);
  await captureScreen(page, 'roster/narrow-contacts');
  await pressButton(page, /^Contacto 1,/);
  await captureScreen(page, 'roster/narrow-contact');
  await pressButton(page, /^Nombre,/);
  await captureScreen(page, 'roster/narrow-columns');
});
