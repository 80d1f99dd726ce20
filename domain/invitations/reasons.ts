export type InvitationsReason =
  'invitationKeyNotValid' | 'invitationExpired' | 'invitationUsed' | 'tooManyInvitations' | 'invitedFamilyFull';
