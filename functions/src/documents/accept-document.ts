import { createRefusal, type Refusal } from '@/domain/commands/result';
import {
  createLockRefusal,
  type DocumentConfirmation,
  documentConfirmationsCollection,
  getConfirmationState,
  MAX_FAILED_ATTEMPT_COUNT,
  recordFailedAttempt,
} from '@/domain/documents/confirmation';
import { createDocResponse, docResponsesCollection } from '@/domain/documents/document';
import type { CommandContext } from '@/functions/src/commands/context';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { attachMedia } from '@/functions/src/media/attach-media';
import { isLatestConfirmationCode } from './confirmation-code';
import { loadAnswerableDocument } from './load-answerable-document';

function refuseWrongCode({ store, now }: CommandContext, previous: DocumentConfirmation): Refusal {
  const confirmation = recordFailedAttempt(previous, now);
  store.set(documentConfirmationsCollection, confirmation);
  if (getConfirmationState(confirmation, now) === 'locked') return createLockRefusal(confirmation);
  const remainingAttemptCount = MAX_FAILED_ATTEMPT_COUNT - confirmation.failedAttemptCount;
  return createRefusal('confirmationCodeWrong', { remainingAttemptCount });
}

export const acceptDocument: CommandHandler<'acceptDocument'> = async (context, { docId, code, signatureUrl }) => {
  const { store, caller, now } = context;
  const answerable = await loadAnswerableDocument(context, docId);
  if (!answerable.isAccepted) return answerable;
  const { document, confirmation } = answerable.output;
  const { familyId } = confirmation;

  if (document.requiresSignature && signatureUrl === null) return createRefusal('signatureRequired');
  if (getConfirmationState(confirmation, now) !== 'codeSent') return createRefusal('confirmationCodeExpired');
  if (confirmation.pdfSha256 !== document.pdfSha256) return createRefusal('documentChanged');
  if (!(await isLatestConfirmationCode(context, confirmation, code))) return refuseWrongCode(context, confirmation);
  if (signatureUrl !== null) {
    const signature = await attachMedia(context, signatureUrl, 'signature', { type: 'family', familyId });
    if (!signature) return createRefusal('fileNotFound');
  }

  const response = createDocResponse(document, { familyId, userId: caller.id, confirmedAt: now, signatureUrl });
  store.set(docResponsesCollection, response);
  return acceptCommand(null, { recordId: docId, label: document.title });
};
