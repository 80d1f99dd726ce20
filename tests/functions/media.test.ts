import { backend } from '@/dev/backend';
import { MEGABYTE } from '@/domain/media/media';
import { studentsCollection } from '@/domain/school/student';
import { generateId } from '@/functions/src/codes/generate-code';
import { writeMedia } from '@/functions/src/media/media-storage';
import { createHttpClient } from '@/services/api/http-client';
import { identifyUser } from '@/tests/support/gate-actions';
import { createTestClient, getOutput, signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import {
  createTestCampus,
  createTestFamily,
  createTestSchool,
  createTestUser,
  updateDocument,
} from '@/tests/support/test-school';

const JPEG_BYTES = Buffer.from([0xff, 0xd8, 0xff, 0x00]);

let campus, photoUrl;

const fetchPhotoAs = async (user) => (await signInAs(user)).mediaStore.get(photoUrl);

beforeAll(async () => {
  campus = await createTestCampus();
});

beforeEach(async () => {
  const audience = { type: 'student', studentId: campus.student.id };
  photoUrl = await writeMedia(
    backend.firestore,
    {
      id: generateId(),
      schoolId: campus.school.id,
      kind: 'photo',
      mime: 'image/jpeg',
      audience,
      uploadedBy: 'admin',
      createdAt: 0,
    },
    JPEG_BYTES,
  );
});

describe("a student's photo", () => {
  it.each(['relative', 'staff'])('is readable by the %s', async (name) => {
    expect(await fetchPhotoAs(campus[name])).toMatchObject({ isAccepted: true });
  });

  it.each([
    ['another family', async () => (await createTestFamily(campus.school, 'Kim')).master],
    [
      'a pending relative',
      () => createTestUser(campus.school, { role: 'relative', familyId: campus.family.id, status: 'pending' }),
    ],
    ['a temporary account', () => createTestUser(campus.school, { role: 'temporary' })],
    ['the viewer, while the student is not on the carousel', () => createTestUser(campus.school, { role: 'viewer' })],
    ['the admin of another school', async () => createTestUser(await createTestSchool(), { role: 'admin' })],
  ])('is not readable by %s', async (_, createCaller) => {
    expect(await fetchPhotoAs(await createCaller())).toMatchObject({ reason: 'fileNotFound' });
  });

  it('is not readable when signed out', async () => {
    expect(await createTestClient().mediaStore.get(photoUrl)).toMatchObject({ reason: 'sessionEnded' });
  });

  it('is readable by the viewer once the student is queued', async () => {
    await updateDocument(campus.school, studentsCollection, campus.student.id, { photoUrl });

    await (await createTestGate(campus.staff)).enqueueStudent(identifyUser(campus.master), campus.student);

    expect(await fetchPhotoAs(await createTestUser(campus.school, { role: 'viewer' }))).toMatchObject({
      isAccepted: true,
    });
  });
});

describe("an upload that skips the device's checks", () => {
  async function uploadBytes(bytes) {
    const { clients, auth } = await signInAs(campus.master);
    const request = {
      url: 'handleMediaRequest',
      method: 'POST',
      params: { kind: 'photo' },
      headers: { 'Content-Type': 'image/jpeg' },
      data: bytes,
      timeout: 60_000,
    };
    return getOutput(await createHttpClient(clients.functions, auth).sendRequest(request));
  }

  it('is refused above the size limit', async () => {
    expect(await uploadBytes(Buffer.concat([JPEG_BYTES, Buffer.alloc(2 * MEGABYTE)]))).toMatchObject({
      reason: 'fileTooLarge',
    });
  });

  it('is refused for HEIC bytes labelled as JPEG', async () => {
    expect(await uploadBytes(Buffer.from('\0\0\0\x18ftypheic'))).toMatchObject({ reason: 'fileTypeNotAllowed' });
  });
});

it('refuses a document upload by a relative', async () => {
  const { mediaStore } = await signInAs(campus.master);

  expect(await mediaStore.put('document', Buffer.from('%PDF-'), 'application/pdf')).toMatchObject({
    reason: 'forbidden',
  });
});
