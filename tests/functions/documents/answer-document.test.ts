import { randomUUID } from 'node:crypto';
import { advanceServerClock } from '@/dev/backend';
import { drawSignature } from '@/dev/seed/sample-files';
import { MINUTE_MS } from '@/domain/time/duration';
import { computeSha256 } from '@/functions/src/codes/sha256';
import { createTestPdf, getWrongCode, uploadTestFile } from '@/tests/support/test-documents';
import { createDocumentFixture } from './document-fixture';

let fixture;

beforeAll(async () => {
  fixture = await createDocumentFixture();
});

async function submitWrongCodes(docId, code, attemptCount) {
  const results = [];
  for (let index = 0; index < attemptCount; index += 1)
    results.push(await fixture.submitCode(docId, getWrongCode(code)));
  return results;
}

/** Contended transactions can outlast the request timeout. Like the app, repeats the request with its requestId. */
async function submitUntilAnswered(docId, code, requestId = randomUUID()) {
  const input = { docId, code, signatureUrl: null };
  const result = await fixture.clients.master.api.runCommand('acceptDocument', input, requestId);
  return ['offline', 'serverError'].includes(result.reason) ? submitUntilAnswered(docId, code, requestId) : result;
}

describe('with a confirmation code', () => {
  let document;
  let code;

  beforeEach(async () => {
    document = await fixture.publishDocument();
    code = await fixture.requestCode(document.id);
  });

  it("stores the response with the PDF's SHA-256", async () => {
    await fixture.submitCode(document.id, code);

    expect(await fixture.readResponse(document.id)).toMatchObject({
      userId: fixture.master.id,
      pdfSha256: computeSha256((await createTestPdf()).bytes),
    });
  });

  it('refuses a second answer from the same family', async () => {
    await fixture.submitCode(document.id, code);

    expect(await fixture.submitCode(document.id, code)).toMatchObject({ reason: 'documentAlreadyAnswered' });
  });

  it.each([
    [9, { isAccepted: true }],
    [10, { reason: 'confirmationCodeExpired' }],
  ])('after %i minutes returns %j', async (minuteCount, expected) => {
    await advanceServerClock(minuteCount * MINUTE_MS);

    expect(await fixture.submitCode(document.id, code)).toMatchObject(expected);
  });

  it('refuses the code for another document', async () => {
    const otherDocument = await fixture.publishDocument();

    expect(await fixture.submitCode(otherDocument.id, code)).toMatchObject({ isAccepted: false });
  });

  it('refuses the code after the PDF is replaced', async () => {
    await fixture.editDocument(document, { pdfUrl: await fixture.uploadPdf('New terms') });

    expect(await fixture.submitCode(document.id, code)).toMatchObject({ reason: 'documentChanged' });
  });

  it('refuses the code after the document is closed', async () => {
    await fixture.editDocument(document, { isOpen: false });

    expect(await fixture.submitCode(document.id, code)).toMatchObject({ reason: 'documentClosed' });
  });

  it('locks on the third wrong code', async () => {
    expect(await submitWrongCodes(document.id, code, 3)).toMatchObject([
      { reason: 'confirmationCodeWrong', details: { remainingAttemptCount: 2 } },
      { reason: 'confirmationCodeWrong', details: { remainingAttemptCount: 1 } },
      { reason: 'documentLocked' },
    ]);
  });

  it('keeps the failed attempt count when a new code is sent', async () => {
    await submitWrongCodes(document.id, code, 2);
    const newCode = await fixture.requestCode(document.id);

    expect(await fixture.submitCode(document.id, getWrongCode(newCode))).toMatchObject({ reason: 'documentLocked' });
  });

  it('gives ten concurrent wrong codes three attempts in all', async () => {
    const results = await Promise.all(
      Array.from({ length: 10 }, () => submitUntilAnswered(document.id, getWrongCode(code))),
    );

    // The third attempt is the first to report the lock.
    expect(results.map(({ reason }) => reason).sort()).toEqual([
      ...Array(2).fill('confirmationCodeWrong'),
      ...Array(8).fill('documentLocked'),
    ]);
  });

  describe('while locked', () => {
    beforeEach(() => submitWrongCodes(document.id, code, 3));

    it('refuses the correct code', async () => {
      expect(await fixture.submitCode(document.id, code)).toMatchObject({ reason: 'documentLocked' });
    });

    it('refuses a new code after 14 minutes', async () => {
      await advanceServerClock(14 * MINUTE_MS);

      expect(await fixture.clients.master.api.runCommand('sendConfirmationCode', { docId: document.id })).toMatchObject(
        {
          reason: 'documentLocked',
        },
      );
    });

    it('accepts a new code after 15 minutes', async () => {
      await advanceServerClock(15 * MINUTE_MS);

      expect(await fixture.answerDocument(document.id)).toMatchObject({ isAccepted: true });
    });
  });
});

describe.each(['sendConfirmationCode', 'acceptDocument'])('%s', (commandName) => {
  let input;

  beforeAll(async () => {
    const { id: docId } = await fixture.publishDocument();
    input = { docId, code: await fixture.requestCode(docId), signatureUrl: null };
  });

  it.each(['relative', 'otherMaster', 'staff', 'admin', 'otherSchoolAdmin'])('refuses %s', async (caller) => {
    expect(await fixture.clients[caller].api.runCommand(commandName, input)).toMatchObject({ reason: 'forbidden' });
  });
});

describe('a document that requires a signature', () => {
  const uploadSignature = (client) => uploadTestFile(client, 'signature', drawSignature('elena'));

  it('refuses an answer with no signature', async () => {
    const document = await fixture.publishDocument({ requiresSignature: true });

    expect(await fixture.answerDocument(document.id)).toMatchObject({ reason: 'signatureRequired' });
  });

  it('refuses a signature that another family uploaded', async () => {
    const document = await fixture.publishDocument({ requiresSignature: true });
    const signatureUrl = await uploadSignature(fixture.clients.otherMaster);

    expect(await fixture.answerDocument(document.id, signatureUrl)).toMatchObject({ reason: 'fileNotFound' });
  });

  describe('once signed', () => {
    let signatureUrl;

    beforeAll(async () => {
      const document = await fixture.publishDocument({ requiresSignature: true });
      signatureUrl = await uploadSignature(fixture.clients.master);
      await fixture.answerDocument(document.id, signatureUrl);
    });

    it.each(['master', 'relative', 'admin'])('serves the signature to %s', async (caller) => {
      expect(await fixture.clients[caller].mediaStore.get(signatureUrl)).toMatchObject({ isAccepted: true });
    });

    it.each(['otherMaster', 'staff', 'otherSchoolAdmin'])('hides the signature from %s', async (caller) => {
      expect(await fixture.clients[caller].mediaStore.get(signatureUrl)).toMatchObject({ reason: 'fileNotFound' });
    });
  });
});
