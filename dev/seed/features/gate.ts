import type { SeedContext } from '@/dev/seed/seed-context';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { conflictsCollection } from '@/domain/gate/conflict';
import { dailyStudentStatusesCollection } from '@/domain/gate/student-status';

/** Turns one of today's handovers into an offline release whose credential had been replaced. */
export function seedGate(context: SeedContext): void {
  const release = context
    .list(dailyStudentStatusesCollection)
    .flatMap(({ transitions }) => transitions)
    .filter((transition) => transition.type === 'release')
    .find(({ receiverRef }) => receiverRef.type === 'relative');
  const event = context.list(accessEventsCollection).find(({ id }) => id === release?.accessEventId);
  if (!release || !event?.studentId) throw new Error('The seeded day has no handover to a relative');

  context.set(accessEventsCollection, { ...event, isAcceptedOffline: true, hasConflict: true });
  context.set(conflictsCollection, {
    id: event.id,
    studentId: event.studentId,
    receiverRef: release.receiverRef,
    reason: 'codeUnknown',
    staffId: event.staffId,
    at: event.at,
    status: 'open',
    resolution: null,
  });
}
