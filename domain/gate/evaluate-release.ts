import { isActiveUser, isFamilyMember } from '@/domain/account/user';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import {
  getPeopleToAcknowledge,
  isUserRestricted,
  type PickupRestriction,
} from '@/domain/restrictions/pickup-restriction';
import type { Student } from '@/domain/school/student';
import { MINUTE_MS } from '@/domain/time/duration';
import type { GateReason } from './reasons';
import { createReceiverRef, type Receiver } from './receiver';
import { type DailyStudentStatus, findAdjacentRelease } from './student-status';
import { checkAuthorization } from './subject';

const REPEAT_WINDOW_MS = 2 * MINUTE_MS;

export interface ReleaseRequest {
  student: Student;
  status: DailyStudentStatus;
  receiver: Receiver;
  restriction: PickupRestriction | null;
  acknowledgedIds: readonly string[];
  /** Expiry is judged at this time. Revocations and restrictions use the current records. */
  scannedAt: number;
  releasedAt: number;
}

export function isRepeatedAction(previousAt: number, currentAt: number): boolean {
  return Math.abs(currentAt - previousAt) < REPEAT_WINDOW_MS;
}

export function checkNotReleased(student: Student, status: DailyStudentStatus, releasedAt: number): Refusal | null {
  const release = findAdjacentRelease(status, releasedAt);
  if (!release) return null;
  const { at, receiverRef } = release;
  const reason = isRepeatedAction(at, releasedAt) ? 'alreadyRegistered' : 'alreadyReleased';
  return createRefusal(reason, {
    name: student.name,
    at,
    receiverType: receiverRef.type,
    receiverName: receiverRef.name,
  });
}

function checkReceiver({ student, receiver, scannedAt }: ReleaseRequest): GateReason | null {
  switch (receiver.type) {
    case 'relative':
      if (!isActiveUser(receiver.user, scannedAt)) return 'accountInactive';
      return isFamilyMember(receiver.user, student.familyId) ? null : 'notAuthorized';
    case 'authorization': {
      const { authorization, holder } = receiver;
      if (authorization.familyId !== student.familyId || !authorization.studentIds.includes(student.id))
        return 'notAuthorized';
      if (authorization.holderUserId !== null && !(holder && isActiveUser(holder, scannedAt))) return 'accountInactive';
      if (authorization.usedStudentIds.includes(student.id)) return 'authorizationUsed';
      return checkAuthorization(authorization, scannedAt);
    }
    case 'alone': {
      // The answer of a previous family's master does not apply.
      const answer = receiver.exitValidation?.familyId === student.familyId ? receiver.exitValidation.status : null;
      if (student.mayLeaveAlone || answer === 'approved') return null;
      return answer === 'denied' ? 'validationDenied' : 'validationRequired';
    }
    case 'route':
      if (receiver.boardingPass?.routeId !== receiver.routeId) return 'wrongRoute';
      return scannedAt < receiver.boardingPass.validTo ? null : 'tokenExpired';
  }
}

/** The release rule. Returns the refusal, or null when `student` may be released to `receiver`. */
export function evaluateRelease(request: ReleaseRequest): Refusal | null {
  const { student, status, receiver, restriction, acknowledgedIds, releasedAt } = request;
  const details = { name: student.name };

  const { userId } = createReceiverRef(receiver);
  if (userId !== null && isUserRestricted(restriction, userId)) return createRefusal('receiverRestricted', details);
  if (student.status !== 'enrolled') return createRefusal('studentWithdrawn', details);

  const repeatRefusal = checkNotReleased(student, status, releasedAt);
  if (repeatRefusal) return repeatRefusal;

  const receiverReason = checkReceiver(request);
  if (receiverReason) return createRefusal(receiverReason, details);

  const people = getPeopleToAcknowledge(restriction, {
    isForeignReceiver: receiver.type === 'authorization',
    user: receiver.type === 'relative' ? receiver.user : null,
  });
  const isAcknowledged = people.every(({ id }) => acknowledgedIds.includes(id));
  return isAcknowledged ? null : createRefusal('acknowledgementRequired', details);
}
