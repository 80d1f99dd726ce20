import { canSetPhoto } from '@/domain/account/photo-permission';
import { usersCollection } from '@/domain/account/user';
import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { createRefusal } from '@/domain/commands/result';
import { studentsCollection } from '@/domain/school/student';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import type { DocumentStore } from '@/functions/src/database/document-store';
import { attachMedia } from '@/functions/src/media/attach-media';
import type { MediaAudience } from '@/functions/src/media/media-metadata';
import { deleteMedia } from '@/functions/src/media/media-storage';
import { updateRestrictedAccount } from '@/functions/src/restrictions/restriction-records';

/** Deletes the file of `oldUrl`. Carousel entries copied that URL, and staff still need a photo to deliver them. */
async function replacePhotoFile(store: DocumentStore, oldUrl: string, newUrl: string): Promise<void> {
  const replaceUrl = <Url>(url: Url): Url | string => (url === oldUrl ? newUrl : url);
  const entries = await store.query(carouselEntriesCollection, { where: [['photoUrls', 'array-contains', oldUrl]] });
  for (const entry of entries) {
    store.set(carouselEntriesCollection, {
      ...entry,
      studentPhotoUrl: replaceUrl(entry.studentPhotoUrl),
      receiverRef: { ...entry.receiverRef, photoUrl: replaceUrl(entry.receiverRef.photoUrl) },
      photoUrls: entry.photoUrls.map(replaceUrl),
    });
  }
  await deleteMedia(store, oldUrl);
}

export const setPhoto: CommandHandler<'setPhoto'> = async (context, { subjectType, subjectId, photoUrl }) => {
  const { store, caller, school } = context;
  const isUser = subjectType === 'user';
  const subject = await (isUser ? store.get(usersCollection, subjectId) : store.get(studentsCollection, subjectId));
  if (!subject) return createRefusal('notFound');
  if (!canSetPhoto(caller, subject, school.policy)) {
    const canSetFirstPhoto = canSetPhoto(caller, { ...subject, photoUrl: null }, school.policy);
    return createRefusal(canSetFirstPhoto ? 'photoAlreadySet' : 'forbidden');
  }

  const audience: MediaAudience = isUser
    ? { type: 'user', userId: subjectId }
    : { type: 'student', studentId: subjectId };
  if (!(await attachMedia(context, photoUrl, 'photo', audience))) return createRefusal('fileNotFound');
  if (subject.photoUrl !== null) await replacePhotoFile(store, subject.photoUrl, photoUrl);

  if (!('role' in subject)) {
    store.set(studentsCollection, { ...subject, photoUrl });
    return acceptCommand(null, { studentIds: [subjectId] });
  }
  await updateRestrictedAccount(store, subject, { photoUrl });
  // A pending relative entered the rest of their profile when they joined.
  const isProfileComplete = subject.isProfileComplete || subject.status === 'pending';
  store.set(usersCollection, { ...subject, photoUrl, isProfileComplete });
  return acceptCommand(null, { userId: subjectId });
};
