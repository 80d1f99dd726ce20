import pLimit from 'p-limit';
import type { Directory } from '@/domain/directory/directory';
import type { MediaCache } from '@/services/media/media-cache';

/** Half of the cache's download slots, so that a visible photo never waits behind the prefetch. */
const PREFETCH_CONCURRENCY = 2;

export type PhotoSources = Pick<Directory, 'users' | 'students' | 'pickupRestrictions'>;

/** Returns the photos that an offline gate needs, restricted people first. */
export function listPhotoUrls({ users, students, pickupRestrictions }: PhotoSources): string[] {
  const people = [
    ...[...pickupRestrictions.values()].flatMap((restriction) => restriction.people),
    ...[...users.values()].filter(({ status }) => status === 'active'),
    ...[...students.values()].filter(({ status }) => status === 'enrolled'),
  ];
  return [...new Set(people.flatMap(({ photoUrl }) => photoUrl ?? []))];
}

/** Downloads the photos that are not on the device. Returns a function that cancels the rest. */
export function prefetchPhotos(mediaCache: MediaCache, sources: PhotoSources): () => void {
  const limitConcurrency = pLimit(PREFETCH_CONCURRENCY);
  for (const photoUrl of listPhotoUrls(sources)) {
    if (!mediaCache.findUri(photoUrl)) void limitConcurrency(mediaCache.loadUri, photoUrl);
  }
  return () => limitConcurrency.clearQueue();
}
