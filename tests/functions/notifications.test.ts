import { backend } from '@/dev/backend';
import { loadSchoolContext } from '@/functions/src/commands/context';
import { runTransaction } from '@/functions/src/database/document-store';
import { notifyUser } from '@/functions/src/notifications/notify';
import { signInAs } from '@/tests/support/test-client';
import { createTestCampus, readNotifications } from '@/tests/support/test-school';

jest.mock('firebase-functions/logger');

const text = { title: 'Title', body: 'Body' };

let campus;

function notifyMasterThrough(pushSender) {
  return runTransaction(backend.firestore, campus.school.id, async (store) => {
    const context = await loadSchoolContext({ ...backend, pushSender }, store, campus.school.id, Date.now());
    notifyUser(
      context,
      campus.master,
      { subject: { type: 'student', id: campus.student.id }, text: { en: text, es: text } },
      'first',
    );
  });
}

beforeEach(async () => {
  campus = await createTestCampus();
});

it('leaves an unread row when the push fails', async () => {
  await notifyMasterThrough({ send: () => Promise.reject(new Error('Unreachable')) });

  expect(await readNotifications(campus.master)).toMatchObject([{ read: false }]);
});

describe('markNotificationsRead', () => {
  it.each([
    ['master', true],
    ['relative', false],
  ])("sent by the %s leaves the master's row with read %s", async (caller, read) => {
    await notifyMasterThrough(backend.pushSender);

    await (await signInAs(campus[caller])).api.runCommand('markNotificationsRead', { notificationIds: ['first'] });

    expect(await readNotifications(campus.master)).toMatchObject([{ read }]);
  });
});
