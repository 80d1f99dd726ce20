import { backend } from '@/dev/backend';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { waitForErasureJobs } from '@/tests/functions/account/erasure-helpers';
import { buildExit, identifyUser } from '@/tests/support/gate-actions';
import { createTestGate } from '@/tests/support/test-gate';
import { createTestUser, saveDocument } from '@/tests/support/test-school';
import { createTestOffice } from './test-office';

let office;

beforeEach(async () => {
  office = await createTestOffice();
});

describe.each(['changePersonRole', 'suspendPerson', 'removePerson'])('%s on an admin', (name) => {
  function runOnOwnAccount() {
    return office.runCommand(name, { userId: office.admin.id, role: 'staff', lastDay: null });
  }

  it('is refused while the only other admin has not registered', async () => {
    await createTestUser(office.school, { role: 'admin', registeredAt: null });

    expect(await runOnOwnAccount()).toMatchObject({ reason: 'lastAdminRequired' });
  });

  it('is accepted when another admin has registered', async () => {
    await createTestUser(office.school, { role: 'admin' });

    expect(await runOnOwnAccount()).toMatchObject({ isAccepted: true });
  });
});

describe('suspension', () => {
  async function releaseToRelative() {
    const relative = await office.readUser(office.relative.id);
    return (await createTestGate(office.staff)).sendAction(buildExit(identifyUser(relative), [office.student]));
  }

  beforeEach(() => office.runCommand('suspendPerson', { userId: office.relative.id }));

  it('stops a relative from collecting', async () => {
    expect(await releaseToRelative()).toMatchObject({ reason: 'accountInactive' });
  });

  it('ends with reactivatePerson', async () => {
    await office.runCommand('reactivatePerson', { userId: office.relative.id });

    expect(await releaseToRelative()).toMatchObject({ isAccepted: true });
  });

  it('does not end while a restriction names the user', async () => {
    const userId = office.relative.id;
    const person = {
      id: 'order',
      userId,
      name: '',
      photoUrl: null,
      note: '',
      createdBy: office.admin.id,
      createdAt: 0,
    };
    await saveDocument(office.school, pickupRestrictionsCollection, { id: office.sibling.id, people: [person] });

    expect(await office.runCommand('reactivatePerson', { userId })).toMatchObject({ reason: 'personRestricted' });
  });

  it.each(['pending', 'deleted'])('does not activate a %s relative', async (status) => {
    const user = await createTestUser(office.school, { role: 'relative', familyId: office.family.id, status });

    await office.runCommand('suspendPerson', { userId: user.id });
    await office.runCommand('reactivatePerson', { userId: user.id });

    expect(await office.readUser(user.id)).toMatchObject({ status });
  });
});

describe('removePerson', () => {
  it('deletes the Auth account', async () => {
    await office.runCommand('removePerson', { userId: office.staff.id });
    await waitForErasureJobs(office.school);

    await expect(backend.auth.getUser(office.staff.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
  });

  it('refuses a master', async () => {
    expect(await office.runCommand('removePerson', { userId: office.master.id })).toMatchObject({
      reason: 'masterNotRemovable',
    });
  });
});
