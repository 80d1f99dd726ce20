import { doc, getDoc } from 'firebase/firestore';
import { TEST_PASSWORD } from '@/dev/seed/logins';
import { activityLogsCollection } from '@/domain/commands/activity-log';
import { EMAIL_ATTEMPT_LIMIT } from '@/functions/src/account/redemption/recover-account';
import { buildExit, identifyUser } from '@/tests/support/gate-actions';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import { createUnregisteredUser, issueTestCode } from '@/tests/support/test-registration';
import { createTestCampus, createTestUser, readDocuments, readNotifications } from '@/tests/support/test-school';
import { createGuest, generateEmail, NEW_PASSWORD, repeatRequest } from './redemption-helpers';

let campus;
let guest;
let request;

beforeEach(async () => {
  campus = await createTestCampus();
  guest = createGuest();
  const code = await issueTestCode(campus.master);
  request = { type: 'recoverAccount', code, email: campus.master.email, password: NEW_PASSWORD };
});

function runAnyCommand(client) {
  return client.api.runCommand('updatePreferences', {});
}

it('replaces the password', async () => {
  await guest.redeemCode(request);

  expect(await guest.auth.signIn(request.email, TEST_PASSWORD)).toMatchObject({ reason: 'wrongPassword' });
  expect(await guest.auth.signIn(request.email, NEW_PASSWORD)).toMatchObject({ isAccepted: true });
});

it('returns a token whose session works at once', async () => {
  await guest.auth.signInWithToken(getOutput(await guest.redeemCode(request)).customToken);

  expect(await runAnyCommand(guest)).toMatchObject({ isAccepted: true });
});

it('ends the other sessions', async () => {
  const oldPhone = await signInAs(campus.master);

  await guest.redeemCode(request);

  expect(await runAnyCommand(oldPhone)).toMatchObject({ reason: 'sessionEnded' });
});

it('refuses a new session from the custom token of an earlier recovery', async () => {
  const { customToken } = getOutput(await guest.redeemCode(request));
  await createGuest().redeemCode(request);

  await guest.auth.signInWithToken(customToken);

  expect(await runAnyCommand(guest)).toMatchObject({ reason: 'sessionEnded' });
  await expect(getDoc(doc(guest.clients.firestore, 'schools', campus.school.id))).rejects.toMatchObject({
    code: 'permission-denied',
  });
});

it('invalidates earlier QR tokens', async () => {
  const gate = await createTestGate(campus.staff);

  await guest.redeemCode(request);

  expect(await gate.sendAction(buildExit(identifyUser(campus.master), [campus.student]))).toMatchObject({
    reason: 'codeUnknown',
  });
});

it('notifies the owner and the office', async () => {
  const admin = await createTestUser(campus.school, { role: 'admin' });

  await guest.redeemCode(request);

  expect(await readNotifications(campus.master)).toMatchObject([{ title: 'Your password was reset' }]);
  expect(await readNotifications(admin)).toMatchObject([{ title: 'Elena Ruiz recovered their account' }]);
});

it('refuses and logs the right code with another e-mail', async () => {
  const result = await guest.redeemCode({ ...request, email: campus.relative.email });

  expect(result).toMatchObject({ reason: 'recoveryNotValid' });
  expect(await readDocuments(campus.school, activityLogsCollection)).toMatchObject([{ action: request.type, result }]);
});

it('limits wrong e-mails without locking out the owner at another address', async () => {
  await repeatRequest(guest, { ...request, email: generateEmail() }, EMAIL_ATTEMPT_LIMIT.maxFailedAttemptCount);

  expect(await guest.redeemCode(request)).toMatchObject({ reason: 'tooManyCodeAttempts' });
  expect(await createGuest().redeemCode(request)).toMatchObject({ isAccepted: true });
});

it('refuses a user who has not registered', async () => {
  const { user, code } = await createUnregisteredUser(campus.school);

  expect(await guest.redeemCode({ ...request, code, email: user.email })).toMatchObject({ reason: 'notSignedUp' });
});

it('accepts only the new code after the owner replaces it', async () => {
  const { code } = getOutput(await (await signInAs(campus.master)).api.runCommand('replaceOwnRegistrationCode', {}));

  expect(await guest.redeemCode(request)).toMatchObject({ reason: 'registrationCodeNotValid' });
  expect(await guest.redeemCode({ ...request, code })).toMatchObject({ isAccepted: true });
});
