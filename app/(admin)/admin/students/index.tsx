import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterButton, getFilterLabel, type ListFilter, ListSummary } from '@/components/school/list-controls';
import { RecordList } from '@/components/school/record-list';
import { BulkActions } from '@/components/school/students/bulk-actions';
import { StudentRow } from '@/components/school/students/student-row';
import { useExitScheduleOptions, useGroupOptions } from '@/components/school/use-record-options';
import { Button, TextButton } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { FIXED_STUDENT_FILTERS } from '@/domain/school/student-filter';
import { useRecordSearch } from '@/hooks/school/use-record-search';
import { useFilteredStudents, useStudentSearchText } from '@/hooks/school/use-school-records';
import { joinDetails } from '@/utils/format';
import { toggleItem } from '@/utils/selection';

/** Starts from the route's `filter` parameter. */
function useStudentFilter(): ListFilter {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ filter?: string }>();
  const [value, setValue] = useState(params.filter ?? 'enrolled');
  const options = [
    ...FIXED_STUDENT_FILTERS.map((filter) => ({ value: filter, label: t(`school.students.filters.${filter}`) })),
    ...useGroupOptions(),
    ...useExitScheduleOptions().map((option) => ({
      ...option,
      label: t('school.students.exitFilter', { time: option.label }),
    })),
  ];
  return { options, value, onChange: setValue };
}

function NoStudents({ filter }: { filter: ListFilter }): ReactNode {
  const { t } = useTranslation();
  return filter.value === 'enrolled' ? (
    <EmptyState
      icon="school-outline"
      {...t('school.students.empty', { returnObjects: true })}
      action={
        <Button
          variant="secondary"
          icon="cloud-upload-outline"
          label={t('home.menu.roster')}
          onPress={() => router.push('/admin/roster')}
        />
      }
    />
  ) : (
    <EmptyState
      icon="school-outline"
      {...t('school.students.emptyFilter', { returnObjects: true })}
      action={
        <Button variant="secondary" label={t('school.students.showAll')} onPress={() => filter.onChange('enrolled')} />
      }
    />
  );
}

export default function StudentsScreen(): ReactNode {
  const { t } = useTranslation();
  const filter = useStudentFilter();
  const search = useRecordSearch(useFilteredStudents(filter.value), useStudentSearchText());
  // Null outside selection mode. The selection survives a change of search or filter.
  const [selectedIds, setSelectedIds] = useState<string[] | null>(null);
  const selectedIdSet = new Set(selectedIds);
  const unselectedIds = search.matches.map(({ id }) => id).filter((id) => !selectedIdSet.has(id));

  const toolbar = selectedIds ? (
    <ListSummary label={t('school.students.selectedCount', { count: selectedIds.length })}>
      {unselectedIds.length > 0 ? (
        <TextButton label={t('school.selectAll')} onPress={() => setSelectedIds([...selectedIds, ...unselectedIds])} />
      ) : (
        <TextButton label={t('school.selectNone')} onPress={() => setSelectedIds([])} />
      )}
    </ListSummary>
  ) : (
    <ListSummary label={joinDetails(getFilterLabel(filter), String(search.matches.length))}>
      {search.matches.length > 0 && (
        <TextButton label={t('school.students.select')} onPress={() => setSelectedIds([])} />
      )}
    </ListSummary>
  );
  const footer = selectedIds ? (
    <BulkActions studentIds={selectedIds} onAssigned={() => setSelectedIds(null)} />
  ) : (
    <Button icon="add" label={t('school.students.add')} onPress={() => router.push('/admin/students/new')} />
  );
  const stopButton = selectedIds && (
    <IconButton icon="close" label={t('school.students.stopSelecting')} onPress={() => setSelectedIds(null)} />
  );

  return (
    <Screen title={t('home.menu.students')} action={stopButton} isScrollable={false} footer={footer}>
      <RecordList
        search={search}
        searchLabel={t('school.students.search')}
        searchAction={<FilterButton {...filter} />}
        toolbar={toolbar}
        renderRecord={(student) => (
          <StudentRow
            student={student}
            selection={
              selectedIds
                ? {
                    isChecked: selectedIdSet.has(student.id),
                    onChange: () => setSelectedIds(toggleItem(selectedIds, student.id)),
                  }
                : undefined
            }
          />
        )}
        emptyState={<NoStudents filter={filter} />}
      />
    </Screen>
  );
}
