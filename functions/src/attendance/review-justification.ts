import { attendanceNoticesCollection, attendanceOutcomesCollection } from '@/domain/attendance/attendance-notice';
import { createRefusal } from '@/domain/commands/result';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { notifyFamily } from '@/functions/src/notifications/notify';
import { createAttendanceMessage } from './messages';

/** Also corrects an earlier decision. */
export const reviewJustification: CommandHandler<'reviewJustification'> = async (
  context,
  { noticeId, justificationUrl, decision },
) => {
  const { store, school, now } = context;
  const [notice, outcome] = await Promise.all([
    store.get(attendanceNoticesCollection, noticeId),
    store.get(attendanceOutcomesCollection, noticeId),
  ]);
  if (!notice || !outcome) return createRefusal('notFound');
  if (notice.justification?.url !== justificationUrl) return createRefusal('justificationReplaced');

  const rejectionReason = decision.status === 'rejected' ? decision.reason : null;
  store.set(attendanceOutcomesCollection, { ...outcome, status: decision.status, rejectionReason, reviewedAt: now });
  if (school.attendanceStatusVisible && decision.status !== outcome.status)
    await notifyFamily(context, notice.familyId, createAttendanceMessage(decision.status, notice, rejectionReason));

  const target = { recordId: noticeId, studentIds: [notice.studentId] };
  return acceptCommand(null, rejectionReason === null ? target : { ...target, label: rejectionReason });
};
