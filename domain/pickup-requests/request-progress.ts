import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import { indexById } from '@/domain/gate/gate-records';
import type { DailyStudentStatus } from '@/domain/gate/student-status';
import { getOutstandingStudentIds, type PickupRequest } from './pickup-request';

export interface RequestProgress {
  request: PickupRequest;
  stage: 'waiting' | 'queued';
  /** The students who are at `stage`. */
  studentIds: string[];
  /** Null until `stage` is `queued`. */
  islandId: string | null;
}

/** Returns null once no requested student is waiting for the gate or queued for the requester. */
export function getRequestProgress(
  request: PickupRequest,
  statuses: readonly DailyStudentStatus[],
  queuedEntries: readonly CarouselEntry[],
): RequestProgress | null {
  const outstandingIds = getOutstandingStudentIds(request, indexById(statuses));
  if (outstandingIds.length > 0) return { request, stage: 'waiting', studentIds: outstandingIds, islandId: null };

  const entries = queuedEntries.filter(
    ({ studentId, receiverRef }) => receiverRef.userId === request.userId && request.studentIds.includes(studentId),
  );
  const [firstEntry] = entries;
  if (!firstEntry) return null;
  return {
    request,
    stage: 'queued',
    studentIds: entries.map(({ studentId }) => studentId),
    islandId: firstEntry.islandId,
  };
}
