import { doc, getDoc } from 'firebase/firestore';
import { backend } from '@/dev/backend';
import { deletionRequestsCollection } from '@/domain/account/deletion-request';
import { usersCollection } from '@/domain/account/user';
import { familiesCollection } from '@/domain/family/family';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { notificationsCollection } from '@/domain/notifications/notification';
import { studentsCollection } from '@/domain/school/student';
import { generateId } from '@/functions/src/codes/generate-code';
import { runTransaction } from '@/functions/src/database/document-store';
import { DELETION_BATCH_SIZE } from '@/functions/src/notifications/delete-notifications';
import { pushInstallationsCollection } from '@/functions/src/notifications/firestore-push-sender';
import { buildDeliver, buildExit, identifyUser } from '@/tests/support/gate-actions';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import {
  createTestCampus,
  createTestSchool,
  createTestUser,
  readDocument,
  readDocuments,
  readNotifications,
  updateDocument,
} from '@/tests/support/test-school';
import { waitForErasureJobs } from './erasure-helpers';
import { readMediaMetadata, setPhotoAs, uploadPhoto } from './photo-helpers';

let campus;
let admin;

beforeEach(async () => {
  campus = await createTestCampus();
  admin = await createTestUser(campus.school, { role: 'admin' });
});

/** Returns the client of `user`. */
async function requestDeletion(user) {
  const client = await signInAs(user);
  getOutput(await client.api.runCommand('requestAccountDeletion', {}));
  return client;
}

async function completeDeletion(user, { caller = admin, successorId = null } = {}) {
  const { api } = await signInAs(caller);
  const result = await api.runCommand('completeDeletionRequest', { userId: user.id, successorId });
  await waitForErasureJobs(campus.school);
  return result;
}

async function declineDeletion(user, { caller = admin } = {}) {
  return (await signInAs(caller)).api.runCommand('declineDeletionRequest', { userId: user.id, reason: 'Call us' });
}

/** Returns the names of the school's collections in which some document contains `text`. */
async function findCollectionsContaining(text: string) {
  const names = [];
  for (const collection of await backend.firestore.doc(`schools/${campus.school.id}`).listCollections()) {
    const { docs } = await collection.get();
    if (docs.some((document) => JSON.stringify(document.data()).includes(text))) names.push(collection.id);
  }
  return names;
}

describe('a request', () => {
  it('notifies the admins once when it is sent twice', async () => {
    await requestDeletion(campus.relative);
    await requestDeletion(campus.relative);

    expect(await readNotifications(admin)).toMatchObject([{ subject: { type: 'deletionRequest' } }]);
  });

  it('cannot be completed after it is withdrawn', async () => {
    await (await requestDeletion(campus.relative)).api.runCommand('withdrawDeletionRequest', {});

    expect(await completeDeletion(campus.relative)).toMatchObject({ reason: 'notFound' });
  });

  it('gives the user the reason when it is declined', async () => {
    await requestDeletion(campus.relative);

    await declineDeletion(campus.relative);

    const request = await readDocument(campus.school, deletionRequestsCollection, campus.relative.id);
    expect(request).toMatchObject({ status: 'declined', declineReason: 'Call us' });
    expect(await readNotifications(campus.relative)).toMatchObject([{ body: 'Call us' }]);
  });

  it.each([
    ['completed', completeDeletion],
    ['declined', declineDeletion],
  ])('is %s by neither the master nor the admin of another school', async (_, closeRequest) => {
    const otherAdmin = await createTestUser(await createTestSchool(), { role: 'admin' });
    await requestDeletion(campus.relative);

    expect(await closeRequest(campus.relative, { caller: campus.master })).toMatchObject({ reason: 'forbidden' });
    expect(await closeRequest(campus.relative, { caller: otherAdmin })).toMatchObject({ reason: 'notFound' });
  });
});

