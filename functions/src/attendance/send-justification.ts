import {
  attendanceNoticesCollection,
  attendanceOutcomesCollection,
  createUnreviewedOutcome,
} from '@/domain/attendance/attendance-notice';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { attachMedia } from '@/functions/src/media/attach-media';
import { deleteMedia } from '@/functions/src/media/media-storage';
import { notifyAdmins } from '@/functions/src/notifications/notify';
import { createAttendanceMessage } from './messages';

/** A new file replaces the previous one and restarts the review. */
export const sendJustification: CommandHandler<'sendJustification'> = async (
  context,
  { noticeId, justificationUrl },
) => {
  const { store, school, caller, now } = context;
  const { familyId } = caller;
  const [notice, outcome] = await Promise.all([
    store.get(attendanceNoticesCollection, noticeId),
    store.get(attendanceOutcomesCollection, noticeId),
  ]);
  // One reason for both cases: notice ids are predictable, so `forbidden` would reveal another student's absence.
  if (familyId === null || notice?.familyId !== familyId) return createRefusal('notFound');
  // With attendanceStatusVisible off, this refusal would reveal the outcome.
  if (school.attendanceStatusVisible && outcome?.status === 'accepted')
    return createRefusal('justificationAlreadyAccepted');
  const file = await attachMedia(context, justificationUrl, 'justification', { type: 'family', familyId });
  if (!file) return createRefusal('fileNotFound');

  await deleteMedia(store, notice.justification?.url ?? null);
  const justification = { url: justificationUrl, mime: file.mime, sentAt: now };
  store.set(attendanceNoticesCollection, { ...notice, status: 'justified', justification });
  store.set(attendanceOutcomesCollection, createUnreviewedOutcome(notice));
  await notifyAdmins(context, createAttendanceMessage('justified', notice));
  return acceptCommand(null, { recordId: noticeId, studentIds: [notice.studentId] });
};
