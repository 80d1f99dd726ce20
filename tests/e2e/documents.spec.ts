import { seedEmulators } from '@/dev/seed/seed-emulators';
import { expect, pressButton, test } from '@/tests/support/browser';
import { drawOnSignaturePad, openHomeTile, readAndRequestCode } from '@/tests/support/document-actions';
import { pickFile } from '@/tests/support/pick-file';
import { createTestPdf, getWrongCode } from '@/tests/support/test-documents';

test.beforeAll(seedEmulators);

async function publishDocumentToSign(admin, title, groupName) {
  await openHomeTile(admin, 'Documents');
  await pressButton(admin, 'New document');
  await admin.getByRole('textbox', { name: 'Title' }).fill(title);
  const { bytes, mime } = await createTestPdf(title);
  await pickFile(admin, 'Choose a PDF', { name: 'consent.pdf', mimeType: mime, buffer: Buffer.from(bytes) });
  await pressButton(admin, 'Groups, Choose');
  await admin.getByRole('checkbox', { name: groupName }).click();
  await pressButton(admin, 'Done');
  await admin.getByRole('switch', { name: /^Requires a signature/ }).click();
  await pressButton(admin, 'Publish');
}

test('check 8: the correct code and a signature move a pending document to Attended', async ({ openDevice }) => {
  const master = await openDevice('hana');
  await openHomeTile(master, 'Documents');
  const admin = await openDevice('admin');
  await publishDocumentToSign(admin, 'Zoo trip', '3 B');

  await pressButton(master, /^Zoo trip.*To sign$/);
  await master.getByRole('textbox', { name: 'Confirmation code' }).fill(await readAndRequestCode(master));
  await drawOnSignaturePad(master);
  await pressButton(master, 'Accept and sign');

  await expect(master.getByRole('img', { name: 'Signature', exact: true })).toBeVisible();
  await pressButton(master, 'Back');
  await expect(master.getByText('No pending documents')).toBeVisible();
  await master.getByRole('radio', { name: 'Attended' }).click();
  await expect(master.getByRole('button', { name: /^Zoo trip.*Today, Signed$/ })).toBeVisible();
});

test('check 8: three wrong codes lock the document, also after a restart', async ({ openDevice }) => {
  const master = await openDevice('elena');
  await openHomeTile(master, 'Documents');
  await pressButton(master, /^Dismissal rules/);
  const wrongCode = getWrongCode(await readAndRequestCode(master));
  await master.getByRole('textbox', { name: 'Confirmation code' }).fill(wrongCode);

  for (const expectedMessage of ['Tries left: 2', 'Tries left: 1', 'Locked after 3 wrong codes']) {
    await pressButton(master, 'Accept');
    await expect(master.getByRole('alert')).toContainText(expectedMessage);
  }
  await master.reload();

  await expect(master.getByRole('alert')).toContainText('Locked after 3 wrong codes');
  await expect(master.getByRole('button', { name: 'Send me the code' })).toBeDisabled();
});

test('a relative filters by group and reads a document without answering it', async ({ openDevice }) => {
  const relative = await openDevice('daniel');
  await openHomeTile(relative, 'Documents');
  await expect(relative.getByText('Museum trip consent')).toBeVisible();

  await relative.getByRole('radio', { name: '3 A' }).click();
  await expect(relative.getByText('Museum trip consent')).toBeHidden();
  await pressButton(relative, /^Dismissal rules/);

  await expect(relative.getByText('Only the master relative can accept it')).toBeVisible();
});

test("the admin opens a family's signature", async ({ openDevice }) => {
  const admin = await openDevice('admin');
  await openHomeTile(admin, 'Documents');
  await pressButton(admin, /^Swimming lessons/);

  await admin.getByRole('radio', { name: /^Answered/ }).click();
  await admin.getByRole('textbox', { name: 'Search families' }).fill('Ruiz');
  await pressButton(admin, /^Ruiz family/);

  await expect(admin.getByRole('img', { name: 'Signature', exact: true })).toBeVisible();
});
