import { backend } from '@/dev/backend';
import { createBatchWriter } from '@/dev/seed/batch-writer';
import { buildUser } from '@/dev/seed/builders';
import { usersCollection } from '@/domain/account/user';
import { notificationsCollection } from '@/domain/notifications/notification';
import { publishAnnouncement } from '@/functions/src/announcements/publish-announcement';
import { generateId } from '@/functions/src/codes/generate-code';
import { runTransaction } from '@/functions/src/database/document-store';
import { RECIPIENT_BATCH_SIZE } from '@/functions/src/notifications/notification-job';
import { createAdminCampus, runCommandAs, runNotificationJobs } from '@/tests/support/school-life';
import { readDocuments, readNotifications, readRecordedPushes } from '@/tests/support/test-school';
import { waitUntil } from '@/tests/support/wait-until';

const ANNOUNCEMENT = { title: 'No class on Friday', body: 'The school is closed.' };

let campus;

beforeEach(async () => {
  campus = await createAdminCampus();
});

async function publishAndAwaitTrigger() {
  await campus.runCommand('publishAnnouncement', ANNOUNCEMENT);
  await waitUntil(async () => (await readRecordedPushes(campus.master)).length > 0, 60_000);
  return (await readNotifications(campus.master))[0];
}

it('costs the command no read and one extra write, whatever the size of the school', async () => {
  const writeOnlyStore = { set: jest.fn() };

  await publishAnnouncement({ store: writeOnlyStore, caller: campus.admin, now: Date.now() }, ANNOUNCEMENT);

  expect(writeOnlyStore.set.mock.calls.map(([collection]) => collection.name)).toEqual([
    'notificationJobs',
    'announcements',
  ]);
});

it('notifies each recipient once in an audience of several batches', async () => {
  const userIds = Array.from({ length: 3 * RECIPIENT_BATCH_SIZE }, generateId);
  const writer = createBatchWriter(campus.school.id);
  for (const id of userIds) writer.set(usersCollection, buildUser({ id, schoolId: campus.school.id, role: 'master' }));
  await writer.flush();
  const expectedIds = [...userIds, campus.master.id, campus.relative.id, campus.staff.id];
  const rowCountQuery = backend.firestore.collection(`schools/${campus.school.id}/notifications`).count();

  await campus.runCommand('publishAnnouncement', ANNOUNCEMENT);
  await waitUntil(async () => (await rowCountQuery.get()).data().count >= expectedIds.length, 150_000);

  const rows = await readDocuments(campus.school, notificationsCollection);
  expect(rows.map(({ userId }) => userId).sort()).toEqual(expectedIds.sort());
}, 240_000);

describe('a retry', () => {
  it('leaves a read notification as it is', async () => {
    const notification = await publishAndAwaitTrigger();
    await runCommandAs(campus.master, 'markNotificationsRead', { notificationIds: [notification.id] });

    await runNotificationJobs(campus.school);

    expect(await readNotifications(campus.master)).toEqual([{ ...notification, read: true }]);
  });

  it('sends no second push', async () => {
    await publishAndAwaitTrigger();

    await runNotificationJobs(campus.school);

    expect(await readRecordedPushes(campus.master)).toHaveLength(1);
  });

  it('writes the rows that an interrupted run did not', async () => {
    const notification = await publishAndAwaitTrigger();
    await runTransaction(backend.firestore, campus.school.id, async (store) =>
      store.delete(notificationsCollection, notification.id),
    );

    await runNotificationJobs(campus.school);

    expect(await readNotifications(campus.master)).toEqual([notification]);
  });
});
