import { accessEventsCollection } from '@/domain/gate/access-event';
import { conflictsCollection } from '@/domain/gate/conflict';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { buildExit, buildOperation, identifyUser } from '@/tests/support/gate-actions';
import { buildRestriction } from '@/tests/support/gate-fixtures';
import { signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import {
  createTestCampus,
  createTestSchool,
  createTestUser,
  readDocuments,
  readNotifications,
  saveDocument,
} from '@/tests/support/test-school';

let campus, admin, gate, operation;

const readConflicts = () => readDocuments(campus.school, conflictsCollection);

beforeEach(async () => {
  campus = await createTestCampus();
  const { school, staff, relative, student } = campus;
  [admin, gate] = await Promise.all([createTestUser(school, { role: 'admin' }), createTestGate(staff)]);
  await saveDocument(school, pickupRestrictionsCollection, buildRestriction(student, relative.id));
  operation = buildOperation(staff, buildExit(identifyUser(relative), [student]), { isAcceptedOffline: true });
});

describe('an offline release to a restricted relative', () => {
  it('notifies the admins', async () => {
    await gate.sendOperations([operation]);

    expect(await readNotifications(admin)).toMatchObject([{ subject: { type: 'conflict' } }]);
  });

  it('notifies the master without revealing the restriction', async () => {
    await gate.sendOperations([operation]);

    const notifications = await readNotifications(campus.master);
    expect(notifications.map(({ title }) => title)).toContain("Please check Sofía's exit");
    expect(JSON.stringify(notifications)).not.toMatch(/restrict/i);
  });

  it('is recorded although the server already refused the same request', async () => {
    await gate.sendOperations([{ ...operation, isAcceptedOffline: false }]);

    await gate.sendOperations([operation]);

    expect(await readConflicts()).toMatchObject([{ reason: 'receiverRestricted', status: 'open' }]);
  });

  it('is recorded once when it is replayed', async () => {
    await gate.sendOperations([operation, operation, { ...operation, isAcceptedOffline: false }]);

    expect(await readDocuments(campus.school, accessEventsCollection)).toMatchObject([{ hasConflict: true }]);
    expect(await readNotifications(admin)).toHaveLength(1);
  });
});

describe('resolveConflict', () => {
  async function resolveConflictAs(user, note = 'The family confirmed') {
    const [{ id: conflictId }] = await readConflicts();
    return (await signInAs(user)).api.runCommand('resolveConflict', { conflictId, note });
  }

  beforeEach(() => gate.sendOperations([operation]));

  it('stores the note and the admin', async () => {
    await resolveConflictAs(admin);

    expect(await readConflicts()).toMatchObject([
      { status: 'resolved', resolution: { note: 'The family confirmed', resolvedBy: admin.id } },
    ]);
  });

  it('requires a note', async () => {
    expect(await resolveConflictAs(admin, ' ')).toMatchObject({ reason: 'invalidInput' });
  });

  it('refuses a second resolution', async () => {
    await resolveConflictAs(admin);

    expect(await resolveConflictAs(admin, 'Another note')).toMatchObject({ reason: 'conflictAlreadyResolved' });
  });

  it.each(['staff', 'master'])('refuses the role %s', async (role) => {
    expect(await resolveConflictAs(campus[role])).toMatchObject({ reason: 'forbidden' });
  });

  it('refuses the admin of another school', async () => {
    const otherAdmin = await createTestUser(await createTestSchool(), { role: 'admin' });

    expect(await resolveConflictAs(otherAdmin)).toMatchObject({ reason: 'notFound' });
  });
});
