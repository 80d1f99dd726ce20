import { HttpsError, type HttpsFunction, type Request } from 'firebase-functions/https';
import { z } from 'zod';
import type { User } from '@/domain/account/user';
import { createRefusal, type Result } from '@/domain/commands/result';
import { idSchema } from '@/domain/database/fields';
import { createMediaUrl, mediaKindSchema, MEGABYTE, validateMedia } from '@/domain/media/media';
import { encodeMediaBatch, MAX_MEDIA_BATCH_SIZE } from '@/domain/media/media-batch';
import { generateId } from '@/functions/src/codes/generate-code';
import { loadCallerSession } from '@/functions/src/commands/caller';
import { parseRequest } from '@/functions/src/commands/parse-request';
import { openReader } from '@/functions/src/database/document-reader';
import { runTransaction } from '@/functions/src/database/document-store';
import type { ServerServices } from '@/functions/src/services';
import { canReadMedia, canUploadMedia } from './media-access';
import { mediaCollection } from './media-metadata';
import { readMediaBytes, writeMedia } from './media-storage';
import { deleteUnattachedFiles, reserveUpload, UNATTACHED_FILE_LIFETIME_MS } from './upload-quota';

type Response = Parameters<HttpsFunction>[1];

/** Fits the largest file, and is below the 32 MB response limit of Cloud Functions. */
const MAX_RESPONSE_BYTE_COUNT = 10 * MEGABYTE;

const downloadQuerySchema = z.object({
  ids: z
    .string()
    .transform((ids) => ids.split(','))
    .pipe(z.array(idSchema).max(MAX_MEDIA_BATCH_SIZE)),
});

async function authenticateRequest({ auth, firestore }: ServerServices, request: Request): Promise<User> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  const token = await auth.verifyIdToken(idToken).catch(() => undefined);
  return (await loadCallerSession(openReader(firestore, null), token)).caller;
}

async function uploadMedia(
  { firestore }: ServerServices,
  request: Request,
  caller: User,
  now: number,
): Promise<Result<string>> {
  const { kind } = parseRequest(z.object({ kind: mediaKindSchema }), request.query);
  if (!canUploadMedia(caller, kind, now))
    throw new HttpsError('permission-denied', `The caller cannot upload kind (${kind})`);

  // rawBody is undefined for a request with no body.
  const bytes = request.rawBody ?? new Uint8Array();
  const validation = validateMedia(kind, bytes);
  if (!validation.isValid) return createRefusal(validation.reason);

  await deleteUnattachedFiles(firestore, caller.id, now - UNATTACHED_FILE_LIFETIME_MS);
  const id = generateId();
  const file = { url: createMediaUrl(id), byteCount: bytes.length };
  const isReserved = await runTransaction(firestore, null, (store) => reserveUpload(store, caller, file, now));
  if (!isReserved) return createRefusal('uploadLimitReached');

  const attributes = {
    id,
    schoolId: caller.schoolId,
    kind,
    mime: validation.mime,
    uploadedBy: caller.id,
    createdAt: now,
  };
  return {
    isAccepted: true,
    output: await writeMedia(firestore, { ...attributes, audience: { type: 'uploader' } }, bytes),
  };
}

async function downloadMedia(
  { firestore }: ServerServices,
  request: Request,
  caller: User,
  now: number,
): Promise<Uint8Array[]> {
  const { ids } = parseRequest(downloadQuerySchema, request.query);
  const reader = openReader(firestore, caller.schoolId);
  // A missing file and a forbidden one give the same answer, so that a caller cannot test whether an id exists.
  const files = await Promise.all(
    ids.map(async (id) => {
      const metadata = await reader.get(mediaCollection, id);
      return metadata && (await canReadMedia(reader, caller, metadata, now)) ? metadata : null;
    }),
  );

  let totalByteCount = 0;
  const includedFiles = files.filter((metadata) => {
    totalByteCount += metadata?.byteCount ?? 0;
    return totalByteCount <= MAX_RESPONSE_BYTE_COUNT;
  });
  return Promise.all(includedFiles.map((metadata) => (metadata ? readMediaBytes(reader, metadata) : new Uint8Array())));
}

/** `POST ?kind=` uploads the request body. `GET ?ids=` downloads files. Errors use the callable protocol's format. */
export async function handleMediaRequest(
  services: ServerServices,
  request: Request,
  response: Response,
): Promise<void> {
  try {
    const [caller, now] = await Promise.all([authenticateRequest(services, request), services.clock.getTime()]);
    if (request.method === 'POST') {
      response.json(await uploadMedia(services, request, caller, now));
      return;
    }
    const files = await downloadMedia(services, request, caller, now);
    response
      .set({
        'Content-Type': 'application/octet-stream',
        'Cache-Control': 'no-store',
        'X-Content-Type-Options': 'nosniff',
      })
      .send(Buffer.from(encodeMediaBatch(files)));
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    response.status(error.httpErrorCode.status).json({ error: error.toJSON() });
  }
}
