import { isFamilyMember } from '@/domain/account/user';
import type { Authorization } from '@/domain/authorizations/authorization';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import { findById } from '@/domain/directory/directory';
import { isValidationOpen } from '@/domain/exit-validations/exit-validation';
import type { AccessMethod } from '@/domain/gate/access-event';
import { evaluateRelease, type ReleaseRequest } from '@/domain/gate/evaluate-release';
import type { GateChanges } from '@/domain/gate/gate-records';
import type { GateReason } from '@/domain/gate/reasons';
import { createReceiverRef } from '@/domain/gate/receiver';
import { addTransition, type DailyStudentStatus, updateStatus } from '@/domain/gate/student-status';
import { acceptChanges, type ActionContext, createOperationEvent, type Evaluation } from './action-context';

export function isForeignRelease({ student, receiver }: ReleaseRequest): boolean {
  return (
    receiver.type === 'authorization' ||
    (receiver.type === 'relative' && !isFamilyMember(receiver.user, student.familyId))
  );
}

/** Closes the open carousel entry and exit validation of a student who has left. */
function closeOpenRecords(
  { records, operation }: ActionContext,
  request: ReleaseRequest,
  status: DailyStudentStatus,
): Partial<GateChanges> {
  const entry = findById(records.carouselEntries, status.carouselEntryId);
  const isDelivered = operation.action.type === 'deliver' && operation.action.entryId === entry?.id;
  const validation = findById(records.exitValidations, status.exitValidationId);
  const isValidationUsed = validation?.status === 'approved' && request.receiver.type === 'alone';
  return {
    dailyStudentStatuses: [updateStatus(status, { carouselEntryId: null, exitValidationId: null })],
    carouselEntries: entry
      ? [{ ...entry, status: isDelivered ? 'delivered' : 'cancelled', closedAt: request.releasedAt }]
      : [],
    exitValidations:
      validation && isValidationOpen(validation)
        ? [{ ...validation, status: isValidationUsed ? 'used' : 'closed' }]
        : [],
  };
}

function recordRelease(
  context: ActionContext,
  request: ReleaseRequest,
  method: AccessMethod,
  refusal: Refusal | null,
): Partial<GateChanges> {
  const { student, receiver, releasedAt: at } = request;
  const { staffId, action } = context.operation;
  const receiverRef = createReceiverRef(receiver);
  const event = createOperationEvent(context, student.id, {
    type: receiver.type === 'alone' ? 'exit' : 'handover',
    method,
    at,
    studentId: student.id,
    familyId: student.familyId,
    personId: receiverRef.userId,
    authorizationId: receiverRef.authorizationId,
    routeId: receiverRef.routeId,
    label: receiverRef.userId === null && receiver.type !== 'alone' ? receiverRef.name : null,
    foreign: isForeignRelease(request),
    hasConflict: refusal !== null,
  });
  const status = addTransition(request.status, {
    type: 'release',
    accessEventId: event.id,
    at,
    receiverRef,
    isCarouselDelivery: action.type === 'deliver',
  });
  const isLatestTransition = at >= request.status.lastTransitionAt;
  return {
    ...(isLatestTransition ? closeOpenRecords(context, request, status) : { dailyStudentStatuses: [status] }),
    accessEvents: [event],
    conflicts: refusal
      ? [
          {
            id: event.id,
            studentId: student.id,
            receiverRef,
            reason: refusal.reason,
            staffId,
            at,
            status: 'open',
            resolution: null,
          },
        ]
      : [],
  };
}

function markAuthorizationsUsed(requests: readonly ReleaseRequest[]): Authorization[] {
  const updatedById = new Map<string, Authorization>();
  for (const { student, receiver } of requests) {
    if (receiver.type !== 'authorization' || receiver.authorization.kind === 'standing') continue;
    const authorization = updatedById.get(receiver.authorization.id) ?? receiver.authorization;
    updatedById.set(authorization.id, {
      ...authorization,
      usedStudentIds: [...authorization.usedStudentIds, student.id],
    });
  }
  return [...updatedById.values()];
}

/**
 * The only path that releases students. `actionReason` is the calling action's own reason to refuse, if any.
 * Online, one refusal refuses all. Accepted offline, the students have already left, so each refusal becomes a conflict.
 */
export function releaseStudents(
  context: ActionContext,
  requests: readonly ReleaseRequest[],
  method: AccessMethod,
  actionReason: GateReason | null,
): Evaluation {
  const verdicts = requests.map((request) => ({
    request,
    refusal: evaluateRelease(request) ?? (actionReason && createRefusal(actionReason, { name: request.student.name })),
  }));
  const firstRefusal = verdicts.find(({ refusal }) => refusal !== null)?.refusal;
  if (firstRefusal && !context.operation.isAcceptedOffline) return firstRefusal;

  return acceptChanges([
    ...verdicts.map(({ request, refusal }) => recordRelease(context, request, method, refusal)),
    { authorizations: markAuthorizationsUsed(requests) },
  ]);
}
