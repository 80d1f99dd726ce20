import type { AppStores } from '@/stores/app-stores';
import type { CredentialStore } from '@/stores/credential-store';
import type { GateStore } from '@/stores/gate/gate-store';
import { createRequiredContext } from './required-context';

export const [AppStoresContext, useAppStores] = createRequiredContext<AppStores>('AppStoresContext');

/** Has a value for an active account. */
export const [CredentialStoreContext, useCredentialStore] =
  createRequiredContext<CredentialStore>('CredentialStoreContext');

/** Has a value for an active staff or admin account. */
export const [GateStoreContext, useGateStore] = createRequiredContext<GateStore>('GateStoreContext');
