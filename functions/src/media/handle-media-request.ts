import { HttpsError, type HttpsFunction, type Request } from 'firebase-functions/https';
import { z } from 'zod';
import type { User } from '@/domain/account/user';
import { createRefusal, type Result } from '@/domain/commands/result';
import { idSchema } from '@/domain/database/fields';
import { type MediaFile, mediaKindSchema, validateMedia } from '@/domain/media/media';
import { generateId } from '@/functions/src/codes/generate-code';
import { loadCaller } from '@/functions/src/commands/caller';
import { parseRequest } from '@/functions/src/commands/parse-request';
import { openReader } from '@/functions/src/database/document-reader';
import type { ServerServices } from '@/functions/src/services';
import { canReadMedia, canUploadMedia } from './media-access';
import { mediaCollection } from './media-metadata';
import { readMediaBytes, writeMedia } from './media-storage';

type Response = Parameters<HttpsFunction>[1];

async function authenticateRequest({ auth, firestore }: ServerServices, request: Request): Promise<User> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  const token = await auth.verifyIdToken(idToken).catch(() => undefined);
  return loadCaller(openReader(firestore, null), token);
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

  const attributes = {
    id: generateId(),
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
): Promise<MediaFile> {
  const { id } = parseRequest(z.object({ id: idSchema }), request.query);
  const reader = openReader(firestore, caller.schoolId);
  const metadata = await reader.get(mediaCollection, id);
  // One status for both cases, so that a caller cannot test whether an id exists.
  if (!metadata || !(await canReadMedia(reader, caller, metadata, now))) {
    throw new HttpsError('not-found', `No readable file has the id "${id}"`);
  }
  return { mime: metadata.mime, bytes: await readMediaBytes(reader, metadata) };
}

/** `POST ?kind=` uploads the request body. `GET ?id=` downloads a file. Errors use the callable protocol's format. */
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
    const { mime, bytes } = await downloadMedia(services, request, caller, now);
    response
      .set({ 'Content-Type': mime, 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' })
      .send(bytes);
  } catch (error) {
    if (!(error instanceof HttpsError)) throw error;
    response.status(error.httpErrorCode.status).json({ error: error.toJSON() });
  }
}
