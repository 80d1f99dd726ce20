import { familiesCollection } from '@/domain/family/family';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestStudent, readDocument } from '@/tests/support/test-school';
import { CONTACT_FIELDS, createTestOffice } from './test-office';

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
