import { useAccount } from '@/contexts/account-context';
import { type AttendanceOutcome, attendanceOutcomesCollection } from '@/domain/attendance/attendance-notice';
import { useQuery } from '@/hooks/data/use-query';
import type { Loadable } from '@/utils/loadable';

const MAX_LISTED_JUSTIFICATION_COUNT = 100;

/** The justifications that no admin has reviewed, oldest first. Empty for every role but admin. */
export function useJustificationsToReview(): Loadable<AttendanceOutcome[]> {
  const isAdmin = useAccount().user.role === 'admin';
  return useQuery(
    attendanceOutcomesCollection,
    isAdmin
      ? { where: [['status', '==', 'justified']], orderBy: [['date', 'asc']], limit: MAX_LISTED_JUSTIFICATION_COUNT }
      : null,
  );
}
