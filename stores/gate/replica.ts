import type { Collection, QueryFilter, StoredDocument } from '@/domain/database/collection';
import { SECOND_MS } from '@/domain/time/duration';
import type { DocumentChanges } from '@/services/database/database';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/utils/emitter';
import { reportError } from '@/utils/report-error';
import { createReplicaStorage } from './replica-storage';

/**
 * A server timestamp is assigned before its commit, so a slow commit can become visible after a later timestamp.
 * The saved cursor therefore trails by this long, until the replica has been live and idle for as long.
 */
export const CURSOR_OVERLAP_MS = 10 * SECOND_MS;

/** Firestore bills a listener's whole result set again after a long disconnection, so a larger one restarts from the cursor. */
const MAX_LISTENER_DOCUMENT_COUNT = 20;

export interface ReplicaStatus {
  state: 'loading' | 'cached' | 'live' | 'failed';
  /** When the replica last matched the server. Null before the first complete download. */
  syncedAt: number | null;
}

export interface ReplicaOptions<T extends StoredDocument> {
  collection: Collection<T>;
  schoolId: string;
  where: readonly QueryFilter<T>[];
  keyPrefix: string;
  onChange(changedDocuments: T[], status: ReplicaStatus): void;
}

export type ReplicaServices = Pick<Services, 'clock' | 'database' | 'storage'>;

/** Keeps a persisted copy of a query's documents, and reads only those that changed since the last run. */
export function startReplica<T extends StoredDocument>(
  { clock, database, storage }: ReplicaServices,
  options: ReplicaOptions<T>,
): Unsubscribe {
  const { collection, schoolId, where, keyPrefix, onChange } = options;
  const replicaStorage = createReplicaStorage(storage, keyPrefix, collection);
  let status: ReplicaStatus = { state: 'loading', syncedAt: null };
  let unsavedDocuments: T[] = [];
  let cursor = 0;
  let latestUpdatedAt = 0;
  let listenerDocumentCount = 0;
  let isIdle = false;
  let isStopped = false;
  let unsubscribe: Unsubscribe | undefined;

  function publishChange(documents: T[], update: Partial<ReplicaStatus>): void {
    status = { ...status, ...update };
    onChange(documents, status);
  }

  function saveCheckpoint(overlapMs: number): number {
    const syncedAt = clock.getTime();
    cursor = Math.max(cursor, latestUpdatedAt - overlapMs);
    replicaStorage.save(unsavedDocuments, { cursor, syncedAt }).catch(reportError);
    unsavedDocuments = [];
    return syncedAt;
  }

  function handleChanges(changes: DocumentChanges<T>, isFromCache: boolean): void {
    publishChange(changes.documents, isFromCache ? { state: 'cached' } : { state: 'live', syncedAt: clock.getTime() });
    unsavedDocuments = unsavedDocuments.concat(changes.documents);
    latestUpdatedAt = Math.max(latestUpdatedAt, changes.latestUpdatedAt);
    listenerDocumentCount += changes.documents.length;
    isIdle = false;
    // A cached snapshot can be incomplete, so it must not advance the cursor.
    if (!isFromCache) saveCheckpoint(CURSOR_OVERLAP_MS);
  }

  function handleError(): void {
    unsubscribe?.();
    publishChange([], { state: 'failed' });
  }

  function subscribeToChanges(): void {
    unsubscribe?.();
    listenerDocumentCount = 0;
    unsubscribe = database.subscribeToChanges(
      collection,
      schoolId,
      { where, cursor },
      { onValue: handleChanges, onError: handleError },
    );
  }

  async function loadAndSubscribe(): Promise<void> {
    const stored = await replicaStorage.load();
    if (isStopped) return;
    cursor = stored?.checkpoint.cursor ?? 0;
    publishChange(stored?.documents ?? [], { state: 'cached', syncedAt: stored?.checkpoint.syncedAt ?? null });
    subscribeToChanges();
  }

  const timer = setInterval(() => {
    if (status.state === 'failed') subscribeToChanges();
    if (status.state === 'live' && isIdle) {
      status = { ...status, syncedAt: saveCheckpoint(0) };
      if (listenerDocumentCount > MAX_LISTENER_DOCUMENT_COUNT) subscribeToChanges();
    }
    isIdle = true;
  }, CURSOR_OVERLAP_MS);

  loadAndSubscribe().catch((error: unknown) => {
    reportError(error);
    cursor = 0;
    publishChange([], { state: 'failed', syncedAt: null });
  });
  return () => {
    isStopped = true;
    clearInterval(timer);
    unsubscribe?.();
  };
}
