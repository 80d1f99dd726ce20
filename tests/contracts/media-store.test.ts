import { randomBytes } from 'node:crypto';
import { createFakeMediaStore } from '@/dev/fakes/fake-media-store';
import { drawPortrait } from '@/dev/seed/portrait';
import { MEGABYTE } from '@/domain/media/media';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestSchool, createTestUser } from '@/tests/support/test-school';

async function createRealMediaStore() {
  return (await signInAs(await createTestUser(await createTestSchool(), { role: 'admin' }))).mediaStore;
}

function createPdfBytes(byteCount) {
  return Buffer.concat([Buffer.from('%PDF-'), randomBytes(byteCount - 5)]);
}

describe.each([
  ['fake', createFakeMediaStore],
  ['real', createRealMediaStore],
])('the %s MediaStore', (_, createMediaStore) => {
  let mediaStore;

  beforeAll(async () => {
    mediaStore = await createMediaStore();
  });

  it('returns the bytes of a 10 MB file', async () => {
    const bytes = createPdfBytes(10 * MEGABYTE);

    const url = getOutput(await mediaStore.put('document', bytes, 'application/pdf'));

    expect(bytes.equals(getOutput(await mediaStore.get(url)).bytes)).toBe(true);
  });

  it('matches concurrent downloads to their URLs, past a missing file and the response size limit', async () => {
    const files = [100, 6 * MEGABYTE, 5 * MEGABYTE].map(createPdfBytes);
    const urls = [];
    for (const bytes of files) urls.push(getOutput(await mediaStore.put('document', bytes, 'application/pdf')));

    const [, ...results] = await Promise.all(['media://unknown', ...urls].map((url) => mediaStore.get(url)));

    expect(results.map((result, index) => files[index].equals(getOutput(result).bytes))).toEqual([true, true, true]);
  });

  it('takes the type from the bytes', async () => {
    const url = getOutput(
      await mediaStore.put('photo', drawPortrait('test', { hasLongHair: true, age: 'adult' }), 'image/jpeg'),
    );

    expect(getOutput(await mediaStore.get(url)).mime).toBe('image/png');
  });

  it('refuses a file above the limit', async () => {
    expect(await mediaStore.put('document', createPdfBytes(10 * MEGABYTE + 1), 'application/pdf')).toMatchObject({
      reason: 'fileTooLarge',
    });
  });

  it('refuses a type that the kind does not allow', async () => {
    expect(await mediaStore.put('photo', createPdfBytes(100), 'image/jpeg')).toMatchObject({
      reason: 'fileTypeNotAllowed',
    });
  });

  it('refuses an unknown URL', async () => {
    expect(await mediaStore.get('media://unknown')).toMatchObject({ reason: 'fileNotFound' });
  });
});
