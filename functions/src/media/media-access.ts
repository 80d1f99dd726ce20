import {
  getAccountStatus,
  hasRole,
  isFamilyMember,
  type Role,
  ROLES,
  type User,
  usersCollection,
} from '@/domain/account/user';
import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { docResponsesCollection } from '@/domain/documents/document';
import { MAX_FAMILY_STUDENT_COUNT } from '@/domain/family/family';
import { createMediaUrl, type MediaKind } from '@/domain/media/media';
import { studentsCollection } from '@/domain/school/student';
import type { DocumentReader } from '@/functions/src/database/document-reader';
import type { MediaMetadata } from './media-metadata';

const UPLOADER_ROLES: Record<MediaKind, readonly Role[]> = {
  photo: ROLES,
  justification: ['master'],
  signature: ['master'],
  document: ['admin'],
};

export function canUploadMedia(caller: User, kind: MediaKind, now: number): boolean {
  const status = getAccountStatus(caller, now);
  return status === 'pending' ? kind === 'photo' : status === 'active' && hasRole(caller, UPLOADER_ROLES[kind]);
}

function isOwnMedia(caller: User, { audience, uploadedBy }: MediaMetadata): boolean {
  return audience.type === 'user'
    ? audience.userId === caller.id
    : audience.type === 'uploader' && uploadedBy === caller.id;
}

async function isShownOnCarousel(reader: DocumentReader, { id }: MediaMetadata): Promise<boolean> {
  const entries = await reader.query(carouselEntriesCollection, {
    where: [['photoUrls', 'array-contains', createMediaUrl(id)]],
    limit: 1,
  });
  return entries.length > 0;
}

async function isSharedWithFamily(
  reader: DocumentReader,
  caller: User,
  { id, audience }: MediaMetadata,
): Promise<boolean> {
  switch (audience.type) {
    case 'uploader':
    case 'gate':
      return false;
    case 'family':
      return isFamilyMember(caller, audience.familyId);
    case 'user':
      return isFamilyMember(caller, (await reader.get(usersCollection, audience.userId))?.familyId ?? null);
    case 'student':
      return isFamilyMember(caller, (await reader.get(studentsCollection, audience.studentId))?.familyId ?? null);
    case 'groups': {
      if (!isFamilyMember(caller, caller.familyId)) return false;
      const students = await reader.query(studentsCollection, {
        where: [['familyId', '==', caller.familyId]],
        limit: MAX_FAMILY_STUDENT_COUNT,
      });
      if (students.some(({ groupId }) => groupId !== null && audience.groupIds.includes(groupId))) return true;
      // A family keeps access to a document that it accepted, also after its students change groups.
      const responses = await reader.query(docResponsesCollection, {
        where: [
          ['familyId', '==', caller.familyId],
          ['pdfUrl', '==', createMediaUrl(id)],
        ],
        limit: 1,
      });
      return responses.length > 0;
    }
  }
}

export async function canReadMedia(
  reader: DocumentReader,
  caller: User,
  metadata: MediaMetadata,
  now: number,
): Promise<boolean> {
  const status = getAccountStatus(caller, now);
  if (status === 'pending') return isOwnMedia(caller, metadata);
  if (status !== 'active') return false;
  if (caller.role === 'admin' || isOwnMedia(caller, metadata)) return true;
  if (caller.role === 'staff') return metadata.kind === 'photo';
  if (caller.role === 'viewer') return isShownOnCarousel(reader, metadata);
  return isSharedWithFamily(reader, caller, metadata);
}
