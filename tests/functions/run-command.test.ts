import { randomUUID } from 'node:crypto';
import { advanceServerClock } from '@/dev/backend';
import { usersCollection } from '@/domain/account/user';
import { activityLogsCollection } from '@/domain/commands/activity-log';
import { directoryRecordsCollection } from '@/domain/directory/directory';
import { MINUTE_MS } from '@/domain/time/duration';
import { createTestClient, signInAs } from '@/tests/support/test-client';
import {
  createTestSchool,
  createTestUser,
  readDocument,
  readDocuments,
  updateDocument,
} from '@/tests/support/test-school';

let school, user, api, input;

beforeEach(async () => {
  school = await createTestSchool();
  user = await createTestUser(school, { role: 'relative' });
  ({ api } = await signInAs(user));
  input = { userId: user.id, phone: '202 555 0111' };
});

describe('the caller check', () => {
  it('refuses a signed-out caller', async () => {
    expect(await createTestClient().api.runCommand('updatePhone', input)).toMatchObject({ reason: 'sessionEnded' });
  });

  it.each([{ status: 'pending' }, { status: 'suspended' }, { status: 'deleted' }, { validUntil: 1 }])(
    'refuses the unexpired ID token of a user with %j',
    async (fields) => {
      await updateDocument(school, usersCollection, user.id, fields);

      expect(await api.runCommand('updatePhone', input)).toMatchObject({ reason: 'forbidden' });
    },
  );

  it('refuses a session that started before sessionsValidAfter', async () => {
    await updateDocument(school, usersCollection, user.id, { sessionsValidAfter: Date.now() + 1000 });

    expect(await api.runCommand('updatePhone', input)).toMatchObject({ reason: 'sessionEnded' });
  });

  it('refuses a role that the command does not list', async () => {
    expect(await api.runCommand('lookUpHeldAuthorizations', { userId: user.id })).toMatchObject({
      reason: 'forbidden',
    });
  });
});

describe('input parsing', () => {
  it('refuses an unknown command name', async () => {
    expect(
      await api.callFunction(
        'runCommand',
        { name: 'constructor', requestId: randomUUID(), input },
        usersCollection.schema,
      ),
    ).toMatchObject({ reason: 'invalidInput' });
  });

  it('refuses an id that contains a path separator', async () => {
    expect(await api.runCommand('updatePhone', { ...input, userId: 'a/b/c' })).toMatchObject({
      reason: 'invalidInput',
    });
  });
});

describe('the activity log', () => {
  it('has one row for concurrent requests with one requestId', async () => {
    const requestId = randomUUID();

    await Promise.all([
      api.runCommand('updatePhone', input, requestId),
      api.runCommand('updatePhone', input, requestId),
    ]);

    expect(await readDocuments(school, activityLogsCollection)).toMatchObject([
      { id: requestId, userId: user.id, action: 'updatePhone' },
    ]);
  });

  it('has a row for a refusal', async () => {
    await api.runCommand('updatePhone', { ...input, userId: 'missing' });

    expect(await readDocuments(school, activityLogsCollection)).toMatchObject([{ result: { reason: 'notFound' } }]);
  });

  it('does not store credential tokens', async () => {
    const { output } = await api.runCommand('issueCredentialTokens', {});

    expect(JSON.stringify(await readDocuments(school, activityLogsCollection))).not.toContain(output.signatures[0]);
  });
});

describe('a repeated requestId', () => {
  it('does not undo a later command', async () => {
    const requestId = randomUUID();
    await api.runCommand('updatePhone', input, requestId);
    await api.runCommand('updatePhone', { ...input, phone: '202 555 0122' });

    await api.runCommand('updatePhone', input, requestId);

    expect(await readDocument(school, usersCollection, user.id)).toMatchObject({ phone: '202 555 0122' });
  });

  it('recomputes a read that is retried promptly', async () => {
    const requestId = randomUUID();
    await api.runCommand('issueCredentialTokens', {}, requestId);

    expect(await api.runCommand('issueCredentialTokens', {}, requestId)).toMatchObject({
      output: { qrSubjectId: user.qrSubjectId },
    });
  });

  it('does not give an unlogged read after 5 minutes', async () => {
    const requestId = randomUUID();
    await api.runCommand('issueCredentialTokens', {}, requestId);
    await advanceServerClock(5 * MINUTE_MS);

    expect(await api.runCommand('issueCredentialTokens', {}, requestId)).toMatchObject({ reason: 'alreadyProcessed' });
  });
});

it('copies a changed user into the gate directory', async () => {
  await api.runCommand('updatePhone', input);

  expect(await readDocument(school, directoryRecordsCollection, `users_${user.id}`)).toMatchObject({
    document: { phone: input.phone },
  });
});
