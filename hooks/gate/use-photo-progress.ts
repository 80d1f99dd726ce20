import { useEffect, useMemo, useState } from 'react';
import { useAppStores, useGateStore } from '@/contexts/stores-context';
import { listPhotoUrls, prefetchPhotos } from '@/stores/gate/prefetch-photos';
import { usePhotoSources } from './use-gate-records';

const POLL_INTERVAL_MS = 500;

/** Counts the directory's photos that are on the device. */
export function usePhotoProgress(): { storedCount: number; totalCount: number } {
  const { mediaCache } = useAppStores();
  const sources = usePhotoSources(useGateStore());
  const photoUrls = useMemo(() => listPhotoUrls(sources), [sources]);
  const [storedCount, setStoredCount] = useState(() => photoUrls.filter(mediaCache.findUri).length);

  // Finds the stored files after an offline restart, and retries the downloads that failed.
  useEffect(() => prefetchPhotos(mediaCache, sources), [mediaCache, sources]);
  useEffect(() => {
    const timer = setInterval(() => setStoredCount(photoUrls.filter(mediaCache.findUri).length), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [mediaCache, photoUrls]);

  return { storedCount, totalCount: photoUrls.length };
}
