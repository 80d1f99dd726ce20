import { type DeletionRequest, deletionRequestsCollection } from '@/domain/account/deletion-request';
import type { SchoolContext } from '@/functions/src/commands/context';
import type { DocumentReader } from '@/functions/src/database/document-reader';

export async function loadPendingRequest(reader: DocumentReader, userId: string): Promise<DeletionRequest | null> {
  const request = await reader.get(deletionRequestsCollection, userId);
  return request?.status === 'pending' ? request : null;
}

/** Returns false, and writes nothing, when `userId` has no pending request. */
export async function closePendingRequest(
  { store, now }: SchoolContext,
  userId: string,
  status: Exclude<DeletionRequest['status'], 'pending'>,
  declineReason: string | null = null,
): Promise<boolean> {
  const request = await loadPendingRequest(store, userId);
  if (request) store.set(deletionRequestsCollection, { ...request, status, declineReason, closedAt: now });
  return request !== null;
}
