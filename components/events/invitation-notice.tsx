import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/notice';
import type { SchoolEvent } from '@/domain/events/event';
import { useOwnAttendance } from '@/hooks/events/use-event-attendance';
import type { InvitationStatus } from '@/hooks/events/use-events';
import { useFormatters } from '@/hooks/time/use-formatters';
import { useSchoolDay } from '@/hooks/time/use-school-day';

/** What the event means for the signed-in user. */
export function InvitationNotice({ event, status }: { event: SchoolEvent; status: InvitationStatus }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const attendance = useOwnAttendance(event.id);
  const isPast = event.date < useSchoolDay();

  if (status === 'cancelled')
    return <Notice tone="danger" message={t('events.notices.cancelled', { reason: event.cancelReason })} />;
  if (attendance)
    return <Notice tone="success" message={t('events.notices.attended', { time: formatTime(attendance.at) })} />;
  if (isPast) return <Notice tone="muted" message={t('events.notices.past')} />;
  if (status === 'notInvited') return <Notice tone="muted" message={t('events.notices.notInvited')} />;
  return <Notice tone="success" message={t('events.notices.invited')} />;
}
