import { useEffect, useState } from 'react';
import { useAppStores } from '@/contexts/stores-context';
import type { Result } from '@/domain/commands/result';
import { useIsOnline } from '@/hooks/data/use-is-online';
import { createReadyLoadable, type Loadable } from '@/utils/loadable';

/** Returns the local URI of a MediaStore file, or null for a null `url`. Retries when the connection returns. */
export function useMediaUri(url: string | null): Loadable<string | null> {
  const { mediaCache } = useAppStores();
  const isOnline = useIsOnline();
  const [attemptCount, setAttemptCount] = useState(0);
  const [download, setDownload] = useState<{ url: string; attemptCount: number; result: Result<string> } | null>(null);
  const cachedUri = url && mediaCache.findUri(url);

  useEffect(() => {
    if (!url || cachedUri) return;
    let isCurrent = true;
    void mediaCache.loadUri(url).then((result) => {
      if (isCurrent) setDownload({ url, attemptCount, result });
    });
    return () => {
      isCurrent = false;
    };
  }, [mediaCache, url, cachedUri, isOnline, attemptCount]);

  if (!url || cachedUri) return createReadyLoadable(cachedUri);
  if (download?.url !== url || download.attemptCount !== attemptCount) return { status: 'loading' };
  if (download.result.isAccepted) return createReadyLoadable(download.result.output);
  return {
    status: download.result.reason === 'offline' ? 'offline' : 'error',
    retry: () => setAttemptCount(attemptCount + 1),
  };
}
