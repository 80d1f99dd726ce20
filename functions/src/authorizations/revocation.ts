import { usersCollection } from '@/domain/account/user';
import { type Authorization, authorizationsCollection } from '@/domain/authorizations/authorization';
import type { QueryFilter } from '@/domain/database/collection';
import { getTimestamp } from '@/domain/time/school-time';
import type { SchoolContext } from '@/functions/src/commands/context';

/**
 * Returns the authorizations that match `filter`, are not revoked and did not expire before today.
 * Includes used ones, because cancelling a handover makes its authorization usable again.
 */
export async function loadOpenAuthorizations(
  { store, school, schoolDay }: SchoolContext,
  filter: QueryFilter<Authorization>,
): Promise<Authorization[]> {
  const matches = await store.query(authorizationsCollection, {
    where: [filter, ['revokedAt', '==', null], ['validTo', '>', getTimestamp(schoolDay, '00:00', school.timeZone)]],
  });
  // Unlike query, getMany sees the revocations of this transaction.
  const authorizations = await store.getMany(
    authorizationsCollection,
    matches.map(({ id }) => id),
  );
  return authorizations.filter(({ revokedAt }) => revokedAt === null);
}

async function updateForeignPickupUntil(context: SchoolContext, holderUserId: string): Promise<void> {
  const [holder, heldAuthorizations] = await Promise.all([
    context.store.get(usersCollection, holderUserId),
    loadOpenAuthorizations(context, ['holderUserId', '==', holderUserId]),
  ]);
  const endTimes = heldAuthorizations.map(({ validTo }) => validTo);
  const foreignPickupUntil = endTimes.length > 0 ? Math.max(...endTimes) : null;
  if (holder) context.store.set(usersCollection, { ...holder, foreignPickupUntil });
}

/** Leaves carousel entries queued: their delivery is refused, which tells staff why. */
export async function revokeAuthorizations(
  context: SchoolContext,
  authorizations: readonly Authorization[],
): Promise<void> {
  for (const authorization of authorizations)
    context.store.set(authorizationsCollection, { ...authorization, revokedAt: context.now });

  const holderUserIds = new Set(authorizations.flatMap(({ holderUserId }) => holderUserId ?? []));
  await Promise.all([...holderUserIds].map((holderUserId) => updateForeignPickupUntil(context, holderUserId)));
}

/** Removes `studentIds` from the open authorizations of `familyIds`, and revokes those that name no other student. */
export async function removeFromAuthorizations(
  context: SchoolContext,
  familyIds: readonly string[],
  studentIds: readonly string[],
): Promise<void> {
  const authorizationsByFamily = await Promise.all(
    familyIds.map((familyId) => loadOpenAuthorizations(context, ['familyId', '==', familyId])),
  );
  const emptyAuthorizations: Authorization[] = [];
  for (const authorization of authorizationsByFamily.flat()) {
    const remainingIds = authorization.studentIds.filter((id) => !studentIds.includes(id));
    if (remainingIds.length === 0) emptyAuthorizations.push(authorization);
    else context.store.set(authorizationsCollection, { ...authorization, studentIds: remainingIds });
  }
  await revokeAuthorizations(context, emptyAuthorizations);
}
