import { acceptDocument } from './accept-document';
import { deleteDocument } from './delete-document';
import { publishDocument } from './publish-document';
import { sendConfirmationCode } from './send-confirmation-code';
import { sendDocumentReminder } from './send-document-reminder';
import { updateDocument } from './update-document';

export const documentsHandlers = {
  acceptDocument,
  deleteDocument,
  publishDocument,
  sendConfirmationCode,
  sendDocumentReminder,
  updateDocument,
};
