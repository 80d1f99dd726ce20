import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import { findById } from '@/domain/directory/directory';
import { evaluateRelease, isRepeatedAction, type ReleaseRequest } from '@/domain/gate/evaluate-release';
import type { GateChanges } from '@/domain/gate/gate-records';
import type { GateActionOf } from '@/domain/gate/operation';
import { createReceiverRef } from '@/domain/gate/receiver';
import { updateStatus } from '@/domain/gate/student-status';
import type { Subject } from '@/domain/gate/subject';
import { acceptChanges, type ActionContext, type Evaluation, getOperationRecordId } from './action-context';
import { createScanReleaseRequests } from './release-request';
import { isForeignRelease } from './release-students';

function checkNotQueued({ records, at }: ActionContext, { student, status }: ReleaseRequest): Refusal | null {
  const entry = findById(records.carouselEntries, status.carouselEntryId);
  if (!entry) return null;
  const reason = isRepeatedAction(entry.createdAt, at) ? 'alreadyRegistered' : 'alreadyQueued';
  return createRefusal(reason, { name: student.name, at: entry.createdAt });
}

function enqueueStudent(
  context: ActionContext,
  action: GateActionOf<'enqueue'>,
  request: ReleaseRequest,
): Partial<GateChanges> {
  const { student, status, receiver, scannedAt } = request;
  const receiverRef = createReceiverRef(receiver);
  const entry: CarouselEntry = {
    id: getOperationRecordId(context.operation, student.id),
    schoolDay: context.schoolDay,
    studentId: student.id,
    familyId: student.familyId,
    studentName: student.name,
    studentPhotoUrl: student.photoUrl,
    groupId: student.groupId,
    receiverRef,
    photoUrls: [student.photoUrl, receiverRef.photoUrl].filter((url) => url !== null),
    foreign: isForeignRelease(request),
    method: action.identification.proof.method,
    islandId: action.islandId,
    status: 'queued',
    cancelReason: null,
    flag: null,
    scannedAt,
    createdAt: context.at,
    closedAt: null,
  };
  return { carouselEntries: [entry], dailyStudentStatuses: [updateStatus(status, { carouselEntryId: entry.id })] };
}

export function enqueueStudents(context: ActionContext, action: GateActionOf<'enqueue'>, subject: Subject): Evaluation {
  const reason = context.checkIdentification(subject, action.identification);
  if (reason) return createRefusal(reason);
  if (!context.records.islands.has(action.islandId)) return createRefusal('notFound');

  const requests = createScanReleaseRequests(context, action, subject);
  if (!requests || subject.type === 'student') return createRefusal('notAuthorized');

  const refusal = requests.map((request) => evaluateRelease(request) ?? checkNotQueued(context, request)).find(Boolean);
  return refusal ?? acceptChanges(requests.map((request) => enqueueStudent(context, action, request)));
}
