import type * as en from '@/locales/en/invitations';

export const invitationsReasons: typeof en.invitationsReasons = {
  invitationKeyNotValid: 'Código no válido. Revisa los 6 dígitos o pide una clave nueva.',
  invitationExpired: 'La invitación venció. Pide una clave nueva a quien te invitó.',
  invitationUsed: 'Esta clave ya se usó. Cada clave sirve para una sola persona.',
  tooManyInvitations: 'Ya tienes {{limit}} invitaciones abiertas. Cancela una para crear otra.',
  invitedFamilyFull: 'Esta familia ya tiene {{limit}} personas. Hay que quitar a alguien para que se una otra.',
};
