import { I18nextProvider } from 'react-i18next';
import { createStore } from 'zustand/vanilla';
import { AccountContext } from '@/contexts/account-context';
import { ServicesContext } from '@/contexts/services-context';
import { AppStoresContext, GateStoreContext } from '@/contexts/stores-context';
import { createI18n } from '@/locales/create-i18n';
import { BASE_RECORDS, NOW, school, SCHOOL_DAY, staff } from './gate-fixtures';

/** Returns an in-memory gate store, and a `wrapper` with the contexts that gate components and hooks require. */
export function createGateWrapper(records = BASE_RECORDS) {
  const i18n = createI18n('en');
  const services = { clock: { getTime: () => NOW } };
  const account = { school, user: staff };
  const appStores = {
    connection: createStore(() => ({ isOnline: true })),
  };
  const gateStore = {
    ...createStore(() => ({ records })),
    directory: createStore(() => ({ schoolDay: SCHOOL_DAY, records: { pickupRequests: new Map() } })),
    submitAction: jest.fn(async () => ({ status: 'confirmed' })),
  };

  function GateWrapper({ children }) {
    return (
      <I18nextProvider i18n={i18n}>
        <ServicesContext value={services}>
          <AppStoresContext value={appStores}>
            <AccountContext value={account}>
              <GateStoreContext value={gateStore}>{children}</GateStoreContext>
            </AccountContext>
          </AppStoresContext>
        </ServicesContext>
      </I18nextProvider>
    );
  }

  return { gateStore, wrapper: GateWrapper };
}
