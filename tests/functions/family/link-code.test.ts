import { advanceServerClock } from '@/dev/backend';
import { formatCode } from '@/domain/codes/code';
import { activityLogsCollection } from '@/domain/commands/activity-log';
import { dailyStudentStatusesCollection } from '@/domain/gate/student-status';
import { studentsCollection } from '@/domain/school/student';
import { LINK_CODE_VALIDITY_MS, linkCodesCollection } from '@/functions/src/family/link-code';
import { buildEntry, identifyStudent } from '@/tests/support/gate-actions';
import { getOutput, signInAs, type TestClient } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import {
  createTestCampus,
  createTestFamily,
  createTestSchool,
  createTestStudent,
  createTestUser,
  readDocument,
  readDocuments,
  updateDocument,
} from '@/tests/support/test-school';

let campus, admin, master, student, code;

const issueLinkCode = (client: TestClient, { id } = student) =>
  client.api.runCommand('issueLinkCode', { studentId: id });
const linkStudent = (client: TestClient, typedCode = code) => client.api.runCommand('linkStudent', { code: typedCode });

beforeEach(async () => {
  campus = await createTestCampus();
  [admin, master, student] = await Promise.all([
    createTestUser(campus.school, { role: 'admin' }).then(signInAs),
    signInAs(campus.master),
    createTestStudent(campus.school),
  ]);
  ({ code } = getOutput(await issueLinkCode(admin)));
});

describe('issueLinkCode', () => {
  it('does not store the code in plain text', async () => {
    const documents = await Promise.all([
      readDocuments(campus.school, linkCodesCollection),
      readDocuments(campus.school, activityLogsCollection),
    ]);

    expect(JSON.stringify(documents)).not.toContain(code);
  });

  it('invalidates the previous code', async () => {
    await issueLinkCode(admin);

    expect(await linkStudent(master)).toMatchObject({ reason: 'linkCodeInvalid' });
  });

  it('refuses a student who has a family', async () => {
    expect(await issueLinkCode(admin, campus.student)).toMatchObject({ reason: 'studentAlreadyLinked' });
  });

  it('refuses a master', async () => {
    expect(await issueLinkCode(master)).toMatchObject({ reason: 'forbidden' });
  });

  it('refuses the admin of another school', async () => {
    const otherAdmin = await signInAs(await createTestUser(await createTestSchool(), { role: 'admin' }));

    expect(await issueLinkCode(otherAdmin)).toMatchObject({ reason: 'notFound' });
  });
});

describe('linkStudent', () => {
  it('links the student, ignoring case and hyphens', async () => {
    await linkStudent(master, formatCode(code).toLowerCase());

    expect(await readDocument(campus.school, studentsCollection, student.id)).toMatchObject({
      familyId: campus.family.id,
    });
  });

  it('gives the family the status of a student who entered earlier', async () => {
    await (await createTestGate(campus.staff)).sendAction(buildEntry(identifyStudent(student), [student]));

    await linkStudent(master);

    expect(await readDocuments(campus.school, dailyStudentStatusesCollection)).toMatchObject([
      { familyId: campus.family.id },
    ]);
  });

  it('accepts one of two concurrent uses', async () => {
    const otherMaster = await signInAs((await createTestFamily(campus.school, 'Kim')).master);

    const results = await Promise.all([linkStudent(master), linkStudent(otherMaster)]);

    expect(results.filter(({ isAccepted }) => isAccepted)).toHaveLength(1);
  });

  it('refuses a used code after the school unlinks the student', async () => {
    await linkStudent(master);
    await updateDocument(campus.school, studentsCollection, student.id, { familyId: null });

    expect(await linkStudent(master)).toMatchObject({ reason: 'linkCodeInvalid' });
  });

  it('refuses the code of a student whom the school has since linked', async () => {
    await updateDocument(campus.school, studentsCollection, student.id, { familyId: 'other-family' });

    expect(await linkStudent(master)).toMatchObject({ reason: 'linkCodeInvalid' });
  });

  it('refuses an expired code', async () => {
    await advanceServerClock(LINK_CODE_VALIDITY_MS);

    expect(await linkStudent(master)).toMatchObject({ reason: 'linkCodeInvalid' });
  });

  it('refuses the master of another school', async () => {
    expect(await linkStudent(await signInAs((await createTestCampus()).master))).toMatchObject({
      reason: 'linkCodeInvalid',
    });
  });

  it('refuses a relative', async () => {
    expect(await linkStudent(await signInAs(campus.relative))).toMatchObject({ reason: 'forbidden' });
  });

  it('refuses a valid code after 5 failed attempts', async () => {
    for (let index = 0; index < 5; index++) await linkStudent(master, 'AAAAAAAA');

    expect(await linkStudent(master)).toMatchObject({ reason: 'rateLimited' });
  });
});
