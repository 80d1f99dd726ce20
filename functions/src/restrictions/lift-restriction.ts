import { createRefusal } from '@/domain/commands/result';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { acceptCommand, type CommandHandler } from '@/functions/src/commands/handler';
import { deletePhotoUnlessRestricted } from './restriction-records';

/** Leaves a restricted account suspended: restoring its access is a separate decision. */
export const liftRestriction: CommandHandler<'liftRestriction'> = async ({ store }, { personId, studentIds }) => {
  const restrictions = (await store.getMany(pickupRestrictionsCollection, studentIds)).filter(({ people }) =>
    people.some(({ id }) => id === personId),
  );
  const person = restrictions[0]?.people.find(({ id }) => id === personId);
  if (!person) return createRefusal('notFound');

  for (const restriction of restrictions) {
    const people = restriction.people.filter(({ id }) => id !== personId);
    if (people.length > 0) store.set(pickupRestrictionsCollection, { ...restriction, people });
    else store.delete(pickupRestrictionsCollection, restriction.id);
  }
  if (person.userId === null) await deletePhotoUnlessRestricted(store, person.photoUrl);
  return acceptCommand(null, {
    studentIds: restrictions.map(({ id }) => id),
    recordId: personId,
    ...(person.userId === null ? { label: person.name } : { userId: person.userId }),
  });
};
