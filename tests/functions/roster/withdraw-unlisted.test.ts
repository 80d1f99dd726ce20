import { MAX_BATCH_STUDENT_COUNT } from '@/domain/roster/commands';
import { createImportBatches } from '@/domain/roster/import-batches';
import { buildEntry, identifyStudent } from '@/tests/support/gate-actions';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import { generateRosterCsv, prepareRosterImport, ROSTER_CELLS } from '@/tests/support/test-roster';
import { createTestUser } from '@/tests/support/test-school';
import { createRosterSchool } from './roster-school';

const { sofia, mateo } = ROSTER_CELLS;

let school: Awaited<ReturnType<typeof createRosterSchool>>;

beforeEach(async () => {
  school = await createRosterSchool();
  await school.importRows([sofia, mateo]);
});

async function withdrawMateo({ importId }, client = school.client) {
  return client.api.runCommand('withdrawUnlistedStudents', {
    importId,
    studentIds: [(await school.readStudent(mateo)).id],
  });
}

describe('withdrawUnlistedStudents', () => {
  it('withdraws a student whom the import did not list', async () => {
    await withdrawMateo(await school.importRows([sofia]));

    expect((await school.readStudent(mateo)).status).toBe('withdrawn');
  });

  it.each([
    ['a valid row', mateo, 'rosterStudentListed'],
    ['a row with no name', { ...mateo, student: '' }, 'rosterStudentListed'],
    ['a row with no id', { ...mateo, studentId: '' }, 'rosterImportIncomplete'],
  ])('refuses a student who has %s', async (_, row, reason) => {
    expect(await withdrawMateo(await school.importRows([sofia, row]))).toMatchObject({ reason });
  });

  it('refuses a student who is on campus', async () => {
    const gate = await createTestGate(await createTestUser(school, { role: 'staff' }));
    const student = await school.readStudent(mateo);
    getOutput(await gate.sendAction(buildEntry(identifyStudent(student), [student])));

    expect(await withdrawMateo(await school.importRows([sofia]))).toMatchObject({ reason: 'studentStillOnCampus' });
  });

  it('refuses while a batch of the import is missing', async () => {
    const { importId, plan, comparison } = prepareRosterImport(
      school.client,
      generateRosterCsv(MAX_BATCH_STUDENT_COUNT + 1),
    );
    await school.client.api.runCommand('importRosterBatch', createImportBatches(importId, plan, comparison)[0]);

    expect(await withdrawMateo({ importId })).toMatchObject({ reason: 'rosterImportIncomplete' });
  });

  it("refuses another school's admin", async () => {
    const otherSchool = await createRosterSchool();

    expect(await withdrawMateo(await otherSchool.importRows([sofia]), otherSchool.client)).toMatchObject({
      reason: 'notFound',
    });
  });

  it('refuses gate staff', async () => {
    const staff = await signInAs(await createTestUser(school, { role: 'staff' }));

    expect(await withdrawMateo(await school.importRows([sofia]), staff)).toMatchObject({ reason: 'forbidden' });
  });
});
