import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import type { Collection, QuerySpec } from '@/domain/database/collection';
import { encodeCsv } from '@/domain/logs/csv';
import type { LogRow } from '@/domain/logs/log-filter';
import { getLocalDateTime } from '@/domain/time/school-time';
import type { logs } from '@/locales/en/logs';
import { fetchLogRows, MAX_EXPORT_ROW_COUNT } from '@/services/database/fetch-log-rows';
import { showToast } from '@/stores/toast-store';

export type CsvColumn = [name: keyof typeof logs.columns, cell: string];

interface LogExport {
  exportLog(fileName: string): Promise<void>;
  /** From 0 to 1 during an export, otherwise null. */
  progress: number | null;
}

/** Shares the rows of `spec` as CSV: the date and time in the school's time zone, then the row's own columns. */
export function useLogExport<T extends LogRow>(
  collection: Collection<T>,
  spec: QuerySpec<T>,
  getColumns: (row: T) => CsvColumn[],
): LogExport {
  const { t } = useTranslation();
  const { database, sharing } = useServices();
  const { school } = useAccount();
  const [progress, setProgress] = useState<number | null>(null);

  function getAllColumns(row: T): CsvColumn[] {
    const { schoolDay, timeOfDay } = getLocalDateTime(row.at, school.timeZone);
    return [['date', schoolDay], ['time', timeOfDay], ...getColumns(row)];
  }

  async function exportLog(fileName: string): Promise<void> {
    setProgress(0);
    try {
      const rows = await fetchLogRows(database, { collection, schoolId: school.id, spec }, setProgress);
      if (!rows) return showToast(t('logs.export.tooLarge', { limit: MAX_EXPORT_ROW_COUNT }), 'warning');
      const headers = rows
        .slice(0, 1)
        .flatMap(getAllColumns)
        .map(([name]) => t(`logs.columns.${name}`));
      const cells = rows.map((row) => getAllColumns(row).map(([, cell]) => cell));
      await sharing.shareFile(fileName, encodeCsv([headers, ...cells]), 'text/csv');
    } catch {
      showToast(t('logs.export.failed'), 'danger');
    } finally {
      setProgress(null);
    }
  }

  return { exportLog, progress };
}
