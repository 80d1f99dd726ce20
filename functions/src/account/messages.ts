import type { LocalizedText } from '@/functions/src/notifications/notify';

export const RECOVERY_OWNER_TEXT: LocalizedText = {
  en: {
    title: 'Your password was reset',
    body: 'Your registration code was used, and your other phones were signed out. If this was not you, call the school office now.',
  },
  es: {
    title: 'Se restableció tu contraseña',
    body: 'Se usó tu código de registro y se cerró la sesión en tus otros teléfonos. Si no fuiste tú, llama ya a la escuela.',
  },
};

export function createRecoveryOfficeText(name: string): LocalizedText {
  return {
    en: {
      title: `${name} recovered their account`,
      body: 'The password was reset with the registration code. Earlier sessions and QR codes no longer work.',
    },
    es: {
      title: `${name} recuperó su cuenta`,
      body: 'La contraseña se restableció con el código de registro. Las sesiones y los QR anteriores ya no sirven.',
    },
  };
}

/** Has no name, because the notification outlives the deletion. */
export const DELETION_REQUESTED_TEXT: LocalizedText = {
  en: { title: 'Account deletion requested', body: 'Open the request to see who asked, then complete or decline it.' },
  es: {
    title: 'Solicitud para eliminar una cuenta',
    body: 'Ábrela para ver quién la envió y complétala o recházala.',
  },
};

export function createDeletionDeclinedText(reason: string): LocalizedText {
  return {
    en: { title: 'Your deletion request was declined', body: reason },
    es: { title: 'Se rechazó tu solicitud para eliminar tu cuenta', body: reason },
  };
}
