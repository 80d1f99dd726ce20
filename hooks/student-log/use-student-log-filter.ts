import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { logStateSchema, type StudentLogFilter } from '@/domain/student-log/student-log';

export const EMPTY_LOG_FILTER: StudentLogFilter = { exitScheduleId: null, groupId: null, state: null };

/** `state` is the route's `filter` parameter, so a link can set it while the tab is already mounted. */
export function useStudentLogFilter(): [StudentLogFilter, (filter: StudentLogFilter) => void] {
  const state = logStateSchema.safeParse(useLocalSearchParams().filter).data ?? null;
  const [localFilter, setLocalFilter] = useState(EMPTY_LOG_FILTER);
  const filter = useMemo(() => ({ ...localFilter, state }), [localFilter, state]);

  function setFilter(nextFilter: StudentLogFilter): void {
    setLocalFilter(nextFilter);
    if (nextFilter.state !== state) router.setParams({ filter: nextFilter.state ?? undefined });
  }

  return [filter, setFilter];
}
