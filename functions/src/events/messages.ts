import type { SchoolEvent } from '@/domain/events/event';
import { formatMonthAndDay } from '@/functions/src/notifications/format-day';
import type { NotificationContent } from '@/functions/src/notifications/notify';

const TITLE_PREFIXES = {
  invited: { en: 'You are invited', es: 'Te invitamos' },
  changed: { en: 'New time or place', es: 'Cambio de horario o lugar' },
  cancelled: { en: 'Cancelled', es: 'Se canceló' },
};
export type EventMessageKind = keyof typeof TITLE_PREFIXES;

export function createEventNotification(
  kind: EventMessageKind,
  { id, title, date, time, location, cancelReason }: SchoolEvent,
): NotificationContent {
  const { en, es } = TITLE_PREFIXES[kind];
  return {
    subject: { type: 'event', id },
    text: {
      en: {
        title: `${en}: ${title}`,
        body: cancelReason ?? `${formatMonthAndDay(date, 'en')} at ${time} · ${location}`,
      },
      es: {
        title: `${es}: ${title}`,
        body: cancelReason ?? `${formatMonthAndDay(date, 'es')} a las ${time} · ${location}`,
      },
    },
  };
}
