import type { SeedContext } from '@/dev/seed/seed-context';
import { familiesCollection } from '@/domain/family/family';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { dailyStudentStatusesCollection } from '@/domain/gate/student-status';
import { pickupRequestsCollection } from '@/domain/pickup-requests/pickup-request';
import { MINUTE_MS } from '@/domain/time/duration';

const REQUEST_COUNT = 3;

/** The masters of a few generated families have just arrived. */
export function seedPickupRequests(context: SeedContext): void {
  const { schoolDay, now } = context;
  const onCampusStatuses = context.list(dailyStudentStatusesCollection).filter(({ state }) => state === 'onCampus');
  const candidates = context
    .list(familiesCollection)
    .filter(({ masterUserId }) => masterUserId.startsWith('adult-'))
    .map(({ id, masterUserId }) => ({
      familyId: id,
      userId: masterUserId,
      studentIds: onCampusStatuses.filter(({ familyId }) => familyId === id).map(({ studentId }) => studentId),
    }))
    .filter(({ studentIds }) => studentIds.length > 0);

  candidates.slice(-REQUEST_COUNT).forEach((request, index) => {
    const id = getDailyRecordId(schoolDay, request.userId);
    context.set(pickupRequestsCollection, { ...request, id, schoolDay, createdAt: now - index * MINUTE_MS });
  });
}
