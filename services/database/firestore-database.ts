import {
  collection as getCollectionReference,
  disableNetwork,
  doc,
  enableNetwork,
  type Firestore,
  getCountFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  type Query,
  query,
  type QuerySnapshot,
  type SnapshotMetadata,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';
import {
  type Collection,
  getCollectionPath,
  getQueryFilters,
  type QuerySpec,
  type StoredDocument,
} from '@/domain/database/collection';
import type { Database, DocumentChanges, Observer } from './database';

const LISTEN_OPTIONS = { includeMetadataChanges: true };

/** Reports a document that fails its schema as an error, so that a failed load never looks empty. */
function createSnapshotObserver<Snapshot extends { metadata: SnapshotMetadata }, T>(
  observer: Observer<T>,
  parseSnapshot: (snapshot: Snapshot) => T,
): { next(snapshot: Snapshot): void; error(error: unknown): void } {
  return {
    next(snapshot) {
      try {
        observer.onValue(parseSnapshot(snapshot), snapshot.metadata.fromCache);
      } catch (error) {
        observer.onError(error);
      }
    },
    error: (error) => observer.onError(error),
  };
}

function parseChanges<T extends StoredDocument>(
  collection: Collection<T>,
  snapshot: QuerySnapshot,
): DocumentChanges<T> {
  const changedData = snapshot
    .docChanges()
    .filter((change) => change.type !== 'removed')
    .map((change) => change.doc.data());
  return {
    documents: changedData.map((data) => collection.schema.parse(data)),
    latestUpdatedAt: changedData.reduce((latest: number, data) => Math.max(latest, data.updatedAt.toMillis()), 0),
  };
}

export function createFirestoreDatabase(firestore: Firestore): Database {
  function buildQuery<T extends StoredDocument>(
    collection: Collection<T>,
    schoolId: string | null,
    spec: QuerySpec<T>,
  ): Query {
    return query(
      getCollectionReference(firestore, getCollectionPath(collection, schoolId)),
      ...getQueryFilters(collection, schoolId, spec).map((filter) => where(...filter)),
      ...(spec.orderBy ?? []).map(([field, direction]) => orderBy(field, direction)),
      ...(spec.startAfter ? [startAfter(...spec.startAfter)] : []),
      ...(spec.limit === undefined ? [] : [limit(spec.limit)]),
    );
  }

  return {
    subscribeToDocument: (collection, schoolId, id, observer) =>
      onSnapshot(
        doc(firestore, getCollectionPath(collection, schoolId), id),
        LISTEN_OPTIONS,
        createSnapshotObserver(observer, (snapshot) =>
          snapshot.exists() ? collection.schema.parse(snapshot.data()) : null,
        ),
      ),

    subscribeToQuery<T extends StoredDocument>(
      collection: Collection<T>,
      schoolId: string | null,
      spec: QuerySpec<T>,
      observer: Observer<T[]>,
    ) {
      const parsedById = new Map<string, T>();
      const parseDocuments = (snapshot: QuerySnapshot): T[] => {
        for (const change of snapshot.docChanges()) parsedById.delete(change.doc.id);
        return snapshot.docs.map((document) => {
          const parsed = parsedById.get(document.id) ?? collection.schema.parse(document.data());
          parsedById.set(document.id, parsed);
          return parsed;
        });
      };
      return onSnapshot(
        buildQuery(collection, schoolId, spec),
        LISTEN_OPTIONS,
        createSnapshotObserver(observer, parseDocuments),
      );
    },

    subscribeToChanges: (collection, schoolId, options, observer) =>
      onSnapshot(
        query(
          buildQuery(collection, schoolId, { where: options.where }),
          where('updatedAt', '>', Timestamp.fromMillis(options.cursor)),
        ),
        LISTEN_OPTIONS,
        createSnapshotObserver(observer, (snapshot: QuerySnapshot) => parseChanges(collection, snapshot)),
      ),

    async fetchQuery(collection, schoolId, spec) {
      const snapshot = await getDocsFromServer(buildQuery(collection, schoolId, spec));
      return snapshot.docs.map((document) => collection.schema.parse(document.data()));
    },

    countDocuments: async (collection, schoolId, spec) =>
      (await getCountFromServer(buildQuery(collection, schoolId, spec))).data().count,

    setNetworkEnabled: (isEnabled) => (isEnabled ? enableNetwork(firestore) : disableNetwork(firestore)),
  };
}
