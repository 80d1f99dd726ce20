import type { LocalizedText } from '@/functions/src/notifications/notify';

export function createRelativeAddedText(relativeName: string): LocalizedText {
  return {
    en: {
      title: `The school added ${relativeName} to your family`,
      body: 'They can now pick up your children. You can delete them in Family.',
    },
    es: {
      title: `La escuela agregó a ${relativeName} a tu familia`,
      body: 'Ya puede recoger a tus hijos. Puedes eliminarle en Familia.',
    },
  };
}

export const CODE_ISSUED_TEXT: LocalizedText = {
  en: {
    title: 'The school issued you a new registration code',
    body: 'Your earlier code no longer works. Contact the office if you did not ask for this.',
  },
  es: {
    title: 'La escuela te generó un nuevo código de registro',
    body: 'Tu código anterior ya no sirve. Comunícate con la oficina si no lo pediste.',
  },
};
