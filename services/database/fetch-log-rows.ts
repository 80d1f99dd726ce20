import type { Collection, QuerySpec } from '@/domain/database/collection';
import { createPageQuery, type LogRow } from '@/domain/logs/log-filter';
import type { Database } from './database';

/** Bounds the memory that an export takes on a phone. */
export const MAX_EXPORT_ROW_COUNT = 100_000;

const EXPORT_PAGE_SIZE = 2000;

/** Returns every row of `spec`, or null without reading any when there are more than `MAX_EXPORT_ROW_COUNT`. */
export async function fetchLogRows<T extends LogRow>(
  database: Pick<Database, 'countDocuments' | 'fetchQuery'>,
  { collection, schoolId, spec }: { collection: Collection<T>; schoolId: string; spec: QuerySpec<T> },
  onProgress: (fraction: number) => void,
): Promise<T[] | null> {
  const rowCount = await database.countDocuments(collection, schoolId, { ...spec, limit: MAX_EXPORT_ROW_COUNT + 1 });
  if (rowCount > MAX_EXPORT_ROW_COUNT) return null;

  const rows: T[] = [];
  let page: T[];
  do {
    page = await database.fetchQuery(collection, schoolId, createPageQuery(spec, rows, EXPORT_PAGE_SIZE));
    rows.push(...page);
    onProgress(rows.length / Math.max(1, rowCount));
  } while (page.length === EXPORT_PAGE_SIZE);
  return rows;
}
