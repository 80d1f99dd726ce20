import { type User, usersCollection } from '@/domain/account/user';
import type { Authorization } from '@/domain/authorizations/authorization';
import { familiesCollection } from '@/domain/family/family';
import type { ReceiverRef } from '@/domain/gate/receiver';
import { invalidateCredential } from '@/functions/src/account/invalidate-credential';
import { revokeRegistrationCode } from '@/functions/src/account/registration-code';
import { loadOpenAuthorizations, revokeAuthorizations } from '@/functions/src/authorizations/revocation';
import type { SchoolContext } from '@/functions/src/commands/context';
import { cancelCarouselEntry } from '@/functions/src/gate/open-records';
import { clearPickupRequest } from '@/functions/src/pickup-requests/clear-pickup-request';
import { updateRestrictedAccount } from '@/functions/src/restrictions/restriction-records';
import { loadEnrolledStudents } from './family-records';
import { revokeMasterGrants } from './revoke-master-grants';

async function loadUserAuthorizations(context: SchoolContext, userId: string): Promise<Authorization[]> {
  const [created, held] = await Promise.all([
    loadOpenAuthorizations(context, ['createdBy', '==', userId]),
    loadOpenAuthorizations(context, ['holderUserId', '==', userId]),
  ]);
  // A standing authorization is the school's decision, so it outlives the admin who recorded it.
  return [...created.filter(({ kind }) => kind !== 'standing'), ...held];
}

async function revokePickups(context: SchoolContext, user: User): Promise<void> {
  const authorizations = await loadUserAuthorizations(context, user.id);
  const familyStudents = user.familyId === null ? [] : await loadEnrolledStudents(context.store, user.familyId);
  const studentIds = new Set([
    ...familyStudents.map(({ id }) => id),
    ...authorizations.flatMap((authorization) => authorization.studentIds),
  ]);
  const isReceiverRevoked = ({ userId, authorizationId }: ReceiverRef): boolean =>
    userId === user.id || authorizations.some(({ id }) => id === authorizationId);

  await revokeAuthorizations(context, authorizations);
  await clearPickupRequest(context, user.id);
  await Promise.all([...studentIds].map((studentId) => cancelCarouselEntry(context, studentId, isReceiverRevoked)));
}

/**
 * Sets the status, and ends the user's authorizations, pickup request, queued entries, registration code, QR tokens,
 * tag and sessions. Stores and returns the user: apply any further change to the returned value.
 */
export async function revokeUserAccess(
  context: SchoolContext,
  user: User,
  requestedStatus: 'suspended' | 'deleted',
): Promise<User> {
  const { store } = context;
  // Reactivating a suspended pending relative would skip the master's confirmation.
  const status = user.status === 'pending' ? 'deleted' : requestedStatus;
  await revokePickups(context, user);
  await revokeRegistrationCode(store, user.id);
  // The person can return with a new account, so staff must recognize them by the photo.
  if (status === 'deleted') await updateRestrictedAccount(store, user, { userId: null });

  const family = await store.get(familiesCollection, user.familyId);
  if (family?.masterUserId === user.id) await revokeMasterGrants(context, family.id);
  if (family && status === 'deleted')
    store.set(familiesCollection, { ...family, memberIds: family.memberIds.filter((id) => id !== user.id) });

  // Read again, to keep the earlier writes of this transaction, such as the role that transferMaster set.
  const currentUser = (await store.get(usersCollection, user.id)) ?? user;
  const revokedUser: User = { ...invalidateCredential(context, currentUser), status, nfcTagId: null };
  store.set(usersCollection, revokedUser);
  return revokedUser;
}
