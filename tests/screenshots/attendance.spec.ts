import { seedEmulators } from '@/dev/seed/seed-emulators';
import { expect, pressButton, setOffline, test, VIEWPORTS } from '@/tests/support/browser';
import { createNotePhoto, openHomeTile } from '@/tests/support/document-actions';
import { pickFile } from '@/tests/support/pick-file';
import { captureScreen } from '@/tests/support/capture-screen';
import { EXECUTABLE_BYTES } from '@/tests/support/test-documents';

test.beforeAll(seedEmulators);

test('narrow, in Spanish', async ({ openDevice }) => {
  const page = await openDevice('elena', { viewport: VIEWPORTS.narrow, locale: 'es-MX' });
  await openHomeTile(page, 'Asistencia');
  await pressButton(page, /^Sofía Ruiz/);
  await captureScreen(page, 'attendance/pending-narrow');
  await page.goBack();
  await captureScreen(page, 'attendance/list-narrow');
});

test('family', async ({ openDevice }) => {
  const page = await openDevice('elena');
  await openHomeTile(page, 'Attendance');
  await pressButton(page, /Rejected$/);
  await captureScreen(page, 'attendance/rejected');
  await pressButton(page, 'Back');
  await captureScreen(page, 'attendance/list');
  await pressButton(page, /^Sofía Ruiz/);
  await pickFile(page, 'Files', { name: 'note.pdf', mimeType: 'application/pdf', buffer: EXECUTABLE_BYTES });
  await captureScreen(page, 'attendance/file-refused');
  await pickFile(page, 'Files', await createNotePhoto(page));
  await pressButton(page, 'Open note.jpg');
  await captureScreen(page, 'attendance/photo');
  await pressButton(page, 'Done');
  await setOffline(page, true);
  await pressButton(page, 'Send justification');
  await captureScreen(page, 'attendance/upload-failed');
  const emptyPage = await openDevice('hana');
  await openHomeTile(emptyPage, 'Attendance');
  await expect(emptyPage.getByText('No attendance notices')).toBeVisible();
  await captureScreen(emptyPage, 'attendance/empty');
});

test('admin', async ({ openDevice }) => {
  const page = await openDevice('admin');
  await openHomeTile(page, 'Attendance');
  await pressButton(page, /^Arjun Patel/);
  await captureScreen(page, 'attendance/admin-review');
  await pressButton(page, 'Reject');
  await page.getByRole('radio', { name: 'Not signed' }).click();
  await captureScreen(page, 'attendance/admin-reject');
  await pressButton(page, 'Reject');
  await expect(page.getByText('Justification rejected')).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'No entry today' }).click();
  await pressButton(page, 'Select all');
  await captureScreen(page, 'attendance/admin-no-entry');
  await page.getByRole('radio', { name: 'Notices' }).click();
  await page.setViewportSize(VIEWPORTS.tablet);
  await captureScreen(page, 'attendance/admin-notices-tablet');
  await page.setViewportSize(VIEWPORTS.phone);
  await pressButton(page, 'New notice');
  await pressButton(page, 'Send notice');
  await captureScreen(page, 'attendance/admin-form-errors');
});
