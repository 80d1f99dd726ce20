import { seedEmulators } from '@/dev/seed/seed-emulators';
import { MEGABYTE } from '@/domain/media/media';
import { schoolsCollection } from '@/domain/school/school';
import { DEMO_SCHOOL, expect, pressButton, setOffline, test } from '@/tests/support/browser';
import { createNotePhoto, openHomeTile } from '@/tests/support/document-actions';
import { pickFile } from '@/tests/support/pick-file';
import { createOversizedPdfBytes, EXECUTABLE_BYTES } from '@/tests/support/test-documents';
import { updateDocument } from '@/tests/support/test-school';

test.beforeAll(seedEmulators);

async function openPendingNotice(openDevice) {
  const master = await openDevice('elena');
  await openHomeTile(master, 'Attendance');
  await master.getByRole('radio', { name: 'Sofía' }).click();
  await pressButton(master, /^Sofía Ruiz, Absence.*Pending$/);
  return master;
}

async function chooseStudent(page, fieldName, role, studentName) {
  await pressButton(page, fieldName);
  await page.getByRole('textbox', { name: 'Search' }).fill(studentName);
  await expect(page.getByRole('dialog').getByRole(role)).toHaveCount(1);
  await page.getByRole(role, { name: studentName }).click();
}

test('check 9: a 2 MB photo makes a pending notice justified, and the admin accepts it', async ({ openDevice }) => {
  const admin = await openDevice('admin');
  await openHomeTile(admin, 'Attendance');
  await pressButton(admin, 'New notice');
  await chooseStudent(admin, 'Students, Choose', 'checkbox', 'Noah Kim');
  await pressButton(admin, 'Done');
  await pressButton(admin, 'Send notice');
  const master = await openDevice('hana');
  await openHomeTile(master, 'Attendance');
  await pressButton(master, 'Noah Kim, Absence · Today, Pending');
  const photo = await createNotePhoto(master);
  expect(photo.buffer.length / MEGABYTE).toBeCloseTo(2, 0);

  await pickFile(master, 'Files', photo);
  await pressButton(master, 'Send justification');

  await expect(master.getByText('Waiting for the school office to review it.')).toBeVisible();
  await pressButton(master, 'Back');
  await expect(master.getByRole('button', { name: 'Noah Kim, Absence · Today, Justified' })).toBeVisible();
  await pressButton(admin, 'Noah Kim, Absence · Today, Justified');
  await pressButton(admin, 'Accept');
  await expect(master.getByRole('button', { name: 'Noah Kim, Absence · Today, Accepted' })).toBeVisible();
});

test('an 11 MB file is refused with the limit', async ({ openDevice }) => {
  const master = await openPendingNotice(openDevice);

  await pickFile(master, 'Files', {
    name: 'note.pdf',
    mimeType: 'application/pdf',
    buffer: await createOversizedPdfBytes(),
  });

  await expect(master.getByRole('alert')).toContainText('The limit is 10 MB');
});

test('an executable renamed to .pdf cannot be sent', async ({ openDevice }) => {
  const master = await openPendingNotice(openDevice);

  await pickFile(master, 'Files', { name: 'note.pdf', mimeType: 'application/pdf', buffer: EXECUTABLE_BYTES });

  await expect(master.getByRole('alert')).toContainText('This type of file is not accepted');
  await expect(master.getByRole('button', { name: 'Send justification' })).toBeDisabled();
});

test('a failed upload keeps the photo for a retry', async ({ openDevice }) => {
  const master = await openPendingNotice(openDevice);
  await pickFile(master, 'Gallery', await createNotePhoto(master));
  await setOffline(master, true);
  await pressButton(master, 'Send justification');
  await expect(master.getByRole('alert')).toContainText('No connection');

  await setOffline(master, false);
  await pressButton(master, 'Try again');

  await expect(master.getByText('Waiting for the school office to review it.')).toBeVisible();
});

test('staff mark every student with no entry absent', async ({ openDevice }) => {
  const staff = await openDevice('staff');
  await openHomeTile(staff, 'Attendance');
  await staff.getByRole('radio', { name: 'No entry today' }).click();

  await pressButton(staff, 'Select all');
  await pressButton(staff, /^Mark \d+ students absent$/);
  await pressButton(staff, 'Send notices');

  await expect(staff.getByText('Everyone is accounted for')).toBeVisible();
});

test.describe('with attendanceStatusVisible off', () => {
  const setVisibility = (attendanceStatusVisible) =>
    updateDocument(DEMO_SCHOOL, schoolsCollection, DEMO_SCHOOL.id, { attendanceStatusVisible });
  test.beforeAll(() => setVisibility(false));
  test.afterAll(() => setVisibility(true));

  test('the family sees reviewed notices as justified', async ({ openDevice }) => {
    const master = await openDevice('elena');

    await openHomeTile(master, 'Attendance');

    await expect(master.getByRole('button', { name: /^Mateo Ruiz.*Justified$/ })).toHaveCount(2);
  });

  test("the admin still sees a student's outcomes", async ({ openDevice }) => {
    const admin = await openDevice('admin');
    await openHomeTile(admin, 'Attendance');
    await admin.getByRole('radio', { name: 'Notices' }).click();

    await chooseStudent(admin, 'Student, All students', 'radio', 'Mateo Ruiz');

    await expect(admin.getByRole('button', { name: /^Mateo Ruiz.*(Accepted|Rejected)$/ })).toHaveCount(2);
  });
});
