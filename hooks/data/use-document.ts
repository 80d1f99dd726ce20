import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import type { Collection, StoredDocument } from '@/domain/database/collection';
import type { Loadable } from '@/utils/loadable';
import { useSubscription } from './use-subscription';

/** Subscribes to a document in the account's school. A null `id` gives null without a request. */
export function useDocument<T extends StoredDocument>(
  collection: Collection<T>,
  id: string | null,
): Loadable<T | null> {
  const { database } = useServices();
  const { school } = useAccount();
  return useSubscription<T | null>(JSON.stringify([collection.name, id]), (observer) => {
    if (id) return database.subscribeToDocument(collection, school.id, id, observer);
    observer.onValue(null, false);
    return () => undefined;
  });
}
