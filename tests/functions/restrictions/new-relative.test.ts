import { buildExit, identifyUser } from '@/tests/support/gate-actions';
import { runCommandAs } from '@/tests/support/school-life';
import { getOutput } from '@/tests/support/test-client';
import { createTestUser, readNotifications } from '@/tests/support/test-school';
import { createRestrictionCampus } from './restriction-campus';

let campus;
let newRelative;

beforeEach(async () => {
  campus = await createRestrictionCampus();
  newRelative = await createTestUser(campus.school, {
    role: 'relative',
    familyId: campus.family.id,
    status: 'pending',
    photoUrl: 'media://photo',
  });
});

async function confirmNewRelative() {
  const { id: userId, photoUrl } = newRelative;
  getOutput(await runCommandAs(campus.master, 'confirmRelative', { userId, photoUrl }));
}

describe('a relative who is confirmed after a restriction', () => {
  beforeEach(async () => {
    getOutput(await campus.restrictAccount(campus.relative));
    await confirmNewRelative();
  });

  it('is reported to the admins', async () => {
    expect(await readNotifications(campus.admin)).toMatchObject([
      { title: 'Check a new relative', subject: { type: 'person', id: newRelative.id } },
    ]);
  });

  it('collects only after staff acknowledge the restricted person', async () => {
    expect(await campus.gate.sendAction(buildExit(identifyUser(newRelative), [campus.student]))).toMatchObject({
      reason: 'acknowledgementRequired',
    });
  });

  it('causes no notification to the family besides the usual confirmation', async () => {
    expect(await readNotifications(campus.master)).toEqual([]);
    expect(await readNotifications(newRelative)).toMatchObject([{ title: 'You are now part of the family' }]);
  });
});

it('does not report a relative of a family with no restriction', async () => {
  await confirmNewRelative();

  expect(await readNotifications(campus.admin)).toEqual([]);
});
