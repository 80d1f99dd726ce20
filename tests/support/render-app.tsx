import { configure } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { View } from 'react-native';
import { ServicesContext } from '@/contexts/services-context';
import { createFakeBiometrics } from '@/dev/fakes/fake-biometrics';
import { createFakeCamera } from '@/dev/fakes/fake-camera';
import { createFakeFileStore } from '@/dev/fakes/fake-file-store';
import { createFakeLocalNotifications } from '@/dev/fakes/fake-local-notifications';
import { createFakeNfcReader } from '@/dev/fakes/fake-nfc-reader';
import { createFakeStorage } from '@/dev/fakes/fake-storage';
import { TEST_PASSWORD } from '@/dev/seed/logins';
import { createAppStores } from '@/stores/app-stores';
import { createTestClient, getOutput } from './test-client';
import { waitUntil } from './wait-until';

configure({ asyncUtilTimeout: 20_000 });

// Snapshots from the emulator arrive at any time, so no act() scope can contain them.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** The real backend adapters on the emulators, and a fake for each device service. */
export function createTestServices(getDeviceTime = Date.now) {
  return {
    ...createTestClient(getDeviceTime),
    appVersion: '1.0.0',
    biometrics: createFakeBiometrics(),
    camera: createFakeCamera(),
    filePicker: { pickPhoto: jest.fn(), pickFile: jest.fn() },
    files: createFakeFileStore(),
    localNotifications: createFakeLocalNotifications(),
    nfc: createFakeNfcReader(),
    PdfViewer: (props) => <View testID="pdf-viewer" {...props} />,
    printer: { printHtml: jest.fn(async () => undefined) },
    secureStorage: createFakeStorage(),
    sharing: {
      shareText: jest.fn(async () => undefined),
      shareFile: jest.fn(async () => undefined),
      shareView: jest.fn(async () => undefined),
    },
    storage: createFakeStorage(),
  };
}

/** Leaves `services` as a phone is after `user` signed in and closed the app. */
async function persistSession(services, user) {
  getOutput(await services.auth.signIn(user.email, TEST_PASSWORD));
  const { session } = createAppStores(services);
  const stopSession = session.start();
  await waitUntil(() => session.getState().session.status === 'signedIn');
  stopSession();
}

/** Launches the whole app at `url`. Pass the returned services again to simulate a restart. */
export async function renderApp({ user = null, url = '/', services = createTestServices() } = {}) {
  if (user) await persistSession(services, user);
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  // renderRouter installs fake timers, which would stall the Firebase SDK.
  jest.useRealTimers();
  return services;
}
