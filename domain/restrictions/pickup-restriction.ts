import { z } from 'zod';
import type { User } from '@/domain/account/user';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import { mediaUrlSchema } from '@/domain/media/media';

/** Per student. */
export const MAX_RESTRICTED_PERSON_COUNT = 10;

const restrictedPersonSchema = z.object({
  id: idSchema,
  /** Null for a person with no account, whom staff must recognize from the photo. */
  userId: idSchema.nullable(),
  name: z.string(),
  photoUrl: mediaUrlSchema.nullable(),
  note: z.string(),
  createdBy: idSchema,
  createdAt: timestampSchema,
});
export type RestrictedPerson = z.infer<typeof restrictedPersonSchema>;

const pickupRestrictionSchema = z.object({
  /** The student's id. */
  id: idSchema,
  people: z.array(restrictedPersonSchema),
});
export type PickupRestriction = z.infer<typeof pickupRestrictionSchema>;
export const pickupRestrictionsCollection = defineCollection('pickupRestrictions', pickupRestrictionSchema);

export function isUserRestricted(restriction: PickupRestriction | null, userId: string): boolean {
  return restriction?.people.some((person) => person.userId === userId) ?? false;
}

interface ReceiverDetails {
  isForeignReceiver?: boolean;
  /** The receiver's account, if any. */
  user?: User | null;
}

/**
 * Returns the restricted people whom staff acknowledge before a release. A person with no account is always included.
 * A person whose account is restricted is included when they could be the receiver: when the receiver is foreign, since
 * anyone can present a pickup code, or when `user` gained access after the restriction, since it can be their new account.
 */
export function getPeopleToAcknowledge(
  restriction: PickupRestriction | null,
  { isForeignReceiver = false, user = null }: ReceiverDetails = {},
): RestrictedPerson[] {
  const isNewerAccount = (person: RestrictedPerson): boolean =>
    user !== null && (user.confirmedAt ?? user.createdAt) > person.createdAt;
  return (restriction?.people ?? []).filter(
    (person) => person.userId === null || isForeignReceiver || isNewerAccount(person),
  );
}
