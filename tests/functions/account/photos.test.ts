import { usersCollection } from '@/domain/account/user';
import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { DEFAULT_SCHOOL_POLICY } from '@/domain/school/school';
import { studentsCollection } from '@/domain/school/student';
import { identifyUser } from '@/tests/support/gate-actions';
import { signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import {
  createTestCampus,
  createTestFamily,
  createTestSchool,
  createTestUser,
  readDocument,
} from '@/tests/support/test-school';
import { readMediaMetadata, setPhotoAs, uploadPhoto } from './photo-helpers';

let campus;

beforeEach(async () => {
  campus = await createTestCampus();
});

it('stores the first photo of a student and shares it with the family', async () => {
  const { photoUrl } = await setPhotoAs(campus.master, campus.student);

  expect(await readDocument(campus.school, studentsCollection, campus.student.id)).toMatchObject({ photoUrl });
  expect(await (await signInAs(campus.relative)).mediaStore.get(photoUrl)).toMatchObject({ isAccepted: true });
});

it('refuses a user who replaces their own photo', async () => {
  await setPhotoAs(campus.master, campus.master);

  expect(await setPhotoAs(campus.master, campus.master)).toMatchObject({ reason: 'photoAlreadySet' });
});

it('refuses the master of another family', async () => {
  const { master } = await createTestFamily(campus.school, 'Kim');

  expect(await setPhotoAs(master, campus.student)).toMatchObject({ reason: 'forbidden' });
});

it('refuses the admin of another school', async () => {
  const admin = await createTestUser(await createTestSchool(), { role: 'admin' });

  expect(await setPhotoAs(admin, campus.master)).toMatchObject({ reason: 'notFound' });
});

it('refuses a file that another user uploaded', async () => {
  const photoUrl = await uploadPhoto(await signInAs(campus.staff));
  const { api } = await signInAs(campus.master);

  expect(
    await api.runCommand('setPhoto', { subjectType: 'user', subjectId: campus.master.id, photoUrl }),
  ).toMatchObject({ reason: 'fileNotFound' });
});

it('completes the profile of a pending relative, even when only staff take photos', async () => {
  const school = await createTestSchool({ policy: { ...DEFAULT_SCHOOL_POLICY, photoCapture: 'staff' } });
  const relative = await createTestUser(school, { role: 'relative', status: 'pending', isProfileComplete: false });

  const { photoUrl } = await setPhotoAs(relative, relative);

  expect(await readDocument(school, usersCollection, relative.id)).toMatchObject({ photoUrl, isProfileComplete: true });
});

describe('replacement by an admin', () => {
  let admin;
  let oldUrl;

  beforeEach(async () => {
    admin = await createTestUser(campus.school, { role: 'admin' });
    oldUrl = (await setPhotoAs(campus.master, campus.master)).photoUrl;
  });

  it('deletes the replaced file', async () => {
    await setPhotoAs(admin, campus.master);

    expect(await readMediaMetadata(campus.school, oldUrl)).toBeNull();
  });

  it('updates a queued carousel entry', async () => {
    const gate = await createTestGate(campus.staff);
    const entry = await gate.enqueueStudent(identifyUser(campus.master), campus.student);

    const { photoUrl } = await setPhotoAs(admin, campus.master);

    expect(await readDocument(campus.school, carouselEntriesCollection, entry.id)).toMatchObject({
      receiverRef: { photoUrl },
      photoUrls: [photoUrl],
    });
  });
});
