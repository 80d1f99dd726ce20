import { createRefusal } from '@/domain/commands/result';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { dailyStudentStatusesCollection, isOnCampus } from '@/domain/gate/student-status';
import { studentsCollection } from '@/domain/school/student';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { withdrawStudentRecord } from './withdraw-student-record';

export const withdrawStudent: CommandHandler<'withdrawStudent'> = async (context, { studentId }) => {
  const [student, status] = await Promise.all([
    context.store.get(studentsCollection, studentId),
    context.store.get(dailyStudentStatusesCollection, getDailyRecordId(context.schoolDay, studentId)),
  ]);
  if (!student) return createRefusal('notFound');
  // The gate releases no withdrawn student, so one who is on campus could not be collected.
  if (status && isOnCampus(status)) return createRefusal('studentStillOnCampus', { name: student.name });

  await withdrawStudentRecord(context, student);
  return acceptCommand(null, { studentIds: [studentId] });
};
