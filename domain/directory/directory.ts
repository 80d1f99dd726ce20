import { z } from 'zod';
import { usersCollection } from '@/domain/account/user';
import { type Collection, defineCollection } from '@/domain/database/collection';
import { idSchema } from '@/domain/database/fields';
import { familiesCollection } from '@/domain/family/family';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { exitSchedulesCollection } from '@/domain/school/exit-schedule';
import { groupsCollection } from '@/domain/school/group';
import { islandsCollection } from '@/domain/school/island';
import { studentsCollection } from '@/domain/school/student';
import { boardingPassesCollection } from '@/domain/transport/boarding-pass';
import { routesCollection } from '@/domain/transport/route';

/** The collections that every gate device replicates. Each key equals the collection's name. */
const DIRECTORY_COLLECTIONS = {
  users: usersCollection,
  students: studentsCollection,
  families: familiesCollection,
  groups: groupsCollection,
  exitSchedules: exitSchedulesCollection,
  islands: islandsCollection,
  pickupRestrictions: pickupRestrictionsCollection,
  routes: routesCollection,
  boardingPasses: boardingPassesCollection,
};

export type DirectoryCollectionName = keyof typeof DIRECTORY_COLLECTIONS;

export type DirectoryDocument<Name extends DirectoryCollectionName> =
  (typeof DIRECTORY_COLLECTIONS)[Name] extends Collection<infer T> ? T : never;

/** The documents of each replicated collection, by id. */
export type Directory = { [Name in DirectoryCollectionName]: ReadonlyMap<string, DirectoryDocument<Name>> };

export const EMPTY_DIRECTORY: Directory = {
  users: new Map(),
  students: new Map(),
  families: new Map(),
  groups: new Map(),
  exitSchedules: new Map(),
  islands: new Map(),
  pickupRestrictions: new Map(),
  routes: new Map(),
  boardingPasses: new Map(),
};

export function isDirectoryCollectionName(name: string): name is DirectoryCollectionName {
  return Object.hasOwn(DIRECTORY_COLLECTIONS, name);
}

const directoryRecordSchema = z.object({
  id: z.string(),
  collectionName: z.string(),
  documentId: idSchema,
  /** A copy of the document. Null is a tombstone. */
  document: z.unknown(),
});
export type DirectoryRecord = z.infer<typeof directoryRecordSchema>;

export const directoryRecordsCollection = defineCollection('directoryRecords', directoryRecordSchema, {
  isReplicated: true,
});

/** Returns `directory` with `records` applied. The map of an unchanged collection keeps its identity. */
export function applyDirectoryRecords(directory: Directory, records: readonly DirectoryRecord[]): Directory {
  const changedMaps: Record<string, Map<string, unknown>> = {};
  for (const { collectionName, documentId, document } of records) {
    if (!isDirectoryCollectionName(collectionName)) continue;
    const documents = (changedMaps[collectionName] ??= new Map<string, unknown>(directory[collectionName]));
    if (document === null) documents.delete(documentId);
    else documents.set(documentId, DIRECTORY_COLLECTIONS[collectionName].schema.parse(document));
  }
  return { ...directory, ...changedMaps };
}

/** Looks up a nullable reference, such as `student.groupId`. */
export function findById<T>(documents: ReadonlyMap<string, T>, id: string | null | undefined): T | null {
  return id ? (documents.get(id) ?? null) : null;
}
