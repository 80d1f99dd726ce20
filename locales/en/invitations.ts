import type { InvitationsReason } from '@/domain/invitations/reasons';

export const invitationsReasons: Record<InvitationsReason, string> = {
  invitationKeyNotValid: 'Code not valid. Check the 6 digits, or ask for a new key.',
  invitationExpired: 'Invitation expired. Ask the person who invited you for a new key.',
  invitationUsed: 'This key has already been used. Each key lets one person join.',
  tooManyInvitations: 'You already have {{limit}} open invitations. Cancel one to create another.',
  invitedFamilyFull: 'This family already has {{limit}} people. Someone has to be removed before another can join.',
};
