import { z } from 'zod';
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

/**
 * Returns the restricted people whom staff acknowledge before a release: those with no account. For a foreign receiver
 * it returns all of them, because a person whose account is restricted can present someone else's pickup code.
 */
export function getPeopleToAcknowledge(
  restriction: PickupRestriction | null,
  { isForeignReceiver = false }: { isForeignReceiver?: boolean } = {},
): RestrictedPerson[] {
  return restriction?.people.filter((person) => isForeignReceiver || person.userId === null) ?? [];
}
