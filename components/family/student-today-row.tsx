import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IslandChip } from '@/components/carousel/island-chip';
import { StudentStateChip } from '@/components/gate/student-state-chip';
import { Photo } from '@/components/ui/photo';
import { Row } from '@/components/ui/row';
import { exitSchedulesCollection } from '@/domain/school/exit-schedule';
import { islandsCollection } from '@/domain/school/island';
import { getFirstName } from '@/domain/text/names';
import { useDocument } from '@/hooks/data/use-document';
import type { StudentToday } from '@/hooks/family/use-students-today';
import { useTransitionText } from '@/hooks/gate/use-transition-text';
import { joinDetails } from '@/utils/format';
import { getLoadedData } from '@/utils/loadable';

export function StudentTodayRow({
  student,
  status,
  queuedEntry,
  onPress,
}: StudentToday & { onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const getTransitionText = useTransitionText();
  const exitSchedule = getLoadedData(useDocument(exitSchedulesCollection, student.exitScheduleId));
  const island = getLoadedData(useDocument(islandsCollection, queuedEntry?.islandId ?? null));
  const transition = status.transitions.at(-1);
  const subtitle = queuedEntry
    ? t('home.onTheWay', { name: getFirstName(queuedEntry.receiverRef.name) })
    : joinDetails(
        transition ? getTransitionText(transition) : t('gate.noEntryToday'),
        status.state !== 'released' && exitSchedule && t('gate.leavesAt', { time: exitSchedule.time }),
      );

  return (
    <Row
      testID="student-today"
      leading={<Photo name={student.name} url={student.photoUrl} />}
      title={getFirstName(student.name)}
      subtitle={subtitle}
      trailing={island ? <IslandChip island={island} /> : <StudentStateChip state={status.state} />}
      onPress={onPress}
    />
  );
}
