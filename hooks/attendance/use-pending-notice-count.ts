import { useAccount } from '@/contexts/account-context';
import { attendanceNoticesCollection } from '@/domain/attendance/attendance-notice';
import { useQuery } from '@/hooks/data/use-query';
import { getLoadedData } from '@/utils/loadable';

const MAX_COUNTED_NOTICE_COUNT = 100;

/** The number of the family's notices with no justification. 0 while loading, and for a user with no family. */
export function usePendingNoticeCount(): number {
  const { familyId } = useAccount().user;
  const notices = useQuery(
    attendanceNoticesCollection,
    familyId
      ? {
          where: [
            ['familyId', '==', familyId],
            ['status', '==', 'pending'],
          ],
          limit: MAX_COUNTED_NOTICE_COUNT,
        }
      : null,
  );
  return getLoadedData(notices)?.length ?? 0;
}
