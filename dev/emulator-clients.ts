import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import type { FirebaseClients } from '@/services/create-backend-services';
import { createFirebaseClients } from '@/services/firebase/create-firebase-clients';
import { getFunctionsUrl, PORTS, PROJECT_ID } from './settings';

export function createEmulatorClients(host: string, persistence: Persistence, appName?: string): FirebaseClients {
  const clients = createFirebaseClients(
    { apiKey: 'emulator', projectId: PROJECT_ID, functionsUrl: getFunctionsUrl(host) },
    persistence,
    appName,
  );
  connectAuthEmulator(clients.auth, `http://${host}:${PORTS.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, PORTS.firestore);
  return clients;
}
