import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { List } from '@/components/ui/list';
import { LoadableView } from '@/components/ui/loadable-view';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import type { Option } from '@/components/ui/segmented-control';
import type { Collection, QuerySpec } from '@/domain/database/collection';
import { findById } from '@/domain/directory/directory';
import type { LogFilter, LogRow } from '@/domain/logs/log-filter';
import { useDirectoryStatus, useGateCollection } from '@/hooks/gate/use-gate-records';
import { type CsvColumn, useLogExport } from '@/hooks/logs/use-log-export';
import { useLogPages } from '@/hooks/logs/use-log-pages';
import { useFormatters } from '@/hooks/time/use-formatters';
import { joinDetails } from '@/utils/format';
import { combineLoadables } from '@/utils/loadable';
import { LogFilterSheet } from './log-filter-sheet';

export interface LogFilterProps {
  filter: LogFilter;
  onFilterChange(filter: LogFilter): void;
}

interface LogViewProps<T extends LogRow> extends LogFilterProps {
  fileNamePrefix: string;
  collection: Collection<T>;
  spec: QuerySpec<T>;
  typeOptions: Option<string>[];
  getCsvColumns(row: T): CsvColumn[];
  renderRow(row: T): ReactNode;
}

/** The filter, the export and the paged rows of one log. */
export function LogView<T extends LogRow>({
  fileNamePrefix,
  collection,
  spec,
  filter,
  onFilterChange,
  typeOptions,
  getCsvColumns,
  renderRow,
}: LogViewProps<T>): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const { documents, loadNextPage } = useLogPages(collection, spec);
  const { exportLog, progress } = useLogExport(collection, spec, getCsvColumns);
  const rows = combineLoadables(documents, useDirectoryStatus());
  const [isFiltering, setIsFiltering] = useState(false);

  const { fromDay, toDay } = filter;
  const period =
    fromDay === toDay ? formatDay(fromDay) : t('logs.filter.range', { from: formatDay(fromDay), to: formatDay(toDay) });
  const criteria = joinDetails(
    findById(useGateCollection('students'), filter.studentId)?.name,
    findById(useGateCollection('users'), filter.personId)?.name,
    typeOptions.find(({ value }) => value === filter.type)?.label,
  );
  const canExport = progress === null && rows.status === 'ready' && rows.data[0].length > 0;
  const filterButton = (
    <Button
      variant="secondary"
      icon="options-outline"
      label={t('logs.filter.title')}
      onPress={() => setIsFiltering(true)}
    />
  );

  return (
    <>
      <Row
        icon="options-outline"
        title={period}
        subtitle={criteria || t('logs.filter.everything')}
        onPress={() => setIsFiltering(true)}
        touchableProps={{ label: joinDetails(t('logs.filter.title'), period, criteria) }}
        actions={
          <IconButton
            icon="download-outline"
            label={t('logs.export.action')}
            isDisabled={!canExport}
            onPress={() => exportLog(`${fileNamePrefix}_${fromDay}_${toDay}.csv`)}
          />
        }
      />
      {progress !== null && <ProgressBar label={t('logs.export.action')} fraction={progress} />}
      <LoadableView loadable={rows}>
        {([loadedRows]) => (
          <List
            items={loadedRows}
            getKey={({ id }) => id}
            renderItem={renderRow}
            onEndReached={loadNextPage}
            emptyState={
              <EmptyState
                icon="receipt-outline"
                title={t('logs.empty.title')}
                message={t('logs.empty.message')}
                action={filterButton}
              />
            }
          />
        )}
      </LoadableView>
      {isFiltering && (
        <LogFilterSheet
          filter={filter}
          onChange={onFilterChange}
          typeOptions={typeOptions}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </>
  );
}
