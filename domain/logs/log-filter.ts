import type { ActivityLog } from '@/domain/commands/activity-log';
import type { QueryFilter, QuerySpec } from '@/domain/database/collection';
import type { AccessEvent } from '@/domain/gate/access-event';
import { addDays, getTimestamp } from '@/domain/time/school-time';

export interface LogRow {
  id: string;
  at: number;
}

export interface LogFilter {
  /** Inclusive school days. */
  fromDay: string;
  toDay: string;
  studentId: string | null;
  personId: string | null;
  /** The `type` of an access event, or the `action` of an activity row. */
  type: string | null;
}

function createLogQuery<T extends LogRow>(
  { fromDay, toDay }: LogFilter,
  timeZone: string,
  optionalFilters: QueryFilter<T>[],
): QuerySpec<T> {
  return {
    where: [
      ...optionalFilters.filter(([, , value]) => value !== null),
      ['at', '>=', getTimestamp(fromDay, '00:00', timeZone)],
      ['at', '<', getTimestamp(addDays(toDay, 1), '00:00', timeZone)],
    ],
    // Siblings share one `at`, so a page cursor also needs the id.
    orderBy: [
      ['at', 'desc'],
      ['id', 'desc'],
    ],
  };
}

export function createAccessQuery(filter: LogFilter, timeZone: string): QuerySpec<AccessEvent> {
  return createLogQuery<AccessEvent>(filter, timeZone, [
    ['studentId', '==', filter.studentId],
    ['participantIds', 'array-contains', filter.personId],
    ['type', '==', filter.type],
  ]);
}

export function createActivityQuery(filter: LogFilter, timeZone: string): QuerySpec<ActivityLog> {
  const { studentId, personId, type } = filter;
  // Firestore allows one array-contains filter. With a student, the person therefore matches only as the actor.
  return createLogQuery<ActivityLog>(filter, timeZone, [
    ['participantIds', 'array-contains', studentId ?? personId],
    ['userId', '==', studentId === null ? null : personId],
    ['action', '==', type],
  ]);
}

export function createPageQuery<T extends LogRow>(
  spec: QuerySpec<T>,
  previousRows: readonly T[],
  limit: number,
): QuerySpec<T> {
  const lastRow = previousRows.at(-1);
  return { ...spec, limit, startAfter: lastRow && [lastRow.at, lastRow.id] };
}
