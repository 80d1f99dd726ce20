import { createStore, type StoreApi } from 'zustand/vanilla';
import { APP_CONFIG_ID, type AppConfig, appConfigCollection, appConfigSchema } from '@/domain/account/app-config';
import type { Services } from '@/services/services';
import { createPersistedValue } from '@/services/storage/persisted-value';
import type { Unsubscribe } from '@/utils/emitter';
import { reportError } from '@/utils/report-error';

export interface AppConfigStore extends StoreApi<{ appConfig: AppConfig | null }> {
  load(): Promise<void>;
  start(): Unsubscribe;
}

export function createAppConfigStore({ database, storage }: Pick<Services, 'database' | 'storage'>): AppConfigStore {
  const store = createStore<{ appConfig: AppConfig | null }>(() => ({ appConfig: null }));
  const persistedConfig = createPersistedValue(storage, 'appConfig', appConfigSchema);

  return {
    ...store,
    load: async () => store.setState({ appConfig: await persistedConfig.load() }),
    start: () =>
      database.subscribeToDocument(appConfigCollection, null, APP_CONFIG_ID, {
        onValue(appConfig) {
          if (!appConfig) return;
          store.setState({ appConfig });
          persistedConfig.save(appConfig).catch(reportError);
        },
        onError: reportError,
      }),
  };
}
