import { nativeApplicationVersion } from 'expo-application';
import { randomUUID } from 'expo-crypto';
import { expoBiometrics } from './biometrics/expo-biometrics';
import { expoCamera } from './camera/expo-camera';
import { createClock } from './clock/clock';
import { createBackendServices, type FirebaseClients } from './create-backend-services';
import { createExpoFilePicker } from './file-picker/expo-file-picker';
import { expoFileStore } from './files/expo-file-store';
import { createNotifeeNotifications } from './local-notifications/notifee-notifications';
import { createNetInfoNetwork } from './network/net-info-network';
import { createNfcManagerReader } from './nfc/nfc-manager-reader';
import { NativePdfViewer } from './pdf/native-pdf-viewer';
import { expoPrinter } from './printer/expo-printer';
import { expoSecureStorage } from './secure-storage/expo-secure-storage';
import type { Services } from './services';
import { createExpoSharing } from './sharing/expo-sharing';
import { asyncStorage } from './storage/async-storage';

/** Creates the real adapters of a phone. */
export function createDeviceServices(clients: FirebaseClients): Services {
  if (nativeApplicationVersion === null)
    throw new Error('nativeApplicationVersion is null: createDeviceServices requires iOS or Android');
  const clock = createClock(Date.now);
  return {
    ...createBackendServices(clients, { clock, generateUuid: randomUUID }),
    appVersion: nativeApplicationVersion,
    biometrics: expoBiometrics,
    camera: expoCamera,
    clock,
    filePicker: createExpoFilePicker(expoFileStore),
    files: expoFileStore,
    generateUuid: randomUUID,
    localNotifications: createNotifeeNotifications(),
    network: createNetInfoNetwork(),
    nfc: createNfcManagerReader(),
    PdfViewer: NativePdfViewer,
    printer: expoPrinter,
    secureStorage: expoSecureStorage,
    sharing: createExpoSharing(expoFileStore),
    storage: asyncStorage,
  };
}
