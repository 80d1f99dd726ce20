import { getMediaId, type MediaKind } from '@/domain/media/media';
import type { CommandContext } from '@/functions/src/commands/context';
import { type MediaAudience, mediaCollection, type MediaMetadata } from './media-metadata';
import { claimUnattachedFile } from './upload-quota';

/**
 * Grants `audience` access to a file that the caller uploaded and has not attached before.
 * Returns null for any other URL, so a caller cannot gain access to a file by naming it in a command.
 */
export async function attachMedia(
  { store, caller }: CommandContext,
  mediaUrl: string,
  kind: MediaKind,
  audience: MediaAudience,
): Promise<MediaMetadata | null> {
  const metadata = await store.get(mediaCollection, getMediaId(mediaUrl));
  if (metadata?.kind !== kind || !(await claimUnattachedFile(store, caller.id, mediaUrl))) return null;

  const attachedMetadata = { ...metadata, audience };
  store.set(mediaCollection, attachedMetadata);
  return attachedMetadata;
}
