import type { LocalizedText } from '@/functions/src/notifications/notify';

/** Names no one, because a push appears on the lock screen. */
export const NEW_RELATIVE_TEXT: LocalizedText = {
  en: {
    title: 'Check a new relative',
    body: 'They joined a family with a pickup restriction and can now collect. Make sure they are not the restricted person.',
  },
  es: {
    title: 'Revisa a un familiar nuevo',
    body: 'Se unió a una familia con una restricción de entrega y ya puede recoger. Comprueba que no sea la persona restringida.',
  },
};
