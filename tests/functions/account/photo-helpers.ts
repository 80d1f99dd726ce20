import { getMediaId } from '@/domain/media/media';
import { mediaCollection } from '@/functions/src/media/media-metadata';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { readDocument } from '@/tests/support/test-school';

export const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0);

export async function uploadPhoto(client) {
  return getOutput<string>(await client.mediaStore.put('photo', JPEG_BYTES, 'image/jpeg'));
}

export async function setPhotoAs(caller, subject) {
  const client = await signInAs(caller);
  const photoUrl = await uploadPhoto(client);
  const subjectType = 'role' in subject ? 'user' : 'student';
  return { ...(await client.api.runCommand('setPhoto', { subjectType, subjectId: subject.id, photoUrl })), photoUrl };
}

export function readMediaMetadata(school, url: string) {
  return readDocument(school, mediaCollection, getMediaId(url));
}
