import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActiveFilters, FilterSheet, ScheduleFilter } from '@/components/student-log/student-log-filters';
import { StudentLogList } from '@/components/student-log/student-log-list';
import { StudentSheets, type StudentSheetTarget } from '@/components/student-log/student-sheets';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { LoadableView } from '@/components/ui/loadable-view';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/text-field';
import { useDirectoryStatus } from '@/hooks/gate/use-gate-records';
import { useStudentLog } from '@/hooks/student-log/use-student-log';
import { EMPTY_LOG_FILTER, useStudentLogFilter } from '@/hooks/student-log/use-student-log-filter';

export default function StudentLogScreen(): ReactNode {
  const { t } = useTranslation();
  const directoryStatus = useDirectoryStatus();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useStudentLogFilter();
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);
  const [sheetTarget, setSheetTarget] = useState<StudentSheetTarget | null>(null);
  const items = useStudentLog(query, filter);
  const hasSheetFilter = filter.state !== null || filter.groupId !== null;
  const isFiltered = hasSheetFilter || filter.exitScheduleId !== null || query !== '';

  function showAllStudents(): void {
    setQuery('');
    setFilter(EMPTY_LOG_FILTER);
  }

  const filterButton = (
    <IconButton
      icon="options-outline"
      variant={hasSheetFilter ? 'gold' : 'surface'}
      label={t('studentLog.filters.title')}
      onPress={() => setIsFilterSheetOpen(true)}
    />
  );
  const emptyState = isFiltered ? (
    <EmptyState
      icon="search"
      title={t('studentLog.noMatches.title')}
      message={t('studentLog.noMatches.message')}
      action={<Button variant="secondary" label={t('studentLog.noMatches.action')} onPress={showAllStudents} />}
    />
  ) : (
    <EmptyState icon="school-outline" title={t('studentLog.empty.title')} message={t('studentLog.empty.message')} />
  );

  return (
    <Screen isTab isScrollable={false} title={t('home.menu.studentLog')} action={filterButton}>
      <SearchField label={t('studentLog.search')} value={query} onChange={setQuery} />
      <ScheduleFilter filter={filter} onChange={setFilter} />
      <ActiveFilters filter={filter} onChange={setFilter} />
      <LoadableView loadable={directoryStatus} skeletonRowCount={6}>
        {/* The key returns the list to its top when the filter changes. */}
        {() => (
          <StudentLogList key={JSON.stringify(filter)} items={items} emptyState={emptyState} onOpen={setSheetTarget} />
        )}
      </LoadableView>
      <StudentSheets target={sheetTarget} onChange={setSheetTarget} />
      {isFilterSheetOpen && (
        <FilterSheet filter={filter} onChange={setFilter} onClose={() => setIsFilterSheetOpen(false)} />
      )}
    </Screen>
  );
}
