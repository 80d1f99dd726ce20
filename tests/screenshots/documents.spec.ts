import { seedEmulators } from '@/dev/seed/seed-emulators';
import { documentsCollection } from '@/domain/documents/document';
import { DEMO_SCHOOL, expect, pressButton, setOffline, test, VIEWPORTS } from '@/tests/support/browser';
import { drawOnSignaturePad, openHomeTile, readAndRequestCode } from '@/tests/support/document-actions';
import { pickFile } from '@/tests/support/pick-file';
import { captureScreen } from '@/tests/support/capture-screen';
import { createTestPdf, getWrongCode } from '@/tests/support/test-documents';
import { updateDocument } from '@/tests/support/test-school';

/** Chromium's PDF viewer reports no event when it has drawn a page. */
const PDF_RENDER_DELAY_MS = 5000;

test.beforeAll(seedEmulators);

test('family', async ({ openDevice }) => {
  const page = await openDevice('elena');
  await openHomeTile(page, 'Documents');
  await expect(page.getByText('Museum trip consent')).toBeVisible();
  await captureScreen(page, 'documents/pending');
  await pressButton(page, /^Museum trip consent/);
  await captureScreen(page, 'documents/answer-unread');
  const code = await readAndRequestCode(page);
  await pressButton(page, 'Accept and sign');
  await captureScreen(page, 'documents/answer-errors');
  await page.getByRole('textbox', { name: 'Confirmation code' }).fill(code);
  await drawOnSignaturePad(page);
  await captureScreen(page, 'documents/answer-filled');
  await setOffline(page, true);
  await pressButton(page, 'Accept and sign');
  await captureScreen(page, 'documents/answer-offline');
  await setOffline(page, false);
  await pressButton(page, 'Accept and sign');
  await expect(page.getByRole('img', { name: 'Signature', exact: true })).toBeVisible();
  await captureScreen(page, 'documents/signed');
  await pressButton(page, /^Read the document/);
  await page.waitForTimeout(PDF_RENDER_DELAY_MS);
  await captureScreen(page, 'documents/pdf');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Attended' }).click();
  await captureScreen(page, 'documents/attended');
});

test('locked and empty', async ({ openDevice }) => {
  const page = await openDevice('elena');
  await openHomeTile(page, 'Documents');
  await pressButton(page, /^Dismissal rules/);
  await page.getByRole('textbox', { name: 'Confirmation code' }).fill(getWrongCode(await readAndRequestCode(page)));
  for (const expectedMessage of ['Tries left: 2', 'Tries left: 1', 'Locked']) {
    await pressButton(page, 'Accept');
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  }
  await captureScreen(page, 'documents/locked');
  const emptyPage = await openDevice('hana');
  await openHomeTile(emptyPage, 'Documents');
  await expect(emptyPage.getByText('No pending documents')).toBeVisible();
  await captureScreen(emptyPage, 'documents/empty');
});

test('admin', async ({ openDevice }) => {
  const page = await openDevice('admin');
  await openHomeTile(page, 'Documents');
  await pressButton(page, /^Swimming lessons/);
  await captureScreen(page, 'documents/admin-waiting');
  await page.getByRole('radio', { name: /^Answered/ }).click();
  await page.setViewportSize(VIEWPORTS.tablet);
  await captureScreen(page, 'documents/admin-answered-tablet');
  await page.setViewportSize(VIEWPORTS.phone);
  await page
    .getByRole('button', { name: / family, / })
    .first()
    .click();
  await captureScreen(page, 'documents/admin-signature');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit document');
  await captureScreen(page, 'documents/admin-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await captureScreen(page, 'documents/admin-list');
  await pressButton(page, 'New document');
  await pressButton(page, 'Publish');
  await captureScreen(page, 'documents/admin-form-errors');
  const { bytes, mime } = await createTestPdf();
  await page.getByRole('textbox', { name: 'Title' }).fill('Field trip');
  await pickFile(page, 'Choose a PDF', { name: 'field-trip.pdf', mimeType: mime, buffer: Buffer.from(bytes) });
  await page.getByRole('checkbox', { name: 'The whole school' }).click();
  await captureScreen(page, 'documents/admin-form');
  await pressButton(page, 'Publish');
  await pressButton(page, /^Field trip/);
  await pressButton(page, 'Delete document');
  await captureScreen(page, 'documents/admin-delete');
});

test('narrow, in Spanish', async ({ openDevice }) => {
  const title = 'Autorización para la visita al Museo Nacional de Historia Natural';
  await updateDocument(DEMO_SCHOOL, documentsCollection, 'museum-trip', { title, groupIds: ['group-3b'] });
  const page = await openDevice('hana', { viewport: VIEWPORTS.narrow, locale: 'es-MX' });
  await openHomeTile(page, 'Documentos');
  await expect(page.getByText(title)).toBeVisible();
  await captureScreen(page, 'documents/pending-narrow');
  await pressButton(page, /^Autorización/);
  await captureScreen(page, 'documents/answer-narrow');
});
