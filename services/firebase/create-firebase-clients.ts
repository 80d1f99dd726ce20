import axios from 'axios';
import { initializeApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import type { FirebaseClients } from '@/services/create-backend-services';
import type { FirebaseSettings } from './firebase-settings';

export function createFirebaseClients(
  { apiKey, projectId, functionsUrl }: FirebaseSettings,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  const app = initializeApp({ apiKey, projectId }, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: axios.create({ baseURL: functionsUrl }),
  };
}
