import { useEffect } from 'react';
import { useAccount } from '@/contexts/account-context';
import { useAppStores } from '@/contexts/stores-context';
import { type DeletionRequest, deletionRequestsCollection } from '@/domain/account/deletion-request';
import { useDocument } from '@/hooks/data/use-document';
import { getLoadedData } from '@/utils/loadable';

/** Returns null when the user has no request, and until it is loaded. */
export function useOwnDeletionRequest(): DeletionRequest | null {
  const { reloadAccount } = useAppStores().session;
  const request = useDocument(deletionRequestsCollection, useAccount().user.id);
  const isDenied = request.status === 'error';

  // Completing the request denies this listener, which can happen before the user document's update is delivered.
  useEffect(() => {
    if (isDenied) reloadAccount();
  }, [isDenied, reloadAccount]);

  return getLoadedData(request);
}
