import { getDailyRecordId } from '@/domain/gate/daily-record';
import { pickupRequestsCollection } from '@/domain/pickup-requests/pickup-request';
import type { SchoolContext } from '@/functions/src/commands/context';

/** Empties today's request of `userId`, because gates would not receive a deletion. Returns the ids that it had. */
export async function clearPickupRequest({ store, schoolDay }: SchoolContext, userId: string): Promise<string[]> {
  const request = await store.get(pickupRequestsCollection, getDailyRecordId(schoolDay, userId));
  if (!request) return [];

  store.set(pickupRequestsCollection, { ...request, studentIds: [] });
  return request.studentIds;
}
