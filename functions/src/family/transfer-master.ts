import { isActiveUser, type User, usersCollection } from '@/domain/account/user';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import { familiesCollection, type Family } from '@/domain/family/family';
import type { SchoolContext } from '@/functions/src/commands/context';
import { notifyUser } from '@/functions/src/notifications/notify';
import { loadFamilyMember } from './family-records';
import { createMasterTransferredText } from './messages';
import { revokeMasterGrants } from './revoke-master-grants';

/**
 * Makes `successorId` the master of `family`, and the previous master a relative.
 * Refuses, and writes nothing, unless the successor is another active member.
 */
export async function transferMaster(
  context: SchoolContext,
  family: Family,
  successorId: string,
): Promise<Refusal | null> {
  const { store, now } = context;
  const [successor, previousMaster] = await Promise.all([
    loadFamilyMember(store, family.id, successorId),
    loadFamilyMember(store, family.id, family.masterUserId),
  ]);
  if (!successor || !isActiveUser(successor, now) || successorId === family.masterUserId)
    return createRefusal('successorNotEligible');

  const master: User = { ...successor, role: 'master', notifyEnabled: true };
  if (previousMaster) store.set(usersCollection, { ...previousMaster, role: 'relative' });
  store.set(usersCollection, master);
  store.set(familiesCollection, { ...family, masterUserId: master.id });
  await revokeMasterGrants(context, family.id);
  notifyUser(context, master, {
    subject: { type: 'family', id: family.id },
    text: createMasterTransferredText(family.name),
  });
  return null;
}
