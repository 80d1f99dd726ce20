import { canSetPhoto } from '@/domain/account/photo-permission';
import { usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { studentsCollection } from '@/domain/school/student';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { attachMedia } from '@/functions/src/media/attach-media';
import type { MediaAudience } from '@/functions/src/media/media-metadata';
import { deleteMedia } from '@/functions/src/media/media-storage';

export const setPhoto: CommandHandler<'setPhoto'> = async (context, { subjectType, subjectId, photoUrl }) => {
  const { store, caller, school } = context;
  const isUser = subjectType === 'user';
  const subject = await (isUser ? store.get(usersCollection, subjectId) : store.get(studentsCollection, subjectId));
  if (!subject) return createRefusal('notFound');
  if (!canSetPhoto(caller, { ...subject, photoUrl: null }, school.policy)) return createRefusal('forbidden');
  if (!canSetPhoto(caller, subject, school.policy)) return createRefusal('photoAlreadySet');

  const audience: MediaAudience = isUser
    ? { type: 'user', userId: subjectId }
    : { type: 'student', studentId: subjectId };
  if (!(await attachMedia(context, photoUrl, 'photo', audience))) return createRefusal('fileNotFound');

  await deleteMedia(store, subject.photoUrl);
  if ('role' in subject) store.set(usersCollection, { ...subject, photoUrl });
  else store.set(studentsCollection, { ...subject, photoUrl });
  return acceptCommand(null, isUser ? { userId: subjectId } : { studentIds: [subjectId] });
};
