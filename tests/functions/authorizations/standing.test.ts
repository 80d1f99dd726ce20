import { addDays, getSchoolDay } from '@/domain/time/school-time';
import { readCreatedAuthorization } from '@/tests/support/family-actions';
import { buildEntry, buildExit, identifyStudent, identifyUser } from '@/tests/support/gate-actions';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import { createTestCampus, createTestSchool, createTestUser, readNotifications } from '@/tests/support/test-school';

let campus, admin, teacher;

const getDay = (dayOffset: number) => addDays(getSchoolDay(Date.now(), campus.school.timeZone), dayOffset);
const requestStanding = (fields = {}, client = admin) =>
  client.api.runCommand('createStandingAuthorization', {
    holderUserId: teacher.id,
    familyId: campus.family.id,
    studentIds: [campus.student.id],
    lastDay: getDay(90),
    ...fields,
  });

beforeEach(async () => {
  campus = await createTestCampus();
  teacher = await createTestUser(campus.school, { role: 'staff', name: 'Tessa Long' });
  admin = await signInAs(await createTestUser(campus.school, { role: 'admin' }));
});

it('releases the same student again after a new entry', async () => {
  const { id } = await readCreatedAuthorization(campus.school, await requestStanding());
  const gate = await createTestGate(campus.staff);
  const releaseStudent = () =>
    gate.sendAction(buildExit(identifyUser(teacher), [campus.student], { authorizationIds: [id] }));
  getOutput(await releaseStudent());
  getOutput(await gate.sendAction(buildEntry(identifyStudent(campus.student), [campus.student])));

  expect(await releaseStudent()).toMatchObject({ isAccepted: true });
});

it('notifies the master', async () => {
  await requestStanding();

  expect(await readNotifications(campus.master)).toMatchObject([{ title: 'Tessa Long may collect Sofía' }]);
});

it('can be revoked by the master', async () => {
  const { id } = await readCreatedAuthorization(campus.school, await requestStanding());
  const master = await signInAs(campus.master);

  expect(await master.api.runCommand('revokeAuthorization', { authorizationId: id })).toMatchObject({
    isAccepted: true,
  });
});

it.each([
  [-1, 'validityEnded'],
  [367, 'validityTooFarAhead'],
])('refuses a lastDay at an offset of %i days', async (dayOffset, reason) => {
  expect(await requestStanding({ lastDay: getDay(dayOffset) })).toMatchObject({ reason });
});

it('refuses a supplier as the holder', async () => {
  const supplier = await createTestUser(campus.school, { role: 'temporary' });

  expect(await requestStanding({ holderUserId: supplier.id })).toMatchObject({ reason: 'holderUnknown' });
});

it.each(['master', 'staff'])('refuses the %s as the caller', async (role) => {
  expect(await requestStanding({}, await signInAs(campus[role]))).toMatchObject({ reason: 'forbidden' });
});

it('refuses the admin of another school', async () => {
  const otherAdmin = await createTestUser(await createTestSchool(), { role: 'admin' });

  expect(await requestStanding({ holderUserId: otherAdmin.id }, await signInAs(otherAdmin))).toMatchObject({
    reason: 'studentNotInFamily',
  });
});
