import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { createEmulatorClients } from '@/dev/emulator-clients';
import { createFakeNetwork } from '@/dev/fakes/fake-network';
import { TEST_PASSWORD } from '@/dev/seed/logins';
import { LOOPBACK_HOST } from '@/dev/settings';
import type { User } from '@/domain/account/user';
import type { Result } from '@/domain/commands/result';
import { createClock } from '@/services/clock/clock';
import { createBackendServices, type FirebaseClients } from '@/services/create-backend-services';
import { addStreamRecovery, stopStreamRecovery } from './stream-recovery';

const openClients: FirebaseClients[] = [];

/** The app's real backend adapters, connected to the emulators and signed out. */
export function createTestClient(getDeviceTime = Date.now) {
  const clients = createEmulatorClients(LOOPBACK_HOST, inMemoryPersistence, randomUUID());
  Object.assign(clients.functions.defaults, { adapter: 'http', proxy: false });
  openClients.push(clients);
  const deviceServices = { clock: createClock(getDeviceTime), generateUuid: randomUUID };
  const backendServices = createBackendServices(clients, deviceServices);
  return {
    ...backendServices,
    ...deviceServices,
    database: addStreamRecovery(backendServices.database),
    network: createFakeNetwork(clients.functions),
    clients,
  };
}

export type TestClient = ReturnType<typeof createTestClient>;

/** Returns the output of an accepted result, and throws for a refusal. */
export function getOutput<T>(result: Result<T>): T {
  if (!result.isAccepted) throw new Error(`Expected an accepted result, received reason (${result.reason})`);
  return result.output;
}

export async function signInAs(user: Pick<User, 'email'>) {
  const client = createTestClient();
  getOutput(await client.auth.signIn(user.email ?? '', TEST_PASSWORD));
  return client;
}

export async function disposeTestClients() {
  stopStreamRecovery();
  await Promise.all(
    openClients.splice(0).map(async ({ firestore }) => {
      await terminate(firestore);
      await deleteApp(firestore.app);
    }),
  );
}
