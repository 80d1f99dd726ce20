import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useServices } from '@/contexts/services-context';
import { useAppStores } from '@/contexts/stores-context';
import { isVersionBelow } from '@/domain/account/version';

export interface RequiredUpdate {
  appVersion: string;
  minimumVersion: string;
  storeUrl: string | null;
}

/** Returns null when this version is supported, and until the minimum version is known. */
export function useRequiredUpdate(): RequiredUpdate | null {
  const { appVersion } = useServices();
  const appConfig = useStore(useAppStores().appConfig, (state) => state.appConfig);
  if (!appConfig || !isVersionBelow(appVersion, appConfig.minimumVersion)) return null;

  const storeUrl = Platform.OS === 'ios' ? appConfig.iosStoreUrl : appConfig.androidStoreUrl;
  return { appVersion, minimumVersion: appConfig.minimumVersion, storeUrl };
}
