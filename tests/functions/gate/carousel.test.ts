import { usersCollection } from '@/domain/account/user';
import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { buildCancelQueued, buildDeliver, buildEnqueue, buildExit, identifyUser } from '@/tests/support/gate-actions';
import { signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import {
  createTestCampus,
  createTestUser,
  readDocument,
  readDocuments,
  readNotifications,
  updateDocument,
} from '@/tests/support/test-school';

let campus, gate, entry;

const cancelEntry = (reason?: string) => gate.sendAction(buildCancelQueued(entry, reason));
const readEntry = () => readDocument(campus.school, carouselEntriesCollection, entry.id);

beforeEach(async () => {
  campus = await createTestCampus();
  gate = await createTestGate(campus.staff);
  entry = await gate.enqueueStudent(identifyUser(campus.relative), campus.student);
});

describe('delivery', () => {
  it('records one handover for eight concurrent deliveries', async () => {
    const results = await Promise.all(Array.from({ length: 8 }, () => gate.sendAction(buildDeliver(entry))));

    expect(results.filter(({ isAccepted }) => isAccepted)).toHaveLength(1);
    expect(await readDocuments(campus.school, accessEventsCollection)).toMatchObject([
      { type: 'handover', personId: campus.relative.id },
    ]);
  });

  it('refuses a receiver who was deleted after queueing', async () => {
    await updateDocument(campus.school, usersCollection, campus.relative.id, { status: 'deleted' });

    expect(await gate.sendAction(buildDeliver(entry))).toMatchObject({ reason: 'accountInactive' });
  });

  it('notifies the master in their language', async () => {
    await updateDocument(campus.school, usersCollection, campus.master.id, { language: 'es' });

    await gate.sendAction(buildDeliver(entry));

    expect(await readNotifications(campus.master)).toMatchObject([
      { body: expect.stringMatching(/^Sofía Ruiz salió con Daniel Ruiz a las \d\d:\d\d/), read: false },
    ]);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('gives a relative with notifyEnabled %s %i notifications', async (notifyEnabled, expectedCount) => {
    await updateDocument(campus.school, usersCollection, campus.relative.id, { notifyEnabled });

    await gate.sendAction(buildDeliver(entry));

    expect(await readNotifications(campus.relative)).toHaveLength(expectedCount);
  });
});

describe('cancellation', () => {
  it('requires a reason', async () => {
    expect(await cancelEntry(' ')).toMatchObject({ reason: 'invalidInput' });
  });

  it('lets the student be queued again at once', async () => {
    await cancelEntry();

    expect(await gate.sendAction(buildEnqueue(identifyUser(campus.master), [campus.student]))).toMatchObject({
      isAccepted: true,
    });
  });

  it('refuses a delivered entry', async () => {
    await gate.sendAction(buildDeliver(entry));

    expect(await cancelEntry()).toMatchObject({ reason: 'entryDelivered' });
  });

  it('follows a direct exit of the student', async () => {
    await gate.sendAction(buildExit(identifyUser(campus.master), [campus.student]));

    expect(await readEntry()).toMatchObject({ status: 'cancelled' });
  });
});

describe('a flagged entry', () => {
  beforeEach(async () => {
    const viewer = await signInAs(await createTestUser(campus.school, { role: 'viewer' }));
    await viewer.api.runCommand('flagCarouselEntry', { entryId: entry.id, reason: 'unknownPerson' });
  });

  it('is refused without an acknowledgement', async () => {
    expect(await gate.sendAction(buildDeliver(entry))).toMatchObject({ reason: 'acknowledgementRequired' });
  });

  it('is delivered with an acknowledgement', async () => {
    const { flag } = await readEntry();

    expect(await gate.sendAction(buildDeliver(entry, [flag.id]))).toMatchObject({ isAccepted: true });
  });
});
