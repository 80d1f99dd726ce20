import { backend } from '@/dev/backend';
import { issueRegistrationCode } from '@/functions/src/account/registration-code';
import { runTransaction } from '@/functions/src/database/document-store';
import { createTestUser } from './test-school';

export function issueTestCode(user) {
  return runTransaction(backend.firestore, user.schoolId, (store) => issueRegistrationCode(store, user));
}

/** Creates a user who has a registration code and no sign-in. */
export async function createUnregisteredUser(school, fields = {}) {
  const registration = { registeredAt: null, isProfileComplete: false };
  const user = await createTestUser(school, { role: 'master', name: 'Lucía Ortega', ...registration, ...fields });
  return { user, code: await issueTestCode(user) };
}
