import { createRefusal } from '@/domain/commands/result';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import type { GateActionOf } from '@/domain/gate/operation';
import { updateStatus } from '@/domain/gate/student-status';
import { acceptChanges, type ActionContext, type Evaluation } from './action-context';

export function cancelQueuedEntry(
  { records, schoolDay, at }: ActionContext,
  { studentId, entryId, reason }: GateActionOf<'cancelQueued'>,
): Evaluation {
  const entry = records.carouselEntries.get(entryId);
  const status = records.dailyStudentStatuses.get(getDailyRecordId(schoolDay, studentId));
  if (entry?.status === 'delivered') return createRefusal('entryDelivered');
  if (!entry || status?.carouselEntryId !== entry.id) return createRefusal('entryNotQueued');

  return acceptChanges([
    {
      carouselEntries: [{ ...entry, status: 'cancelled', cancelReason: reason, closedAt: at }],
      dailyStudentStatuses: [updateStatus(status, { carouselEntryId: null })],
    },
  ]);
}
