import { randomUUID } from 'node:crypto';
import { usersCollection } from '@/domain/account/user';
import { activityLogsCollection } from '@/domain/commands/activity-log';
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
import { createTestFamily, createTestUser, readDocuments, updateDocument } from '@/tests/support/test-school';
import { createRosterSchool } from './roster-school';

const { sofia, mateo, elena, daniel } = ROSTER_CELLS;
const SOFIA_ROWS = [
  { ...sofia, ...elena },
  { ...sofia, ...daniel },
];
const MATEO_ROWS = [
  { ...mateo, ...elena },
  { ...mateo, ...daniel },
];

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

describe('a second import', () => {
  beforeEach(() => school.importRows(SOFIA_ROWS));

  it('changes nothing for the same file', async () => {
    const { summary } = await school.importRows(SOFIA_ROWS);

    expect(summary).toEqual({ createdStudentCount: 0, updatedStudentCount: 0, createdRelativeCount: 0, notices: [] });
  });

  it('updates a student by id', async () => {
    await school.importRows([{ ...sofia, ...elena, student: 'Sophie Ruiz' }]);

    expect(await readDocuments(school, studentsCollection)).toMatchObject([{ name: 'Sophie Ruiz' }]);
  });

  it('enrolls a withdrawn student again', async () => {
    await updateDocument(school, studentsCollection, (await school.readStudent(sofia)).id, { status: 'withdrawn' });

    await school.importRows(SOFIA_ROWS);

    expect((await school.readStudent(sofia)).status).toBe('enrolled');
  });

  it('keeps the master when the primary contact changes', async () => {
    await school.importRows([
      { ...sofia, ...daniel, type: 'Primary' },
      { ...sofia, ...elena },
    ]);

    expect(await readDocuments(school, familiesCollection)).toMatchObject([
      { masterUserId: (await school.readUser('Elena Ruiz')).id },
    ]);
  });

  it.each([
    ['updates the phone of an unregistered relative', null, '5550100999'],
    ['keeps the phone of a registered relative', 1, elena.phone],
  ])('%s', async (_, registeredAt, expectedPhone) => {
    await updateDocument(school, usersCollection, (await school.readUser('Elena Ruiz')).id, { registeredAt });

    await school.importRows([{ ...sofia, ...elena, contactId: '', phone: '5550100999' }]);

    expect((await school.readUser('Elena Ruiz')).phone).toBe(expectedPhone);
  });

  it('adds a new guardian', async () => {
    await school.importRows([...SOFIA_ROWS, { ...sofia, contact: 'Rosa Gil', relationship: 'Guardian' }]);

    expect(await school.listCollectors(sofia)).toEqual(['Daniel Ruiz', 'Elena Ruiz', 'Rosa Gil']);
  });

  it('adds a new sibling to the family', async () => {
    await school.importRows(MATEO_ROWS);

    expect((await school.readStudent(mateo)).familyId).toBe((await school.readStudent(sofia)).familyId);
  });

  it('does not give a half-sibling to a parent whom their rows omit', async () => {
    await school.importRows([{ ...mateo, ...elena }]);

    expect(await school.listCollectors(mateo)).toEqual([]);
  });

  it("does not let a new sibling's guardian collect a student whom the file omits", async () => {
    await school.importRows([...MATEO_ROWS, { ...mateo, contact: 'Rosa Gil', relationship: 'Guardian' }]);

    expect(await school.listCollectors(sofia)).toEqual(['Daniel Ruiz', 'Elena Ruiz']);
  });

  it("does not add one student's guardian and a half-sibling to a family at once", async () => {
    await school.importRows([
      { ...sofia, ...daniel, type: 'Primary' },
      { ...sofia, ...elena },
      { ...sofia, contact: 'Rosa Gil', relationship: 'Guardian' },
      ...MATEO_ROWS,
    ]);

    expect(await school.listCollectors(mateo)).not.toContain('Rosa Gil');
  });

  it("does not merge with a family whose master's id now names another person", async () => {
    await school.importRows([{ ...mateo, ...elena, contact: 'Hana Kim' }]);

    expect(await school.listCollectors(mateo)).toEqual(['Hana Kim']);
  });

  it("does not give a student's record to another child with the same id", async () => {
    const { summary } = await school.importRows([
      { ...sofia, student: 'Noah Kim', contact: 'Hana Kim', relationship: 'Mother' },
    ]);

    expect(summary).toMatchObject({
      updatedStudentCount: 0,
      createdRelativeCount: 0,
      notices: [{ cause: 'studentIdInUse' }],
    });
  });

  it('does not return a student to the family that the office took them out of', async () => {
    await updateDocument(school, studentsCollection, (await school.readStudent(sofia)).id, { familyId: null });

    await school.importRows(SOFIA_ROWS);

    expect(await school.listCollectors(sofia)).toEqual([]);
  });

  it('does not add the listed parents to the family that the office moved a student to', async () => {
    const { family } = await createTestFamily(school, 'Kim');
    await updateDocument(school, studentsCollection, (await school.readStudent(sofia)).id, { familyId: family.id });

    await school.importRows(SOFIA_ROWS);

    expect(await school.listCollectors(sofia)).toEqual(['Daniel Kim', 'Elena Kim']);
  });

  it('stores no name in the activity log', async () => {
    await school.importRows([...MATEO_ROWS, { ...mateo, contact: 'Rosa Ruiz', relationship: 'Guardian' }]);

    expect(JSON.stringify(await readDocuments(school, activityLogsCollection))).not.toContain('Ruiz');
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
