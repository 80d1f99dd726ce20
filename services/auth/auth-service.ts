import type { Result } from '@/domain/commands/result';
import type { Unsubscribe } from '@/utils/emitter';

export interface AuthService {
  signIn(email: string, password: string): Promise<Result<null>>;
  signInWithToken(customToken: string): Promise<Result<null>>;
  /** Checks the password of the signed-in user, and renews the session's tokens and auth_time. Requires a connection. */
  verifyPassword(password: string): Promise<Result<null>>;
  signOut(): Promise<void>;
  getUserId(): string | null;
  /** The output is null when signed out. */
  getIdToken(): Promise<Result<string | null>>;
  /** Calls `listener` once the persisted session is restored, and on every change. */
  onUserChange(listener: (userId: string | null) => void): Unsubscribe;
}
