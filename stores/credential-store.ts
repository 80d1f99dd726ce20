import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  type CredentialTokenBatch,
  credentialTokenBatchSchema,
  isRefreshDue,
} from '@/domain/credential/credential-tokens';
import type { Services } from '@/services/services';
import { ACCOUNT_KEY_PREFIX, createPersistedValue } from '@/services/storage/persisted-value';
import { reportError } from '@/utils/report-error';

interface CredentialState {
  batch: CredentialTokenBatch | null;
  isLoading: boolean;
}

export interface CredentialStore extends StoreApi<CredentialState> {
  /** Requests new tokens when the cached ones are near their end, or belong to another subject or signing key. */
  refreshTokens(qrSubjectId: string, qrPublicKey: string | null): Promise<void>;
}

export function createCredentialStore({
  api,
  clock,
  storage,
}: Pick<Services, 'api' | 'clock' | 'storage'>): CredentialStore {
  const store = createStore<CredentialState>(() => ({ batch: null, isLoading: true }));
  const persistedBatch = createPersistedValue(
    storage,
    `${ACCOUNT_KEY_PREFIX}credentialTokens`,
    credentialTokenBatchSchema,
  );
  let latestRefresh = Promise.resolve();

  async function refreshTokens(qrSubjectId: string, qrPublicKey: string | null): Promise<void> {
    const cachedBatch = store.getState().batch ?? (await persistedBatch.load());
    const isValid =
      cachedBatch?.qrSubjectId === qrSubjectId && (qrPublicKey === null || cachedBatch.qrPublicKey === qrPublicKey);
    store.setState({ batch: isValid ? cachedBatch : null });

    if (!isValid || isRefreshDue(cachedBatch, clock.getTime())) {
      const result = await api.runCommand('issueCredentialTokens', {});
      if (result.isAccepted) {
        await persistedBatch.save(result.output).catch(reportError);
        store.setState({ batch: result.output });
      }
    }
    store.setState({ isLoading: false });
  }

  return {
    ...store,
    refreshTokens: (qrSubjectId, qrPublicKey) =>
      (latestRefresh = latestRefresh.then(() => refreshTokens(qrSubjectId, qrPublicKey))),
  };
}
