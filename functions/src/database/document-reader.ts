import DataLoader from 'dataloader';
import type { DocumentData, Firestore, Query, Transaction } from 'firebase-admin/firestore';
import {
  type Collection,
  getCollectionPath,
  getQueryFilters,
  type QuerySpec,
  type StoredDocument,
} from '@/domain/database/collection';

/** Typed reads, limited to one school: a document of another school reads as missing. */
export interface DocumentReader {
  get<T extends StoredDocument>(collection: Collection<T>, id: string | null): Promise<T | null>;
  /** Omits missing documents. */
  getMany<T extends StoredDocument>(collection: Collection<T>, ids: readonly (string | null)[]): Promise<T[]>;
  query<T extends StoredDocument>(collection: Collection<T>, spec: QuerySpec<T>): Promise<T[]>;
}

export interface ReadSource {
  firestore: Firestore;
  loadDocument(path: string): Promise<DocumentData | null>;
  runQuery(query: Query): Promise<DocumentData[]>;
}

/** Caches each document, and combines the reads that start in one tick into one request. */
export function createReadSource(firestore: Firestore, transaction?: Transaction): ReadSource {
  const loader = new DataLoader<string, DocumentData | null>(async (paths) => {
    const snapshots = await (transaction ?? firestore).getAll(...paths.map((path) => firestore.doc(path)));
    return snapshots.map((snapshot) => snapshot.data() ?? null);
  });
  return {
    firestore,
    loadDocument: (path) => loader.load(path),
    runQuery: async (query) =>
      (await (transaction ? transaction.get(query) : query.get())).docs.map((snapshot) => snapshot.data()),
  };
}

function buildQuery<T extends StoredDocument>(
  firestore: Firestore,
  collection: Collection<T>,
  schoolId: string | null,
  spec: QuerySpec<T>,
): Query {
  let query: Query = firestore.collection(getCollectionPath(collection, schoolId));
  for (const [field, operator, value] of getQueryFilters(collection, schoolId, spec))
    query = query.where(field, operator, value);
  for (const [field, direction] of spec.orderBy ?? []) query = query.orderBy(field, direction);
  if (spec.startAfter) query = query.startAfter(...spec.startAfter);
  return spec.limit === undefined ? query : query.limit(spec.limit);
}

/** With a null `schoolId`, only root collections can be read, and they are not filtered. */
export function createDocumentReader(source: ReadSource, schoolId: string | null): DocumentReader {
  async function getDocument<T extends StoredDocument>(
    collection: Collection<T>,
    id: string | null,
  ): Promise<T | null> {
    const data = id === null ? null : await source.loadDocument(`${getCollectionPath(collection, schoolId)}/${id}`);
    const isOtherSchool =
      collection.location === 'rootWithSchoolId' && schoolId !== null && data?.schoolId !== schoolId;
    return data === null || isOtherSchool ? null : collection.schema.parse(data);
  }

  return {
    get: getDocument,
    async getMany(collection, ids) {
      const documents = await Promise.all([...new Set(ids)].map((id) => getDocument(collection, id)));
      return documents.filter((document) => document !== null);
    },
    async query(collection, spec) {
      const documents = await source.runQuery(buildQuery(source.firestore, collection, schoolId, spec));
      return documents.map((data) => collection.schema.parse(data));
    },
  };
}

/** Opens a reader that takes no locks. */
export function openReader(firestore: Firestore, schoolId: string | null): DocumentReader {
  return createDocumentReader(createReadSource(firestore), schoolId);
}
