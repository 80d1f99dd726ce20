import { backend } from '@/dev/backend';
import { usersCollection } from '@/domain/account/user';
import { authorizationsCollection, getAuthorizationStatus } from '@/domain/authorizations/authorization';
import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { familiesCollection } from '@/domain/family/family';
import { pickupRequestsCollection } from '@/domain/pickup-requests/pickup-request';
import { studentsCollection } from '@/domain/school/student';
import { findCodeOwnerId, issueRegistrationCode } from '@/functions/src/account/registration-code';
import { openReader } from '@/functions/src/database/document-reader';
import { runTransaction } from '@/functions/src/database/document-store';
import {
  readCreatedAuthorization,
  RELATIVE_AUTHORIZATION_POLICY,
  requestPickupCode,
} from '@/tests/support/family-actions';
import { buildEnqueue, buildExit, identifyAuthorization, identifyUser } from '@/tests/support/gate-actions';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import {
  createTestCampus,
  createTestFamily,
  readDocument,
  readDocuments,
  updateDocument,
} from '@/tests/support/test-school';

let campus, master, relative, gate;

const deleteRelative = async () =>
  getOutput(await master.api.runCommand('deleteRelative', { userId: campus.relative.id }));
const createCode = async (client) =>
  readCreatedAuthorization(campus.school, await requestPickupCode(client, [campus.student]));
const requestPickup = () => relative.api.runCommand('requestPickup', { studentIds: [campus.student.id] });
const readAuthorizationStatus = async ({ id }) =>
  getAuthorizationStatus(await readDocument(campus.school, authorizationsCollection, id), Date.now());
const readEntryStatus = async ({ id }) => (await readDocument(campus.school, carouselEntriesCollection, id)).status;

beforeEach(async () => {
  campus = await createTestCampus({ policy: RELATIVE_AUTHORIZATION_POLICY });
  [master, relative, gate] = await Promise.all([
    signInAs(campus.master),
    signInAs(campus.relative),
    createTestGate(campus.staff),
  ]);
});

describe('the unexpired ID token of a deleted relative', () => {
  it('runs no command', async () => {
    await deleteRelative();

    expect(await requestPickup()).toMatchObject({ reason: 'sessionEnded' });
  });

  it('reads no student', async () => {
    await deleteRelative();

    const students = relative.database.fetchQuery(studentsCollection, campus.school.id, {
      where: [['familyId', '==', campus.family.id]],
    });

    await expect(students).rejects.toMatchObject({ code: 'permission-denied' });
  });

  it('downloads no photo that it could download before', async () => {
    const { personPhotoUrl } = await createCode(master);
    getOutput(await relative.mediaStore.get(personPhotoUrl));

    await deleteRelative();

    expect(await relative.mediaStore.get(personPhotoUrl)).toMatchObject({ reason: 'sessionEnded' });
  });
});

describe('deleting a relative', () => {
  it('makes the gate refuse their cached QR token', async () => {
    const identification = identifyUser(campus.relative);

    await deleteRelative();

    expect(await gate.sendAction(buildExit(identification, [campus.student]))).toMatchObject({
      reason: 'accountInactive',
    });
  });

  it('keeps their cached QR token invalid if the account becomes active again', async () => {
    const identification = identifyUser(campus.relative);

    await deleteRelative();
    await updateDocument(campus.school, usersCollection, campus.relative.id, { status: 'active' });

    expect(await gate.sendAction(buildExit(identification, [campus.student]))).toMatchObject({ reason: 'codeUnknown' });
  });

  it('unassigns their tag', async () => {
    await updateDocument(campus.school, usersCollection, campus.relative.id, { nfcTagId: '04A25B1C7F6080' });

    await deleteRelative();

    expect(await readDocument(campus.school, usersCollection, campus.relative.id)).toMatchObject({ nfcTagId: null });
  });

  it('revokes their registration code', async () => {
    const code = await runTransaction(backend.firestore, null, (store) =>
      issueRegistrationCode(store, campus.relative),
    );

    await deleteRelative();

    expect(await findCodeOwnerId(openReader(backend.firestore, null), code)).toBeNull();
  });

  it('removes them from memberIds', async () => {
    await deleteRelative();

    expect(await readDocument(campus.school, familiesCollection, campus.family.id)).toMatchObject({
      memberIds: [campus.master.id],
    });
  });

  it.each([
    ['relative', 'revoked'],
    ['master', 'active'],
  ])('leaves a code that the %s created %s', async (creator, expectedStatus) => {
    const authorization = await createCode({ master, relative }[creator]);

    await deleteRelative();

    expect(await readAuthorizationStatus(authorization)).toBe(expectedStatus);
  });

  it('revokes a carpool that they hold', async () => {
    const otherFamily = await createTestFamily(campus.school, 'Kim');
    const otherMaster = await signInAs(otherFamily.master);
    const { authorizationId } = getOutput(
      await otherMaster.api.runCommand('createCarpool', {
        credentialId: campus.relative.credentialId,
        studentIds: [otherFamily.student.id],
        validity: { type: 'oneHour' },
      }),
    );

    await deleteRelative();

    expect(await readAuthorizationStatus({ id: authorizationId })).toBe('revoked');
  });

  it('withdraws their pickup request', async () => {
    await requestPickup();

    await deleteRelative();

    expect(await readDocuments(campus.school, pickupRequestsCollection)).toMatchObject([{ studentIds: [] }]);
  });

  it.each([
    ['relative', 'cancelled'],
    ['master', 'queued'],
  ])('leaves an entry for the %s %s', async (receiver, expectedStatus) => {
    const entry = await gate.enqueueStudent(identifyUser(campus[receiver]), campus.student);

    await deleteRelative();

    expect(await readEntryStatus(entry)).toBe(expectedStatus);
  });

  it('cancels an entry that relies on their code', async () => {
    const entry = await gate.enqueueStudent(identifyAuthorization(await createCode(relative)), campus.student);

    await deleteRelative();

    expect(await readEntryStatus(entry)).toBe('cancelled');
  });

  it('lets their queued student be queued for another relative', async () => {
    await gate.enqueueStudent(identifyUser(campus.relative), campus.student);

    await deleteRelative();

    expect(await gate.sendAction(buildEnqueue(identifyUser(campus.master), [campus.student]))).toMatchObject({
      isAccepted: true,
    });
  });
});
