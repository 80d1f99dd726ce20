import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { exitValidationsCollection, isValidationOpen } from '@/domain/exit-validations/exit-validation';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import type { ReceiverRef } from '@/domain/gate/receiver';
import { type DailyStudentStatus, dailyStudentStatusesCollection, updateStatus } from '@/domain/gate/student-status';
import type { SchoolContext } from '@/functions/src/commands/context';

/** Returns today's status, or null for a student with no gate record today. */
export function loadDailyStatus(
  { store, schoolDay }: SchoolContext,
  studentId: string,
): Promise<DailyStudentStatus | null> {
  return store.get(dailyStudentStatusesCollection, getDailyRecordId(schoolDay, studentId));
}

/** Cancels the student's queued carousel entry, if `matchesReceiver` accepts its receiver. */
export async function cancelCarouselEntry(
  context: SchoolContext,
  studentId: string,
  matchesReceiver: (receiverRef: ReceiverRef) => boolean = () => true,
): Promise<void> {
  const { store, now } = context;
  const status = await loadDailyStatus(context, studentId);
  const entry = await store.get(carouselEntriesCollection, status?.carouselEntryId ?? null);
  if (!status || !entry || !matchesReceiver(entry.receiverRef)) return;

  store.set(carouselEntriesCollection, { ...entry, status: 'cancelled', closedAt: now });
  store.set(dailyStudentStatusesCollection, updateStatus(status, { carouselEntryId: null }));
}

/** Ends the student's current exit validation, so that their next lone exit opens a new one. */
export async function closeExitValidation(context: SchoolContext, studentId: string): Promise<void> {
  const { store } = context;
  const status = await loadDailyStatus(context, studentId);
  const validation = await store.get(exitValidationsCollection, status?.exitValidationId ?? null);
  if (!status || !validation) return;

  if (isValidationOpen(validation)) store.set(exitValidationsCollection, { ...validation, status: 'closed' });
  store.set(dailyStudentStatusesCollection, updateStatus(status, { exitValidationId: null }));
}
