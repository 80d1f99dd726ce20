import {
  attendanceNoticesCollection,
  attendanceOutcomesCollection,
  canDeleteNotice,
} from '@/domain/attendance/attendance-notice';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { deleteMedia } from '@/functions/src/media/media-storage';
import { notifyFamily } from '@/functions/src/notifications/notify';
import { createAttendanceMessage } from './messages';

export const deleteAttendanceNotice: CommandHandler<'deleteAttendanceNotice'> = async (context, { noticeId }) => {
  const { store, caller } = context;
  const notice = await store.get(attendanceNoticesCollection, noticeId);
  if (!notice) return createRefusal('notFound');
  if (!canDeleteNotice(caller, notice)) return createRefusal('forbidden');

  await deleteMedia(store, notice.justification?.url ?? null);
  store.delete(attendanceOutcomesCollection, noticeId);
  store.delete(attendanceNoticesCollection, noticeId);
  await notifyFamily(context, notice.familyId, createAttendanceMessage('deleted', notice));
  return acceptCommand(null, { recordId: noticeId, studentIds: [notice.studentId] });
};
