import type { User } from '@/domain/account/user';
import { getMediaId } from '@/domain/media/media';
import {
  isUserRestricted,
  type PickupRestriction,
  pickupRestrictionsCollection,
  type RestrictedPerson,
} from '@/domain/restrictions/pickup-restriction';
import type { DocumentStore } from '@/functions/src/database/document-store';
import { mediaCollection } from '@/functions/src/media/media-metadata';
import { deleteMedia } from '@/functions/src/media/media-storage';

/** Returns every restriction of the school, with the changes of this transaction. A limit could omit one. */
export async function loadRestrictions(store: DocumentStore): Promise<PickupRestriction[]> {
  const studentIds = (await store.query(pickupRestrictionsCollection, {})).map(({ id }) => id);
  return store.getMany(pickupRestrictionsCollection, studentIds);
}

/** Returns when the account of `user` was first restricted, for any student, or null when no restriction names it. */
export async function findFirstRestrictionTime(store: DocumentStore, user: User): Promise<number | null> {
  const restrictedPeople = (await loadRestrictions(store)).flatMap(({ people }) => people);
  const times = restrictedPeople.filter(({ userId }) => userId === user.id).map(({ createdAt }) => createdAt);
  return times.length > 0 ? Math.min(...times) : null;
}

/** Applies `fields` wherever a restriction names the account of `user`. */
export async function updateRestrictedAccount(
  store: DocumentStore,
  user: User,
  fields: Partial<RestrictedPerson>,
): Promise<void> {
  // A restricted account is always suspended, so no other needs the query.
  if (user.status !== 'suspended') return;

  for (const restriction of await loadRestrictions(store)) {
    if (!isUserRestricted(restriction, user.id)) continue;
    const people = restriction.people.map((person) => (person.userId === user.id ? { ...person, ...fields } : person));
    store.set(pickupRestrictionsCollection, { ...restriction, people });
  }
}

/** Deletes the file of `photoUrl`. While a restriction shows it, keeps it for gate staff only. */
export async function deletePhotoUnlessRestricted(store: DocumentStore, photoUrl: string | null): Promise<void> {
  const metadata = await store.get(mediaCollection, photoUrl && getMediaId(photoUrl));
  if (!metadata) return;

  const restrictedPeople = (await loadRestrictions(store)).flatMap(({ people }) => people);
  if (restrictedPeople.some((person) => person.photoUrl === photoUrl))
    store.set(mediaCollection, { ...metadata, audience: { type: 'gate' } });
  else await deleteMedia(store, photoUrl);
}
