import { randomUUID } from 'node:crypto';
import { backend } from '@/dev/backend';
import { createFakePushService } from '@/dev/fakes/fake-push-service';
import { signInAs } from '@/tests/support/test-client';
import { createTestSchool, createTestUser } from '@/tests/support/test-school';
import { waitUntil } from '@/tests/support/wait-until';

async function createRealPushService(user) {
  return { ...(await signInAs(user)).push, ...backend.pushSender };
}

function buildData() {
  return { notificationId: randomUUID(), subject: { type: 'student', id: 'sofia' } };
}

describe.each([
  ['fake', (user) => createFakePushService(user.id)],
  ['real', createRealPushService],
])('the %s PushService', (_, createPushService) => {
  let user, push, messages, unsubscribe;

  async function sendAndReceive(data) {
    await push.send(user.id, 'Title', 'Body', data);
    await waitUntil(() => messages.some((message) => message.data.notificationId === data.notificationId));
  }

  beforeEach(async () => {
    user = await createTestUser(await createTestSchool(), { role: 'master' });
    push = await createPushService(user);
    messages = [];
    unsubscribe = push.onMessage((message) => messages.push(message));
  });

  afterEach(() => unsubscribe());

  it('delivers each message once', async () => {
    const sentData = [buildData(), buildData()];
    await push.register('token');

    for (const data of sentData) await sendAndReceive(data);

    expect(messages).toEqual(sentData.map((data) => ({ title: 'Title', body: 'Body', data })));
  });

  it('does not deliver the message of another user', async () => {
    await push.register('token');

    await push.send('other', 'Title', 'Body', buildData());

    await sendAndReceive(buildData());
    expect(messages).toHaveLength(1);
  });

  it('does not deliver a message sent before registration', async () => {
    await push.send(user.id, 'Title', 'Body', buildData());

    await push.register('token');

    await sendAndReceive(buildData());
    expect(messages).toHaveLength(1);
  });
});
