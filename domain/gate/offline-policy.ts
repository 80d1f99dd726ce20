import type { GateRecords } from './gate-records';
import type { GateAction } from './operation';
import type { GateReason } from './reasons';

/** Returns why `action` needs the server's answer, or null when a gate may decide it from its own records. */
export function checkOfflineAction(records: GateRecords, action: GateAction): GateReason | null {
  switch (action.type) {
    case 'enqueue':
      return 'offlineCarousel';
    case 'deliver':
      return records.carouselEntries.get(action.entryId)?.foreign ? 'offlineForeignReceiver' : null;
    case 'entry':
      return action.identification.subjectType === 'authorization' ? 'offlineForeignReceiver' : null;
    case 'exit': {
      const { subjectType, subjectId } = action.identification;
      if (subjectType === 'authorization' || action.authorizationIds.length > 0) return 'offlineForeignReceiver';
      return subjectType === 'student' && !records.students.get(subjectId)?.mayLeaveAlone
        ? 'offlineValidationRequired'
        : null;
    }
    case 'board':
    case 'cancelQueued':
    case 'cancelEvent':
      return null;
  }
}
