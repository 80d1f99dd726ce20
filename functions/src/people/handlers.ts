import { changePersonRole } from './change-person-role';
import { createFamily } from './create-family';
import { createPerson } from './create-person';
import { deleteFamily } from './delete-family';
import { issuePersonCode } from './issue-person-code';
import { reactivatePerson } from './reactivate-person';
import { reissueCredential } from './reissue-credential';
import { removePerson } from './remove-person';
import { renameFamily } from './rename-family';
import { assignTag, removeTag } from './set-tag';
import { suspendPerson } from './suspend-person';
import { transferMasterRole } from './transfer-master-role';
import { updatePerson } from './update-person';

export const peopleHandlers = {
  createFamily,
  renameFamily,
  deleteFamily,
  transferMasterRole,
  createPerson,
  updatePerson,
  changePersonRole,
  suspendPerson,
  reactivatePerson,
  removePerson,
  assignTag,
  removeTag,
  reissueCredential,
  issuePersonCode,
};
