import { FieldValue } from 'firebase-admin/firestore';
import { APP_CONFIG_ID, appConfigCollection } from '@/domain/account/app-config';
import { runTransaction } from '@/functions/src/database/document-store';
import { createDevServices } from './functions/create-dev-services';
import { CLOCK_DOCUMENT_PATH, getFunctionsUrl, LOOPBACK_HOST, PORTS, PROJECT_ID } from './settings';

/** Admin access to the running emulators, for the seed, tests and benchmarks. */
export const backend = createDevServices();

export async function advanceServerClock(durationMs: number): Promise<void> {
  await backend.firestore.doc(CLOCK_DOCUMENT_PATH).set({ offsetMs: FieldValue.increment(durationMs) }, { merge: true });
}

export async function resetServerClock(): Promise<void> {
  await backend.firestore.doc(CLOCK_DOCUMENT_PATH).delete();
}

export async function writeAppConfig(minimumVersion: string = '1.0.0'): Promise<void> {
  const storeUrls = { iosStoreUrl: 'https://example.com/app-store', androidStoreUrl: 'https://example.com/play-store' };
  await runTransaction(backend.firestore, null, async (store) =>
    store.set(appConfigCollection, {
      id: APP_CONFIG_ID,
      minimumVersion,
      ...storeUrls,
      qrPublicKey: backend.tokenSigner.getPublicKey(),
    }),
  );
}

async function sendEmulatorRequest(url: string, init: RequestInit): Promise<void> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${init.method} ${url} returned status ${response.status}`);
}

export async function clearEmulators(): Promise<void> {
  await Promise.all([
    sendEmulatorRequest(
      `http://${LOOPBACK_HOST}:${PORTS.firestore}/emulator/v1/projects/${PROJECT_ID}/databases/(default)/documents`,
      { method: 'DELETE' },
    ),
    sendEmulatorRequest(`http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/accounts`, {
      method: 'DELETE',
    }),
  ]);
}

/** `emulators:exec` runs its script even when no function loaded. */
export function assertFunctionsLoaded(): Promise<void> {
  return sendEmulatorRequest(`${getFunctionsUrl()}/syncScans`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ data: null }),
  });
}
