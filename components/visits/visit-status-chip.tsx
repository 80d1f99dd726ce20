import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusChip } from '@/components/ui/chip';
import type { Tone } from '@/constants/theme';
import { SECOND_MS } from '@/domain/time/duration';
import type { Visit } from '@/domain/visits/visit';
import { getVisitStatus, type VisitStatus } from '@/domain/visits/visit-status';
import { useFormatters } from '@/hooks/time/use-formatters';
import { useNow } from '@/hooks/time/use-now';
import { useVisitPresence } from '@/hooks/visits/use-visit-presence';

const TONE_BY_STATUS: Record<VisitStatus, Tone> = {
  expected: 'accent',
  onCampus: 'success',
  overdue: 'danger',
  left: 'muted',
  ended: 'muted',
};

export function useVisitStatusChip(visit: Visit): { label: string; tone: Tone } {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const presence = useVisitPresence(visit);
  const status = getVisitStatus(visit, presence, useNow(SECOND_MS));
  const label = t(`visits.statuses.${status}`, { time: presence && formatTime(presence.at) });
  return { label, tone: TONE_BY_STATUS[status] };
}

export function VisitStatusChip({ visit }: { visit: Visit }): ReactNode {
  return <StatusChip {...useVisitStatusChip(visit)} />;
}
