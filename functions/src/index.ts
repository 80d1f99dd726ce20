import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret } from 'firebase-functions/params';
import { createFunctions } from './create-functions';
import { createTokenSigner } from './credential/token-signer';
import { createFirestorePushSender } from './notifications/firestore-push-sender';
import { systemClock } from './services';

const qrSigningKey = defineSecret('QR_SIGNING_KEY');
const app = initializeApp();
const firestore = getFirestore(app);

export const { redeemCode, runCommand, syncScans, handleMediaRequest, processNotificationJob, processErasureJob } =
  createFunctions(
    {
      firestore,
      auth: getAuth(app),
      clock: systemClock,
      pushSender: createFirestorePushSender(firestore, systemClock),
      tokenSigner: createTokenSigner(() => qrSigningKey.value()),
    },
    { secrets: [qrSigningKey] },
  );
