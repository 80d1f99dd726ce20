import { usersCollection } from '@/domain/account/user';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { setPhotoAs } from '@/tests/functions/account/photo-helpers';
import { buildExit, identifyUser } from '@/tests/support/gate-actions';
import { runCommandAs } from '@/tests/support/school-life';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestUser, readDocument } from '@/tests/support/test-school';
import { createRestrictionCampus } from './restriction-campus';

let campus;

async function readRestrictedPerson() {
  return (await readDocument(campus.school, pickupRestrictionsCollection, campus.student.id)).people[0];
}

function createRelative(fields = {}) {
  return createTestUser(campus.school, { role: 'relative', familyId: campus.family.id, ...fields });
}

function releaseStudentTo(user) {
  return campus.gate.sendAction(buildExit(identifyUser(user), [campus.student]));
}

beforeEach(async () => {
  campus = await createRestrictionCampus();
});

describe('a restricted account', () => {
  let photoUrl;

  beforeEach(async () => {
    photoUrl = (await setPhotoAs(campus.admin, campus.relative)).photoUrl;
    getOutput(await campus.restrictAccount(campus.relative));
  });

  it.each([
    ['master', 'deleteRelative'],
    ['admin', 'removePerson'],
  ])('alerts the gate for a new account after the %s deletes it', async (callerKey, commandName) => {
    getOutput(await runCommandAs(campus[callerKey], commandName, { userId: campus.relative.id }));

    const newAccount = await createRelative({ name: campus.relative.name });
    expect(await releaseStudentTo(newAccount)).toMatchObject({ reason: 'acknowledgementRequired' });
  });

  it('leaves its photo to the gate, and not to the family, when it is erased', async () => {
    getOutput(await runCommandAs(campus.admin, 'removePerson', { userId: campus.relative.id }));

    expect(await campus.gate.mediaStore.get(photoUrl)).toMatchObject({ isAccepted: true });
    expect(await (await signInAs(campus.master)).mediaStore.get(photoUrl)).toMatchObject({ isAccepted: false });
  });

  it('shows its replaced photo in the restriction', async () => {
    const replacement = await setPhotoAs(campus.admin, campus.relative);

    expect(await readRestrictedPerson()).toMatchObject({ photoUrl: replacement.photoUrl });
  });
});

describe('a restricted pending relative', () => {
  let pendingRelative;
  let personId;

  beforeEach(async () => {
    pendingRelative = await createRelative({ status: 'pending' });
    personId = getOutput(await campus.restrictAccount(pendingRelative)).personId;
  });

  it('alerts the gate', async () => {
    expect(await releaseStudentTo(campus.master)).toMatchObject({ reason: 'acknowledgementRequired' });
  });

  it("cannot be reactivated without the master's confirmation", async () => {
    getOutput(await campus.liftRestriction(personId));

    await runCommandAs(campus.admin, 'reactivatePerson', { userId: pendingRelative.id });

    const currentRelative = await readDocument(campus.school, usersCollection, pendingRelative.id);
    expect(await releaseStudentTo(currentRelative)).toMatchObject({ reason: 'accountInactive' });
  });
});
