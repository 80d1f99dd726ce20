import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { userSchema } from '@/domain/account/user';
import { schoolSchema } from '@/domain/school/school';
import type { MediaCache } from '@/services/media/media-cache';
import type { Services } from '@/services/services';
import { ACCOUNT_KEY_PREFIX, createPersistedValue } from '@/services/storage/persisted-value';
import type { Unsubscribe } from '@/utils/emitter';
import { reportError } from '@/utils/report-error';
import { type AccountRecords, subscribeToAccount } from './account-subscription';
import { createLockStore, LOCK_STORAGE_KEY, type LockStore } from './lock-store';

export type Session = { status: 'loading' | 'signedOut' | 'loadFailed' } | ({ status: 'signedIn' } & AccountRecords);

interface SessionState {
  session: Session;
  /** Whether the server ended the previous session, as a recovery or a reissued credential does. */
  wasRevoked: boolean;
}

export interface SessionStore extends StoreApi<SessionState> {
  lock: LockStore;
  load(): Promise<void>;
  start(): Unsubscribe;
  reloadAccount(): void;
  signOut(): Promise<void>;
}

const SESSION_STORAGE_KEY = `${ACCOUNT_KEY_PREFIX}session`;

const accountRecordsSchema = z.object({ user: userSchema, school: schoolSchema.nullable() });

export function createSessionStore(services: Services, mediaCache: MediaCache): SessionStore {
  const { auth, localNotifications, storage } = services;
  const store = createStore<SessionState>(() => ({ session: { status: 'loading' }, wasRevoked: false }));
  const lock = createLockStore(services);
  const persistedRecords = createPersistedValue(storage, SESSION_STORAGE_KEY, accountRecordsSchema);
  let unsubscribeFromAccount: Unsubscribe | undefined;

  async function eraseAccountData(keptKeys: readonly string[] = []): Promise<void> {
    const keys = await storage.listKeys(ACCOUNT_KEY_PREFIX);
    await storage.removeItems(keys.filter((key) => !keptKeys.includes(key)));
    await Promise.all([mediaCache.clear(), localNotifications.clearAll()]);
  }

  function handleRecords(records: AccountRecords): void {
    const { session } = store.getState();
    const hasLostAccess = session.status === 'signedIn' && session.school !== null && records.school === null;
    store.setState({ session: { status: 'signedIn', ...records }, wasRevoked: false });
    persistedRecords.save(records).catch(reportError);
    // The account stays signed in, so that its screen can say why, but the device keeps no tokens, photos or directory.
    if (hasLostAccess) eraseAccountData([SESSION_STORAGE_KEY, LOCK_STORAGE_KEY]).catch(reportError);
  }

  async function endRevokedSession(): Promise<void> {
    await auth.signOut();
    store.setState({ wasRevoked: true });
  }

  function handleUserChange(userId: string | null): void {
    unsubscribeFromAccount?.();
    const { session } = store.getState();
    if (session.status !== 'signedIn' || session.user.id !== userId) {
      store.setState({ session: { status: userId === null ? 'signedOut' : 'loading' } });
      lock.reset();
      // Also runs at sign-in, in case a write of the previous account finished after its sign-out.
      eraseAccountData().catch(reportError);
    }
    if (userId === null) return;

    unsubscribeFromAccount = subscribeToAccount(services, userId, {
      onRecords: handleRecords,
      onRevoked: () => void endRevokedSession().catch(reportError),
      onFailure() {
        if (store.getState().session.status === 'loading') store.setState({ session: { status: 'loadFailed' } });
      },
    });
  }

  return {
    ...store,
    lock,
    // Firebase Auth contacts the server before it reports the user, so the cached records open the app first.
    async load() {
      const records = await persistedRecords.load();
      if (!records) return;
      await lock.load();
      store.setState({ session: { status: 'signedIn', ...records } });
    },
    start() {
      const unsubscribeFromAuth = auth.onUserChange(handleUserChange);
      return () => {
        unsubscribeFromAuth();
        unsubscribeFromAccount?.();
      };
    },
    reloadAccount: () => handleUserChange(auth.getUserId()),
    signOut: () => auth.signOut(),
  };
}
