import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { exitValidationsCollection } from '@/domain/exit-validations/exit-validation';
import { getDailyRecordId } from '@/domain/gate/daily-record';
import { dailyStudentStatusesCollection, updateStatus } from '@/domain/gate/student-status';
import type { Student } from '@/domain/school/student';
import type { SchoolContext } from '@/functions/src/commands/context';

/** Closes today's carousel entry and exit validation of `student`, and gives today's status to `student.familyId`. */
export async function closeOpenPickup({ store, schoolDay, now }: SchoolContext, student: Student): Promise<void> {
  const status = await store.get(dailyStudentStatusesCollection, getDailyRecordId(schoolDay, student.id));
  if (!status) return;

  const [entry, validation] = await Promise.all([
    store.get(carouselEntriesCollection, status.carouselEntryId),
    store.get(exitValidationsCollection, status.exitValidationId),
  ]);
  if (entry) store.set(carouselEntriesCollection, { ...entry, status: 'cancelled', closedAt: now });
  if (validation) store.set(exitValidationsCollection, { ...validation, status: 'closed' });
  store.set(dailyStudentStatusesCollection, {
    ...updateStatus(status, { carouselEntryId: null, exitValidationId: null }),
    familyId: student.familyId,
  });
}
