import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IslandChip } from '@/components/carousel/island-chip';
import { StudentStateChip } from '@/components/gate/student-state-chip';
import { ChipRow, type ChipRowProps } from '@/components/ui/chip-row';
import { islandsCollection } from '@/domain/school/island';
import { useDocument } from '@/hooks/data/use-document';
import type { StudentToday } from '@/hooks/family/use-students-today';
import { useTodayText } from '@/hooks/family/use-today-text';
import { getLoadedData } from '@/utils/loadable';

interface StudentTodayRowProps extends Pick<ChipRowProps, 'title' | 'leading' | 'onPress' | 'testID'> {
  today: StudentToday;
}

/** The chip shows the island of a queued student, or else their state. */
export function StudentTodayRow({ today, ...row }: StudentTodayRowProps): ReactNode {
  const { t } = useTranslation();
  const todayText = useTodayText(today);
  const island = getLoadedData(useDocument(islandsCollection, today.queuedEntry?.islandId ?? null));
  const { state } = today.status;
  return (
    <ChipRow
      {...row}
      subtitle={todayText}
      chip={island ? <IslandChip island={island} /> : <StudentStateChip state={state} />}
      chipLabel={island ? t('common.islandName', { name: island.name }) : t(`gate.states.${state}`)}
    />
  );
}
