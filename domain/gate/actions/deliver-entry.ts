import type { CarouselEntry } from '@/domain/carousel/carousel-entry';
import { createRefusal } from '@/domain/commands/result';
import { findById } from '@/domain/directory/directory';
import type { GateRecords } from '@/domain/gate/gate-records';
import type { GateActionOf } from '@/domain/gate/operation';
import type { GateReason } from '@/domain/gate/reasons';
import type { Receiver, ReceiverRef } from '@/domain/gate/receiver';
import type { ActionContext, Evaluation } from './action-context';
import { createReleaseRequest } from './release-request';
import { releaseStudents } from './release-students';

/** Reads the receiver's current records, so that a revocation after queueing takes effect. */
function findCurrentReceiver(records: GateRecords, receiverRef: ReceiverRef): Receiver | null {
  const user = findById(records.users, receiverRef.userId);
  if (receiverRef.type === 'relative') return user && { type: 'relative', user };
  const authorization = findById(records.authorizations, receiverRef.authorizationId);
  return authorization && { type: 'authorization', authorization, holder: user };
}

function checkEntry(entry: CarouselEntry, schoolDay: string, acknowledgedIds: readonly string[]): GateReason | null {
  if (entry.status !== 'queued' || entry.schoolDay !== schoolDay) return 'entryNotQueued';
  return entry.flag && !acknowledgedIds.includes(entry.flag.id) ? 'acknowledgementRequired' : null;
}

export function deliverEntry(
  context: ActionContext,
  { entryId, acknowledgedIds }: GateActionOf<'deliver'>,
): Evaluation {
  const { records, students, schoolDay } = context;
  const entry = findById(records.carouselEntries, entryId);
  const student = students.find(({ id }) => id === entry?.studentId);
  const receiver = entry && findCurrentReceiver(records, entry.receiverRef);
  if (!entry || !student || !receiver) return createRefusal('entryNotQueued');

  const request = createReleaseRequest(context, { student, receiver, acknowledgedIds, scannedAt: entry.scannedAt });
  return releaseStudents(context, [request], entry.method, checkEntry(entry, schoolDay, acknowledgedIds));
}
