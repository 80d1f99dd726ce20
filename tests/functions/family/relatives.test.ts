import { usersCollection } from '@/domain/account/user';
import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { dailyStudentStatusesCollection } from '@/domain/gate/student-status';
import { studentsCollection } from '@/domain/school/student';
import { readCreatedAuthorization, requestPickupCode } from '@/tests/support/family-actions';
import { buildExit, identifyUser } from '@/tests/support/gate-actions';
import { signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import {
  createTestCampus,
  createTestFamily,
  createTestSchool,
  createTestUser,
  readDocument,
} from '@/tests/support/test-school';

const PHOTO_URL = 'media://pending-photo';

let campus, master, gate;

const createRelative = (fields = {}) =>
  createTestUser(campus.school, {
    role: 'relative',
    familyId: campus.family.id,
    status: 'pending',
    photoUrl: PHOTO_URL,
    ...fields,
  });
const confirmRelative = ({ id }) => master.api.runCommand('confirmRelative', { userId: id, photoUrl: PHOTO_URL });
const readUser = ({ id }) => readDocument(campus.school, usersCollection, id);

beforeAll(async () => {
  campus = await createTestCampus();
  [master, gate] = await Promise.all([signInAs(campus.master), createTestGate(campus.staff)]);
});

describe('a pending relative', () => {
  let relative, client;

  beforeAll(async () => {
    relative = await createRelative();
    client = await signInAs(relative);
  });

  it.each([usersCollection, studentsCollection, authorizationsCollection, dailyStudentStatusesCollection])(
    'cannot read the $name of the family',
    async (collection) => {
      const documents = client.database.fetchQuery(collection, campus.school.id, {
        where: [['familyId', '==', campus.family.id]],
      });

      await expect(documents).rejects.toMatchObject({ code: 'permission-denied' });
    },
  );

  it('cannot download a photo of the family', async () => {
    const { personPhotoUrl } = await readCreatedAuthorization(
      campus.school,
      await requestPickupCode(master, [campus.student]),
    );

    expect(await client.mediaStore.get(personPhotoUrl)).toMatchObject({ isAccepted: false });
  });

  it('cannot request a pickup', async () => {
    expect(await client.api.runCommand('requestPickup', { studentIds: [campus.student.id] })).toMatchObject({
      reason: 'forbidden',
    });
  });

  it('cannot create a pickup code', async () => {
    expect(await requestPickupCode(client, [campus.student])).toMatchObject({ reason: 'forbidden' });
  });

  it('cannot confirm their own account', async () => {
    expect(await client.api.runCommand('confirmRelative', { userId: relative.id, photoUrl: PHOTO_URL })).toMatchObject({
      reason: 'forbidden',
    });
  });

  it('cannot collect a student', async () => {
    expect(await gate.sendAction(buildExit(identifyUser(relative), [campus.student]))).toMatchObject({
      reason: 'accountInactive',
    });
  });
});

describe('confirmRelative', () => {
  it('lets the relative collect', async () => {
    const relative = await createRelative();

    await confirmRelative(relative);

    expect(await gate.sendAction(buildExit(identifyUser(relative), [campus.sibling]))).toMatchObject({
      isAccepted: true,
    });
  });

  it.each([null, 'media://another-photo'])('refuses when the stored photoUrl is %s', async (photoUrl) => {
    expect(await confirmRelative(await createRelative({ photoUrl }))).toMatchObject({ reason: 'relativePhotoChanged' });
  });

  it.each([
    ['suspended', 'relativeNotPending'],
    ['deleted', 'notFound'],
  ])('does not restore a %s relative', async (status, reason) => {
    expect(await confirmRelative(await createRelative({ status }))).toMatchObject({ reason });
  });
});

it('setRelativeNotifications changes only notifyEnabled', async () => {
  await master.api.runCommand('setRelativeNotifications', { userId: campus.relative.id, notifyEnabled: false });

  expect(await readUser(campus.relative)).toEqual({ ...campus.relative, notifyEnabled: false });
});

describe('deleteRelative', () => {
  it('declines a pending relative', async () => {
    const relative = await createRelative();

    await master.api.runCommand('deleteRelative', { userId: relative.id });

    expect(await readUser(relative)).toMatchObject({ status: 'deleted' });
  });

  it('deletes a relative who never registered', async () => {
    const relative = await createRelative({ status: 'active', registeredAt: null });

    expect(await master.api.runCommand('deleteRelative', { userId: relative.id })).toMatchObject({ isAccepted: true });
  });

  it('refuses to delete the master', async () => {
    expect(await master.api.runCommand('deleteRelative', { userId: campus.master.id })).toMatchObject({
      reason: 'masterNotDeletable',
    });
  });
});

describe.each([
  ['confirmRelative', { photoUrl: PHOTO_URL }],
  ['deleteRelative', {}],
  ['setRelativeNotifications', { notifyEnabled: true }],
] as const)('the caller of %s', (name, input) => {
  async function runCommandAs(caller) {
    const [client, relative] = await Promise.all([signInAs(caller), createRelative()]);
    return client.api.runCommand(name, { ...input, userId: relative.id });
  }

  it('cannot be a relative', async () => {
    expect(await runCommandAs(campus.relative)).toMatchObject({ reason: 'forbidden' });
  });

  it('cannot be the master of another family', async () => {
    expect(await runCommandAs((await createTestFamily(campus.school, 'Kim')).master)).toMatchObject({
      reason: 'notFound',
    });
  });

  it('cannot be the admin of another school', async () => {
    expect(await runCommandAs(await createTestUser(await createTestSchool(), { role: 'admin' }))).toMatchObject({
      reason: 'forbidden',
    });
  });
});
