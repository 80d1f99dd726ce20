import { randomUUID } from 'node:crypto';
import { advanceServerClock, backend } from '@/dev/backend';
import { usersCollection } from '@/domain/account/user';
import { formatCode } from '@/domain/codes/code';
import { activityLogsCollection } from '@/domain/commands/activity-log';
import { MINUTE_MS } from '@/domain/time/duration';
import { CODE_ATTEMPT_LIMIT } from '@/functions/src/account/redemption/code-transaction';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createUnregisteredUser, issueTestCode } from '@/tests/support/test-registration';
import { createTestSchool, createTestUser, readDocument, readDocuments } from '@/tests/support/test-school';
import { createGuest, failAtAuthStep, generateEmail, NEW_PASSWORD, repeatRequest } from './redemption-helpers';

const ACCEPTED = { isAccepted: true };

let school;
let guest;

beforeEach(async () => {
  school = await createTestSchool({ privacyNotice: 'Our own notice.' });
  guest = createGuest();
});

function buildRegistration(code: string, fields = {}) {
  return { type: 'register', requestId: randomUUID(), code, email: null, password: NEW_PASSWORD, ...fields };
}

describe('checkRegistrationCode', () => {
  it('returns the privacy notice and only a masked e-mail', async () => {
    const { code } = await createUnregisteredUser(school, { email: 'lucia.ortega@example.com' });

    expect(getOutput(await guest.redeemCode({ type: 'checkRegistrationCode', code }))).toEqual({
      schoolName: school.name,
      privacyNotice: 'Our own notice.',
      name: 'Lucía Ortega',
      maskedEmail: 'l•••@example.com',
    });
  });

  it('limits wrong codes by address, until the window ends', async () => {
    const request = { type: 'checkRegistrationCode', code: (await createUnregisteredUser(school)).code };

    await repeatRequest(guest, { ...request, code: 'ZZZZZZZZ' }, CODE_ATTEMPT_LIMIT.maxFailedAttemptCount);

    expect(await guest.redeemCode(request)).toMatchObject({ reason: 'tooManyCodeAttempts' });
    expect(await createGuest().redeemCode(request)).toMatchObject(ACCEPTED);
    await advanceServerClock(CODE_ATTEMPT_LIMIT.windowMs);
    expect(await guest.redeemCode(request)).toMatchObject(ACCEPTED);
  });
});

