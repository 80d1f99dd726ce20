import type { CampusPresence } from '@/domain/gate/campus-presence';
import { MINUTE_MS } from '@/domain/time/duration';
import { getSchoolDay, getTimeOfDay } from '@/domain/time/school-time';
import type { Visit } from './visit';

const END_TIME_STEP_MS = 5 * MINUTE_MS;

/** `overdue`: still on campus after `validTo`. `ended`: `validTo` passed with no entry. */
export type VisitStatus = 'expected' | 'onCampus' | 'overdue' | 'left' | 'ended';

export function getVisitStatus({ validTo }: Visit, presence: CampusPresence | null, now: number): VisitStatus {
  const hasEnded = validTo <= now;
  if (!presence) return hasEnded ? 'ended' : 'expected';
  if (!presence.isOnCampus) return 'left';
  return hasEnded ? 'overdue' : 'onCampus';
}

/** Returns the HH:mm that is `durationMs` after `now`, rounded up to 5 minutes and limited to the current day. */
export function suggestEndTime(now: number, durationMs: number, timeZone: string): string {
  const endsAt = Math.ceil((now + durationMs) / END_TIME_STEP_MS) * END_TIME_STEP_MS;
  return getSchoolDay(endsAt, timeZone) === getSchoolDay(now, timeZone) ? getTimeOfDay(endsAt, timeZone) : '23:59';
}
