import type { LocalizedText } from '@/functions/src/notifications/notify';

export function createStudentAddedText(studentName: string): LocalizedText {
  return {
    en: {
      title: `${studentName} was added to your family`,
      body: 'You and your relatives can now pick them up. Please fill in their medical record.',
    },
    es: {
      title: `Se agregó a ${studentName} a tu familia`,
      body: 'Tú y tus familiares ya pueden pasar a recogerle. Llena su ficha médica.',
    },
  };
}

export function createStudentRemovedText(studentName: string): LocalizedText {
  return {
    en: {
      title: `${studentName} is no longer linked to your family`,
      body: 'The school made this change. Contact the office if it is a mistake.',
    },
    es: {
      title: `${studentName} ya no aparece en tu familia`,
      body: 'La escuela hizo este cambio. Comunícate con la oficina si es un error.',
    },
  };
}
