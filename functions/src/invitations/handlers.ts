import { cancelInvitation } from './cancel-invitation';
import { createInvitation } from './create-invitation';

export const invitationsHandlers = { cancelInvitation, createInvitation };
