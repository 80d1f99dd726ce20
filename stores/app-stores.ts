import { createMediaCache, type MediaCache } from '@/services/media/media-cache';
import type { Services } from '@/services/services';
import type { Unsubscribe } from '@/utils/emitter';
import { type AppConfigStore, createAppConfigStore } from './app-config-store';
import { type ConnectionStore, createConnectionStore } from './connection-store';
import { createPreferencesStore, type PreferencesStore } from './preferences-store';
import { createSessionStore, type SessionStore } from './session-store';

/** The state that outlives an account. */
export interface AppStores {
  appConfig: AppConfigStore;
  connection: ConnectionStore;
  mediaCache: MediaCache;
  preferences: PreferencesStore;
  session: SessionStore;
}

export function createAppStores(services: Services): AppStores {
  const mediaCache = createMediaCache(services.mediaStore, services.files);
  return {
    appConfig: createAppConfigStore(services),
    connection: createConnectionStore(services),
    mediaCache,
    preferences: createPreferencesStore(services),
    session: createSessionStore(services, mediaCache),
  };
}

/** Restores the persisted state. Makes no request, so the app opens offline. */
export async function loadAppStores({ appConfig, connection, preferences, session }: AppStores): Promise<void> {
  await Promise.all([appConfig.load(), connection.load(), preferences.load(), session.load()]);
}

export function startAppStores({ appConfig, connection, session }: AppStores): Unsubscribe {
  const stopFunctions = [connection.start(), appConfig.start(), session.start()];
  return () => stopFunctions.forEach((stop) => stop());
}
