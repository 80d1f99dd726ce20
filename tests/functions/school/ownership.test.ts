import { directoryRecordsCollection } from '@/domain/directory/directory';
import { familiesCollection } from '@/domain/family/family';
import { peopleCommands } from '@/domain/people/commands';
import { printingCommands } from '@/domain/printing/commands';
import { schoolCommands } from '@/domain/school/commands';
import { exitSchedulesCollection } from '@/domain/school/exit-schedule';
import { groupsCollection } from '@/domain/school/group';
import { schoolsCollection } from '@/domain/school/school';
import { signInAs } from '@/tests/support/test-client';
import {
  createTestSchool,
  createTestUser,
  readDocument,
  readDocuments,
  saveDocument,
} from '@/tests/support/test-school';
import { CONTACT_FIELDS, createTestOffice, PERSON_FIELDS, STUDENT_FIELDS } from './test-office';

const colorHex = '#15803D';

async function createFixture() {
  const office = await createTestOffice();
  const { school } = office;
  const [suspendedUser, loneMaster] = await Promise.all([
    createTestUser(school, { role: 'staff', status: 'suspended', registeredAt: null }),
    createTestUser(school, { role: 'master', familyId: 'childless', registeredAt: null }),
    saveDocument(school, groupsCollection, { id: 'group', name: '4 B' }),
    saveDocument(school, exitSchedulesCollection, { id: 'schedule', time: '14:00', colorHex }),
  ]);
  const family = { id: 'childless', name: 'Vega', masterUserId: loneMaster.id, memberIds: [loneMaster.id] };
  await saveDocument(school, familiesCollection, family);
  return { ...office, suspendedUser, loneMaster };
}

/** Returns a valid input for each command. Each names a record of `fixture`, where the command takes an id. */
function buildInputs({ school, family, student, relative, staff, suspendedUser, loneMaster }) {
  const studentRef = { studentId: student.id };
  const studentIds = [student.id];
  const userRef = { userId: relative.id };
  const tagHolderRef = { subjectType: 'user', subjectId: relative.id };
  return {
    saveGroup: { id: 'group', name: '5 B' },
    deleteGroup: { id: 'group' },
    saveExitSchedule: { id: 'schedule', time: '15:00', colorHex },
    deleteExitSchedule: { id: 'schedule' },
    saveIsland: { id: 'blue', name: 'North', colorHex },
    deleteIsland: { id: 'blue' },
    enrollStudent: { ...STUDENT_FIELDS, familyId: family.id },
    updateStudent: { ...STUDENT_FIELDS, ...studentRef, mayLeaveAlone: true },
    setStudentFamily: { ...studentRef, familyId: null },
    withdrawStudent: studentRef,
    reenrollStudent: studentRef,
    reissueStudentCard: studentRef,
    assignGroup: { id: 'group', studentIds },
    assignExitSchedule: { id: 'schedule', studentIds },
    updateSchoolSettings: { ...school, name: 'Renamed School' },
    updatePrivacyNotice: { id: school.id, privacyNotice: 'A notice' },
    createFamily: { ...CONTACT_FIELDS, familyName: 'Vega', studentId: null },
    renameFamily: { familyId: family.id, familyName: 'Ruiz Vega' },
    deleteFamily: { familyId: 'childless' },
    transferMasterRole: userRef,
    createPerson: { ...PERSON_FIELDS, role: 'relative', familyId: family.id },
    updatePerson: { ...CONTACT_FIELDS, ...userRef, email: relative.email },
    changePersonRole: { userId: staff.id, role: 'admin', lastDay: null },
    suspendPerson: userRef,
    reactivatePerson: { userId: suspendedUser.id },
    removePerson: userRef,
    assignTag: { ...tagHolderRef, tagId: '04A25B1C' },
    removeTag: tagHolderRef,
    reissueCredential: userRef,
    issuePersonCode: userRef,
    issueRegistrationLetters: { userIds: [loneMaster.id] },
    issueStudentCards: { studentIds },
  };
}

function readSchoolState(school) {
  return Promise.all([
    readDocument(school, schoolsCollection, school.id),
    readDocuments(school, directoryRecordsCollection),
  ]);
}

const COMMAND_NAMES = Object.keys({ ...schoolCommands, ...peopleCommands, ...printingCommands });

/** These name no record, so they apply to the caller's own school. */
const UNTARGETED_COMMAND_NAMES = ['updateSchoolSettings', 'updatePrivacyNotice', 'createFamily'];

let fixture;
let otherSchoolAdmin;
let nonAdminClients;

beforeAll(async () => {
  fixture = await createFixture();
  otherSchoolAdmin = await signInAs(await createTestUser(await createTestSchool(), { role: 'admin' }));
  // Every test school has an island with this id.
  await otherSchoolAdmin.api.runCommand('deleteIsland', { id: 'blue' });
  const viewer = await createTestUser(fixture.school, { role: 'viewer' });
  const supplier = await createTestUser(fixture.school, { role: 'temporary' });
  nonAdminClients = await Promise.all(
    [fixture.master, fixture.relative, fixture.staff, viewer, supplier].map(signInAs),
  );
});

describe.each(COMMAND_NAMES)('%s', (name) => {
  it('accepts an admin of the same school', async () => {
    const ownFixture = await createFixture();

    expect(await ownFixture.runCommand(name, buildInputs(ownFixture)[name])).toMatchObject({ isAccepted: true });
  });

  it('refuses every other role', async () => {
    const results = await Promise.all(
      nonAdminClients.map(({ api }) => api.runCommand(name, buildInputs(fixture)[name])),
    );

    expect(results.map(({ reason }) => reason)).toEqual(nonAdminClients.map(() => 'forbidden'));
  });

  it('changes nothing for the admin of another school', async () => {
    const expectedState = await readSchoolState(fixture.school);

    const result = await otherSchoolAdmin.api.runCommand(name, buildInputs(fixture)[name]);

    expect(result.reason).toBe(UNTARGETED_COMMAND_NAMES.includes(name) ? undefined : 'notFound');
    expect(await readSchoolState(fixture.school)).toEqual(expectedState);
  });
});
