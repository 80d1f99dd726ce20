import type { Collection, QueryFilter, QuerySpec, StoredDocument } from '@/domain/database/collection';
import type { Unsubscribe } from '@/utils/emitter';

export interface Observer<T> {
  /** `isFromCache` is true while the value is not confirmed by the server. */
  onValue(value: T, isFromCache: boolean): void;
  /** Ends the subscription. */
  onError(error: unknown): void;
}

/** Whether `error` means that the security rules refused the read. */
export function isPermissionDenied(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'permission-denied';
}

export interface DocumentChanges<T> {
  documents: T[];
  /** The greatest `updatedAt` in `documents`, or 0. */
  latestUpdatedAt: number;
}

/** Read access to Firestore. Every document is parsed with its collection's schema. */
export interface Database {
  subscribeToDocument<T extends StoredDocument>(
    collection: Collection<T>,
    schoolId: string | null,
    id: string,
    observer: Observer<T | null>,
  ): Unsubscribe;
  /** An unchanged document keeps its identity between values. */
  subscribeToQuery<T extends StoredDocument>(
    collection: Collection<T>,
    schoolId: string | null,
    spec: QuerySpec<T>,
    observer: Observer<T[]>,
  ): Unsubscribe;
  /** Reports the documents of a replicated collection whose `updatedAt` is after `cursor`. */
  subscribeToChanges<T extends StoredDocument>(
    collection: Collection<T>,
    schoolId: string,
    options: { where: readonly QueryFilter<T>[]; cursor: number },
    observer: Observer<DocumentChanges<T>>,
  ): Unsubscribe;
  /** Reads once from the server. Rejects when offline. */
  fetchQuery<T extends StoredDocument>(
    collection: Collection<T>,
    schoolId: string | null,
    spec: QuerySpec<T>,
  ): Promise<T[]>;
  /** Counts on the server without reading the documents. Rejects when offline. */
  countDocuments<T extends StoredDocument>(
    collection: Collection<T>,
    schoolId: string | null,
    spec: QuerySpec<T>,
  ): Promise<number>;
  /** Closes or opens the connection. Subscriptions report cached values while it is closed, and resume after. */
  setNetworkEnabled(isEnabled: boolean): Promise<void>;
}
