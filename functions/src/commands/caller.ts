import type { DecodedIdToken } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';
import { type User, usersCollection } from '@/domain/account/user';
import { SECOND_MS } from '@/domain/time/duration';
import type { DocumentReader } from '@/functions/src/database/document-reader';

export interface CallerSession {
  caller: User;
  /** When the session signed in or last confirmed its password, by the wall clock. */
  authenticatedAt: number;
}

/** Loads the user of `token`. An ID token outlives its revocation by up to an hour, so `auth_time` is checked here. */
export async function loadCallerSession(
  reader: DocumentReader,
  token: DecodedIdToken | undefined,
): Promise<CallerSession> {
  if (!token) throw new HttpsError('unauthenticated', 'The request has no valid ID token');

  const caller = await reader.get(usersCollection, token.uid);
  if (!caller) throw new HttpsError('permission-denied', `uid (${token.uid}) is not a user of this school`);

  // A custom token can be exchanged again for a new auth_time, so its session dates from its `grantedAt` claim.
  const authenticatedAt = typeof token.grantedAt === 'number' ? token.grantedAt : token.auth_time * SECOND_MS;
  if (authenticatedAt < caller.sessionsValidAfter) {
    throw new HttpsError(
      'unauthenticated',
      `auth_time (${authenticatedAt}) is before sessionsValidAfter (${caller.sessionsValidAfter})`,
    );
  }
  return { caller, authenticatedAt };
}
