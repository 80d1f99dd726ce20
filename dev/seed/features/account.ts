import { addUser, type SeedContext } from '@/dev/seed/seed-context';
import { deletionRequestsCollection } from '@/domain/account/deletion-request';
import { usersCollection } from '@/domain/account/user';
import { normalizeCode } from '@/domain/codes/code';
import { HOUR_MS } from '@/domain/time/duration';
import { saveRegistrationCode } from '@/functions/src/account/registration-code';

/** Keyed by user id. Elena has registered, so her code recovers her account. The others register. */
export const SAMPLE_REGISTRATION_CODES = {
  newTeacher: 'STAF-F234',
  priya: 'PATE-2345',
  rosa: 'RSMD-2345',
  elena: 'RUEZ-2345',
};

/** The master of the first generated family. */
const DELETION_REQUESTER_ID = 'adult-0-0';

export function seedAccount(context: SeedContext): void {
  const registration = { registeredAt: null, isProfileComplete: false, phone: '' };
  addUser(context, { id: 'newTeacher', role: 'staff', name: 'Nina Alvarado', ...registration }, null);

  for (const [userId, code] of Object.entries(SAMPLE_REGISTRATION_CODES))
    saveRegistrationCode(context, userId, normalizeCode(code));

  const requester = context.list(usersCollection).find(({ id }) => id === DELETION_REQUESTER_ID);
  if (!requester) throw new Error(`The seed has no user with the id "${DELETION_REQUESTER_ID}"`);
  context.set(usersCollection, { ...requester, registeredAt: requester.createdAt, isProfileComplete: true });
  context.set(deletionRequestsCollection, {
    id: DELETION_REQUESTER_ID,
    userId: DELETION_REQUESTER_ID,
    status: 'pending',
    requestedAt: context.now - 20 * HOUR_MS,
    closedAt: null,
    declineReason: null,
  });
}
