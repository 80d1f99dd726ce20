import { usersCollection } from '@/domain/account/user';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { readCreatedAuthorization } from '@/tests/support/family-actions';
import { buildExit, identifyUser } from '@/tests/support/gate-actions';
import { signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import {
  createTestCampus,
  createTestFamily,
  createTestSchool,
  createTestUser,
  readDocument,
  readDocuments,
  readNotifications,
} from '@/tests/support/test-school';

let campus, otherFamily, holder, master;

const lookUpHolder = ({ credentialId }, client = master) =>
  client.api.runCommand('lookUpCarpoolHolder', { credentialId });
const requestCarpool = (fields = {}) =>
  master.api.runCommand('createCarpool', {
    credentialId: holder.credentialId,
    studentIds: [campus.student.id],
    validity: { type: 'threeHours' },
    ...fields,
  });
const createCarpool = async (fields = {}) => readCreatedAuthorization(campus.school, await requestCarpool(fields));
const readHolder = () => readDocument(campus.school, usersCollection, holder.id);

beforeEach(async () => {
  campus = await createTestCampus();
  [otherFamily, master] = await Promise.all([createTestFamily(campus.school, 'Kim'), signInAs(campus.master)]);
  holder = otherFamily.master;
});

describe('lookUpCarpoolHolder', () => {
  it('returns only the name', async () => {
    expect(await lookUpHolder(holder)).toEqual({ isAccepted: true, output: { name: 'Elena Kim' } });
  });

  it.each([
    { role: 'relative', status: 'pending' },
    { role: 'relative', status: 'suspended' },
    { role: 'temporary', status: 'active' },
  ] as const)('does not find a $status $role account', async (fields) => {
    expect(await lookUpHolder(await createTestUser(campus.school, fields))).toMatchObject({ reason: 'holderUnknown' });
  });

  it('does not find an account of another school', async () => {
    const user = await createTestUser(await createTestSchool(), { role: 'master' });

    expect(await lookUpHolder(user)).toMatchObject({ reason: 'holderUnknown' });
  });

  it('refuses a member of the same family', async () => {
    expect(await lookUpHolder(campus.relative)).toMatchObject({ reason: 'holderInFamily' });
  });

  it('refuses a relative while the policy is off', async () => {
    expect(await lookUpHolder(holder, await signInAs(campus.relative))).toMatchObject({
      reason: 'relativeAuthorizationDisabled',
    });
  });

  it('shares its limit of 5 failed attempts with createCarpool', async () => {
    for (let index = 0; index < 5; index++) await lookUpHolder({ credentialId: '00000000' });

    expect(await requestCarpool()).toMatchObject({ reason: 'rateLimited' });
  });
});

describe('createCarpool', () => {
  it('sets foreignPickupUntil to the latest validTo', async () => {
    const { validTo } = await createCarpool();

    await createCarpool({ validity: { type: 'oneHour' } });

    expect(await readHolder()).toMatchObject({ foreignPickupUntil: validTo });
  });

  it('notifies the holder', async () => {
    await createCarpool();

    expect(await readNotifications(holder)).toMatchObject([{ title: 'You may collect Sofía' }]);
  });

  it('refuses a student of another family', async () => {
    expect(await requestCarpool({ studentIds: [otherFamily.student.id] })).toMatchObject({
      reason: 'studentNotInFamily',
    });
  });
});

describe('a carpool', () => {
  let gate, carpool;

  const releaseStudent = (user) =>
    gate.sendAction(buildExit(identifyUser(user), [campus.student], { authorizationIds: [carpool.id] }));
  const revokeCarpool = () => master.api.runCommand('revokeAuthorization', { authorizationId: carpool.id });

  beforeEach(async () => {
    [gate, carpool] = await Promise.all([createTestGate(campus.staff), createCarpool()]);
  });

  it('is found by the id of its holder', async () => {
    expect(await gate.api.runCommand('lookUpHeldAuthorizations', { userId: holder.id })).toMatchObject({
      output: [carpool],
    });
  });

  it('releases the student to its holder as a foreign handover', async () => {
    await releaseStudent(holder);

    expect(await readDocuments(campus.school, accessEventsCollection)).toMatchObject([
      { type: 'handover', personId: holder.id, foreign: true },
    ]);
  });

  it('does not release the student to a relative of its holder', async () => {
    expect(await releaseStudent(otherFamily.relative)).toMatchObject({ reason: 'notAuthorized' });
  });

  it('releases no one once revoked', async () => {
    await revokeCarpool();

    expect(await releaseStudent(holder)).toMatchObject({ reason: 'authorizationRevoked' });
  });

  it('clears foreignPickupUntil once revoked', async () => {
    await revokeCarpool();

    expect(await readHolder()).toMatchObject({ foreignPickupUntil: null });
  });
});
