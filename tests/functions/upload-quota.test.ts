import { getMediaId, MEGABYTE } from '@/domain/media/media';
import { HOUR_MS } from '@/domain/time/duration';
import { mediaChunksCollection } from '@/functions/src/media/media-storage';
import {
  MAX_DAILY_BYTE_COUNT,
  MAX_UNATTACHED_FILE_COUNT,
  UNATTACHED_FILE_LIFETIME_MS,
  uploadUsagesCollection,
} from '@/functions/src/media/upload-quota';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestSchool, createTestUser, readDocument, saveDocument } from '@/tests/support/test-school';
import { JPEG_BYTES, readMediaMetadata, uploadPhoto } from './account/photo-helpers';

let school;
let user;
let client;

async function signInWithRole(role: string) {
  school = await createTestSchool();
  user = await createTestUser(school, { role });
  client = await signInAs(user);
}

function saveUsage(fields) {
  const emptyUsage = { id: user.id, byteCount: 0, windowEndsAt: Date.now() + HOUR_MS, unattachedFiles: [] };
  return saveDocument(school, uploadUsagesCollection, { ...emptyUsage, ...fields });
}

function saveUnattachedFiles(fileCount: number) {
  const buildFile = (_, index) => ({ url: `media://${user.id}-${index}`, uploadedAt: Date.now() });
  return saveUsage({ unattachedFiles: Array.from({ length: fileCount }, buildFile) });
}

async function backdateUploads(durationMs: number) {
  const { unattachedFiles } = await readDocument(school, uploadUsagesCollection, user.id);
  await saveUsage({
    unattachedFiles: unattachedFiles.map((file) => ({ ...file, uploadedAt: file.uploadedAt - durationMs })),
  });
}

function sendPhoto() {
  return client.mediaStore.put('photo', JPEG_BYTES, 'image/jpeg');
}

async function attachPhoto(photoUrl: string) {
  getOutput(await client.api.runCommand('setPhoto', { subjectType: 'user', subjectId: user.id, photoUrl }));
}

describe('the daily byte limit', () => {
  it('refuses the upload that would exceed it', async () => {
    await signInWithRole('master');
    await saveUsage({ byteCount: MAX_DAILY_BYTE_COUNT - JPEG_BYTES.length });
    await uploadPhoto(client);

    expect(await sendPhoto()).toMatchObject({ reason: 'uploadLimitReached' });
  });

  it('starts again when its window ends', async () => {
    await signInWithRole('master');
    await saveUsage({ byteCount: MAX_DAILY_BYTE_COUNT, windowEndsAt: Date.now() - HOUR_MS });

    expect(await sendPhoto()).toMatchObject({ isAccepted: true });
  });

  it('is higher for gate staff', async () => {
    await signInWithRole('staff');
    await saveUsage({ byteCount: MAX_DAILY_BYTE_COUNT });

    expect(await sendPhoto()).toMatchObject({ isAccepted: true });
  });
});

describe('the limit on unattached files', () => {
  let photoUrl;

  beforeEach(async () => {
    await signInWithRole('admin');
    await saveUnattachedFiles(MAX_UNATTACHED_FILE_COUNT - 1);
    photoUrl = await uploadPhoto(client);
  });

  it('refuses one more upload', async () => {
    expect(await sendPhoto()).toMatchObject({ reason: 'uploadLimitReached' });
  });

  it('does not count an attached file', async () => {
    await attachPhoto(photoUrl);

    expect(await sendPhoto()).toMatchObject({ isAccepted: true });
  });
});

describe('the next upload', () => {
  let photoUrl;

  beforeEach(async () => {
    await signInWithRole('admin');
    photoUrl = await uploadPhoto(client);
  });

  it('deletes an expired unattached file', async () => {
    await backdateUploads(UNATTACHED_FILE_LIFETIME_MS);

    await uploadPhoto(client);

    expect(await readMediaMetadata(school, photoUrl)).toBeNull();
    expect(await readDocument(school, mediaChunksCollection, `${getMediaId(photoUrl)}_0`)).toBeNull();
  });

  it('deletes the last chunk of an expired file of the maximum size', async () => {
    const bytes = Buffer.concat([Buffer.from('%PDF-1.7')], 10 * MEGABYTE);
    const pdfUrl = getOutput(await client.mediaStore.put('document', bytes, 'application/pdf'));
    const { id, chunkCount } = await readMediaMetadata(school, pdfUrl);
    await backdateUploads(UNATTACHED_FILE_LIFETIME_MS);

    await uploadPhoto(client);

    expect(await readDocument(school, mediaChunksCollection, `${id}_${chunkCount - 1}`)).toBeNull();
  });

  it('keeps an unattached file that has not expired', async () => {
    await backdateUploads(UNATTACHED_FILE_LIFETIME_MS - HOUR_MS);

    await uploadPhoto(client);

    expect(await client.mediaStore.get(photoUrl)).toMatchObject({ isAccepted: true });
  });

  it('keeps a file that was attached after it expired', async () => {
    await backdateUploads(UNATTACHED_FILE_LIFETIME_MS);
    await attachPhoto(photoUrl);

    await uploadPhoto(client);

    expect(await client.mediaStore.get(photoUrl)).toMatchObject({ isAccepted: true });
  });
});
