import type { PushReceiver } from '@/domain/notifications/push';
import type { Api } from './api/api';
import type { AuthService } from './auth/auth-service';
import type { Biometrics } from './biometrics/biometrics';
import type { Camera } from './camera/camera';
import type { Clock } from './clock/clock';
import type { Database } from './database/database';
import type { FilePicker } from './file-picker/file-picker';
import type { FileStore } from './files/file-store';
import type { LocalNotifications } from './local-notifications/local-notifications';
import type { MediaStore } from './media/media-store';
import type { Network } from './network/network';
import type { NfcReader } from './nfc/nfc-reader';
import type { PdfViewer } from './pdf/pdf-viewer';
import type { Printer } from './printer/printer';
import type { SecureStorage } from './secure-storage/secure-storage';
import type { Sharing } from './sharing/sharing';
import type { KeyValueStorage } from './storage/key-value-storage';

export interface BackendServices {
  api: Api;
  auth: AuthService;
  database: Database;
  mediaStore: MediaStore;
  push: PushReceiver;
}

/** Everything that an entry point hands to the root component. */
export interface Services extends BackendServices {
  appVersion: string;
  biometrics: Biometrics;
  camera: Camera;
  clock: Clock;
  filePicker: FilePicker;
  files: FileStore;
  generateUuid(): string;
  localNotifications: LocalNotifications;
  network: Network;
  nfc: NfcReader;
  PdfViewer: PdfViewer;
  printer: Printer;
  secureStorage: SecureStorage;
  sharing: Sharing;
  storage: KeyValueStorage;
}
