import type { AxiosInstance } from 'axios';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import { createFunctionsApi } from './api/functions-api';
import { createHttpClient } from './api/http-client';
import { createFirebaseAuthService } from './auth/firebase-auth-service';
import { createFirestoreDatabase } from './database/firestore-database';
import { createHttpMediaStore } from './media/http-media-store';
import { createFirestorePushReceiver } from './push/firestore-push-receiver';
import type { BackendServices, Services } from './services';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  /** Its `baseURL` is the URL of the Cloud Functions. */
  functions: AxiosInstance;
}

export function createBackendServices(
  clients: FirebaseClients,
  { clock, generateUuid }: Pick<Services, 'clock' | 'generateUuid'>,
): BackendServices {
  const auth = createFirebaseAuthService(clients.auth);
  const httpClient = createHttpClient(clients.functions, auth);
  const api = createFunctionsApi(httpClient, clock, generateUuid);
  const database = createFirestoreDatabase(clients.firestore);
  return {
    api,
    auth,
    database,
    mediaStore: createHttpMediaStore(httpClient),
    push: createFirestorePushReceiver({ api, auth, clock, database }),
  };
}
