import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { exitValidationsCollection } from '@/domain/exit-validations/exit-validation';
import { MAX_FAMILY_STUDENT_COUNT } from '@/domain/family/family';
import { groupsCollection } from '@/domain/school/group';
import { DEFAULT_SCHOOL_POLICY } from '@/domain/school/school';
import { readCreatedAuthorization, requestPickupCode } from '@/tests/support/family-actions';
import {
  buildEntry,
  buildExit,
  identifyAuthorization,
  identifyStudent,
  identifyUser,
} from '@/tests/support/gate-actions';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import {
  createTestFamily,
  createTestSchool,
  createTestStudent,
  readDocument,
  readDocuments,
  readNotifications,
  saveDocument,
} from '@/tests/support/test-school';
import { createTestOffice, STUDENT_FIELDS } from './test-office';

let office;
let gate;

beforeEach(async () => {
  office = await createTestOffice();
  gate = await createTestGate(office.staff);
});

function releaseStudentTo(user) {
  return gate.sendAction(buildExit(identifyUser(user), [office.student]));
}

describe('enrollStudent', () => {
  it.each([true, false])('derives mayLeaveAlone from requireExitValidationDefault (%s)', async (isRequired) => {
    const { runCommand, readStudent } = await createTestOffice({
      policy: { ...DEFAULT_SCHOOL_POLICY, requireExitValidationDefault: isRequired },
    });

    const { studentId } = getOutput(await runCommand('enrollStudent', STUDENT_FIELDS));

    expect(await readStudent(studentId)).toMatchObject({ mayLeaveAlone: !isRequired });
  });

  it('refuses the externalId of another student', async () => {
    await createTestStudent(office.school, { externalId: 'A1' });

    const result = await office.runCommand('enrollStudent', { ...STUDENT_FIELDS, externalId: 'A1' });

    expect(result).toMatchObject({ reason: 'externalIdInUse' });
  });

  it('refuses a family at MAX_FAMILY_STUDENT_COUNT', async () => {
    const familyId = office.family.id;
    await Promise.all(
      Array.from({ length: MAX_FAMILY_STUDENT_COUNT - 2 }, () => createTestStudent(office.school, { familyId })),
    );

    const result = await office.runCommand('enrollStudent', { ...STUDENT_FIELDS, familyId });

    expect(result).toMatchObject({ reason: 'familyHasMaxStudents' });
  });
});

describe('updateStudent', () => {
  it('does not change the family', async () => {
    await office.runCommand('updateStudent', { ...STUDENT_FIELDS, studentId: office.student.id, mayLeaveAlone: true });

    expect(await office.readStudent(office.student.id)).toEqual({
      ...office.student,
      name: STUDENT_FIELDS.name,
      mayLeaveAlone: true,
    });
  });
});

describe('setStudentFamily', () => {
  async function moveToNewFamily(school = office.school) {
    const { family, master } = await createTestFamily(school, 'Kim');
    const result = await office.runCommand('setStudentFamily', { studentId: office.student.id, familyId: family.id });
    return { master, result };
  }

  it('lets the new family collect', async () => {
    const { master } = await moveToNewFamily();

    expect(await releaseStudentTo(master)).toMatchObject({ isAccepted: true });
  });

  it('stops the previous family from collecting', async () => {
    await moveToNewFamily();

    expect(await releaseStudentTo(office.master)).toMatchObject({ reason: 'notAuthorized' });
  });

  it('cancels the queued entry of the previous family', async () => {
    const entry = await gate.enqueueStudent(identifyUser(office.master), office.student);

    await moveToNewFamily();

    expect(await readDocument(office.school, carouselEntriesCollection, entry.id)).toMatchObject({
      status: 'cancelled',
    });
  });

  it('closes the exit validation that the previous master could approve', async () => {
    getOutput(await gate.api.runCommand('requestExitValidation', { studentId: office.student.id }));

    await moveToNewFamily();

    expect(await readDocuments(office.school, exitValidationsCollection)).toMatchObject([{ status: 'closed' }]);
  });

  it('revokes the link code, also after the student is unlinked again', async () => {
    const { id: studentId } = await createTestStudent(office.school);
    const { code } = getOutput(await office.runCommand('issueLinkCode', { studentId }));

    await office.runCommand('setStudentFamily', { studentId, familyId: office.family.id });
    await office.runCommand('setStudentFamily', { studentId, familyId: null });

    const { api } = await signInAs(office.master);
    expect(await api.runCommand('linkStudent', { code })).toMatchObject({ reason: 'linkCodeInvalid' });
  });

  it('notifies the previous master', async () => {
    await moveToNewFamily();

    expect(await readNotifications(office.master)).toMatchObject([
      { title: 'Sofía Ruiz is no longer linked to your family' },
    ]);
  });

  it('refuses a family of another school', async () => {
    const { result } = await moveToNewFamily(await createTestSchool());

    expect(result).toMatchObject({ reason: 'notFound' });
  });
});

