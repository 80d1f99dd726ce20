import { usersCollection } from '@/domain/account/user';
import { activityLogsCollection } from '@/domain/commands/activity-log';
import { familiesCollection } from '@/domain/family/family';
import { studentsCollection } from '@/domain/school/student';
import { ROSTER_CELLS } from '@/tests/support/test-roster';
import { createTestFamily, readDocuments, updateDocument } from '@/tests/support/test-school';
import { createRosterSchool, MATEO_ROWS, SOFIA_ROWS } from './roster-school';

const { sofia, mateo, elena, daniel } = ROSTER_CELLS;

let school: Awaited<ReturnType<typeof createRosterSchool>>;

beforeEach(async () => {
  school = await createRosterSchool();
  await school.importRows(SOFIA_ROWS);
});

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
