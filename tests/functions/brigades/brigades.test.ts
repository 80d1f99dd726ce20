import { backend } from '@/dev/backend';
import { brigadesCollection } from '@/domain/brigades/brigade';
import { addWeeks, getIsoWeek } from '@/domain/brigades/iso-week';
import { getSchoolDay } from '@/domain/time/school-time';
import { removeUserFromBrigades } from '@/functions/src/brigades/remove-user-from-brigades';
import { runTransaction } from '@/functions/src/database/document-store';
import {
  createAdminCampus,
  readNotificationTitles,
  runCommandAs,
  runCommandAsOtherAdmin,
} from '@/tests/support/school-life';
import { getOutput } from '@/tests/support/test-client';
import { createTestSchool, createTestUser, readDocuments } from '@/tests/support/test-school';

const ASSIGNED_TITLE = 'You have a brigade turn';

let campus;
let input;

beforeEach(async () => {
  campus = await createAdminCampus();
  const week = getIsoWeek(getSchoolDay(Date.now(), campus.school.timeZone));
  const fields = { week, task: 'Crosswalk', instructions: '', userIds: [campus.master.id, campus.relative.id] };
  input = { ...fields, ...getOutput(await campus.runCommand('saveBrigade', { ...fields, brigadeId: null })) };
});

function editBrigade(fields) {
  return campus.runCommand('saveBrigade', { ...input, ...fields });
}

describe('saveBrigade', () => {
  it('notifies only the added and removed members when the members change', async () => {
    await editBrigade({ userIds: [campus.master.id, campus.staff.id] });
    expect(await Promise.all([campus.master, campus.relative, campus.staff].map(readNotificationTitles))).toEqual([
      [ASSIGNED_TITLE],
      [ASSIGNED_TITLE, 'Your brigade turn was cancelled'],
      [ASSIGNED_TITLE],
    ]);
  });

  it('notifies the members of a new week', async () => {
    await editBrigade({ week: addWeeks(input.week, 1) });
    expect(await readNotificationTitles(campus.master)).toEqual([ASSIGNED_TITLE, 'Your brigade turn changed']);
  });

  it('refuses a past week', async () => {
    expect(await editBrigade({ week: addWeeks(input.week, -1) })).toMatchObject({ reason: 'brigadeWeekPast' });
  });

  it('refuses a member of another school', async () => {
    const { id } = await createTestUser(await createTestSchool(), { role: 'master' });
    expect(await editBrigade({ userIds: [id] })).toMatchObject({ reason: 'brigadeMemberInactive' });
  });
});

describe('deleteBrigade', () => {
  beforeEach(() => campus.runCommand('deleteBrigade', input));

  it('deletes the brigade', async () => {
    expect(await readDocuments(campus.school, brigadesCollection)).toEqual([]);
  });

  it('notifies the members', async () => {
    expect(await readNotificationTitles(campus.master)).toContain('Your brigade turn was cancelled');
  });
});

describe('removeUserFromBrigades', () => {
  it('removes the id and the name of that user only', async () => {
    await runTransaction(backend.firestore, campus.school.id, (store) =>
      removeUserFromBrigades({ store }, campus.relative.id),
    );
    expect(await readDocuments(campus.school, brigadesCollection)).toMatchObject([
      { userIds: [campus.master.id], members: [{ name: 'Elena Ruiz' }] },
    ]);
  });
});

describe.each(['saveBrigade', 'deleteBrigade'])('%s', (name) => {
  it('refuses a master', async () => {
    expect(await runCommandAs(campus.master, name, input)).toMatchObject({ reason: 'forbidden' });
  });

  it('refuses the admin of another school', async () => {
    expect(await runCommandAsOtherAdmin(name, input)).toMatchObject({ reason: 'notFound' });
  });
});
