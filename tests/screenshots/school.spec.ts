import type { Page } from '@playwright/test';
import { seedEmulators } from '@/dev/seed/seed-emulators';
import { usersCollection } from '@/domain/account/user';
import { DEMO_SCHOOL, expect, pressButton, setOffline, test, VIEWPORTS } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';
import { createTestStudent, updateDocument } from '@/tests/support/test-school';

/** The printable area of US Letter, which is shorter than A4, at the width of A4, which is narrower. */
const PAPER_VIEWPORT = { width: 703, height: 965 };

test.beforeAll(async () => {
  await seedEmulators();
  const name = 'Alejandra Guadalupe Fernández de la Concepción';
  await createTestStudent(DEMO_SCHOOL, { id: 'unlinked', name, externalId: '20417', groupId: 'group-4b' });
  await createTestStudent(DEMO_SCHOOL, { id: 'withdrawn', name: 'Pablo Ruiz', familyId: 'ruiz', status: 'withdrawn' });
  await updateDocument(DEMO_SCHOOL, usersCollection, 'viewer', { status: 'suspended' });
});

async function captureRoutes(page: Page, pathByName: Record<string, string>) {
  for (const [name, path] of Object.entries(pathByName)) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await captureScreen(page, `school/${name}`);
  }
}

async function captureAfterPress(page: Page, buttonName: string | RegExp, name: string) {
  await pressButton(page, buttonName);
  await captureScreen(page, `school/${name}`);
}

async function capturePrintout(page: Page, buttonName: string, name: string) {
  const [printout] = await Promise.all([page.waitForEvent('popup'), pressButton(page, buttonName)]);
  await printout.setViewportSize(PAPER_VIEWPORT);
  await printout
    .locator('.page')
    .first()
    .screenshot({ path: `.screenshots/school/${name}.png` });
  await printout.close();
}

test('students', async ({ openDevice }) => {
  const page = await openDevice('admin');
  await captureRoutes(page, {
    'student-missing': '/admin/students/missing',
    'student-withdrawn': '/admin/students/withdrawn',
    student: '/admin/students/sofia',
  });
  await captureAfterPress(page, 'Unlink from family', 'student-unlink');
  await page.reload();
  await captureAfterPress(page, 'Change family', 'student-choose-family');
  await page.getByRole('radio', { name: /^Abara/ }).click();
  await captureScreen(page, 'school/student-move');
  await captureRoutes(page, { students: '/admin/students' });
  await pressButton(page, 'Select');
  await captureAfterPress(page, 'Select all', 'students-selected');
  await captureAfterPress(page, 'Set group', 'students-assign');
  await page.goto('/admin/students/new');
  await captureAfterPress(page, 'Save', 'student-form-error');
});

test('people', async ({ openDevice }) => {
  const page = await openDevice('admin');
  await captureRoutes(page, {
    people: '/people',
    'person-suspended': '/admin/people/viewer',
    person: '/admin/people/rosa',
  });
  await captureAfterPress(page, /^Registration code/, 'person-code-confirm');
  await pressButton(page, 'Issue a new code');
  await expect(page.getByTestId('code-text')).toBeVisible();
  await captureScreen(page, 'school/person-code');
  await page.goto('/admin/people/supplier');
  await captureAfterPress(page, /^Temporary access/, 'person-role');
  await page.goto('/admin/people/new?familyId=ruiz');
  await captureAfterPress(page, 'Save', 'person-form-error');
  await captureRoutes(page, {
    families: '/admin/families',
    'family-form': '/admin/families/new',
    family: '/admin/families/ruiz',
  });
  await captureAfterPress(page, 'Change the master relative', 'family-transfer');
});

test('structure and policies', async ({ openDevice }) => {
  const page = await openDevice('admin');
  await captureRoutes(page, {
    policies: '/admin/policies',
    'privacy-notice': '/admin/privacy-notice',
    groups: '/admin/groups',
    'exit-schedules': '/admin/exit-schedules',
    islands: '/admin/islands',
  });
  await captureAfterPress(page, /^Green island/, 'island-form');
  await pressButton(page, 'Delete island');
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete island' })
    .click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'school/island-in-use');
  await page.goto('/admin/students');
  await expect(page.getByRole('button', { name: 'Select' })).toBeVisible();
  await setOffline(page, true);
  await captureScreen(page, 'school/students-offline');
});

test('printing', async ({ openDevice }) => {
  const page = await openDevice('admin');
  await captureRoutes(page, { print: '/admin/print' });
  await captureAfterPress(page, /^Print \d+ letters/, 'print-confirm');
  await capturePrintout(page, 'Issue codes and print', 'printed-letter');
  await captureScreen(page, 'school/print-ready');
  await pressButton(page, 'Done');
  await page.getByRole('radio', { name: 'Student cards' }).click();
  await pressButton(page, 'Filter');
  await page.getByRole('radio', { name: '4 B' }).click();
  await captureScreen(page, 'school/print-cards');
  await pressButton(page, /^Print \d+ cards/);
  await capturePrintout(page, 'Print the cards', 'printed-cards');
});

test('narrow phone in Spanish', async ({ openDevice }) => {
  const page = await openDevice('admin', { viewport: VIEWPORTS.narrow, locale: 'es-MX' });
  await captureRoutes(page, { 'student-unlinked-narrow': '/admin/students/unlinked' });
});
