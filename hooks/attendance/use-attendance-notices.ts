import { useAccount } from '@/contexts/account-context';
import { FAMILY_ROLES, hasRole } from '@/domain/account/user';
import {
  type AttendanceNotice,
  attendanceNoticesCollection,
  type AttendanceOutcome,
  attendanceOutcomesCollection,
  canReadOutcomes,
  type NoticeSummary,
} from '@/domain/attendance/attendance-notice';
import type { QueryFilter } from '@/domain/database/collection';
import { findById } from '@/domain/directory/directory';
import { indexById } from '@/domain/gate/gate-records';
import { usePagedQuery } from '@/hooks/data/use-paged-query';
import { useQuery } from '@/hooks/data/use-query';
import { combineLoadables, type Loadable, mapLoadable } from '@/utils/loadable';

export interface NoticeWithOutcome {
  notice: AttendanceNotice;
  /** Null when the notice has no outcome or the user may not read it. */
  outcome: AttendanceOutcome | null;
}

/** What the rules let the signed-in user read: a relative's queries must filter by their family. */
function useNoticeAccess(): { familyFilters: QueryFilter<NoticeSummary>[]; isOutcomeVisible: boolean } {
  const { user, school } = useAccount();
  return {
    familyFilters: hasRole(user, FAMILY_ROLES) ? [['familyId', '==', user.familyId]] : [],
    isOutcomeVisible: canReadOutcomes(user, school),
  };
}

function joinOutcomes([notices, outcomes]: [AttendanceNotice[], AttendanceOutcome[]]): NoticeWithOutcome[] {
  const outcomesById = indexById(outcomes);
  return notices.map((notice) => ({ notice, outcome: findById(outcomesById, notice.id) }));
}

/** The notices that the user may read, newest first. A null `studentId` includes every student. */
export function useAttendanceNotices(studentId: string | null): {
  notices: Loadable<NoticeWithOutcome[]>;
  loadNextPage(): void;
} {
  const { familyFilters, isOutcomeVisible } = useNoticeAccess();
  const studentFilters: QueryFilter<NoticeSummary>[] = studentId === null ? [] : [['studentId', '==', studentId]];
  // Outcomes are a subset of the notices in the same order, so N outcomes cover the first N notices.
  const spec = { where: [...familyFilters, ...studentFilters], orderBy: [['date', 'desc']] } as const;
  const notices = usePagedQuery(attendanceNoticesCollection, spec);
  const outcomes = usePagedQuery(attendanceOutcomesCollection, isOutcomeVisible ? spec : null);

  return {
    notices: mapLoadable(combineLoadables(notices.documents, outcomes.documents), joinOutcomes),
    loadNextPage() {
      notices.loadNextPage();
      outcomes.loadNextPage();
    },
  };
}

/** The data is null for a deleted notice. */
export function useAttendanceNotice(noticeId: string): Loadable<NoticeWithOutcome | null> {
  const { familyFilters, isOutcomeVisible } = useNoticeAccess();
  // A query instead of a read by id: the rules check `familyId`, so they deny a read of a missing document.
  const spec = { where: [...familyFilters, ['id', '==', noticeId]], limit: 1 } as const;
  const sources = combineLoadables(
    useQuery(attendanceNoticesCollection, spec),
    useQuery(attendanceOutcomesCollection, isOutcomeVisible ? spec : null),
  );
  return mapLoadable(sources, (data) => joinOutcomes(data)[0] ?? null);
}
