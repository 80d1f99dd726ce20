import type { ExitAnswer } from '@/domain/exit-validations/exit-validation';
import { getFirstName } from '@/domain/text/names';
import type { LocalizedText } from '@/functions/src/notifications/notify';

export function createRequestText(studentName: string, time: string): LocalizedText {
  const firstName = getFirstName(studentName);
  return {
    en: {
      title: `May ${firstName} leave alone?`,
      body: `${studentName} is at the gate with no adult. Staff asked at ${time}. Approve or deny this exit.`,
    },
    es: {
      title: `¿${firstName} puede salir sin acompañante?`,
      body: `${studentName} está en la puerta sin un adulto. El personal preguntó a las ${time}. Aprueba o rechaza esta salida.`,
    },
  };
}

/** For the staff member who asked. */
export const ANSWER_MESSAGES: Record<ExitAnswer, (studentName: string) => LocalizedText> = {
  approved: (studentName) => ({
    en: { title: `Exit approved: ${studentName}`, body: 'The family approved one exit today. Register it with Exit.' },
    es: {
      title: `Salida aprobada: ${studentName}`,
      body: 'La familia aprobó una salida para hoy. Regístrala con Salida.',
    },
  }),
  denied: (studentName) => ({
    en: { title: `Exit denied: ${studentName}`, body: 'The family said no. Keep the student at school.' },
    es: { title: `Salida rechazada: ${studentName}`, body: 'La familia dijo que no. Que se quede en la escuela.' },
  }),
};

/** For the master, who can then dispute an answer that they did not give. */
export const PHONE_ANSWER_MESSAGES: Record<ExitAnswer, (studentName: string, adminName: string) => LocalizedText> = {
  approved: (studentName, adminName) => ({
    en: {
      title: 'The school recorded your approval',
      body: `${adminName} recorded your answer by phone: ${studentName} may leave alone today. If that is wrong, call the school now.`,
    },
    es: {
      title: 'La escuela registró tu aprobación',
      body: `${adminName} registró tu respuesta por teléfono: ${studentName} puede salir hoy sin acompañante. Si es un error, llama ahora a la escuela.`,
    },
  }),
  denied: (studentName, adminName) => ({
    en: {
      title: 'The school recorded your denial',
      body: `${adminName} recorded your answer by phone: ${studentName} stays at school.`,
    },
    es: {
      title: 'La escuela registró tu rechazo',
      body: `${adminName} registró tu respuesta por teléfono: ${studentName} se queda en la escuela.`,
    },
  }),
};
