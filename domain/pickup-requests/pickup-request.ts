import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, schoolDaySchema, timestampSchema } from '@/domain/database/fields';
import { DAILY_RECORD_OPTIONS, getDailyRecordId } from '@/domain/gate/daily-record';
import type { DailyStudentStatus } from '@/domain/gate/student-status';

export const pickupRequestSchema = z.object({
  /** `getDailyRecordId(schoolDay, userId)`: a user has at most one request per day. */
  id: idSchema,
  familyId: idSchema,
  userId: idSchema,
  schoolDay: schoolDaySchema,
  /** Empty when the request is withdrawn. */
  studentIds: z.array(idSchema),
  createdAt: timestampSchema,
});
export type PickupRequest = z.infer<typeof pickupRequestSchema>;
export const pickupRequestsCollection = defineCollection('pickupRequests', pickupRequestSchema, DAILY_RECORD_OPTIONS);

/** Returns the requested students who are not queued and have not been released since the request. */
export function getOutstandingStudentIds(
  request: PickupRequest,
  statuses: ReadonlyMap<string, DailyStudentStatus>,
): string[] {
  return request.studentIds.filter((studentId) => {
    const status = statuses.get(getDailyRecordId(request.schoolDay, studentId));
    if (!status) return true;
    const isFulfilled = status.transitions.some(({ type, at }) => type === 'release' && at >= request.createdAt);
    return !isFulfilled && status.state !== 'queued' && status.state !== 'released';
  });
}
