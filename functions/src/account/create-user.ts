import { type User, usersCollection } from '@/domain/account/user';
import { generateId } from '@/functions/src/codes/generate-code';
import { reserveCredentialId } from '@/functions/src/codes/reserved-codes';
import type { SchoolContext } from '@/functions/src/commands/context';

export type NewUserFields = Pick<User, 'role' | 'name'> &
  Partial<Omit<User, 'schoolId' | 'credentialId' | 'qrSubjectId' | 'createdAt'>>;

/** Stores an active user who has not registered. The caller adds the id to the family's `memberIds`. */
export async function createUser(
  { store, school, now }: Pick<SchoolContext, 'store' | 'school' | 'now'>,
  fields: NewUserFields,
): Promise<User> {
  const user: User = {
    id: generateId(),
    familyId: null,
    status: 'active',
    relationship: null,
    email: null,
    phone: '',
    photoUrl: null,
    nfcTagId: null,
    // The master chooses which relatives are notified.
    notifyEnabled: fields.role !== 'relative',
    biometricEnabled: false,
    language: school.language,
    validUntil: null,
    foreignPickupUntil: null,
    sessionsValidAfter: 0,
    registeredAt: null,
    isProfileComplete: false,
    ...fields,
    schoolId: school.id,
    credentialId: await reserveCredentialId(store),
    qrSubjectId: generateId(),
    createdAt: now,
  };
  store.set(usersCollection, user);
  return user;
}
