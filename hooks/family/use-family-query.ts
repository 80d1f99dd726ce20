import { useAccount } from '@/contexts/account-context';
import type { Collection, QuerySpec, StoredDocument } from '@/domain/database/collection';
import { useQuery } from '@/hooks/data/use-query';
import type { Loadable } from '@/utils/loadable';

/** Limits `spec` to the signed-in relative's family. An account with no family gets an empty list. */
export function useFamilyQuery<T extends StoredDocument & { familyId: string | null }>(
  collection: Collection<T>,
  { where = [], ...spec }: QuerySpec<T>,
): Loadable<T[]> {
  const { familyId } = useAccount().user;
  return useQuery<T>(collection, familyId ? { ...spec, where: [['familyId', '==', familyId], ...where] } : null);
}
