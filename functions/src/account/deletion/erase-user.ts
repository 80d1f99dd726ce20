import { type User, usersCollection } from '@/domain/account/user';
import { createRefusal, type Refusal } from '@/domain/commands/result';
import { familiesCollection } from '@/domain/family/family';
import { addressesCollection } from '@/domain/records/address';
import { medicalRecordsCollection } from '@/domain/records/medical-record';
import { isLastAdmin } from '@/functions/src/account/admins';
import { removeUserFromBrigades } from '@/functions/src/brigades/remove-user-from-brigades';
import type { SchoolContext } from '@/functions/src/commands/context';
import { loadEnrolledStudents } from '@/functions/src/family/family-records';
import { revokeUserAccess } from '@/functions/src/family/revoke-user-access';
import { transferMaster } from '@/functions/src/family/transfer-master';
import { pushInstallationsCollection } from '@/functions/src/notifications/firestore-push-sender';
import { deletePhotoUnlessRestricted } from '@/functions/src/restrictions/restriction-records';
import { anonymizeCopies } from './anonymize-copies';
import { erasureJobsCollection } from './erasure-job';
import { closePendingRequest } from './pending-request';

/** Passes the master role of `user`, if any, to `successorId`. Only a family with no enrolled student may have none. */
async function releaseMasterRole(
  context: SchoolContext,
  user: User,
  successorId: string | null,
): Promise<Refusal | null> {
  const { store } = context;
  const family = await store.get(familiesCollection, user.familyId);
  if (family?.masterUserId !== user.id) return null;

  if (successorId !== null) return transferMaster(context, family, successorId);
  if ((await loadEnrolledStudents(store, family.id)).length > 0) return createRefusal('successorRequired');

  store.delete(addressesCollection, family.id);
  store.delete(medicalRecordsCollection, family.id);
  return null;
}

/**
 * Deletes the personal data of `user`, and enqueues the deletion of their sign-in. The user document stays, with an
 * empty name, because log rows refer to its id.
 * Refuses, and writes nothing, for the last admin and for a master who needs a successor.
 */
export async function eraseUser(
  context: SchoolContext,
  user: User,
  successorId: string | null = null,
): Promise<Refusal | null> {
  const { store } = context;
  if (await isLastAdmin(store, user)) return createRefusal('lastAdminRequired');
  const refusal = await releaseMasterRole(context, user, successorId);
  if (refusal) return refusal;

  const revokedUser = await revokeUserAccess(context, user, 'deleted');
  store.set(usersCollection, { ...revokedUser, name: '', relationship: null, email: null, phone: '', photoUrl: null });
  store.delete(pushInstallationsCollection, user.id);
  await Promise.all([
    deletePhotoUnlessRestricted(store, user.photoUrl),
    anonymizeCopies(context, user.id),
    removeUserFromBrigades(context, user.id),
    closePendingRequest(context, user.id, 'completed'),
  ]);
  store.set(erasureJobsCollection, { id: user.id });
  return null;
}