describe('withdrawStudent', () => {
  it('stops the gate from releasing the student', async () => {
    await office.runCommand('withdrawStudent', { studentId: office.student.id });

    expect(await releaseStudentTo(office.master)).toMatchObject({ reason: 'studentWithdrawn' });
  });

  it('refuses a student who is on campus', async () => {
    getOutput(await gate.sendAction(buildEntry(identifyStudent(office.student), [office.student])));

    const result = await office.runCommand('withdrawStudent', { studentId: office.student.id });

    expect(result).toMatchObject({ reason: 'studentStillOnCampus' });
  });

  it('is reversed by reenrollStudent', async () => {
    await office.runCommand('withdrawStudent', { studentId: office.student.id });

    await office.runCommand('reenrollStudent', { studentId: office.student.id });

    expect(await releaseStudentTo(office.master)).toMatchObject({ isAccepted: true });
  });
});

describe.each([
  [
    'being unlinked',
    async (studentId) => {
      getOutput(await office.runCommand('setStudentFamily', { studentId, familyId: null }));
      getOutput(await office.runCommand('setStudentFamily', { studentId, familyId: office.family.id }));
    },
  ],
  [
    'a withdrawal',
    async (studentId) => {
      getOutput(await office.runCommand('withdrawStudent', { studentId }));
      getOutput(await office.runCommand('reenrollStudent', { studentId }));
    },
  ],
])('a pickup code, after its student returns from %s', (_, removeAndRestoreStudent) => {
  async function createPickupCode(students) {
    return readCreatedAuthorization(office.school, await requestPickupCode(await signInAs(office.master), students));
  }

  it('is revoked when it names no sibling', async () => {
    const authorization = await createPickupCode([office.student]);

    await removeAndRestoreStudent(office.student.id);

    const result = await gate.sendAction(buildExit(identifyAuthorization(authorization), [office.student]));
    expect(result).toMatchObject({ reason: 'authorizationRevoked' });
  });

  it('releases only the sibling that it also names', async () => {
    const identification = identifyAuthorization(await createPickupCode([office.student, office.sibling]));

    await removeAndRestoreStudent(office.student.id);

    expect(await gate.sendAction(buildExit(identification, [office.student]))).toMatchObject({
      reason: 'notAuthorized',
    });
    expect(await gate.sendAction(buildExit(identification, [office.sibling]))).toMatchObject({ isAccepted: true });
  });
});

describe('assignGroup', () => {
  beforeEach(() => saveDocument(office.school, groupsCollection, { id: 'group', name: '4 B' }));

  it('changes only the group of each student', async () => {
    const students = [office.student, office.sibling];
    const studentIds = students.map(({ id }) => id);

    await office.runCommand('assignGroup', { id: 'group', studentIds });

    expect(await Promise.all(studentIds.map(office.readStudent))).toEqual(
      students.map((student) => ({ ...student, groupId: 'group' })),
    );
  });

  it('changes no student when one belongs to another school', async () => {
    const otherStudent = await createTestStudent(await createTestSchool());

    await office.runCommand('assignGroup', { id: 'group', studentIds: [office.student.id, otherStudent.id] });

    expect(await office.readStudent(office.student.id)).toEqual(office.student);
  });
});
