import type { z } from 'zod';

export interface StoredDocument {
  id: string;
}

/**
 * - `schoolSubcollection`: `schools/{schoolId}/{name}`.
 * - `rootWithSchoolId`: `{name}`; every read is filtered by the document's `schoolId`.
 * - `root`: `{name}`, not filtered.
 */
export type CollectionLocation = 'schoolSubcollection' | 'rootWithSchoolId' | 'root';

export interface Collection<T extends StoredDocument> {
  name: string;
  schema: z.ZodType<T>;
  location: CollectionLocation;
  /** Time after the last write at which a TTL policy may delete a document. Null keeps it. */
  retentionMs: number | null;
  /** Whether gate devices replicate it. Its documents then have an `updatedAt` cursor and must never be deleted. */
  isReplicated: boolean;
}

/** Firestore's limit on the values of one `in` filter. */
export const MAX_IN_FILTER_SIZE = 30;

export type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';
export type FilterValue = string | number | boolean | null | readonly string[];
export type QueryFilter<T> = readonly [field: keyof T & string, operator: FilterOperator, value: FilterValue];

/** A serializable query that both the app and the functions can run. */
export interface QuerySpec<T> {
  where?: readonly QueryFilter<T>[];
  orderBy?: readonly (readonly [field: keyof T & string, direction: 'asc' | 'desc'])[];
  /** One value per `orderBy` field. */
  startAfter?: readonly FilterValue[];
  limit?: number;
}

export function defineCollection<T extends StoredDocument>(
  name: string,
  schema: z.ZodType<T>,
  options: Partial<Pick<Collection<T>, 'location' | 'retentionMs' | 'isReplicated'>> = {},
): Collection<T> {
  return { name, schema, location: 'schoolSubcollection', retentionMs: null, isReplicated: false, ...options };
}

export function getCollectionPath(collection: Collection<StoredDocument>, schoolId: string | null): string {
  if (collection.location !== 'schoolSubcollection') return collection.name;
  if (schoolId === null) throw new Error(`schoolId is required for the collection "${collection.name}"`);
  return `schools/${schoolId}/${collection.name}`;
}

/** Returns the filters of `spec`, plus the `schoolId` filter that a `rootWithSchoolId` collection requires. */
export function getQueryFilters<T extends StoredDocument>(
  collection: Collection<T>,
  schoolId: string | null,
  spec: QuerySpec<T>,
): (readonly [string, FilterOperator, FilterValue])[] {
  const filters = spec.where ?? [];
  const isFilteredBySchool = collection.location === 'rootWithSchoolId' && schoolId !== null;
  return isFilteredBySchool ? [['schoolId', '==', schoolId], ...filters] : [...filters];
}
