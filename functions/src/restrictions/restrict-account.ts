import type { User } from '@/domain/account/user';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import { familiesCollection } from '@/domain/family/family';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { studentsCollection } from '@/domain/school/student';
import { generateId } from '@/functions/src/codes/generate-code';
import type { SchoolContext } from '@/functions/src/commands/context';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { revokeFamilyCodes } from '@/functions/src/family/revoke-family-codes';
import { revokeLinkCode } from '@/functions/src/family/revoke-link-code';
import { revokeUserAccess } from '@/functions/src/family/revoke-user-access';
import { transferMaster } from '@/functions/src/family/transfer-master';
import { loadPerson } from '@/functions/src/people/person-records';
import { prepareRestrictions } from './prepare-restrictions';
import { findFirstRestrictionTime } from './restriction-records';

async function replaceIfMaster(
  context: SchoolContext,
  user: User,
  successorId: string | null,
): Promise<Refusal | null> {
  const family = await context.store.get(familiesCollection, user.familyId);
  if (family?.masterUserId !== user.id) return null;
  if (successorId === null) return createRefusal('restrictionNeedsSuccessor');
  return transferMaster(context, family, successorId);
}

/** Covers the students' families too: an account of another family can have been sent one of their codes. */
async function revokeExposedCodes(context: SchoolContext, user: User, studentIds: readonly string[]): Promise<void> {
  const students = await context.store.getMany(studentsCollection, studentIds);
  const familyIds = new Set([user, ...students].flatMap(({ familyId }) => familyId ?? []));
  for (const familyId of familyIds) await revokeFamilyCodes(context, familyId);
  await Promise.all(studentIds.map((studentId) => revokeLinkCode(context, studentId)));
}

export const restrictAccount: CommandHandler<'restrictAccount'> = async (
  context,
  { userId, successorId, studentIds, note },
) => {
  const { store, caller, now } = context;
  // The caller is an active admin, so this also keeps the school's last admin active.
  if (userId === caller.id) return createRefusal('restrictionOwnAccount');
  const user = await loadPerson(store, userId);
  if (!user) return createRefusal('notFound');

  const { name, photoUrl } = user;
  // revokeUserAccess deletes a pending relative, who then has no account.
  const accountId = user.status === 'pending' ? null : userId;
  // The gate checks every account that is newer than createdAt, so a second restriction must not advance it.
  const createdAt = (await findFirstRestrictionTime(store, user)) ?? now;
  const person = { id: generateId(), userId: accountId, name, photoUrl, note, createdBy: caller.id, createdAt };
  const restrictions = await prepareRestrictions(store, studentIds, person);
  if (!restrictions.isAccepted) return restrictions;
  const transferRefusal = await replaceIfMaster(context, user, successorId);
  if (transferRefusal) return transferRefusal;

  for (const restriction of restrictions.output) store.set(pickupRestrictionsCollection, restriction);
  await revokeUserAccess(context, user, 'suspended');
  await revokeExposedCodes(context, user, studentIds);
  return acceptCommand({ personId: person.id }, { userId, studentIds, recordId: person.id });
};
