import { documentsCollection } from '@/domain/documents/document';
import { readDocument } from '@/tests/support/test-school';
import { waitUntil } from '@/tests/support/wait-until';
import { createDocumentFixture } from './document-fixture';

let fixture;

beforeAll(async () => {
  fixture = await createDocumentFixture();
});

const runAdminCommand = (name, document) => fixture.clients.admin.api.runCommand(name, { docId: document.id });
const canFetchPdf = async (caller, { pdfUrl }) => (await fixture.clients[caller].mediaStore.get(pdfUrl)).isAccepted;

async function hasNotification(user, document, expectedTitle) {
  return (await fixture.readDocumentNotifications(user, document.id)).some(({ title }) => title === expectedTitle);
}

describe('publishDocument', () => {
  it('notifies only the families of its groups', async () => {
    const document = await fixture.publishDocument({ requiresSignature: true });

    await waitUntil(() => hasNotification(fixture.master, document, 'New document to sign'));
    expect(await fixture.readDocumentNotifications(fixture.otherFamily.master, document.id)).toEqual([]);
  });

  it('serves the PDF only to the families of its groups', async () => {
    const document = await fixture.publishDocument();

    expect(await canFetchPdf('relative', document)).toBe(true);
    expect(await canFetchPdf('otherMaster', document)).toBe(false);
  });

  it('refuses a group that the school does not have', async () => {
    await expect(fixture.publishDocument({ groupIds: ['missing'] })).rejects.toThrow('invalidInput');
  });
});

describe('a document with no responses', () => {
  let document;

  beforeEach(async () => {
    document = await fixture.publishDocument();
  });

  it('deletes its previous PDF when the PDF is replaced', async () => {
    await fixture.editDocument(document, { pdfUrl: await fixture.uploadPdf('New terms') });

    expect(await canFetchPdf('admin', document)).toBe(false);
  });

  it('reaches a group that is added later', async () => {
    await fixture.editDocument(document, { groupIds: ['own', 'other'] });

    await waitUntil(() => hasNotification(fixture.otherFamily.master, document, 'New document to accept'));
    expect(await canFetchPdf('otherMaster', document)).toBe(true);
  });

  it('is deleted with its PDF', async () => {
    await runAdminCommand('deleteDocument', document);

    expect(await readDocument(fixture.school, documentsCollection, document.id)).toBeNull();
    expect(await canFetchPdf('admin', document)).toBe(false);
  });
});

describe('a document with a response', () => {
  let document;

  beforeEach(async () => {
    document = await fixture.publishDocument({ groupIds: ['own', 'other'] });
    await fixture.answerDocument(document.id);
  });

  it('refuses a new PDF', async () => {
    const pdfUrl = await fixture.uploadPdf('New terms');

    expect(await fixture.editDocument(document, { pdfUrl })).toMatchObject({ reason: 'documentTermsFrozen' });
  });

  it('refuses a change of requiresSignature', async () => {
    expect(await fixture.editDocument(document, { requiresSignature: true })).toMatchObject({
      reason: 'documentTermsFrozen',
    });
  });

  it('accepts a new title', async () => {
    expect(await fixture.editDocument(document, { title: 'Zoo trip' })).toMatchObject({ isAccepted: true });
  });

  it('refuses deletion', async () => {
    expect(await runAdminCommand('deleteDocument', document)).toMatchObject({ reason: 'documentHasResponses' });
  });

  it('still serves the PDF to the family that answered once it has no student in the groups', async () => {
    await fixture.editDocument(document, { groupIds: ['other'] });

    expect(await canFetchPdf('master', document)).toBe(true);
  });

  it('reminds only the masters who have not answered', async () => {
    const result = await runAdminCommand('sendDocumentReminder', document);

    await waitUntil(() => hasNotification(fixture.otherFamily.master, document, 'A document needs your answer'));
    expect(result.output).toEqual({ familyCount: 1 });
  });

  it('refuses a reminder when every family has answered', async () => {
    await fixture.editDocument(document, { groupIds: ['own'] });

    expect(await runAdminCommand('sendDocumentReminder', document)).toMatchObject({ reason: 'documentFullyAnswered' });
  });
});

describe.each([
  ['publishDocument', 'invalidInput'],
  ['updateDocument', 'notFound'],
  ['deleteDocument', 'notFound'],
  ['sendDocumentReminder', 'notFound'],
])('%s', (commandName, otherSchoolReason) => {
  let input;

  beforeAll(async () => {
    const document = await fixture.publishDocument();
    input = { ...document, docId: document.id };
  });

  it.each([
    ['master', 'forbidden'],
    ['staff', 'forbidden'],
    ['otherSchoolAdmin', otherSchoolReason],
  ])('refuses %s with %s', async (caller, reason) => {
    expect(await fixture.clients[caller].api.runCommand(commandName, input)).toMatchObject({ reason });
  });
});
