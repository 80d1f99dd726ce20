import { changePassword } from './change-password';
import { completeProfile } from './complete-profile';
import { completeDeletionRequest } from './deletion/complete-deletion-request';
import { declineDeletionRequest } from './deletion/decline-deletion-request';
import { requestAccountDeletion } from './deletion/request-account-deletion';
import { withdrawDeletionRequest } from './deletion/withdraw-deletion-request';
import { replaceOwnRegistrationCode } from './replace-own-registration-code';
import { setPhoto } from './set-photo';
import { updatePreferences } from './update-preferences';

export const accountHandlers = {
  changePassword,
  completeDeletionRequest,
  completeProfile,
  declineDeletionRequest,
  replaceOwnRegistrationCode,
  requestAccountDeletion,
  setPhoto,
  updatePreferences,
  withdrawDeletionRequest,
};
