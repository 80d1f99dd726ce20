import { devTokenSigner } from '@/dev/functions/dev-token-signer';
import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { verifyQrToken } from '@/domain/gate/qr-token';
import { schoolsCollection } from '@/domain/school/school';
import { HOUR_MS, SECOND_MS } from '@/domain/time/duration';
import {
  readCreatedAuthorization,
  RELATIVE_AUTHORIZATION_POLICY,
  requestPickupCode,
  uploadPortrait,
} from '@/tests/support/family-actions';
import { signInAs } from '@/tests/support/test-client';
import {
  createTestCampus,
  createTestFamily,
  createTestSchool,
  createTestStudent,
  createTestUser,
  readDocument,
  readNotifications,
  updateDocument,
} from '@/tests/support/test-school';

let campus, master;

const createCode = async (client) =>
  readCreatedAuthorization(campus.school, await requestPickupCode(client, [campus.student]));
const enableRelativeAuthorizations = () =>
  updateDocument(campus.school, schoolsCollection, campus.school.id, { policy: RELATIVE_AUTHORIZATION_POLICY });
const revokeAs = async (user, { id }) =>
  (await signInAs(user)).api.runCommand('revokeAuthorization', { authorizationId: id });

beforeEach(async () => {
  campus = await createTestCampus();
  master = await signInAs(campus.master);
});

describe('createPickupCode', () => {
  it('creates an 8-character code for the chosen duration', async () => {
    const { code, validFrom, validTo } = await createCode(master);

    expect({ code, durationMs: validTo - validFrom }).toEqual({
      code: expect.stringMatching(/^[2-9A-Z]{8}$/),
      durationMs: 3 * HOUR_MS,
    });
  });

  it('signs a pickup token whose exp is validTo', async () => {
    const { id, qrToken, validTo } = await createCode(master);

    expect(verifyQrToken(qrToken, devTokenSigner.getPublicKey(), validTo - 1)).toMatchObject({
      payload: { type: 'pickup', id, exp: Math.ceil(validTo / SECOND_MS) },
    });
  });

  it('refuses a window longer than tempAuthMaxHours', async () => {
    const validity = { type: 'custom', validFrom: Date.now(), validTo: Date.now() + 25 * HOUR_MS } as const;

    expect(await requestPickupCode(master, [campus.student], { validity })).toMatchObject({
      reason: 'validityTooLong',
    });
  });

  it('refuses an empty list of students', async () => {
    expect(await requestPickupCode(master, [])).toMatchObject({ reason: 'invalidInput' });
  });

  it('refuses a student of another family', async () => {
    const otherStudent = await createTestStudent(campus.school, { familyId: 'other-family' });

    expect(await requestPickupCode(master, [campus.student, otherStudent])).toMatchObject({
      reason: 'studentNotInFamily',
    });
  });

  it('refuses a withdrawn student', async () => {
    const student = await createTestStudent(campus.school, { familyId: campus.family.id, status: 'withdrawn' });

    expect(await requestPickupCode(master, [student])).toMatchObject({ reason: 'studentNotInFamily' });
  });

  it('refuses a photo that another user uploaded', async () => {
    const personPhotoUrl = await uploadPortrait(await signInAs(campus.staff));

    expect(await requestPickupCode(master, [campus.student], { personPhotoUrl })).toMatchObject({
      reason: 'fileNotFound',
    });
  });

  it('refuses a relative while the policy is off', async () => {
    expect(await requestPickupCode(await signInAs(campus.relative), [campus.student])).toMatchObject({
      reason: 'relativeAuthorizationDisabled',
    });
  });

  it('notifies the master of a code that a relative created', async () => {
    await enableRelativeAuthorizations();

    const { id } = await createCode(await signInAs(campus.relative));

    expect(await readNotifications(campus.master)).toMatchObject([
      {
        title: 'Grace Okafor may collect Sofía',
        body: expect.stringMatching(/^Daniel Ruiz authorized it/),
        subject: { type: 'authorization', id },
      },
    ]);
  });
});

describe('revokeAuthorization', () => {
  it.each(['master', 'relative'])('lets the %s revoke a code that the relative created', async (role) => {
    await enableRelativeAuthorizations();
    const authorization = await createCode(await signInAs(campus.relative));

    await revokeAs(campus[role], authorization);

    expect(await readDocument(campus.school, authorizationsCollection, authorization.id)).toMatchObject({
      revokedAt: expect.any(Number),
    });
  });

  it('notifies the master when an admin revokes a code', async () => {
    await revokeAs(await createTestUser(campus.school, { role: 'admin' }), await createCode(master));

    expect(await readNotifications(campus.master)).toMatchObject([{ title: 'Grace Okafor can no longer collect' }]);
  });

  it('refuses a relative who did not create the code', async () => {
    expect(await revokeAs(campus.relative, await createCode(master))).toMatchObject({ reason: 'forbidden' });
  });

  it('refuses the master of another family', async () => {
    const otherFamily = await createTestFamily(campus.school, 'Kim');

    expect(await revokeAs(otherFamily.master, await createCode(master))).toMatchObject({ reason: 'forbidden' });
  });

  it('refuses the admin of another school', async () => {
    const otherAdmin = await createTestUser(await createTestSchool(), { role: 'admin' });

    expect(await revokeAs(otherAdmin, await createCode(master))).toMatchObject({ reason: 'notFound' });
  });

  it('refuses a used code', async () => {
    const authorization = await createCode(master);
    await updateDocument(campus.school, authorizationsCollection, authorization.id, {
      usedStudentIds: [campus.student.id],
    });

    expect(await revokeAs(campus.master, authorization)).toMatchObject({ reason: 'authorizationClosed' });
  });
});
