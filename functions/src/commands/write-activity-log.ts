import { type ActivityLog, activityLogsCollection } from '@/domain/commands/activity-log';
import type { Result } from '@/domain/commands/result';
import type { SchoolContext } from './context';

/** A refused second release names the receiver. Rows are append-only, so deleting that account could not remove it. */
function anonymizeResult(result: Result<unknown>): Result<unknown> {
  if (result.isAccepted || !('receiverName' in result.details)) return result;
  return { ...result, details: { ...result.details, receiverName: '' } };
}

export function writeActivityLog(
  { store, now, schoolDay }: SchoolContext,
  row: Pick<ActivityLog, 'id' | 'userId' | 'action' | 'target' | 'result'>,
): void {
  const { userId, target } = row;
  const participantIds = [...new Set([userId, target.userId ?? userId, ...(target.studentIds ?? [])])];
  store.set(activityLogsCollection, {
    ...row,
    result: anonymizeResult(row.result),
    participantIds,
    schoolDay,
    at: now,
  });
}
