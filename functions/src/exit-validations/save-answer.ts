import { usersCollection } from '@/domain/account/user';
import { createRefusal, type Result } from '@/domain/commands/result';
import {
  type ExitAnswer,
  type ExitValidation,
  exitValidationsCollection,
  getValidationStatus,
} from '@/domain/exit-validations/exit-validation';
import type { ExitValidationReason } from '@/domain/exit-validations/reasons';
import { type Student, studentsCollection } from '@/domain/school/student';
import type { CommandContext } from '@/functions/src/commands/context';
import { notifyUser } from '@/functions/src/notifications/notify';
import { ANSWER_MESSAGES } from './messages';

/** An unused approval can still be withdrawn. A denial is final: staff must ask again. */
function checkAnswer(validation: ExitValidation, answer: ExitAnswer, schoolDay: string): ExitValidationReason | null {
  switch (getValidationStatus(validation, schoolDay)) {
    case 'pending':
      return null;
    case 'approved':
      return answer === 'denied' ? null : 'validationAnswered';
    case 'denied':
      return 'validationAnswered';
    case 'used':
    case 'closed':
    case 'expired':
      return 'validationEnded';
  }
}

/** Stores the caller's answer and notifies the staff member who asked. The output is the student. */
export async function saveAnswer(
  context: CommandContext,
  validation: ExitValidation,
  { answer, adminReason }: { answer: ExitAnswer; adminReason: string | null },
): Promise<Result<Student>> {
  const { store, caller, schoolDay, now } = context;
  const [student, requester] = await Promise.all([
    store.get(studentsCollection, validation.studentId),
    store.get(usersCollection, validation.requestedBy),
  ]);
  if (student?.status !== 'enrolled' || student.familyId !== validation.familyId)
    return createRefusal('validationEnded');
  const reason = checkAnswer(validation, answer, schoolDay);
  if (reason) return createRefusal(reason);

  store.set(exitValidationsCollection, {
    ...validation,
    status: answer,
    answeredBy: caller.id,
    answeredAt: now,
    adminReason,
  });
  if (requester && requester.id !== caller.id) {
    notifyUser(context, requester, {
      subject: { type: 'exitValidation', id: validation.id },
      text: ANSWER_MESSAGES[answer](student.name),
    });
  }
  return { isAccepted: true, output: student };
}
