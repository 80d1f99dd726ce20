import { backend } from '@/dev/backend';
import { buildAuthorization } from '@/dev/seed/builders';
import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { familiesCollection } from '@/domain/family/family';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { buildExit, identifyUser } from '@/tests/support/gate-actions';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import {
  createTestStudent,
  createTestUser,
  readDocument,
  readNotifications,
  saveDocument,
} from '@/tests/support/test-school';
import { CONTACT_FIELDS, createTestOffice, PERSON_FIELDS } from './test-office';

let office;

beforeEach(async () => {
  office = await createTestOffice();
});

describe('createFamily', () => {
  const familyFields = { ...CONTACT_FIELDS, familyName: 'Vega', studentId: null };

  it('creates the master with the family', async () => {
    const { familyId } = getOutput(await office.runCommand('createFamily', familyFields));

    const { masterUserId } = await readDocument(office.school, familiesCollection, familyId);
    expect(await office.readUser(masterUserId)).toMatchObject({ role: 'master', familyId, name: 'Marta Vega' });
  });

  it('links a student who has no family', async () => {
    const student = await createTestStudent(office.school);

    const { familyId } = getOutput(await office.runCommand('createFamily', { ...familyFields, studentId: student.id }));

    expect(await office.readStudent(student.id)).toMatchObject({ familyId });
  });

  it('refuses a student who has a family', async () => {
    const result = await office.runCommand('createFamily', { ...familyFields, studentId: office.student.id });

    expect(result).toMatchObject({ reason: 'studentAlreadyLinked' });
  });
});

describe('deleteFamily', () => {
  async function deleteFamilyAfterWithdrawals() {
    await office.runCommand('withdrawStudent', { studentId: office.student.id });
    await office.runCommand('withdrawStudent', { studentId: office.sibling.id });
    getOutput(await office.runCommand('deleteFamily', { familyId: office.family.id }));
  }

  it('refuses a family with an enrolled student', async () => {
    expect(await office.runCommand('deleteFamily', { familyId: office.family.id })).toMatchObject({
      reason: 'familyHasStudents',
    });
  });

  it('erases every member', async () => {
    await deleteFamilyAfterWithdrawals();

    const erasedUser = { status: 'deleted', name: '', email: null };
    expect(await Promise.all(office.family.memberIds.map(office.readUser))).toMatchObject([erasedUser, erasedUser]);
  });

  it('erases a relative whom the master deleted', async () => {
    getOutput(await (await signInAs(office.master)).api.runCommand('deleteRelative', { userId: office.relative.id }));

    await deleteFamilyAfterWithdrawals();

    expect(await office.readUser(office.relative.id)).toMatchObject({ name: '', email: null });
  });

  it('keeps the withdrawn students, with no family', async () => {
    await deleteFamilyAfterWithdrawals();

    expect(await office.readStudent(office.student.id)).toMatchObject({ name: office.student.name, familyId: null });
  });
});

describe('transferMasterRole', () => {
  it('exchanges the roles of the master and the relative', async () => {
    await office.runCommand('transferMasterRole', { userId: office.relative.id });

    const users = await Promise.all([office.master.id, office.relative.id].map(office.readUser));
    expect(users).toMatchObject([{ role: 'relative' }, { role: 'master' }]);
  });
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

describe.each(['changePersonRole', 'suspendPerson', 'removePerson'])('%s on an admin', (name) => {
  function runOnOwnAccount() {
    return office.runCommand(name, { userId: office.admin.id, role: 'staff', lastDay: null });
  }

  it('is refused while the only other admin has not registered', async () => {
    await createTestUser(office.school, { role: 'admin', registeredAt: null });

    expect(await runOnOwnAccount()).toMatchObject({ reason: 'lastAdminRequired' });
  });

  it('is accepted when another admin has registered', async () => {
    await createTestUser(office.school, { role: 'admin' });

    expect(await runOnOwnAccount()).toMatchObject({ isAccepted: true });
  });
});

describe('suspension', () => {
  async function releaseToRelative() {
    const relative = await office.readUser(office.relative.id);
    return (await createTestGate(office.staff)).sendAction(buildExit(identifyUser(relative), [office.student]));
  }

  beforeEach(() => office.runCommand('suspendPerson', { userId: office.relative.id }));

  it('stops a relative from collecting', async () => {
    expect(await releaseToRelative()).toMatchObject({ reason: 'accountInactive' });
  });

  it('ends with reactivatePerson', async () => {
    await office.runCommand('reactivatePerson', { userId: office.relative.id });

    expect(await releaseToRelative()).toMatchObject({ isAccepted: true });
  });

  it('does not end while a restriction names the user', async () => {
    const userId = office.relative.id;
    const person = {
      id: 'order',
      userId,
      name: '',
      photoUrl: null,
      note: '',
      createdBy: office.admin.id,
      createdAt: 0,
    };
    await saveDocument(office.school, pickupRestrictionsCollection, { id: office.sibling.id, people: [person] });

    expect(await office.runCommand('reactivatePerson', { userId })).toMatchObject({ reason: 'personRestricted' });
  });

  it.each(['pending', 'deleted'])('does not activate a %s relative', async (status) => {
    const user = await createTestUser(office.school, { role: 'relative', familyId: office.family.id, status });

    await office.runCommand('suspendPerson', { userId: user.id });
    await office.runCommand('reactivatePerson', { userId: user.id });

    expect(await office.readUser(user.id)).toMatchObject({ status });
  });
});

describe('removePerson', () => {
  it('deletes the Auth account', async () => {
    await office.runCommand('removePerson', { userId: office.staff.id });

    await expect(backend.auth.getUser(office.staff.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('refuses a master', async () => {
    expect(await office.runCommand('removePerson', { userId: office.master.id })).toMatchObject({
      reason: 'masterNotRemovable',
    });
  });
});
