import { isFamilyMember, usersCollection } from '@/domain/account/user';
import { studentsCollection } from '@/domain/school/student';
import { signInAs } from '@/tests/support/test-client';
import { buildRosterCsv, prepareRosterImport, ROSTER_CELLS, type RosterCells } from '@/tests/support/test-roster';
import { createTestSchool, createTestUser, readDocuments } from '@/tests/support/test-school';

const { sofia, mateo, elena, daniel } = ROSTER_CELLS;
export const SOFIA_ROWS = [
  { ...sofia, ...elena },
  { ...sofia, ...daniel },
];
export const MATEO_ROWS = [
  { ...mateo, ...elena },
  { ...mateo, ...daniel },
];

/** Creates an empty school with a signed-in admin. */
export async function createRosterSchool() {
  const school = await createTestSchool();
  const client = await signInAs(await createTestUser(school, { role: 'admin' }));

  async function importRows(rows: RosterCells[]) {
    const rosterImport = prepareRosterImport(
      client,
      buildRosterCsv(rows),
      await readDocuments(school, studentsCollection),
    );
    await rosterImport.sendRemainingBatches();
    const { summary, refusal } = rosterImport.getState();
    expect(refusal).toBeNull();
    return { importId: rosterImport.importId, summary };
  }

  async function readStudent({ studentId }: RosterCells) {
    return (await readDocuments(school, studentsCollection)).find(({ externalId }) => externalId === studentId);
  }

  async function readUser(name: string) {
    return (await readDocuments(school, usersCollection)).find((user) => user.name === name);
  }

  /** Returns the sorted names of the active relatives in the student's family. */
  async function listCollectors(student: RosterCells) {
    const { familyId } = await readStudent(student);
    const users = await readDocuments(school, usersCollection);
    return users
      .filter((user) => user.status === 'active' && isFamilyMember(user, familyId))
      .map(({ name }) => name)
      .sort();
  }

  return { id: school.id, client, importRows, readStudent, readUser, listCollectors };
}
