import { buildStudent } from '@/dev/seed/builders';
import { seedEmulators } from '@/dev/seed/seed-emulators';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { studentsCollection } from '@/domain/school/student';
import { MINUTE_MS } from '@/domain/time/duration';
import {
  advanceClock,
  DEMO_SCHOOL,
  expect,
  getLocalNotificationTitles,
  pressButton,
  pressLocalNotification,
  setOffline,
  test,
  VIEWPORTS,
} from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';
import { checkOptions, chooseOption } from '@/tests/support/form-controls';
import { findStudentRow, requestLoneExit } from '@/tests/support/student-log-actions';
import { readDocument, readDocuments, saveDocument } from '@/tests/support/test-school';

test.beforeAll(seedEmulators);

test('student log and exit validation', async ({ openDevice }) => {
  const master = await openDevice('elena');
  const page = await openDevice('staff');
  await page.goto('/student-log');
  await expect(page.getByText('Liam Novak')).toBeVisible();
  await captureScreen(page, 'student-log/list');
  await pressButton(page, 'Filters');
  await captureScreen(page, 'student-log/filters');
  await page.getByRole('radio', { name: 'Waiting for the family' }).click();
  await pressButton(page, 'Done');
  await captureScreen(page, 'student-log/no-matches');
  await pressButton(page, 'Show all students');

  const [restriction] = await readDocuments(DEMO_SCHOOL, pickupRestrictionsCollection);
  const { name } = await readDocument(DEMO_SCHOOL, studentsCollection, restriction.id);
  await findStudentRow(page, name);
  await pressButton(page, new RegExp(`^${name},`));
  await captureScreen(page, 'student-log/student');
  await pressButton(page, 'Check other authorized people');
  await page.getByRole('button', { name: 'Medical record' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'student-log/student-receivers');
  await pressButton(page, `Exit of ${name}`);
  await expect(page.getByRole('button', { name: 'Exit', exact: true })).toBeEnabled();
  await captureScreen(page, 'student-log/exit-restricted');
  await pressButton(page, 'Close');

  await requestLoneExit(page, 'Sofía Ruiz');
  await captureScreen(page, 'student-log/exit-waiting');
  await pressButton(page, 'Close');
  await page.getByRole('textbox').fill('4b');
  await captureScreen(page, 'student-log/list-group');
  await captureScreen(master, 'student-log/master-prompt');
  await pressLocalNotification(master, 'May Sofía leave alone?');
  await expect(master.getByText('Asked by the gate')).toBeVisible();
  await pressButton(master, 'Approve this exit');
  await expect.poll(() => getLocalNotificationTitles(page)).toContain('Exit approved: Sofía Ruiz');
  await captureScreen(master, 'student-log/master-approved');
  await pressLocalNotification(page, 'Exit approved: Sofía Ruiz');
  await expect(page.getByTestId('exit-validation')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Exit', exact: true })).toBeEnabled();
  await captureScreen(page, 'student-log/exit-approved');
  await setOffline(page, true);
  await captureScreen(page, 'student-log/exit-offline');
});

test('visits', async ({ openDevice }) => {
  const page = await openDevice('staff');
  await page.goto('/visits');
  await expect(page.getByText('Naomi Wells')).toBeVisible();
  await captureScreen(page, 'visits/list');
  await pressButton(page, /^Naomi Wells,/);
  await captureScreen(page, 'visits/pass');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share');
  await (await download).saveAs('.screenshots/visits/shared-pass.png');
  await pressButton(page, 'End this visit now');
  await pressButton(page, 'End visit');
  await expect(page.getByText(/^This pass no longer works/)).toBeVisible();
  await captureScreen(page, 'visits/pass-ended');
  await page.goto('/visits/new');
  await pressButton(page, 'Create pass');
  await captureScreen(page, 'visits/form-errors');
  await page.goto('/on-campus');
  await expect(page.getByText('Naomi Wells')).toBeVisible();
  await captureScreen(page, 'visits/on-campus');

  const otherSchool = await openDevice('otherAdmin');
  await otherSchool.goto('/visits');
  await expect(otherSchool.getByText('No visitors today')).toBeVisible();
  await captureScreen(otherSchool, 'visits/empty');
  await otherSchool.goto('/admin/restrictions');
  await expect(otherSchool.getByText('No restrictions')).toBeVisible();
  await captureScreen(otherSchool, 'restrictions/empty');
});

test('restrictions and phone answer', async ({ openDevice }) => {
  const page = await openDevice('admin', { viewport: VIEWPORTS.tablet });
  await page.goto('/admin/restrictions');
  await expect(page.getByText('Gordon Crane')).toBeVisible();
  await captureScreen(page, 'tablet/restrictions');
  await page.setViewportSize(VIEWPORTS.phone);
  await captureScreen(page, 'restrictions/list');
  await pressButton(page, /^Gordon Crane,/);
  await captureScreen(page, 'restrictions/details');
  await pressButton(page, 'Lift this restriction');
  await captureScreen(page, 'restrictions/lift');

  await page.goto('/admin/restrictions/new');
  await page.getByRole('radio', { name: 'No account' }).click();
  await pressButton(page, 'Continue');
  await captureScreen(page, 'restrictions/form-errors');
  await page.getByRole('radio', { name: 'Has an account' }).click();
  await checkOptions(page, 'Students to protect', ['Mateo Ruiz']);
  await chooseOption(page, 'Account', 'Elena Ruiz');
  await chooseOption(page, 'New master relative', 'Daniel Ruiz');
  await captureScreen(page, 'restrictions/form-master');
  await pressButton(page, 'Continue');
  await captureScreen(page, 'restrictions/confirm');

  await page.goto('/student-log');
  await requestLoneExit(page, 'Noah Kim');
  await advanceClock([page], 16 * MINUTE_MS);
  await expect(page.getByTestId('exit-validation')).toContainText('No answer yet');
  await captureScreen(page, 'student-log/exit-unanswered');
  await pressButton(page, 'Record a phone answer');
  await pressButton(page, 'Record answer');
  await captureScreen(page, 'student-log/phone-answer-errors');
});

test('narrow screen in Spanish', async ({ openDevice }) => {
  const name = 'Ana María Fernanda de la Concepción Villaseñor';
  const fields = { id: 'ana', name, familyId: 'ruiz', groupId: 'group-4b', exitScheduleId: 'regular' };
  await saveDocument(DEMO_SCHOOL, studentsCollection, buildStudent(fields));
  const page = await openDevice('staff', { viewport: VIEWPORTS.narrow, locale: 'es-MX' });

  for (const [url, screenName, expectedText] of [
    ['/on-campus', 'on-campus', 'Carl Dawson'],
    ['/visits', 'visits', 'Carl Dawson'],
    ['/visits/visit-delivery', 'visit-pass', 'Carl Dawson'],
    ['/visits/new', 'visit-form', 'Crear pase'],
    ['/student-log', 'student-log', 'Liam Novak'],
  ]) {
    await page.goto(url);
    await expect(page.getByText(expectedText)).toBeVisible();
    await captureScreen(page, `narrow/${screenName}`);
  }
  await page.getByRole('textbox').fill('4b');
  await captureScreen(page, 'narrow/student-log-group');
  await page.getByRole('textbox').fill(name);
  await pressButton(page, new RegExp(`^${name},`));
  await captureScreen(page, 'narrow/student-log-student');
});
