import { createRefusal } from '@/domain/commands/result';
import type { AccessEvent } from '@/domain/gate/access-event';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { isRepeatedAction } from '@/domain/gate/evaluate-release';
import type { GateActionOf } from '@/domain/gate/operation';
import { checkSubject, getSubjectProfile, type Subject } from '@/domain/gate/subject';
import { acceptChanges, type ActionContext, createOperationEvent, type Evaluation } from './action-context';

export function getAdultEventFields(subject: Subject): Partial<AccessEvent> {
  switch (subject.type) {
    case 'user':
      return { personId: subject.user.id };
    case 'authorization':
      return { authorizationId: subject.authorization.id, label: subject.authorization.personName, foreign: true };
    case 'visit':
      return { visitId: subject.visit.id, label: subject.visit.name };
    case 'student':
      return {};
  }
}

/** Registers the entry or exit of an adult with no students. */
export function registerAdult(
  context: ActionContext,
  { type, identification }: GateActionOf<'entry' | 'exit'>,
  subject: Subject,
): Evaluation {
  if (subject.type === 'student') return createRefusal('invalidInput');
  const { records, operation, schoolDay, at } = context;
  const isOnCampus = type === 'entry';

  // A person whose access ended while on campus can still leave, and staff can register that from a list.
  const isExitFromList = !isOnCampus && identification.proof.method === 'photo';
  const reason =
    (isExitFromList ? null : context.checkIdentification(subject, identification)) ??
    (isOnCampus ? checkSubject(subject, identification.scannedAt) : null);
  if (reason) return createRefusal(reason);

  const { id: subjectId, name } = getSubjectProfile(subject);
  const id = getDailyRecordId(schoolDay, subjectId);
  const presence = records.campusPresences.get(id);
  if (presence?.isOnCampus === isOnCampus && isRepeatedAction(presence.at, at) && !operation.isAcceptedOffline) {
    return createRefusal('alreadyRegistered', { name, at: presence.at });
  }

  const event = createOperationEvent(context, subjectId, {
    type,
    method: identification.proof.method,
    ...getAdultEventFields(subject),
  });
  const isSuperseded = operation.isAcceptedOffline && presence !== undefined && presence.at > at;
  const campusPresences = isSuperseded
    ? []
    : [{ id, schoolDay, subjectType: subject.type, subjectId, label: event.label, isOnCampus, at }];
  return acceptChanges([{ accessEvents: [event], campusPresences }]);
}
