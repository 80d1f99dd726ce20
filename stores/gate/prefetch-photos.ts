import pLimit from 'p-limit';
import type { Directory } from '@/domain/directory/directory';
import type { MediaCache } from '@/services/media/media-cache';

/** Half of the cache's download slots, so that a visible photo never waits behind the prefetch. */
const PREFETCH_CONCURRENCY = 2;

type PhotoSources = Pick<Directory, 'users' | 'students' | 'pickupRestrictions'>;

/** Downloads the photos that an offline gate needs, restricted people first. Returns a function that cancels the rest. */
export function prefetchPhotos(
  mediaCache: MediaCache,
  { users, students, pickupRestrictions }: PhotoSources,
): () => void {
  const people = [
    ...[...pickupRestrictions.values()].flatMap((restriction) => restriction.people),
    ...[...users.values()].filter(({ status }) => status === 'active'),
    ...[...students.values()].filter(({ status }) => status === 'enrolled'),
  ];
  const limitConcurrency = pLimit(PREFETCH_CONCURRENCY);
  for (const { photoUrl } of people) {
    if (photoUrl && !mediaCache.findUri(photoUrl)) void limitConcurrency(mediaCache.loadUri, photoUrl);
  }
  return () => limitConcurrency.clearQueue();
}
