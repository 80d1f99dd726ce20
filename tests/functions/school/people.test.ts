import { buildAuthorization } from '@/dev/seed/builders';
import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { getOutput } from '@/tests/support/test-client';
import { createTestUser, readDocument, readNotifications, saveDocument } from '@/tests/support/test-school';
import { CONTACT_FIELDS, createTestOffice, PERSON_FIELDS } from './test-office';

let office;

beforeEach(async () => {
  office = await createTestOffice();
});

describe('createPerson', () => {
  function createPerson(fields) {
    return office.runCommand('createPerson', { ...PERSON_FIELDS, ...fields });
  }

  it('notifies the master of a new relative', async () => {
    await createPerson({ role: 'relative', familyId: office.family.id });

    expect(await readNotifications(office.master)).toMatchObject([
      { title: 'The school added Marta Vega to your family' },
    ]);
  });

  it('gives staff no family', async () => {
    const { userId } = getOutput(await createPerson({ role: 'staff', familyId: office.family.id }));

    expect(await office.readUser(userId)).toMatchObject({ familyId: null, relationship: null });
  });

  it.each([
    ['a second master', { role: 'master' }, 'invalidInput'],
    ['a relative with no family', { role: 'relative' }, 'invalidInput'],
    ['a temporary account with no lastDay', { role: 'temporary' }, 'invalidInput'],
    ['a lastDay in the past', { role: 'temporary', lastDay: '2020-01-01' }, 'accessEndInPast'],
  ])('refuses %s', async (_, fields, reason) => {
    expect(await createPerson(fields)).toMatchObject({ reason });
  });

  it('refuses the e-mail of another user, in any case', async () => {
    expect(await createPerson({ email: office.master.email.toUpperCase() })).toMatchObject({
      reason: 'personEmailInUse',
    });
  });
});

describe('updatePerson', () => {
  it('changes the e-mail of a user who has not registered', async () => {
    const user = await createTestUser(office.school, { role: 'staff', registeredAt: null });

    await office.runCommand('updatePerson', { ...CONTACT_FIELDS, userId: user.id, email: 'marta@example.com' });

    expect(await office.readUser(user.id)).toMatchObject({ email: 'marta@example.com' });
  });

  it('refuses to change the e-mail of a registered user', async () => {
    const result = await office.runCommand('updatePerson', { ...CONTACT_FIELDS, userId: office.master.id });

    expect(result).toMatchObject({ reason: 'signInEmailLocked' });
  });
});

describe('changePersonRole', () => {
  it('removes the end date when a temporary account becomes staff', async () => {
    const user = await createTestUser(office.school, { role: 'temporary', validUntil: 1 });

    await office.runCommand('changePersonRole', { userId: user.id, role: 'staff', lastDay: null });

    expect(await office.readUser(user.id)).toMatchObject({ role: 'staff', validUntil: null });
  });

  it('revokes the authorizations held by an account that becomes temporary', async () => {
    const { school, family, student, staff, admin } = office;
    const fields = { id: 'standing', familyId: family.id, studentIds: [student.id], validFrom: Date.now() };
    const authorization = buildAuthorization({
      ...fields,
      kind: 'standing',
      holderUserId: staff.id,
      createdBy: admin.id,
    });
    await saveDocument(school, authorizationsCollection, authorization);

    await office.runCommand('changePersonRole', { userId: staff.id, role: 'temporary', lastDay: '2099-01-01' });

    expect(await readDocument(school, authorizationsCollection, 'standing')).toMatchObject({
      revokedAt: expect.any(Number),
    });
  });

  it('refuses a relative', async () => {
    const result = await office.runCommand('changePersonRole', {
      userId: office.relative.id,
      role: 'admin',
      lastDay: null,
    });

    expect(result).toMatchObject({ reason: 'relativeRoleFixed' });
  });
});
