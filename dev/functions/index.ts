import { type CallableRequest, onCall } from 'firebase-functions/https';
import { createFunctions } from '@/functions/src/create-functions';
import { createDevServices } from './create-dev-services';

const services = createDevServices();

export const { redeemCode, runCommand, syncScans, handleMediaRequest, processNotificationJob, processErasureJob } =
  createFunctions(services);

/** The benchmark's baseline: one write, with no check and no transaction. */
export const writeBareDocument = onCall(async ({ data }: CallableRequest<{ path: string; document: object }>) => {
  await services.firestore.doc(data.path).set(data.document);
});
