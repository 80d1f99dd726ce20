import { useAccount } from '@/contexts/account-context';
import { useServices } from '@/contexts/services-context';
import type { Collection, StoredDocument } from '@/domain/database/collection';
import type { Observer } from '@/services/database/database';
import type { Unsubscribe } from '@/utils/emitter';
import type { Loadable } from '@/utils/loadable';
import { useSubscription } from './use-subscription';

interface DocumentOptions {
  /** For an `id` from a link. Rules that check a document's fields also deny the read of a missing document. */
  isNullWhenDenied?: boolean;
}

/** Subscribes to a document in the account's school. A null `id` gives null without a request. */
export function useDocument<T extends StoredDocument>(
  collection: Collection<T>,
  id: string | null,
  { isNullWhenDenied = false }: DocumentOptions = {},
): Loadable<T | null> {
  const { database } = useServices();
  const { school } = useAccount();

  function subscribeToDocument(observer: Observer<T | null>): Unsubscribe {
    if (id) return database.subscribeToDocument(collection, school.id, id, observer);
    observer.onValue(null, false);
    return () => undefined;
  }

  return useSubscription(
    JSON.stringify([collection.name, id]),
    subscribeToDocument,
    isNullWhenDenied ? null : undefined,
  );
}
