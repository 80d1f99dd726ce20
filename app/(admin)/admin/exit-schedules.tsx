import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ColorTile, findUnusedColor } from '@/components/school/color-field';
import { ExitScheduleSheet } from '@/components/school/exit-schedule-sheet';
import type { Draft } from '@/components/school/form-sheet';
import { RecordList } from '@/components/school/record-list';
import { StudentSetRow } from '@/components/school/student-set-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import type { ExitSchedule } from '@/domain/school/exit-schedule';
import { useRecordSearch } from '@/hooks/school/use-record-search';
import { useEnrolledStudents, useExitSchedules } from '@/hooks/school/use-school-records';

function getExitTime({ time }: ExitSchedule): string {
  return time;
}

export default function ExitSchedulesScreen(): ReactNode {
  const { t } = useTranslation();
  const exitSchedules = useExitSchedules();
  const search = useRecordSearch(exitSchedules, getExitTime);
  const getScheduleStudents = useEnrolledStudents('exitScheduleId');
  const [draft, setDraft] = useState<Draft<ExitSchedule> | null>(null);

  const addButton = (
    <Button
      icon="add"
      label={t('school.exitSchedules.add')}
      onPress={() => setDraft({ id: null, time: '', colorHex: findUnusedColor(exitSchedules) })}
    />
  );

  return (
    <Screen title={t('home.menu.exitSchedules')} isScrollable={false} footer={addButton}>
      <RecordList
        search={search}
        searchLabel={t('school.exitSchedules.search')}
        renderRecord={(exitSchedule) => (
          <StudentSetRow
            id={exitSchedule.id}
            leading={<ColorTile icon="time" colorHex={exitSchedule.colorHex} />}
            title={exitSchedule.time}
            studentCount={getScheduleStudents(exitSchedule.id).length}
            onEdit={() => setDraft(exitSchedule)}
          />
        )}
        emptyState={<EmptyState icon="time-outline" {...t('school.exitSchedules.empty', { returnObjects: true })} />}
      />
      {draft && <ExitScheduleSheet exitSchedule={draft} onClose={() => setDraft(null)} />}
    </Screen>
  );
}
