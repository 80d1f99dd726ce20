import type { Brigade } from '@/domain/brigades/brigade';
import { getWeekRange } from '@/domain/brigades/iso-week';
import { formatMonthAndDay } from '@/functions/src/notifications/format-day';
import type { NotificationContent } from '@/functions/src/notifications/notify';

const TITLES = {
  assigned: { en: 'You have a brigade turn', es: 'Tienes turno de brigada' },
  changed: { en: 'Your brigade turn changed', es: 'Tu turno de brigada cambió' },
  removed: { en: 'Your brigade turn was cancelled', es: 'Se canceló tu turno de brigada' },
};
export type BrigadeMessageKind = keyof typeof TITLES;

export function createBrigadeNotification(kind: BrigadeMessageKind, { id, task, week }: Brigade): NotificationContent {
  const { firstDay } = getWeekRange(week);
  return {
    subject: { type: 'brigade', id },
    text: {
      en: { title: TITLES[kind].en, body: `${task} · week of ${formatMonthAndDay(firstDay, 'en')}` },
      es: { title: TITLES[kind].es, body: `${task} · semana del ${formatMonthAndDay(firstDay, 'es')}` },
    },
  };
}
