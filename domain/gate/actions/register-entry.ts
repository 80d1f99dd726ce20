import { createRefusal, type Refusal } from '@/domain/commands/result';
import { isRepeatedAction } from '@/domain/gate/evaluate-release';
import type { GateActionOf } from '@/domain/gate/operation';
import { addTransition, getStudentStatus, isOnCampus } from '@/domain/gate/student-status';
import { checkSubject, type Subject } from '@/domain/gate/subject';
import type { Student } from '@/domain/school/student';
import {
  acceptChanges,
  type ActionContext,
  createOperationEvent,
  type Evaluation,
  getTransitionTime,
} from './action-context';
import { getAdultEventFields } from './register-adult';

function checkEntry({ records, operation, schoolDay, at }: ActionContext, student: Student): Refusal | null {
  if (student.status !== 'enrolled') return createRefusal('studentWithdrawn', { name: student.name });
  const status = getStudentStatus(records.dailyStudentStatuses, student, schoolDay);
  // Two offline gates can both accept one arrival, and neither accepted action may be lost.
  if (!isOnCampus(status) || operation.isAcceptedOffline) return null;
  const reason = isRepeatedAction(status.lastTransitionAt, at) ? 'alreadyRegistered' : 'alreadyOnCampus';
  return createRefusal(reason, { name: student.name, at: status.lastTransitionAt });
}

export function registerEntry(
  context: ActionContext,
  { identification }: GateActionOf<'entry'>,
  subject: Subject,
): Evaluation {
  const { records, students, schoolDay } = context;
  const refusal = students.map((student) => checkEntry(context, student)).find(Boolean);
  if (refusal) return refusal;

  const reason =
    context.checkIdentification(subject, identification) ?? checkSubject(subject, identification.scannedAt);
  if (reason) return createRefusal(reason);

  return acceptChanges(
    students.map((student) => {
      const status = getStudentStatus(records.dailyStudentStatuses, student, schoolDay);
      const at = getTransitionTime(context, status);
      const event = createOperationEvent(context, student.id, {
        type: 'entry',
        method: identification.proof.method,
        studentId: student.id,
        familyId: student.familyId,
        at,
        ...getAdultEventFields(subject),
      });
      return {
        accessEvents: [event],
        dailyStudentStatuses: [addTransition(status, { type: 'entry', accessEventId: event.id, at })],
      };
    }),
  );
}
