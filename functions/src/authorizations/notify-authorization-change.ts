import { usersCollection } from '@/domain/account/user';
import type { Authorization } from '@/domain/authorizations/authorization';
import { studentsCollection } from '@/domain/school/student';
import { getFirstName } from '@/domain/text/names';
import type { CommandContext } from '@/functions/src/commands/context';
import { notifyMaster, notifyUser } from '@/functions/src/notifications/notify';
import { type AuthorizationChange, createHolderText, createMasterText } from './messages';

/** Notifies the holder's account, and the master unless the master made the change. */
export async function notifyAuthorizationChange(
  context: CommandContext,
  authorization: Authorization,
  change: AuthorizationChange,
): Promise<void> {
  const { store, school, caller } = context;
  const [students, holder] = await Promise.all([
    store.getMany(studentsCollection, authorization.studentIds),
    store.get(usersCollection, authorization.holderUserId),
  ]);
  const description = {
    authorization,
    callerName: caller.name,
    studentNames: students.map(({ name }) => getFirstName(name)),
    timeZone: school.timeZone,
  };

  // The holder is outside the family and cannot read the authorization, so their notification opens their credential.
  if (holder)
    notifyUser(context, holder, {
      subject: { type: 'account', id: holder.id },
      text: createHolderText(change, description),
    });
  if (caller.role !== 'master')
    await notifyMaster(context, authorization.familyId, {
      subject: { type: 'authorization', id: authorization.id },
      text: createMasterText(change, description),
    });
}
