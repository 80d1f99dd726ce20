import { type Conflict, conflictsCollection } from '@/domain/gate/conflict';
import { type PagedQuery, usePagedQuery } from '@/hooks/data/use-paged-query';
import type { Loadable } from '@/utils/loadable';

/** The conflicts with `status`, newest first. For admins. */
export function useConflicts(status: Conflict['status']): PagedQuery<Conflict> {
  return usePagedQuery(conflictsCollection, { where: [['status', '==', status]], orderBy: [['at', 'desc']] });
}

/** The first page of open conflicts. */
export function useOpenConflicts(): Loadable<Conflict[]> {
  return useConflicts('open').documents;
}
