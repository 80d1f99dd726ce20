import type { NoticeKind, NoticeSummary } from '@/domain/attendance/attendance-notice';
import type { Language } from '@/domain/database/fields';
import type { NotificationText } from '@/domain/notifications/notification';
import { getFirstName } from '@/domain/text/names';
import { formatMonthAndDay } from '@/functions/src/notifications/format-day';
import type { NotificationContent } from '@/functions/src/notifications/notify';

type MessageKind = 'created' | 'deleted' | 'justified' | 'accepted' | 'rejected';

const KIND_NAMES: Record<NoticeKind, Record<Language, string>> = {
  absence: { en: 'Absence', es: 'Falta' },
  lateArrival: { en: 'Late arrival', es: 'Retardo' },
  earlyExit: { en: 'Early exit', es: 'Salida anticipada' },
};

const TITLES: Record<MessageKind, (firstName: string) => Record<Language, string>> = {
  created: (name) => ({ en: `Attendance notice for ${name}`, es: `Aviso de asistencia de ${name}` }),
  deleted: (name) => ({ en: `${name}'s notice was removed`, es: `Se eliminó el aviso de ${name}` }),
  justified: () => ({ en: 'A justification to review', es: 'Un justificante por revisar' }),
  accepted: (name) => ({ en: `${name}'s justification was accepted`, es: `Se aceptó el justificante de ${name}` }),
  rejected: (name) => ({ en: `${name}'s justification was rejected`, es: `Se rechazó el justificante de ${name}` }),
};

/** `comment` is the school's note or its reason for a rejection. */
export function createAttendanceMessage(
  messageKind: MessageKind,
  { id, studentName, kind, date }: NoticeSummary,
  comment: string | null = null,
): NotificationContent {
  const createText = (language: Language): NotificationText => ({
    title: TITLES[messageKind](getFirstName(studentName))[language],
    body: `${studentName} · ${KIND_NAMES[kind][language]}, ${formatMonthAndDay(date, language)}. ${comment ?? ''}`.trim(),
  });
  return { subject: { type: 'attendanceNotice', id }, text: { en: createText('en'), es: createText('es') } };
}
