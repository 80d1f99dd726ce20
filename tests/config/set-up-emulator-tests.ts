import { backend, resetServerClock, writeAppConfig } from '@/dev/backend';
import { disposeTestClients } from '@/tests/support/test-client';

beforeAll(() => writeAppConfig());
afterEach(() => resetServerClock());
afterAll(async () => {
  await disposeTestClients();
  await backend.firestore.terminate();
});
