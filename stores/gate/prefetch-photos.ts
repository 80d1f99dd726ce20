import { splitIntoBatches } from '@/domain/database/batches';
import type { Directory } from '@/domain/directory/directory';
import { MAX_MEDIA_BATCH_SIZE } from '@/domain/media/media-batch';
import type { MediaCache } from '@/services/media/media-cache';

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
  const missingUrls = listPhotoUrls(sources).filter((url) => !mediaCache.findUri(url));
  let isCancelled = false;

  // MediaStore combines concurrent downloads into one request, so each batch costs one.
  async function downloadBatches(): Promise<void> {
    for (const urls of splitIntoBatches(missingUrls, MAX_MEDIA_BATCH_SIZE)) {
      if (isCancelled) return;
      await Promise.all(urls.map((url) => mediaCache.loadUri(url)));
    }
  }

  void downloadBatches();
  return () => {
    isCancelled = true;
  };
}
