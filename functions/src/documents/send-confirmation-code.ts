import { CONFIRMATION_CODE_LIFETIME_MS, documentConfirmationsCollection } from '@/domain/documents/confirmation';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { notifyUser } from '@/functions/src/notifications/notify';
import { issueConfirmationCode } from './confirmation-code';
import { loadAnswerableDocument } from './load-answerable-document';
import { createConfirmationCodeMessage } from './messages';

/** Leaves `failedAttemptCount` unchanged, so that requesting codes gives no extra attempts. */
export const sendConfirmationCode: CommandHandler<'sendConfirmationCode'> = async (context, { docId }) => {
  const { store, caller, now } = context;
  const answerable = await loadAnswerableDocument(context, docId);
  if (!answerable.isAccepted) return answerable;
  const { document, confirmation } = answerable.output;

  const code = issueConfirmationCode(context, confirmation);
  store.set(documentConfirmationsCollection, {
    ...confirmation,
    pdfSha256: document.pdfSha256,
    codeExpiresAt: now + CONFIRMATION_CODE_LIFETIME_MS,
  });
  notifyUser(context, caller, createConfirmationCodeMessage(document, code));
  return acceptCommand(null, { recordId: docId, label: document.title });
};
