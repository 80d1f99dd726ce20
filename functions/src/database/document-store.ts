import { type DocumentData, FieldValue, type Firestore } from 'firebase-admin/firestore';
import { type Collection, getCollectionPath, type StoredDocument } from '@/domain/database/collection';
import { directoryRecordsCollection, isDirectoryCollectionName } from '@/domain/directory/directory';
import { createDocumentReader, createReadSource, type DocumentReader, type ReadSource } from './document-reader';

/**
 * The reads and writes of one transaction. Writes are buffered until the commit, so reads may follow them.
 * `get` and `getMany` see buffered writes; `query` does not.
 */
export interface DocumentStore extends DocumentReader {
  set<T extends StoredDocument>(collection: Collection<T>, document: NoInfer<T>): void;
  delete(collection: Collection<StoredDocument>, id: string): void;
  /** Deletes a document in a commit of its own, after this transaction has committed. */
  deleteAfterCommit(collection: Collection<StoredDocument>, id: string): void;
  /** Schedules a step that cannot roll back, such as a push or a Firebase Auth call. */
  runAfterCommit(task: () => Promise<unknown>): void;
  /** Returns a store for the same transaction that is limited to `schoolId`. */
  scopeToSchool(schoolId: string): DocumentStore;
}

interface TransactionState {
  firestore: Firestore;
  source: ReadSource;
  /** By document path. Null deletes. */
  writes: Map<string, DocumentData | null>;
  afterCommitTasks: (() => Promise<unknown>)[];
}

function createDocumentStore(state: TransactionState, schoolId: string | null): DocumentStore {
  const { firestore, source, writes, afterCommitTasks } = state;

  function bufferWrite(
    collection: Collection<StoredDocument>,
    documentId: string,
    document: StoredDocument | null,
  ): void {
    if (document === null && collection.isReplicated) {
      throw new Error(`Cannot delete "${documentId}": gates would not receive a deletion from "${collection.name}"`);
    }
    const ttlField = collection.retentionMs === null ? {} : { deleteAt: new Date(Date.now() + collection.retentionMs) };
    const cursorField = collection.isReplicated ? { updatedAt: FieldValue.serverTimestamp() } : {};
    writes.set(
      `${getCollectionPath(collection, schoolId)}/${documentId}`,
      document && { ...document, ...ttlField, ...cursorField },
    );

    // Replicating here means that no command can change a person without the gates receiving the change.
    if (isDirectoryCollectionName(collection.name)) {
      const id = `${collection.name}_${documentId}`;
      const record = { id, collectionName: collection.name, documentId, document };
      bufferWrite(directoryRecordsCollection, id, record);
    }
  }

  const loadDocument = async (path: string): Promise<DocumentData | null> =>
    writes.has(path) ? (writes.get(path) ?? null) : source.loadDocument(path);

  return {
    ...createDocumentReader({ ...source, loadDocument }, schoolId),
    set: (collection, document) => bufferWrite(collection, document.id, collection.schema.parse(document)),
    delete: (collection, id) => bufferWrite(collection, id, null),
    deleteAfterCommit(collection, id) {
      afterCommitTasks.push(() => runTransaction(firestore, schoolId, async (store) => store.delete(collection, id)));
    },
    runAfterCommit: (task) => void afterCommitTasks.push(task),
    scopeToSchool: (scopedSchoolId) => createDocumentStore(state, scopedSchoolId),
  };
}

/** Runs `callback` in a transaction. Firestore repeats it on contention, so its only side effects go through `store`. */
export async function runTransaction<T>(
  firestore: Firestore,
  schoolId: string | null,
  callback: (store: DocumentStore) => Promise<T>,
): Promise<T> {
  const { result, afterCommitTasks } = await firestore.runTransaction(async (transaction) => {
    const state: TransactionState = {
      firestore,
      source: createReadSource(firestore, transaction),
      writes: new Map(),
      afterCommitTasks: [],
    };
    const callbackResult = await callback(createDocumentStore(state, schoolId));
    for (const [path, data] of state.writes) {
      if (data === null) transaction.delete(firestore.doc(path));
      else transaction.set(firestore.doc(path), data);
    }
    return { result: callbackResult, afterCommitTasks: state.afterCommitTasks };
  });
  await Promise.all(afterCommitTasks.map((task) => task()));
  return result;
}
