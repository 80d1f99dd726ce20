import type { Role } from '@/domain/account/user';
import { addDays, getSchoolDay, getTimestamp } from '@/domain/time/school-time';

/** Returns the midnight that ends `lastDay` in `timeZone`, or null for a role that does not expire. */
export function getValidUntil(
  { role, lastDay }: { role: Role; lastDay: string | null },
  timeZone: string,
): number | null {
  return role === 'temporary' && lastDay !== null ? getTimestamp(addDays(lastDay, 1), '00:00', timeZone) : null;
}

/** `validUntil` is exclusive, so the last day is that of the millisecond before it. */
export function getLastDay(validUntil: number | null, timeZone: string): string | null {
  return validUntil === null ? null : getSchoolDay(validUntil - 1, timeZone);
}
