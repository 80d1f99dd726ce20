import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';
import { usersCollection } from '@/domain/account/user';
import { openReader } from '@/functions/src/database/document-reader';
import type { ServerServices } from '@/functions/src/services';

// Firebase Auth calls cannot roll back, so each function here is idempotent.

function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof FirebaseAuthError && error.code === code;
}

/** Resolves with null when the user has no Auth account, as before registration. */
async function ignoreMissingAccount<T>(call: Promise<T>): Promise<T | null> {
  try {
    return await call;
  } catch (error) {
    if (hasErrorCode(error, 'auth/user-not-found')) return null;
    throw error;
  }
}

export async function revokeRefreshTokens(auth: Auth, userId: string): Promise<void> {
  await ignoreMissingAccount(auth.revokeRefreshTokens(userId));
}

export async function deleteAuthAccount(auth: Auth, userId: string): Promise<void> {
  await ignoreMissingAccount(auth.deleteUser(userId));
}

export async function hasAuthAccount(auth: Auth, userId: string): Promise<boolean> {
  return (await ignoreMissingAccount(auth.getUser(userId))) !== null;
}

/**
 * Returns false when a user other than `userId` signs in with `email`. A deleted relative keeps their Auth account so
 * that their screen can say why; it is deleted here, so that they can be invited again.
 */
export async function ensureEmailAvailable(
  { auth, firestore }: ServerServices,
  email: string,
  userId: string | null,
): Promise<boolean> {
  const account = await ignoreMissingAccount(auth.getUserByEmail(email));
  if (!account || account.uid === userId) return true;

  const owner = await openReader(firestore, null).get(usersCollection, account.uid);
  if (owner?.status !== 'deleted') return false;
  await deleteAuthAccount(auth, owner.id);
  return true;
}

export interface AuthCredentials {
  userId: string;
  email: string;
  password: string;
}

/** Creates or updates the Auth account. Returns false when another account has `email`. */
export async function saveAuthAccount(auth: Auth, { userId, email, password }: AuthCredentials): Promise<boolean> {
  try {
    const account = await ignoreMissingAccount(auth.updateUser(userId, { email, password }));
    if (!account) await auth.createUser({ uid: userId, email, password });
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'auth/email-already-exists')) return false;
    throw error;
  }
}

/**
 * A custom token can start any number of sessions for an hour, each with a new auth_time. Their `grantedAt` claim is
 * therefore compared with `sessionsValidAfter` in place of auth_time.
 */
export function createSessionToken(auth: Auth, userId: string): Promise<string> {
  return auth.createCustomToken(userId, { grantedAt: Date.now() });
}
