import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ChipRow } from '@/components/student-log/chip-row';
import { Photo } from '@/components/ui/photo';
import type { Visit } from '@/domain/visits/visit';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';
import { VisitStatusChip } from './visit-status-chip';

export function VisitRow({ visit }: { visit: Visit }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return (
    <ChipRow
      testID="visit-row"
      leading={<Photo name={visit.name} url={visit.photoUrl} />}
      title={visit.name}
      subtitle={joinDetails(t(`gate.verdicts.${visit.kind}`), t('visits.until', { time: formatTime(visit.validTo) }))}
      chip={<VisitStatusChip visit={visit} />}
      onPress={() => router.push(`/visits/${visit.id}`)}
    />
  );
}
