import { onDocumentCreated } from 'firebase-functions/firestore';
import {
  type CallableOptions,
  type CallableRequest,
  type HttpsFunction,
  onCall,
  onRequest,
} from 'firebase-functions/https';
import { processErasureJob } from './account/deletion/erasure-job';
import { redeemCode } from './account/redemption/redeem-code';
import { runCommand } from './commands/run-command';
import { syncScans } from './gate/sync-scans';
import { handleMediaRequest } from './media/handle-media-request';
import { processNotificationJob } from './notifications/notification-job';
import type { ServerServices } from './services';

type CallableHandler = (services: ServerServices, request: CallableRequest<unknown>, now: number) => Promise<unknown>;

export interface Functions {
  redeemCode: HttpsFunction;
  runCommand: HttpsFunction;
  syncScans: HttpsFunction;
  handleMediaRequest: HttpsFunction;
  processNotificationJob: ReturnType<typeof onDocumentCreated<typeof NOTIFICATION_JOB_PATH>>;
  processErasureJob: ReturnType<typeof onDocumentCreated<typeof ERASURE_JOB_PATH>>;
}

const NOTIFICATION_JOB_PATH = 'schools/{schoolId}/notificationJobs/{jobId}';
const ERASURE_JOB_PATH = 'schools/{schoolId}/erasureJobs/{userId}';

/** Jobs are idempotent, so a failed one is retried. */
const JOB_OPTIONS = { retry: true, timeoutSeconds: 540, memory: '512MiB' } as const;

/** An instance serves 80 requests at once, which the default of 256 MiB leaves little room for. */
const CALLABLE_MEMORY = '512MiB';

export function createFunctions(services: ServerServices, callableOptions: CallableOptions = {}): Functions {
  // Every response carries the time at which the request arrived. Devices correct their clocks with it.
  const createCallable = (handler: CallableHandler): HttpsFunction =>
    onCall({ memory: CALLABLE_MEMORY, ...callableOptions }, async (request) => {
      const serverTime = await services.clock.getTime();
      return { serverTime, payload: await handler(services, request, serverTime) };
    });

  return {
    redeemCode: createCallable(redeemCode),
    runCommand: createCallable(runCommand),
    syncScans: createCallable(syncScans),
    // A 10 MB file is held in memory about three times, which bounds the concurrency.
    handleMediaRequest: onRequest({ cors: true, memory: '1GiB', concurrency: 20 }, (request, response) =>
      handleMediaRequest(services, request, response),
    ),
    processNotificationJob: onDocumentCreated<typeof NOTIFICATION_JOB_PATH>(
      { document: NOTIFICATION_JOB_PATH, ...JOB_OPTIONS },
      ({ params }) => processNotificationJob(services, params.schoolId, params.jobId),
    ),
    processErasureJob: onDocumentCreated<typeof ERASURE_JOB_PATH>(
      { document: ERASURE_JOB_PATH, ...JOB_OPTIONS },
      ({ params }) => processErasureJob(services, params.schoolId, params.userId),
    ),
  };
}
