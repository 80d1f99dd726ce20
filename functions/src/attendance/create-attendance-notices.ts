import { type AttendanceNotice, attendanceNoticesCollection, getNoticeId } from '@/domain/attendance/attendance-notice';
import { createRefusal } from '@/domain/commands/result';
import { studentsCollection } from '@/domain/school/student';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { notifyFamily } from '@/functions/src/notifications/notify';
import { createAttendanceMessage } from './messages';

export const createAttendanceNotices: CommandHandler<'createAttendanceNotices'> = async (
  context,
  { studentIds, kind, date, note },
) => {
  const { store, caller, now, schoolDay } = context;
  if (date > schoolDay) return createRefusal('noticeDateInFuture');
  const students = (await store.getMany(studentsCollection, studentIds)).filter(({ status }) => status === 'enrolled');
  if (students.length !== new Set(studentIds).size) return createRefusal('notFound');

  const notices = students.map(({ id: studentId, name: studentName, familyId }): AttendanceNotice => ({
    id: getNoticeId({ date, studentId, kind }),
    studentId,
    studentName,
    familyId,
    date,
    kind,
    note,
    status: 'pending',
    justification: null,
    createdBy: caller.id,
    createdAt: now,
  }));
  const existingNotices = await store.getMany(
    attendanceNoticesCollection,
    notices.map(({ id }) => id),
  );
  const existingIds = new Set(existingNotices.map(({ id }) => id));
  const newNotices = notices.filter(({ id }) => !existingIds.has(id));
  if (newNotices.length === 0) return createRefusal('noticeAlreadyExists');

  for (const notice of newNotices) store.set(attendanceNoticesCollection, notice);
  await Promise.all(
    newNotices.map((notice) =>
      notifyFamily(context, notice.familyId, createAttendanceMessage('created', notice, note)),
    ),
  );
  return acceptCommand(
    { noticeCount: newNotices.length },
    { studentIds: newNotices.map(({ studentId }) => studentId) },
  );
};
