import type { Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { createMediaUrl, getMediaId } from '@/domain/media/media';
import { computeSha256 } from '@/functions/src/codes/sha256';
import type { DocumentReader } from '@/functions/src/database/document-reader';
import { type DocumentStore, runTransaction } from '@/functions/src/database/document-store';
import { mediaCollection, type MediaMetadata } from './media-metadata';

/** Below Firestore's document limit of 1 MiB. */
const CHUNK_BYTE_COUNT = 900 * 1024;

/** Firestore counts deleted bytes toward the 10 MiB limit of a commit, which the largest file exceeds. */
const MAX_DELETED_CHUNK_COUNT = 10;

const mediaChunkSchema = z.object({
  id: z.string(),
  bytes: z.custom<Uint8Array>((value) => ArrayBuffer.isView(value)),
});
type MediaChunk = z.infer<typeof mediaChunkSchema>;
export const mediaChunksCollection = defineCollection('mediaChunks', mediaChunkSchema, { location: 'root' });

export type MediaAttributes = Omit<MediaMetadata, 'byteCount' | 'chunkCount' | 'sha256'>;

function listChunkIds({ id, chunkCount }: MediaMetadata): string[] {
  return Array.from({ length: chunkCount }, (_, index) => `${id}_${index}`);
}

export function createMediaDocuments(
  attributes: MediaAttributes,
  bytes: Uint8Array,
): { metadata: MediaMetadata; chunks: MediaChunk[] } {
  const metadata = {
    ...attributes,
    byteCount: bytes.length,
    chunkCount: Math.ceil(bytes.length / CHUNK_BYTE_COUNT),
    sha256: computeSha256(bytes),
  };
  const chunks = listChunkIds(metadata).map((id, index) => ({
    id,
    bytes: bytes.subarray(index * CHUNK_BYTE_COUNT, (index + 1) * CHUNK_BYTE_COUNT),
  }));
  return { metadata, chunks };
}

/**
 * Commits each chunk separately, to stay below the 10 MiB request limit, and returns the URL. The metadata is first, so
 * that `deleteMedia` finds the chunks of a write that failed halfway.
 */
export async function writeMedia(
  firestore: Firestore,
  attributes: MediaAttributes,
  bytes: Uint8Array,
): Promise<string> {
  const { metadata, chunks } = createMediaDocuments(attributes, bytes);
  await runTransaction(firestore, null, async (store) => store.set(mediaCollection, metadata));
  for (const chunk of chunks)
    await runTransaction(firestore, null, async (store) => store.set(mediaChunksCollection, chunk));
  return createMediaUrl(metadata.id);
}

export async function readMediaBytes(reader: DocumentReader, metadata: MediaMetadata): Promise<Buffer> {
  const chunks = await reader.getMany(mediaChunksCollection, listChunkIds(metadata));
  return Buffer.concat(chunks.map(({ bytes }) => bytes));
}

export async function deleteMedia(store: DocumentStore, mediaUrl: string | null): Promise<void> {
  const metadata = await store.get(mediaCollection, mediaUrl && getMediaId(mediaUrl));
  if (!metadata) return;
  for (const [index, chunkId] of listChunkIds(metadata).entries()) {
    if (index < MAX_DELETED_CHUNK_COUNT) store.delete(mediaChunksCollection, chunkId);
    else store.deleteAfterCommit(mediaChunksCollection, chunkId);
  }
  store.delete(mediaCollection, metadata.id);
}
