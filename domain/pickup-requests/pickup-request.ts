import { z } from 'zod';
import type { User } from '@/domain/account/user';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, schoolDaySchema, timestampSchema } from '@/domain/database/fields';
import { DAILY_RECORD_OPTIONS, getDailyRecordId } from '@/domain/gate/daily-record';
import type { DailyStudentStatus } from '@/domain/gate/student-status';

const pickupRequestSchema = z.object({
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

/** Includes a student with no entry today, who can still be released. */
export function isAwaitingPickup({ state }: DailyStudentStatus): boolean {
  return state !== 'queued' && state !== 'released';
}

/** Whether `user` may withdraw the request of `requesterId`, who is in the same family. */
export function canWithdrawRequest(user: User, requesterId: string): boolean {
  return user.id === requesterId || user.role === 'master';
}

/** Returns the requested students who are not queued and have not been released since the request. */
export function getOutstandingStudentIds(
  request: PickupRequest,
  statuses: ReadonlyMap<string, DailyStudentStatus>,
): string[] {
  return request.studentIds.filter((studentId) => {
    const status = statuses.get(getDailyRecordId(request.schoolDay, studentId));
    if (!status) return true;
    const isFulfilled = status.transitions.some(({ type, at }) => type === 'release' && at >= request.createdAt);
    return !isFulfilled && isAwaitingPickup(status);
  });
}
