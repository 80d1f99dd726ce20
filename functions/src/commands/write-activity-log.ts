import { type ActivityLog, activityLogsCollection } from '@/domain/commands/activity-log';
import type { SchoolContext } from './context';

export function writeActivityLog(
  { store, now, schoolDay }: SchoolContext,
  row: Pick<ActivityLog, 'id' | 'userId' | 'action' | 'target' | 'result'>,
): void {
  const { userId, target } = row;
  const participantIds = [...new Set([userId, target.userId ?? userId, ...(target.studentIds ?? [])])];
  store.set(activityLogsCollection, { ...row, participantIds, schoolDay, at: now });
}
