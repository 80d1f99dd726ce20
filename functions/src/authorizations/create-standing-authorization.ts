import { isFamilyMember, usersCollection } from '@/domain/account/user';
import { canHoldAuthorization } from '@/domain/authorizations/permissions';
import { getEndOfDay, MAX_STANDING_DAY_COUNT } from '@/domain/authorizations/validity';
import { createRefusal } from '@/domain/commands/result';
import { addDays } from '@/domain/time/school-time';
import type { CommandHandler } from '@/functions/src/commands/handler';
import { loadSelectedStudents } from '@/functions/src/family/family-records';
import { saveHeldAuthorization } from './save-authorization';

export const createStandingAuthorization: CommandHandler<'createStandingAuthorization'> = async (
  context,
  { holderUserId, familyId, studentIds, lastDay },
) => {
  const { store, school, schoolDay, now } = context;
  const validTo = getEndOfDay(lastDay, school.timeZone);
  if (lastDay > addDays(schoolDay, MAX_STANDING_DAY_COUNT))
    return createRefusal('validityTooFarAhead', { dayCount: MAX_STANDING_DAY_COUNT });
  if (lastDay < schoolDay || validTo <= now) return createRefusal('validityEnded');

  const holder = await store.get(usersCollection, holderUserId);
  if (!holder || !canHoldAuthorization(holder, now)) return createRefusal('holderUnknown');
  if (isFamilyMember(holder, familyId)) return createRefusal('holderInFamily');
  if (!(await loadSelectedStudents(store, familyId, studentIds))) return createRefusal('studentNotInFamily');

  return saveHeldAuthorization(context, 'standing', holder, { familyId, studentIds, validFrom: now, validTo });
};
