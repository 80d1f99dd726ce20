import { randomUUID } from 'node:crypto';
import { createRefusal } from '@/domain/commands/result';
import { familiesCollection } from '@/domain/family/family';
import { MAX_BATCH_STUDENT_COUNT } from '@/domain/roster/commands';
import { createImportBatches } from '@/domain/roster/import-batches';
import { groupsCollection } from '@/domain/school/group';
import { studentsCollection } from '@/domain/school/student';
import { signInAs } from '@/tests/support/test-client';
import {
  buildRosterCsv,
  generateRosterCsv,
  planCsv,
  prepareRosterImport,
  ROSTER_CELLS,
} from '@/tests/support/test-roster';
import { createTestFamily, createTestUser, readDocuments } from '@/tests/support/test-school';
import { createRosterSchool, MATEO_ROWS, SOFIA_ROWS } from './roster-school';

const { sofia, mateo, elena, daniel } = ROSTER_CELLS;

let school: Awaited<ReturnType<typeof createRosterSchool>>;

beforeEach(async () => {
  school = await createRosterSchool();
});

describe('a first import', () => {
  it('creates one family for siblings', async () => {
    await school.importRows([...SOFIA_ROWS, ...MATEO_ROWS]);

    const [master, relative] = [await school.readUser('Elena Ruiz'), await school.readUser('Daniel Ruiz')];
    expect(await readDocuments(school, familiesCollection)).toEqual([
      {
        id: (await school.readStudent(mateo)).familyId,
        name: 'Ruiz',
        masterUserId: master.id,
        memberIds: [master.id, relative.id],
      },
    ]);
  });

  it('creates one group for two spellings', async () => {
    await school.importRows([
      { ...sofia, group: '4 B' },
      { ...mateo, group: '4-b' },
    ]);

    expect(await readDocuments(school, groupsCollection)).toMatchObject([{ name: '4 B' }]);
  });

  it('omits a denied contact whom the client sends as a relative', async () => {
    const [family] = planCsv(buildRosterCsv(SOFIA_ROWS)).families;
    family.students[0].deniedContacts = [family.relatives[1]];
    const batch = {
      importId: randomUUID(),
      batchIndex: 0,
      batchCount: 1,
      skippedStudentIds: [],
      hasUnidentifiedRow: false,
    };

    await school.client.api.runCommand('importRosterBatch', { ...batch, families: [family] });

    expect(await school.listCollectors(sofia)).toEqual(['Elena Ruiz']);
  });

  it('adds a student to the family that the office created for their master', async () => {
    const { master, family } = await createTestFamily(school);

    await school.importRows([{ ...mateo, ...elena, email: master.email }]);

    expect((await school.readStudent(mateo)).familyId).toBe(family.id);
  });

  it('duplicates nothing when a batch is repeated with another requestId', async () => {
    const { importId, plan, comparison } = prepareRosterImport(school.client, buildRosterCsv([sofia]));
    const [batch] = createImportBatches(importId, plan, comparison);
    await school.client.api.runCommand('importRosterBatch', batch);

    await school.client.api.runCommand('importRosterBatch', batch);

    expect(await readDocuments(school, studentsCollection)).toHaveLength(1);
  });

  it('resumes after a lost response with the right counts', async () => {
    const runCommand = jest.fn(school.client.api.runCommand).mockImplementationOnce(async (...parameters) => {
      await school.client.api.runCommand(...parameters);
      return createRefusal('offline');
    });
    const studentCount = MAX_BATCH_STUDENT_COUNT + 1;
    const rosterImport = prepareRosterImport(
      { ...school.client, api: { runCommand } },
      generateRosterCsv(studentCount),
    );
    await rosterImport.sendRemainingBatches();

    await rosterImport.sendRemainingBatches();

    expect(rosterImport.getState()).toMatchObject({
      status: 'completed',
      summary: { createdStudentCount: studentCount },
    });
    expect(await readDocuments(school, studentsCollection)).toHaveLength(studentCount);
  });
});

describe('ownership', () => {
  it.each(['staff', 'master'] as const)('refuses the role %s', async (role) => {
    const rosterImport = prepareRosterImport(
      await signInAs(await createTestUser(school, { role })),
      buildRosterCsv(SOFIA_ROWS),
    );

    await rosterImport.sendRemainingBatches();

    expect(rosterImport.getState().refusal).toMatchObject({ reason: 'forbidden' });
  });

  it('does not change another school that uses the same ids', async () => {
    await school.importRows(SOFIA_ROWS);

    await (
      await createRosterSchool()
    ).importRows([
      { ...sofia, ...elena },
      { ...sofia, ...daniel, mayPickUp: 'no' },
    ]);

    expect(await school.listCollectors(sofia)).toEqual(['Daniel Ruiz', 'Elena Ruiz']);
  });
});
