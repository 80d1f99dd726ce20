export type InvitationsReason = 'invitationExpired' | 'invitationUsed' | 'tooManyInvitations' | 'invitedFamilyFull';
