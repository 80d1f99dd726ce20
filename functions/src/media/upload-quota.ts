import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { GATE_ROLES, hasRole, type User } from '@/domain/account/user';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import { mediaUrlSchema, MEGABYTE } from '@/domain/media/media';
import { DAY_MS } from '@/domain/time/duration';
import { openReader } from '@/functions/src/database/document-reader';
import { type DocumentStore, runTransaction } from '@/functions/src/database/document-store';
import { deleteMedia } from './media-storage';

export const MAX_UNATTACHED_FILE_COUNT = 100;
/** A form attaches its file within seconds, or at a retry. */
export const UNATTACHED_FILE_LIFETIME_MS = DAY_MS;

export const MAX_DAILY_BYTE_COUNT = 100 * MEGABYTE;
/** Gate staff and admins may photograph a whole school in one day. */
const MAX_GATE_DAILY_BYTE_COUNT = 2048 * MEGABYTE;

const uploadUsageSchema = z.object({
  /** The uploader's id. */
  id: idSchema,
  /** Uploaded in the 24 hours that end at `windowEndsAt`. */
  byteCount: z.number(),
  windowEndsAt: timestampSchema,
  unattachedFiles: z.array(z.object({ url: mediaUrlSchema, uploadedAt: timestampSchema })),
});
export const uploadUsagesCollection = defineCollection('uploadUsages', uploadUsageSchema, { location: 'root' });

/** Counts `file` against the limits of `uploader`. Returns false, and writes nothing, when it would exceed one. */
export async function reserveUpload(
  store: DocumentStore,
  uploader: User,
  file: { url: string; byteCount: number },
  now: number,
): Promise<boolean> {
  const usage = await store.get(uploadUsagesCollection, uploader.id);
  const currentWindow = usage && now < usage.windowEndsAt ? usage : { byteCount: 0, windowEndsAt: now + DAY_MS };
  const byteCount = currentWindow.byteCount + file.byteCount;
  const unattachedFiles = [...(usage?.unattachedFiles ?? []), { url: file.url, uploadedAt: now }];
  const maxByteCount = hasRole(uploader, GATE_ROLES) ? MAX_GATE_DAILY_BYTE_COUNT : MAX_DAILY_BYTE_COUNT;
  if (byteCount > maxByteCount || unattachedFiles.length > MAX_UNATTACHED_FILE_COUNT) return false;

  const { windowEndsAt } = currentWindow;
  store.set(uploadUsagesCollection, { id: uploader.id, byteCount, windowEndsAt, unattachedFiles });
  return true;
}

/** Removes `url` from the unattached files of `userId`. Returns false when it is not one of them. */
export async function claimUnattachedFile(store: DocumentStore, userId: string, url: string): Promise<boolean> {
  const usage = await store.get(uploadUsagesCollection, userId);
  if (!usage?.unattachedFiles.some((file) => file.url === url)) return false;

  const unattachedFiles = usage.unattachedFiles.filter((file) => file.url !== url);
  store.set(uploadUsagesCollection, { ...usage, unattachedFiles });
  return true;
}

/**
 * Deletes the files that `userId` uploaded at or before `maxUploadedAt` and never attached. Attaching claims a file too,
 * so an attached file is never deleted. Each file has its own transaction, because of the 10 MiB limit of a commit.
 */
export async function deleteUnattachedFiles(
  firestore: Firestore,
  userId: string,
  maxUploadedAt: number,
): Promise<void> {
  const usage = await openReader(firestore, null).get(uploadUsagesCollection, userId);
  const files = usage?.unattachedFiles.filter(({ uploadedAt }) => uploadedAt <= maxUploadedAt) ?? [];
  for (const { url } of files) {
    await runTransaction(firestore, null, async (store) => {
      if (await claimUnattachedFile(store, userId, url)) await deleteMedia(store, url);
    });
  }
}
