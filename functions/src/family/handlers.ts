import { confirmRelative } from './confirm-relative';
import { deleteRelative } from './delete-relative';
import { issueLinkCode } from './issue-link-code';
import { linkStudent } from './link-student';
import { setRelativeNotifications } from './set-relative-notifications';

export const familyHandlers = { confirmRelative, deleteRelative, issueLinkCode, linkStudent, setRelativeNotifications };
