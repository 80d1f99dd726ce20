import { getFirstName } from '@/domain/text/names';
import type { LocalizedText } from '@/functions/src/notifications/notify';

export interface EventDescription {
  studentName: string;
  /** The adult or the route. */
  companionName: string | null;
  time: string;
  cancelReason: string | null;
}

type MessageKind = 'entry' | 'handover' | 'exitAlone' | 'boarding' | 'entryCancelled' | 'exitCancelled' | 'conflict';

export const GATE_MESSAGES: Record<MessageKind, (description: EventDescription) => LocalizedText> = {
  entry: ({ studentName, companionName, time }) => ({
    en: {
      title: `${getFirstName(studentName)} arrived at school`,
      body: companionName
        ? `${studentName} came in with ${companionName} at ${time}.`
        : `${studentName} came in at ${time}.`,
    },
    es: {
      title: `${getFirstName(studentName)} llegó a la escuela`,
      body: companionName
        ? `${studentName} entró con ${companionName} a las ${time}.`
        : `${studentName} entró a las ${time}.`,
    },
  }),
  handover: ({ studentName, companionName, time }) => ({
    en: {
      title: `${getFirstName(studentName)} was picked up`,
      body: `${studentName} left with ${companionName} at ${time}.`,
    },
    es: {
      title: `Recogieron a ${getFirstName(studentName)}`,
      body: `${studentName} salió con ${companionName} a las ${time}.`,
    },
  }),
  exitAlone: ({ studentName, time }) => ({
    en: { title: `${getFirstName(studentName)} left school`, body: `${studentName} left alone at ${time}.` },
    es: {
      title: `${getFirstName(studentName)} salió de la escuela`,
      body: `${studentName} salió sin acompañante a las ${time}.`,
    },
  }),
  boarding: ({ studentName, companionName, time }) => ({
    en: {
      title: `${getFirstName(studentName)} is on the bus`,
      body: `${studentName} boarded ${companionName} at ${time}.`,
    },
    es: {
      title: `${getFirstName(studentName)} va en el autobús`,
      body: `${studentName} subió a ${companionName} a las ${time}.`,
    },
  }),
  entryCancelled: ({ studentName, time, cancelReason }) => ({
    en: {
      title: `${getFirstName(studentName)}'s entry was cancelled`,
      body: `Staff cancelled it at ${time}: ${cancelReason}`,
    },
    es: {
      title: `Se canceló la entrada de ${getFirstName(studentName)}`,
      body: `El personal la canceló a las ${time}: ${cancelReason}`,
    },
  }),
  exitCancelled: ({ studentName, time, cancelReason }) => ({
    en: {
      title: `${getFirstName(studentName)}'s exit was cancelled`,
      body: `Staff cancelled it at ${time}: ${cancelReason}`,
    },
    es: {
      title: `Se canceló la salida de ${getFirstName(studentName)}`,
      body: `El personal la canceló a las ${time}: ${cancelReason}`,
    },
  }),
  // Omits the reason, which can reveal a pickup restriction.
  conflict: ({ studentName, time }) => ({
    en: {
      title: `Please check ${getFirstName(studentName)}'s exit`,
      body: `${studentName} left at ${time} through a gate with no signal, and the school's records do not match. Please confirm where they are.`,
    },
    es: {
      title: `Revisa la salida de ${getFirstName(studentName)}`,
      body: `${studentName} salió a las ${time} por una puerta sin señal y los registros de la escuela no coinciden. Confirma dónde está.`,
    },
  }),
};
