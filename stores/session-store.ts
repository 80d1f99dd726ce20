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

export type Session = { status: 'loading' | 'signedOut' | 'loadFailed' } | ({ status: 'signedIn' } & AccountRecords);

export interface SessionStore extends StoreApi<{ session: Session }> {
  load(): Promise<void>;
  start(): Unsubscribe;
  reloadAccount(): void;
  signOut(): Promise<void>;
}

const accountRecordsSchema = z.object({ user: userSchema, school: schoolSchema.nullable() });

export function createSessionStore(services: Services, mediaCache: MediaCache): SessionStore {
  const { auth, localNotifications, storage } = services;
  const store = createStore<{ session: Session }>(() => ({ session: { status: 'loading' } }));
  const persistedRecords = createPersistedValue(storage, `${ACCOUNT_KEY_PREFIX}session`, accountRecordsSchema);
  let unsubscribeFromAccount: Unsubscribe | undefined;

  async function eraseAccountData(): Promise<void> {
    await storage.removeItems(await storage.listKeys(ACCOUNT_KEY_PREFIX));
    await Promise.all([mediaCache.clear(), localNotifications.clearAll()]);
  }

  function handleUserChange(userId: string | null): void {
    unsubscribeFromAccount?.();
    const { session } = store.getState();
    if (session.status !== 'signedIn' || session.user.id !== userId) {
      store.setState({ session: { status: userId === null ? 'signedOut' : 'loading' } });
      // Also runs at sign-in, in case a write of the previous account finished after its sign-out.
      eraseAccountData().catch(reportError);
    }
    if (userId === null) return;

    unsubscribeFromAccount = subscribeToAccount(services, userId, {
      onRecords(records) {
        store.setState({ session: { status: 'signedIn', ...records } });
        persistedRecords.save(records).catch(reportError);
      },
      onRevoked: () => void auth.signOut().catch(reportError),
      onFailure() {
        if (store.getState().session.status === 'loading') store.setState({ session: { status: 'loadFailed' } });
      },
    });
  }

  return {
    ...store,
    // Firebase Auth contacts the server before it reports the user, so the cached records open the app first.
    async load() {
      const records = await persistedRecords.load();
      if (records) store.setState({ session: { status: 'signedIn', ...records } });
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
