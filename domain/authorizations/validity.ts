import { z } from 'zod';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import { timestampSchema } from '@/domain/database/fields';
import type { School } from '@/domain/school/school';
import { HOUR_MS } from '@/domain/time/duration';
import { addDays, getSchoolDay, getTimestamp } from '@/domain/time/school-time';

export const MAX_ADVANCE_DAY_COUNT = 30;
export const MAX_STANDING_DAY_COUNT = 366;

const validityPresetSchema = z.enum(['oneHour', 'threeHours', 'today', 'tomorrow']);
export type ValidityPreset = z.infer<typeof validityPresetSchema>;

/** A preset is resolved with the server's clock, so a retried request has the same input. */
export const validitySchema = z.discriminatedUnion('type', [
  z.object({ type: validityPresetSchema }),
  z.object({ type: z.literal('custom'), validFrom: timestampSchema, validTo: timestampSchema }),
]);
export type Validity = z.infer<typeof validitySchema>;

export interface ValidityWindow {
  validFrom: number;
  validTo: number;
}

export function getEndOfDay(schoolDay: string, timeZone: string): number {
  return getTimestamp(schoolDay, '23:59', timeZone);
}

/** The window never starts before `now`. */
export function resolveValidity(validity: Validity, { timeZone }: School, now: number): ValidityWindow {
  const today = getSchoolDay(now, timeZone);
  switch (validity.type) {
    case 'oneHour':
      return { validFrom: now, validTo: now + HOUR_MS };
    case 'threeHours':
      return { validFrom: now, validTo: now + 3 * HOUR_MS };
    case 'today':
      return { validFrom: now, validTo: getEndOfDay(today, timeZone) };
    case 'tomorrow': {
      const tomorrow = addDays(today, 1);
      return { validFrom: getTimestamp(tomorrow, '00:00', timeZone), validTo: getEndOfDay(tomorrow, timeZone) };
    }
    case 'custom':
      return { validFrom: Math.max(validity.validFrom, now), validTo: validity.validTo };
  }
}

/** Returns why a family cannot create an authorization with `validity` at `now`, or null. */
export function checkValidity(validity: Validity, school: School, now: number): Refusal | null {
  const { timeZone, policy } = school;
  const { validFrom, validTo } = resolveValidity(validity, school, now);
  const lastStartDay = addDays(getSchoolDay(now, timeZone), MAX_ADVANCE_DAY_COUNT);

  if (validTo <= now) return createRefusal('validityEnded');
  if (validTo <= validFrom) return createRefusal('validityReversed');
  if (getSchoolDay(validFrom, timeZone) > lastStartDay)
    return createRefusal('validityTooFarAhead', { dayCount: MAX_ADVANCE_DAY_COUNT });
  if (validTo - validFrom > policy.tempAuthMaxHours * HOUR_MS)
    return createRefusal('validityTooLong', { hourCount: policy.tempAuthMaxHours });
  return null;
}

export function listAllowedPresets(school: School, now: number): ValidityPreset[] {
  return validityPresetSchema.options.filter((type) => checkValidity({ type }, school, now) === null);
}

export function getDefaultValidity({ policy }: School): Validity {
  return { type: policy.tempAuthMaxHours >= 3 ? 'threeHours' : 'oneHour' };
}
