import { FAMILY_ROLES, hasRole, usersCollection } from '@/domain/account/user';
import { createRefusal } from '@/domain/commands/result';
import { getValidUntil } from '@/domain/people/access-period';
import { isLastAdmin } from '@/functions/src/account/admins';
import { loadOpenAuthorizations, revokeAuthorizations } from '@/functions/src/authorizations/revocation';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { loadPerson } from './person-records';

export const changePersonRole: CommandHandler<'changePersonRole'> = async (context, { userId, role, lastDay }) => {
  const { store, school, now } = context;
  const user = await loadPerson(store, userId);
  if (!user) return createRefusal('notFound');
  if (hasRole(user, FAMILY_ROLES)) return createRefusal('relativeRoleFixed');
  if (role !== 'admin' && (await isLastAdmin(store, user))) return createRefusal('lastAdminRequired');
  const validUntil = getValidUntil({ role, lastDay }, school.timeZone);
  if (validUntil !== null && validUntil <= now) return createRefusal('accessEndInPast');

  store.set(usersCollection, { ...user, role, validUntil });
  // A temporary account collects no student.
  if (role === 'temporary')
    await revokeAuthorizations(context, await loadOpenAuthorizations(context, ['holderUserId', '==', userId]));
  return acceptCommand(null, { userId, label: role });
};
