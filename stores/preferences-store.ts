import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { LANGUAGES } from '@/domain/database/fields';
import type { Services } from '@/services/services';
import { createPersistedValue } from '@/services/storage/persisted-value';
import { reportError } from '@/utils/report-error';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;
export const LANGUAGE_PREFERENCES = ['system', ...LANGUAGES] as const;

const preferencesSchema = z.object({ theme: z.enum(THEME_PREFERENCES), language: z.enum(LANGUAGE_PREFERENCES) });
export type Preferences = z.infer<typeof preferencesSchema>;

export interface PreferencesStore extends StoreApi<Preferences> {
  load(): Promise<void>;
  updatePreferences(update: Partial<Preferences>): void;
}

export function createPreferencesStore({ storage }: Pick<Services, 'storage'>): PreferencesStore {
  const store = createStore<Preferences>(() => ({ theme: 'system', language: 'system' }));
  const persistedPreferences = createPersistedValue(storage, 'preferences', preferencesSchema);

  return {
    ...store,
    load: async () => store.setState((await persistedPreferences.load()) ?? {}),
    updatePreferences(update) {
      store.setState(update);
      persistedPreferences.save(store.getState()).catch(reportError);
    },
  };
}
