import { pickupRequestsCollection } from '@/domain/pickup-requests/pickup-request';
import { getRequestProgress, type RequestProgress } from '@/domain/pickup-requests/request-progress';
import { useFamilyQuery } from '@/hooks/family/use-family-query';
import type { StudentToday } from '@/hooks/family/use-students-today';
import { useSchoolDay } from '@/hooks/time/use-school-day';
import { getLoadedData } from '@/utils/loadable';

/** Today's requests of the signed-in relative's family that are still in progress. */
export function useOpenRequests(studentsToday: readonly StudentToday[]): RequestProgress[] {
  const requests = useFamilyQuery(pickupRequestsCollection, { where: [['schoolDay', '==', useSchoolDay()]] });
  const statuses = studentsToday.map(({ status }) => status);
  const queuedEntries = studentsToday.flatMap(({ queuedEntry }) => queuedEntry ?? []);
  return (getLoadedData(requests) ?? []).flatMap(
    (request) => getRequestProgress(request, statuses, queuedEntries) ?? [],
  );
}