describe('register', () => {
  it('returns a token for the owner of a code typed in lower case with a hyphen', async () => {
    const { user, code } = await createUnregisteredUser(school);

    const { customToken } = getOutput(await guest.redeemCode(buildRegistration(formatCode(code).toLowerCase())));
    await guest.auth.signInWithToken(customToken);

    expect(guest.auth.getUserId()).toBe(user.id);
  });

  it('logs the registration', async () => {
    const { user, code } = await createUnregisteredUser(school);

    await guest.redeemCode(buildRegistration(code));

    expect(await readDocuments(school, activityLogsCollection)).toMatchObject([
      { action: 'register', userId: user.id },
    ]);
  });

  it('stores neither the code nor the password', async () => {
    const { user, code } = await createUnregisteredUser(school);

    await guest.redeemCode(buildRegistration(code));

    const rows = await readDocuments(school, activityLogsCollection);
    const codes = await backend.firestore.collection('registrationCodes').where('userId', '==', user.id).get();
    expect(JSON.stringify([rows, codes.docs[0].data()])).not.toMatch(new RegExp(`${code}|${NEW_PASSWORD}`));
  });

  it('keeps the e-mail that the school has', async () => {
    const { user, code } = await createUnregisteredUser(school);

    await guest.redeemCode(buildRegistration(code, { email: generateEmail() }));

    expect(await guest.auth.signIn(user.email, NEW_PASSWORD)).toMatchObject(ACCEPTED);
  });

  it('takes another e-mail when the one on file belongs to another account', async () => {
    const partner = await createTestUser(school, { role: 'relative' });
    const { code } = await createUnregisteredUser(school, { email: partner.email });
    const email = generateEmail();

    await guest.redeemCode(buildRegistration(code, { email }));

    expect(await guest.auth.signIn(email, NEW_PASSWORD)).toMatchObject(ACCEPTED);
  });

  it('refuses the e-mail of another account, and leaves the user unregistered', async () => {
    const { email } = await createTestUser(school, { role: 'staff' });
    const { user, code } = await createUnregisteredUser(school, { email: null });

    expect(await guest.redeemCode(buildRegistration(code, { email }))).toMatchObject({ reason: 'signInEmailInUse' });
    expect(await readDocument(school, usersCollection, user.id)).toEqual(user);
  });

  it.each([
    ['a 7-character password', {}, { password: '1234567' }, 'invalidInput'],
    ['a missing e-mail', { email: null }, {}, 'invalidInput'],
    ['a suspended user', { status: 'suspended' }, {}, 'accountDisabled'],
    ['an expired temporary user', { role: 'temporary', validUntil: 1 }, {}, 'accountDisabled'],
  ])('refuses %s', async (_, userFields, requestFields, reason) => {
    const { code } = await createUnregisteredUser(school, userFields);

    expect(await guest.redeemCode(buildRegistration(code, requestFields))).toMatchObject({ reason });
  });

  it('refuses a replaced code', async () => {
    const { user, code } = await createUnregisteredUser(school);
    await issueTestCode(user);

    expect(await guest.redeemCode(buildRegistration(code))).toMatchObject({ reason: 'registrationCodeNotValid' });
  });

  it('refuses a second registration', async () => {
    const { code } = await createUnregisteredUser(school);
    await guest.redeemCode(buildRegistration(code));

    expect(await guest.redeemCode(buildRegistration(code))).toMatchObject({ reason: 'alreadySignedUp' });
  });

  it('accepts one of three concurrent registrations', async () => {
    const { code } = await createUnregisteredUser(school);

    const results = await Promise.all(Array.from({ length: 3 }, () => guest.redeemCode(buildRegistration(code))));

    expect(results.filter(({ isAccepted }) => isAccepted)).toHaveLength(1);
  });

  it('completes the retry of a registration that failed halfway', async () => {
    const { user, code } = await createUnregisteredUser(school);
    const request = buildRegistration(code);
    await failAtAuthStep(request);

    await guest.redeemCode(request);

    expect(await guest.auth.signIn(user.email, NEW_PASSWORD)).toMatchObject(ACCEPTED);
  });

  it('accepts a new request one minute after a registration failed halfway', async () => {
    const { code } = await createUnregisteredUser(school);
    await failAtAuthStep(buildRegistration(code));
    await advanceServerClock(MINUTE_MS);

    expect(await guest.redeemCode(buildRegistration(code))).toMatchObject(ACCEPTED);
  });

  it.each([
    [1, ACCEPTED],
    [15, { reason: 'alreadySignedUp' }],
  ])('answers a repeated request after %d minutes with %j', async (minuteCount, expected) => {
    const request = buildRegistration((await createUnregisteredUser(school)).code);
    await guest.redeemCode(request);
    await advanceServerClock(minuteCount * MINUTE_MS);

    expect(await guest.redeemCode(request)).toMatchObject(expected);
  });
});

describe('own profile', () => {
  it('completeProfile changes the phone, but not a stored relationship', async () => {
    const user = await createTestUser(school, { role: 'relative', relationship: 'aunt', isProfileComplete: false });

    await (await signInAs(user)).api.runCommand('completeProfile', { phone: '202 555 0133', relationship: 'mother' });

    expect(await readDocument(school, usersCollection, user.id)).toEqual({
      ...user,
      phone: '202 555 0133',
      isProfileComplete: true,
    });
  });

  it('updatePreferences changes only the preferences given', async () => {
    const user = await createTestUser(school, { role: 'relative' });

    await (await signInAs(user)).api.runCommand('updatePreferences', { language: 'es', role: 'admin' });

    expect(await readDocument(school, usersCollection, user.id)).toEqual({ ...user, language: 'es' });
  });
});
