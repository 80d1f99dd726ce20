import { createRefusal } from '@/domain/commands/result';
import { MAX_FAMILY_STUDENT_COUNT } from '@/domain/family/family';
import { type Student, studentsCollection } from '@/domain/school/student';
import { MINUTE_MS } from '@/domain/time/duration';
import { type AttemptLimit, loadAttemptCounter } from '@/functions/src/codes/attempt-counter';
import { computeSha256 } from '@/functions/src/codes/sha256';
import type { SchoolContext } from '@/functions/src/commands/context';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { saveStudentFamily } from '@/functions/src/school/move-student';
import { loadEnrolledStudents } from './family-records';
import { linkCodesCollection } from './link-code';

const LINK_LIMIT: AttemptLimit = { maxFailedAttemptCount: 5, windowMs: 15 * MINUTE_MS };

async function findLinkableStudent({ store, school, now }: SchoolContext, codeHash: string): Promise<Student | null> {
  const linkCode = await store.get(linkCodesCollection, codeHash);
  if (linkCode?.schoolId !== school.id || linkCode.expiresAt <= now) return null;

  const student = await store.get(studentsCollection, linkCode.studentId);
  return student?.status === 'enrolled' && student.familyId === null ? student : null;
}

export const linkStudent: CommandHandler<'linkStudent'> = async (context, { code }) => {
  const { store, caller, now } = context;
  const { familyId } = caller;
  if (familyId === null) return createRefusal('forbidden');

  const attempts = await loadAttemptCounter(store, `linkStudent:${caller.id}`, LINK_LIMIT, now);
  if (attempts.isLimitReached) return createRefusal('rateLimited');

  const student = await findLinkableStudent(context, computeSha256(code));
  if (!student) {
    attempts.recordFailure();
    return createRefusal('linkCodeInvalid');
  }
  const siblings = await loadEnrolledStudents(store, familyId);
  if (siblings.length >= MAX_FAMILY_STUDENT_COUNT) return createRefusal('linkedStudentLimitReached');

  await saveStudentFamily(context, student, familyId);
  return acceptCommand({ studentId: student.id }, { studentIds: [student.id] });
};
