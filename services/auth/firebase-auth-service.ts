import { FirebaseError } from 'firebase/app';
import {
  type Auth,
  EmailAuthProvider,
  onAuthStateChanged,
  reauthenticateWithCredential,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import type { ReasonCode } from '@/domain/commands/reason-code';
import { createRefusal, type Result } from '@/domain/commands/result';
import type { AuthService } from './auth-service';

const REASON_BY_ERROR_CODE: Record<string, ReasonCode> = {
  'auth/invalid-credential': 'wrongPassword',
  'auth/invalid-email': 'wrongPassword',
  'auth/user-not-found': 'wrongPassword',
  'auth/wrong-password': 'wrongPassword',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'rateLimited',
  'auth/network-request-failed': 'offline',
  'auth/user-token-expired': 'sessionEnded',
  'auth/invalid-user-token': 'sessionEnded',
};

async function runAuthCall<T>(call: () => Promise<T>): Promise<Result<T>> {
  try {
    return { isAccepted: true, output: await call() };
  } catch (error) {
    if (!(error instanceof FirebaseError)) throw error;
    return createRefusal(REASON_BY_ERROR_CODE[error.code] ?? 'serverError');
  }
}

export function createFirebaseAuthService(auth: Auth): AuthService {
  return {
    signIn: (email, password) => runAuthCall(() => signInWithEmailAndPassword(auth, email, password).then(() => null)),
    signInWithToken: (customToken) => runAuthCall(() => signInWithCustomToken(auth, customToken).then(() => null)),
    async verifyPassword(password) {
      await auth.authStateReady();
      const user = auth.currentUser;
      if (!user?.email) return createRefusal('sessionEnded');
      const credential = EmailAuthProvider.credential(user.email, password);
      const result = await runAuthCall(() => reauthenticateWithCredential(user, credential).then(() => null));
      return !result.isAccepted && result.reason === 'wrongPassword' ? createRefusal('wrongCurrentPassword') : result;
    },
    signOut: () => signOut(auth),
    getUserId: () => auth.currentUser?.uid ?? null,
    getIdToken: () =>
      runAuthCall(async () => {
        await auth.authStateReady();
        return (await auth.currentUser?.getIdToken()) ?? null;
      }),
    onUserChange: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
