import { docResponsesCollection, documentsCollection, getResponseId } from '@/domain/documents/document';
import { groupsCollection } from '@/domain/school/group';
import { studentsCollection } from '@/domain/school/student';
import { createSignedInSchool } from '@/tests/support/signed-in-school';
import { getOutput } from '@/tests/support/test-client';
import { createTestPdf, uploadTestFile } from '@/tests/support/test-documents';
import { readDocument, readNotifications, saveDocument, updateDocument } from '@/tests/support/test-school';

/** A signed-in school whose first family has a student in the group "own", and the other family in "other". */
export async function createDocumentFixture() {
  const fixture = await createSignedInSchool();
  const { school, clients } = fixture;
  for (const [groupId, { id }] of Object.entries({ own: fixture.student, other: fixture.otherFamily.student })) {
    await saveDocument(school, groupsCollection, { id: groupId, name: groupId });
    await updateDocument(school, studentsCollection, id, { groupId });
  }

  const uploadPdf = async (title?: string) => uploadTestFile(clients.admin, 'document', await createTestPdf(title));
  const readDocumentNotifications = async (user, docId) =>
    (await readNotifications(user))
      .filter(({ subject }) => subject.id === docId)
      .sort((first, second) => second.at - first.at);

  /** Returns the code from the master's notification. */
  async function requestCode(docId) {
    getOutput(await clients.master.api.runCommand('sendConfirmationCode', { docId }));
    const notifications = await readDocumentNotifications(fixture.master, docId);
    return notifications.flatMap(({ title }) => title.match(/\d{6}/) ?? [])[0];
  }

  const submitCode = (docId, code, signatureUrl = null) =>
    clients.master.api.runCommand('acceptDocument', { docId, code, signatureUrl });

  return {
    ...fixture,
    uploadPdf,
    readDocumentNotifications,
    requestCode,
    submitCode,
    answerDocument: async (docId, signatureUrl = null) => submitCode(docId, await requestCode(docId), signatureUrl),
    readResponse: (docId) => readDocument(school, docResponsesCollection, getResponseId(docId, fixture.family.id)),
    editDocument: (document, fields) =>
      clients.admin.api.runCommand('updateDocument', { ...document, docId: document.id, ...fields }),
    async publishDocument(fields = {}) {
      const input = { title: 'Field trip', groupIds: ['own'], requiresSignature: false, pdfUrl: await uploadPdf() };
      const { docId } = getOutput(await clients.admin.api.runCommand('publishDocument', { ...input, ...fields }));
      return readDocument(school, documentsCollection, docId);
    },
  };
}
