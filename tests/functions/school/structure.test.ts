import { documentsCollection } from '@/domain/documents/document';
import { exitSchedulesCollection } from '@/domain/school/exit-schedule';
import { groupsCollection } from '@/domain/school/group';
import { islandsCollection, MAX_ISLAND_COUNT } from '@/domain/school/island';
import { schoolsCollection } from '@/domain/school/school';
import { identifyUser } from '@/tests/support/gate-actions';
import { createTestGate } from '@/tests/support/test-gate';
import { createTestStudent, readDocument, readDocuments, saveDocument } from '@/tests/support/test-school';
import { createTestOffice } from './test-office';

const colorHex = '#15803D';

let office;

beforeEach(async () => {
  office = await createTestOffice();
});

describe('groups', () => {
  beforeEach(() => saveDocument(office.school, groupsCollection, { id: 'kinder', name: 'Kínder A' }));

  it('creates a group', async () => {
    await office.runCommand('saveGroup', { id: null, name: ' 4 B ' });

    expect(await readDocuments(office.school, groupsCollection)).toContainEqual({
      id: expect.any(String),
      name: '4 B',
    });
  });

  it('refuses a name that differs from another only in case and accents', async () => {
    expect(await office.runCommand('saveGroup', { id: null, name: 'kinder a' })).toMatchObject({
      reason: 'groupNameInUse',
    });
  });

  it('lets a group keep its own name', async () => {
    expect(await office.runCommand('saveGroup', { id: 'kinder', name: 'Kinder A' })).toMatchObject({
      isAccepted: true,
    });
  });

  it('names a student when it refuses to delete a group in use', async () => {
    await createTestStudent(office.school, { name: 'Lola Vega', groupId: 'kinder' });

    expect(await office.runCommand('deleteGroup', { id: 'kinder' })).toMatchObject({
      reason: 'groupHasStudents',
      details: { name: 'Lola Vega' },
    });
  });

  it('names the open document when it refuses to delete its group', async () => {
    await saveDocument(office.school, documentsCollection, {
      id: 'trip',
      title: 'Zoo trip',
      groupIds: ['kinder'],
      requiresSignature: false,
      isOpen: true,
      pdfUrl: 'media://trip',
      pdfSha256: '',
      publishedAt: 0,
      remindedAt: null,
    });

    expect(await office.runCommand('deleteGroup', { id: 'kinder' })).toMatchObject({ details: { title: 'Zoo trip' } });
  });

  it('clears a deleted group from withdrawn students', async () => {
    const student = await createTestStudent(office.school, { status: 'withdrawn', groupId: 'kinder' });

    await office.runCommand('deleteGroup', { id: 'kinder' });

    expect(await office.readStudent(student.id)).toMatchObject({ groupId: null });
  });
});

describe('exit schedules', () => {
  beforeEach(() => saveDocument(office.school, exitSchedulesCollection, { id: 'early', time: '13:30', colorHex }));

  it('refuses a second schedule at the same time', async () => {
    const result = await office.runCommand('saveExitSchedule', { id: null, time: '13:30', colorHex });

    expect(result).toMatchObject({ reason: 'exitTimeInUse' });
  });

  it('refuses to delete a schedule with students', async () => {
    await createTestStudent(office.school, { exitScheduleId: 'early' });

    expect(await office.runCommand('deleteExitSchedule', { id: 'early' })).toMatchObject({
      reason: 'exitScheduleHasStudents',
    });
  });
});

describe('islands', () => {
  function fillIslandLimit() {
    const islands = Array.from({ length: MAX_ISLAND_COUNT - 1 }, (_, index) => ({
      id: `island${index}`,
      name: `${index}`,
      colorHex,
    }));
    return Promise.all(islands.map((island) => saveDocument(office.school, islandsCollection, island)));
  }

  it('refuses a new island at MAX_ISLAND_COUNT', async () => {
    await fillIslandLimit();

    const result = await office.runCommand('saveIsland', { id: null, name: 'North', colorHex });

    expect(result).toMatchObject({ reason: 'islandLimitReached' });
  });

  it('renames an island at MAX_ISLAND_COUNT', async () => {
    await fillIslandLimit();

    await office.runCommand('saveIsland', { id: 'blue', name: 'North', colorHex });

    expect(await readDocument(office.school, islandsCollection, 'blue')).toEqual({
      id: 'blue',
      name: 'North',
      colorHex,
    });
  });

  it('names a waiting student when it refuses to delete an island with a queue', async () => {
    await (await createTestGate(office.staff)).enqueueStudent(identifyUser(office.master), office.student);

    expect(await office.runCommand('deleteIsland', { id: 'blue' })).toMatchObject({
      reason: 'islandHasQueue',
      details: { name: office.student.name },
    });
  });
});

describe('school settings', () => {
  it('stores the policy and ignores the time zone', async () => {
    const { school } = office;
    const expectedSchool = {
      ...school,
      attendanceStatusVisible: false,
      policy: { ...school.policy, tempAuthMaxHours: 4 },
    };

    await office.runCommand('updateSchoolSettings', { ...expectedSchool, timeZone: 'Asia/Tokyo' });

    expect(await readDocument(school, schoolsCollection, school.id)).toEqual(expectedSchool);
  });

  it('refuses a tempAuthMaxHours of 0', async () => {
    const settings = { ...office.school, policy: { ...office.school.policy, tempAuthMaxHours: 0 } };

    expect(await office.runCommand('updateSchoolSettings', settings)).toMatchObject({ reason: 'invalidInput' });
  });

  it('stores the privacy notice', async () => {
    await office.runCommand('updatePrivacyNotice', { privacyNotice: 'We keep photos.\n' });

    expect(await readDocument(office.school, schoolsCollection, office.school.id)).toMatchObject({
      privacyNotice: 'We keep photos.',
    });
  });
});
