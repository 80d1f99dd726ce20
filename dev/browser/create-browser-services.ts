import { randomUUID } from 'expo-crypto';
import { browserSessionPersistence } from 'firebase/auth';
import { createEmulatorClients } from '@/dev/emulator-clients';
import { createFakeBiometrics, type FakeBiometrics } from '@/dev/fakes/fake-biometrics';
import { createFakeCamera, type FakeCamera } from '@/dev/fakes/fake-camera';
import { createFakeLocalNotifications, type FakeLocalNotifications } from '@/dev/fakes/fake-local-notifications';
import { createFakeNetwork, type FakeNetwork } from '@/dev/fakes/fake-network';
import { createFakeNfcReader, type FakeNfcReader } from '@/dev/fakes/fake-nfc-reader';
import { LOOPBACK_HOST } from '@/dev/settings';
import { version } from '@/package.json';
import { expoCamera } from '@/services/camera/expo-camera';
import { createClock } from '@/services/clock/clock';
import { createBackendServices } from '@/services/create-backend-services';
import { createExpoFilePicker } from '@/services/file-picker/expo-file-picker';
import type { Services } from '@/services/services';
import {
  type BrowserPrinter,
  type BrowserSharing,
  createBrowserPrinter,
  createBrowserSharing,
} from './stand-ins/browser-output';
import { BrowserPdfViewer } from './stand-ins/browser-pdf-viewer';
import { browserFileStore, browserSecureStorage, browserStorage } from './stand-ins/browser-storage';

export interface BrowserServices extends Services {
  biometrics: FakeBiometrics;
  camera: FakeCamera;
  localNotifications: FakeLocalNotifications;
  network: FakeNetwork;
  nfc: FakeNfcReader;
  printer: BrowserPrinter;
  sharing: BrowserSharing;
}

export function createBrowserServices(): BrowserServices {
  const clients = createEmulatorClients(LOOPBACK_HOST, browserSessionPersistence);
  // In localStorage, so that every tab advances together.
  const clock = createClock(() => Date.now() + Number(localStorage.getItem('clockOffsetMs')));

  return {
    ...createBackendServices(clients, { clock, generateUuid: randomUUID }),
    appVersion: version,
    biometrics: createFakeBiometrics(),
    camera: { ...createFakeCamera(), ...(sessionStorage.getItem('isWebcamEnabled') ? expoCamera : {}) },
    clock,
    filePicker: createExpoFilePicker(browserFileStore),
    files: browserFileStore,
    generateUuid: randomUUID,
    localNotifications: createFakeLocalNotifications(),
    network: createFakeNetwork(clients.functions, sessionStorage.getItem('isOffline') ? 'offline' : 'online'),
    nfc: createFakeNfcReader(),
    PdfViewer: BrowserPdfViewer,
    printer: createBrowserPrinter(),
    secureStorage: browserSecureStorage,
    sharing: createBrowserSharing(),
    storage: browserStorage,
  };
}
