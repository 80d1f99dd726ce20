import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { exitValidationsCollection } from '@/domain/exit-validations/exit-validation';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { campusPresencesCollection } from '@/domain/gate/campus-presence';
import { conflictsCollection } from '@/domain/gate/conflict';
import type { GateChanges } from '@/domain/gate/gate-records';
import { dailyStudentStatusesCollection } from '@/domain/gate/student-status';
import type { DocumentStore } from '@/functions/src/database/document-store';

export function writeGateChanges(store: Pick<DocumentStore, 'set'>, changes: GateChanges): void {
  for (const status of changes.dailyStudentStatuses) store.set(dailyStudentStatusesCollection, status);
  for (const entry of changes.carouselEntries) store.set(carouselEntriesCollection, entry);
  for (const presence of changes.campusPresences) store.set(campusPresencesCollection, presence);
  for (const validation of changes.exitValidations) store.set(exitValidationsCollection, validation);
  for (const authorization of changes.authorizations) store.set(authorizationsCollection, authorization);
  for (const event of changes.accessEvents) store.set(accessEventsCollection, event);
  for (const conflict of changes.conflicts) store.set(conflictsCollection, conflict);
}
