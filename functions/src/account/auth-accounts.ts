import { type Auth, FirebaseAuthError } from 'firebase-admin/auth';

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
