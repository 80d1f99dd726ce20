import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { conflictsCollection } from '@/domain/gate/conflict';
import { DAILY_RECORD_OPTIONS, getDailyRecordId } from '@/domain/gate/daily-record';
import type { ReceiverRef } from '@/domain/gate/receiver';
import { type DailyStudentStatus, dailyStudentStatusesCollection } from '@/domain/gate/student-status';
import { DAY_MS } from '@/domain/time/duration';
import type { SchoolContext } from '@/functions/src/commands/context';
import { openReader } from '@/functions/src/database/document-reader';
import { loadMatchingDocuments } from './matching-documents';

/** A TTL policy deletes a document some time after its retention ends. */
const MAX_STATUS_AGE_MS = DAILY_RECORD_OPTIONS.retentionMs + 7 * DAY_MS;

function anonymizeReceiver(receiverRef: ReceiverRef): ReceiverRef {
  return { ...receiverRef, name: '', photoUrl: null, relationship: null };
}

/** A status has its receivers inside an array, which no query can filter, so the access log supplies the ids. */
async function loadReleaseStatuses(
  { services, store, school, now }: SchoolContext,
  userId: string,
): Promise<DailyStudentStatus[]> {
  const events = await openReader(services.firestore, school.id).query(accessEventsCollection, {
    where: [
      ['personId', '==', userId],
      ['at', '>', now - MAX_STATUS_AGE_MS],
    ],
  });
  const statusIds = events.map(({ schoolDay, studentId }) => studentId && getDailyRecordId(schoolDay, studentId));
  return store.getMany(dailyStudentStatusesCollection, statusIds);
}

/** Removes the name and photo of `userId` from the pickup records that copied them. */
export async function anonymizeCopies(context: SchoolContext, userId: string): Promise<void> {
  const { store } = context;
  const [entries, conflicts, authorizations, statuses] = await Promise.all([
    loadMatchingDocuments(context, carouselEntriesCollection, { 'receiverRef.userId': userId }),
    loadMatchingDocuments(context, conflictsCollection, { 'receiverRef.userId': userId }),
    loadMatchingDocuments(context, authorizationsCollection, { holderUserId: userId }),
    loadReleaseStatuses(context, userId),
  ]);

  for (const entry of entries) {
    const photoUrls = entry.photoUrls.filter((url) => url !== entry.receiverRef.photoUrl);
    store.set(carouselEntriesCollection, { ...entry, receiverRef: anonymizeReceiver(entry.receiverRef), photoUrls });
  }
  for (const conflict of conflicts)
    store.set(conflictsCollection, { ...conflict, receiverRef: anonymizeReceiver(conflict.receiverRef) });
  for (const authorization of authorizations)
    store.set(authorizationsCollection, { ...authorization, personName: '', personPhotoUrl: null });
  for (const status of statuses) {
    const transitions = status.transitions.map((transition) =>
      transition.type === 'release' && transition.receiverRef.userId === userId
        ? { ...transition, receiverRef: anonymizeReceiver(transition.receiverRef) }
        : transition,
    );
    store.set(dailyStudentStatusesCollection, { ...status, transitions });
  }
}
