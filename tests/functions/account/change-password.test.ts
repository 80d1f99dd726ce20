import { backend } from '@/dev/backend';
import { TEST_PASSWORD } from '@/dev/seed/logins';
import { usersCollection } from '@/domain/account/user';
import { activityLogsCollection } from '@/domain/commands/activity-log';
import { SECOND_MS } from '@/domain/time/duration';
import { MAX_AUTHENTICATION_AGE_MS } from '@/functions/src/account/change-password';
import { changePassword } from '@/services/auth/change-password';
import { createTestClient, getOutput } from '@/tests/support/test-client';
import { createTestSchool, createTestUser, readDocument, readDocuments } from '@/tests/support/test-school';
import { NEW_PASSWORD } from './redemption-helpers';

let school;
let user;
let phone;

/** Returns a client whose session is too old to change the password without confirming the current one. */
async function openOldSession() {
  const client = createTestClient();
  const grantedAt = Date.now() - MAX_AUTHENTICATION_AGE_MS - SECOND_MS;
  getOutput(await client.auth.signInWithToken(await backend.auth.createCustomToken(user.id, { grantedAt })));
  return client;
}

function signInWith(password: string) {
  return createTestClient().auth.signIn(user.email, password);
}

beforeEach(async () => {
  school = await createTestSchool();
  user = await createTestUser(school, { role: 'relative' });
  phone = await openOldSession();
});

it('replaces the password', async () => {
  await changePassword(phone, TEST_PASSWORD, NEW_PASSWORD);

  expect(await signInWith(TEST_PASSWORD)).toMatchObject({ reason: 'wrongPassword' });
  expect(await signInWith(NEW_PASSWORD)).toMatchObject({ isAccepted: true });
});

it('logs the change without the password', async () => {
  await changePassword(phone, TEST_PASSWORD, NEW_PASSWORD);

  const rows = await readDocuments(school, activityLogsCollection);
  expect(rows).toMatchObject([{ action: 'changePassword', userId: user.id, result: { output: null } }]);
  expect(JSON.stringify(rows)).not.toContain(NEW_PASSWORD);
});

it('ends the other sessions', async () => {
  const otherPhone = await openOldSession();

  await changePassword(phone, TEST_PASSWORD, NEW_PASSWORD);

  expect(await otherPhone.api.runCommand('updatePreferences', {})).toMatchObject({ reason: 'sessionEnded' });
});

it('keeps this session, also after a token refresh', async () => {
  await changePassword(phone, TEST_PASSWORD, NEW_PASSWORD);

  await phone.clients.auth.currentUser.getIdToken(true);

  expect(await phone.api.runCommand('updatePreferences', {})).toMatchObject({ isAccepted: true });
});

it('invalidates earlier QR tokens', async () => {
  await changePassword(phone, TEST_PASSWORD, NEW_PASSWORD);

  expect((await readDocument(school, usersCollection, user.id)).qrSubjectId).not.toBe(user.qrSubjectId);
});

it('refuses a wrong current password', async () => {
  expect(await changePassword(phone, 'not-the-password', NEW_PASSWORD)).toMatchObject({
    reason: 'wrongCurrentPassword',
  });
});

it('keeps the password when the session has not confirmed the current one', async () => {
  const result = await phone.api.runCommand('changePassword', { newPassword: NEW_PASSWORD });

  expect(result).toMatchObject({ reason: 'wrongCurrentPassword' });
  expect(await signInWith(TEST_PASSWORD)).toMatchObject({ isAccepted: true });
});
