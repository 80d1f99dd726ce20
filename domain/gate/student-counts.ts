import type { DailyStudentStatus, StudentState } from './student-status';

/** Omits `notArrived`, because most of those students have no status document. */
export function countStudentStates(
  statuses: Iterable<DailyStudentStatus>,
): Record<Exclude<StudentState, 'notArrived'>, number> {
  const counts = { onCampus: 0, queued: 0, released: 0 };
  for (const { state } of statuses) if (state !== 'notArrived') counts[state] += 1;
  return counts;
}
