import { type DeletionRequest, deletionRequestsCollection } from '@/domain/account/deletion-request';
import { useQuery } from '@/hooks/data/use-query';
import type { Loadable } from '@/utils/loadable';

const MAX_REQUEST_COUNT = 100;

/** The requests that wait for an admin, oldest first. */
export function useOpenDeletionRequests(): Loadable<DeletionRequest[]> {
  return useQuery(deletionRequestsCollection, {
    where: [['status', '==', 'pending']],
    orderBy: [['requestedAt', 'asc']],
    limit: MAX_REQUEST_COUNT,
  });
}