describe('completing the request of a relative', () => {
  let client;
  let photoUrl;

  beforeEach(async () => {
    photoUrl = (await setPhotoAs(campus.relative, campus.relative)).photoUrl;
    client = await requestDeletion(campus.relative);
  });

  it('deletes the sign-in and the contact data', async () => {
    await completeDeletion(campus.relative);

    await expect(backend.auth.getUser(campus.relative.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    expect(await readDocument(campus.school, usersCollection, campus.relative.id)).toMatchObject({
      status: 'deleted',
      name: '',
      email: null,
      phone: '',
      photoUrl: null,
    });
  });

  it('deletes the photo and an upload that was never attached', async () => {
    const unattachedUrl = await uploadPhoto(client);

    await completeDeletion(campus.relative);

    expect(await readMediaMetadata(campus.school, photoUrl)).toBeNull();
    expect(await readMediaMetadata(campus.school, unattachedUrl)).toBeNull();
  });

  it('deletes the notifications and the push installation', async () => {
    await client.api.runCommand('registerPushToken', { token: 'installation' });
    await declineDeletion(campus.relative);
    await requestDeletion(campus.relative);

    await completeDeletion(campus.relative);

    expect(await readNotifications(campus.relative)).toEqual([]);
    expect(await readDocument(campus.school, pushInstallationsCollection, campus.relative.id)).toBeNull();
  });

  it('deletes more notifications than one batch holds', async () => {
    const { id: userId, schoolId } = campus.relative;
    const fields = { userId, title: '', body: '', subject: { type: 'account', id: userId }, read: true, at: 0 };
    await runTransaction(backend.firestore, schoolId, async (store) => {
      for (let index = 0; index <= DELETION_BATCH_SIZE; index += 1)
        store.set(notificationsCollection, { ...fields, id: generateId() });
    });

    await completeDeletion(campus.relative);

    expect(await readNotifications(campus.relative)).toEqual([]);
  });

  it('leaves the id in the access log, and the name only in notifications that others received', async () => {
    const gate = await createTestGate(campus.staff);
    await gate.enqueueStudent(identifyUser(campus.relative), campus.sibling);
    await gate.sendAction(buildDeliver(await gate.enqueueStudent(identifyUser(campus.relative), campus.student)));

    await completeDeletion(campus.relative);

    expect(await findCollectionsContaining('Daniel')).toEqual(['notifications']);
    expect(await findCollectionsContaining(photoUrl)).toEqual([]);
    expect(await readDocuments(campus.school, accessEventsCollection)).toMatchObject([
      { personId: campus.relative.id },
    ]);
  });

  it('leaves no name in the log row of a refused second release', async () => {
    const gate = await createTestGate(campus.staff);
    await gate.sendAction(buildExit(identifyUser(campus.relative), [campus.student]));
    await gate.sendAction(buildExit(identifyUser(campus.master), [campus.student]));

    await completeDeletion(campus.relative);

    expect(await findCollectionsContaining('Daniel')).toEqual(['notifications']);
  });

  it('refuses the reads, commands and downloads of an unexpired ID token', async () => {
    const studentPhotoUrl = (await setPhotoAs(campus.master, campus.student)).photoUrl;

    await completeDeletion(campus.relative);

    const studentReference = doc(client.clients.firestore, `schools/${campus.school.id}/students/${campus.student.id}`);
    await expect(getDoc(studentReference)).rejects.toMatchObject({ code: 'permission-denied' });
    expect(await client.api.runCommand('issueCredentialTokens', {})).toMatchObject({ reason: 'sessionEnded' });
    expect(await client.mediaStore.get(studentPhotoUrl)).toMatchObject({ reason: 'sessionEnded' });
  });

  it('refuses a queued delivery', async () => {
    const gate = await createTestGate(campus.staff);
    const entry = await gate.enqueueStudent(identifyUser(campus.relative), campus.student);

    await completeDeletion(campus.relative);

    expect(await gate.sendAction(buildDeliver(entry))).toMatchObject({ isAccepted: false });
  });
});

describe('completing the request of a master', () => {
  beforeEach(() => requestDeletion(campus.master));

  it('requires a successor while the family has an enrolled student', async () => {
    expect(await completeDeletion(campus.master)).toMatchObject({ reason: 'successorRequired' });
    expect(await readDocument(campus.school, usersCollection, campus.master.id)).toEqual(campus.master);
  });

  it('refuses a successor from outside the family', async () => {
    const result = await completeDeletion(campus.master, { successorId: campus.staff.id });

    expect(result).toMatchObject({ reason: 'successorNotEligible' });
  });

  it('makes the successor the master', async () => {
    await completeDeletion(campus.master, { successorId: campus.relative.id });

    expect(await readDocument(campus.school, familiesCollection, campus.family.id)).toMatchObject({
      masterUserId: campus.relative.id,
      memberIds: [campus.relative.id],
    });
  });

  it('needs no successor once every student is withdrawn', async () => {
    for (const { id } of [campus.student, campus.sibling])
      await updateDocument(campus.school, studentsCollection, id, { status: 'withdrawn' });

    expect(await completeDeletion(campus.master)).toMatchObject({ isAccepted: true });
  });
});

it.each([
  ['has not registered', null, { reason: 'lastAdminRequired' }],
  ['has registered', 0, { isAccepted: true }],
])('answers the deletion of an admin when the only other admin %s', async (_, registeredAt, expected) => {
  await createTestUser(campus.school, { role: 'admin', registeredAt });
  await requestDeletion(admin);

  expect(await completeDeletion(admin)).toMatchObject(expected);
});
