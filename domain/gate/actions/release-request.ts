import { isFamilyMember, type User } from '@/domain/account/user';
import type { Authorization } from '@/domain/authorizations/authorization';
import { findById } from '@/domain/directory/directory';
import type { ReleaseRequest } from '@/domain/gate/evaluate-release';
import type { GateActionOf } from '@/domain/gate/operation';
import type { Receiver } from '@/domain/gate/receiver';
import { getStudentStatus } from '@/domain/gate/student-status';
import type { Subject } from '@/domain/gate/subject';
import type { Student } from '@/domain/school/student';
import { type ActionContext, getTransitionTime } from './action-context';

export function createReleaseRequest(
  context: ActionContext,
  fields: Pick<ReleaseRequest, 'student' | 'receiver' | 'acknowledgedIds' | 'scannedAt'>,
): ReleaseRequest {
  const { records, schoolDay } = context;
  const status = getStudentStatus(records.dailyStudentStatuses, fields.student, schoolDay);
  const restriction = findById(records.pickupRestrictions, fields.student.id);
  return { ...fields, status, restriction, releasedAt: getTransitionTime(context, status) };
}

function resolveUserReceiver(user: User, student: Student, authorizations: readonly Authorization[]): Receiver {
  const candidates = authorizations.filter(
    ({ holderUserId, studentIds }) => holderUserId === user.id && studentIds.includes(student.id),
  );
  const authorization = candidates.find(({ usedStudentIds }) => !usedStudentIds.includes(student.id)) ?? candidates[0];
  if (isFamilyMember(user, student.familyId) || !authorization) return { type: 'relative', user };
  return { type: 'authorization', authorization, holder: user };
}

function resolveReceiver(
  { records, schoolDay }: ActionContext,
  subject: Subject,
  student: Student,
  authorizationIds: readonly string[],
): Receiver | null {
  switch (subject.type) {
    case 'user':
      return resolveUserReceiver(
        subject.user,
        student,
        authorizationIds.flatMap((id) => records.authorizations.get(id) ?? []),
      );
    case 'authorization':
      return { type: 'authorization', authorization: subject.authorization, holder: null };
    case 'student': {
      if (subject.student.id !== student.id) return null;
      const { exitValidationId } = getStudentStatus(records.dailyStudentStatuses, student, schoolDay);
      return { type: 'alone', exitValidation: findById(records.exitValidations, exitValidationId) };
    }
    case 'visit':
      return null;
  }
}

/** Returns one request per student, or null when `subject` cannot be a receiver: a visitor, or another student. */
export function createScanReleaseRequests(
  context: ActionContext,
  action: GateActionOf<'exit' | 'enqueue'>,
  subject: Subject,
): ReleaseRequest[] | null {
  const { identification, authorizationIds, acknowledgedIds } = action;
  const requests = context.students.map((student) => {
    const receiver = resolveReceiver(context, subject, student, authorizationIds);
    return (
      receiver &&
      createReleaseRequest(context, { student, receiver, acknowledgedIds, scannedAt: identification.scannedAt })
    );
  });
  return requests.every((request) => request !== null) ? requests : null;
}
