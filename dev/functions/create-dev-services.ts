import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { CLOCK_DOCUMENT_PATH, PROJECT_ID } from '@/dev/settings';
import { createFirestorePushSender } from '@/functions/src/notifications/firestore-push-sender';
import { type ServerClock, type ServerServices, systemClock } from '@/functions/src/services';
import { devTokenSigner } from './dev-token-signer';

export const RECORDED_PUSHES_PATH = 'devRecordedPushes';

/** The real adapters, with a clock that tests can advance and a push sender that also records each send. */
export function createDevServices(): ServerServices {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error('FIRESTORE_EMULATOR_HOST is not set: run this through an npm script');

  const app = initializeApp({ projectId: PROJECT_ID });
  const firestore = getFirestore(app);
  const sharedServices = { firestore, auth: getAuth(app), tokenSigner: devTokenSigner };
  // The benchmarks measure the production path, which neither reads a clock offset nor records pushes.
  if (process.env.IS_BENCHMARK)
    return { ...sharedServices, clock: systemClock, pushSender: createFirestorePushSender(firestore, systemClock) };

  const clock: ServerClock = {
    async getTime() {
      const offsetMs = Number((await firestore.doc(CLOCK_DOCUMENT_PATH).get()).get('offsetMs') ?? 0);
      return Date.now() + offsetMs;
    },
  };
  const pushSender = createFirestorePushSender(firestore, clock);

  return {
    ...sharedServices,
    clock,
    pushSender: {
      async send(userId, title, body, data) {
        await Promise.all([
          pushSender.send(userId, title, body, data),
          firestore.collection(RECORDED_PUSHES_PATH).add({ userId, title, body, data }),
        ]);
      },
    },
  };
}
