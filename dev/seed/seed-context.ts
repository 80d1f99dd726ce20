import { type User, usersCollection } from '@/domain/account/user';
import type { Collection, StoredDocument } from '@/domain/database/collection';
import { createMediaUrl, type MediaFile, type MediaKind } from '@/domain/media/media';
import { type School, schoolsCollection } from '@/domain/school/school';
import { type Student, studentsCollection } from '@/domain/school/student';
import { getSchoolDay } from '@/domain/time/school-time';
import { reservedCodesCollection } from '@/functions/src/codes/reserved-codes';
import { type MediaAudience, mediaCollection } from '@/functions/src/media/media-metadata';
import { createMediaDocuments, mediaChunksCollection } from '@/functions/src/media/media-storage';
import { type BatchWriter, createBatchWriter } from './batch-writer';
import { buildStudent, buildUser } from './builders';
import { drawPortrait, type PortraitTraits } from './portrait';

export interface SeedContext extends BatchWriter {
  school: School;
  now: number;
  schoolDay: string;
  /** Returns the documents that the seed has set so far. */
  list<T extends StoredDocument>(collection: Collection<T>): T[];
}

export function createSeedContext(school: School, now: number): SeedContext {
  const writer = createBatchWriter(school.id);
  const documentsByCollection = new Map<string, Map<string, unknown>>();
  writer.set(schoolsCollection, school);
  return {
    school,
    now,
    schoolDay: getSchoolDay(now, school.timeZone),
    flush: writer.flush,
    set(collection, document) {
      writer.set(collection, document);
      documentsByCollection.set(
        collection.name,
        (documentsByCollection.get(collection.name) ?? new Map()).set(document.id, document),
      );
    },
    list: (collection) =>
      Array.from(documentsByCollection.get(collection.name)?.values() ?? [], (document) =>
        collection.schema.parse(document),
      ),
  };
}

/** Returns the file's URL. */
export function addMedia(
  context: SeedContext,
  name: string,
  kind: MediaKind,
  { bytes, mime }: MediaFile,
  audience: MediaAudience,
): string {
  const { school, now } = context;
  const { metadata, chunks } = createMediaDocuments(
    { id: `${school.id}-${name}`, schoolId: school.id, kind, mime, audience, uploadedBy: 'admin', createdAt: now },
    bytes,
  );
  for (const chunk of chunks) context.set(mediaChunksCollection, chunk);
  context.set(mediaCollection, metadata);
  return createMediaUrl(metadata.id);
}

export function addPortrait(
  context: SeedContext,
  name: string,
  traits: PortraitTraits,
  audience: MediaAudience,
): string {
  return addMedia(context, name, 'photo', { bytes: drawPortrait(name, traits), mime: 'image/png' }, audience);
}

/** Null `traits` gives a user with no photo. */
export function addUser(
  context: SeedContext,
  fields: Pick<User, 'id' | 'role' | 'name'> & Partial<User>,
  traits: PortraitTraits | null,
): User {
  const { id: schoolId, createdAt } = context.school;
  const photoUrl = traits && addPortrait(context, fields.id, traits, { type: 'user', userId: fields.id });
  const user = buildUser({ schoolId, photoUrl, createdAt, registeredAt: createdAt, ...fields });
  context.set(usersCollection, user);
  context.set(reservedCodesCollection, { id: user.credentialId });
  return user;
}

export function addStudent(
  context: SeedContext,
  fields: Pick<Student, 'id' | 'name'> & Partial<Student>,
  traits: PortraitTraits | null,
): Student {
  const photoUrl = traits && addPortrait(context, fields.id, traits, { type: 'student', studentId: fields.id });
  const student = buildStudent({ photoUrl, createdAt: context.school.createdAt, ...fields });
  context.set(studentsCollection, student);
  return student;
}
