import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import type { Collection, QuerySpec, StoredDocument } from '@/domain/database/collection';
import type { Loadable } from '@/utils/loadable';
import { useSubscription } from './use-subscription';

/** Subscribes to a query in the account's school. A null `spec` gives an empty list without a request. */
export function useQuery<T extends StoredDocument>(
  collection: Collection<T>,
  spec: QuerySpec<T> | null,
): Loadable<T[]> {
  const { database } = useServices();
  const { school } = useAccount();
  return useSubscription<T[]>(JSON.stringify([collection.name, spec]), (observer) => {
    if (spec) return database.subscribeToQuery(collection, school.id, spec, observer);
    observer.onValue([], false);
    return () => undefined;
  });
}
