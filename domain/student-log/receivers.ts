import { z } from 'zod';
import { isActiveUser, isFamilyMember, type User } from '@/domain/account/user';
import { authorizationSchema } from '@/domain/authorizations/authorization';
import { type Directory, findById } from '@/domain/directory/directory';
import { isUserRestricted } from '@/domain/restrictions/pickup-restriction';
import type { Student } from '@/domain/school/student';

/** Who holds an authorization. Omits its id, code and QR, which the holder must present. */
export const authorizedPersonSchema = authorizationSchema.pick({
  kind: true,
  personName: true,
  personPhotoUrl: true,
  holderUserId: true,
  validTo: true,
});
export type AuthorizedPerson = z.infer<typeof authorizedPersonSchema>;

/** Returns the relatives who may collect `student`, master first. */
export function listReceivingRelatives(
  records: Pick<Directory, 'families' | 'users' | 'pickupRestrictions'>,
  student: Student,
  now: number,
): User[] {
  const restriction = findById(records.pickupRestrictions, student.id);
  return (findById(records.families, student.familyId)?.memberIds ?? [])
    .flatMap((userId) => records.users.get(userId) ?? [])
    .filter(
      (user) =>
        isActiveUser(user, now) && isFamilyMember(user, student.familyId) && !isUserRestricted(restriction, user.id),
    )
    .sort((first, second) => Number(second.role === 'master') - Number(first.role === 'master'));
}
