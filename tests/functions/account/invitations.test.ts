import { doc, getDoc } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { advanceServerClock } from '@/dev/backend';
import { usersCollection } from '@/domain/account/user';
import { familiesCollection, MAX_FAMILY_MEMBER_COUNT } from '@/domain/family/family';
import { MAX_OPEN_INVITATION_COUNT } from '@/domain/invitations/invitation';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { KEY_ATTEMPT_LIMIT } from '@/functions/src/invitations/key-transaction';
import { getOutput, signInAs } from '@/tests/support/test-client';
import {
  createTestCampus,
  createTestFamily,
  readDocument,
  readDocuments,
  readNotifications,
  updateDocument,
} from '@/tests/support/test-school';
import { createGuest, failAtAuthStep, generateEmail, NEW_PASSWORD, repeatRequest } from './redemption-helpers';

let campus;
let master;
let guest;
let invitation;

beforeEach(async () => {
  campus = await createTestCampus();
  master = await signInAs(campus.master);
  guest = createGuest();
  invitation = getOutput(await master.api.runCommand('createInvitation', {}));
});

function buildJoin(fields = {}) {
  return {
    type: 'joinFamily',
    requestId: randomUUID(),
    key: invitation.key,
    name: 'Inés Medina',
    relationship: 'aunt',
    phone: '202 555 0177',
    email: generateEmail(),
    password: NEW_PASSWORD,
    language: 'es',
    ...fields,
  };
}

function readPendingUsers() {
  return readDocuments(campus.school, usersCollection, { where: [['status', '==', 'pending']] });
}

describe('createInvitation', () => {
  it('returns a 6-digit key that expires after 24 hours', () => {
    expect(invitation.key).toMatch(/^\d{6}$/);
    expect(invitation.expiresAt - invitation.createdAt).toBe(24 * HOUR_MS);
  });

  it('refuses a relative', async () => {
    const { api } = await signInAs(campus.relative);

    expect(await api.runCommand('createInvitation', {})).toMatchObject({ reason: 'forbidden' });
  });

  it('limits the open invitations of a family', async () => {
    for (let count = 1; count < MAX_OPEN_INVITATION_COUNT; count++) await master.api.runCommand('createInvitation', {});

    expect(await master.api.runCommand('createInvitation', {})).toMatchObject({ reason: 'tooManyInvitations' });
  });
});

describe('cancelInvitation', () => {
  it('makes the key not valid', async () => {
    await master.api.runCommand('cancelInvitation', { invitationId: invitation.id });

    expect(await guest.redeemCode(buildJoin())).toMatchObject({ reason: 'invitationKeyNotValid' });
  });

  it.each([
    ['family', () => createTestFamily(campus.school, 'Kim'), 'forbidden'],
    ['school', () => createTestCampus(), 'notFound'],
  ])('refuses the master of another %s', async (_, createOtherFamily, reason) => {
    const { api } = await signInAs((await createOtherFamily()).master);

    expect(await api.runCommand('cancelInvitation', { invitationId: invitation.id })).toMatchObject({ reason });
  });
});

describe('joinFamily', () => {
  it('creates a pending relative, whatever role the request names', async () => {
    await guest.redeemCode(buildJoin({ role: 'master', status: 'active' }));

    const [relative] = await readPendingUsers();
    expect(relative).toMatchObject({ role: 'relative', familyId: campus.family.id, notifyEnabled: false });
    expect((await readDocument(campus.school, familiesCollection, campus.family.id)).memberIds).toContain(relative.id);
  });

  it('notifies the master', async () => {
    await guest.redeemCode(buildJoin());

    expect(await readNotifications(campus.master)).toMatchObject([{ title: 'Inés Medina used your key' }]);
  });

  it('returns a registration code that recovers the new account', async () => {
    const request = buildJoin();
    const code = getOutput(await guest.redeemCode(request)).registrationCode;

    expect(await guest.redeemCode({ ...request, type: 'recoverAccount', code })).toMatchObject({ isAccepted: true });
  });

  it('lets the pending relative read nothing of the family', async () => {
    await guest.auth.signInWithToken(getOutput(await guest.redeemCode(buildJoin())).customToken);
    const schoolPath = `schools/${campus.school.id}`;

    for (const path of [
      `users/${campus.master.id}`,
      `${schoolPath}/families/${campus.family.id}`,
      `${schoolPath}/students/${campus.student.id}`,
    ]) {
      await expect(getDoc(doc(guest.clients.firestore, path))).rejects.toMatchObject({ code: 'permission-denied' });
    }
  });

  it('creates one relative for eight concurrent uses of a key', async () => {
    // Sent without the app's 15-second timeout, which eight cold emulator workers can exceed.
    const responses = await Promise.all(
      Array.from({ length: 8 }, () => createGuest().clients.functions.post('redeemCode', { data: buildJoin() })),
    );

    const reasons = responses.flatMap(({ data }) => data.result.payload.reason ?? []);
    expect(reasons).toEqual(Array(7).fill('invitationUsed'));
    expect(await readPendingUsers()).toHaveLength(1);
  });

  it('rejects an invitation key after 24 hours', async () => {
    await advanceServerClock(24 * HOUR_MS);

    expect(await guest.redeemCode(buildJoin())).toMatchObject({ reason: 'invitationExpired' });
  });

  it('completes the retry of a join that failed halfway, with no second relative', async () => {
    const request = buildJoin();
    await failAtAuthStep(request);

    await guest.redeemCode(request);

    expect(await guest.auth.signIn(request.email, NEW_PASSWORD)).toMatchObject({ isAccepted: true });
    expect(await readPendingUsers()).toHaveLength(1);
  });

  it('lets only the same e-mail resume a failed join with a new request', async () => {
    const email = generateEmail();
    await failAtAuthStep(buildJoin({ email }));
    await advanceServerClock(MINUTE_MS);

    expect(await guest.redeemCode(buildJoin())).toMatchObject({ reason: 'invitationUsed' });
    expect(await guest.redeemCode(buildJoin({ email }))).toMatchObject({ isAccepted: true });
  });

  it('refuses the e-mail of another account, and keeps the key open', async () => {
    const { email } = campus.staff;

    expect(await guest.redeemCode(buildJoin({ email }))).toMatchObject({ reason: 'signInEmailInUse' });
    expect(await guest.redeemCode(buildJoin())).toMatchObject({ isAccepted: true });
  });

  it('lets a deleted relative join again with the same e-mail', async () => {
    await master.api.runCommand('deleteRelative', { userId: campus.relative.id });

    expect(await guest.redeemCode(buildJoin({ email: campus.relative.email }))).toMatchObject({ isAccepted: true });
  });

  it('refuses a full family', async () => {
    const memberIds = Array.from({ length: MAX_FAMILY_MEMBER_COUNT }, (_, index) => `member-${index}`);
    await updateDocument(campus.school, familiesCollection, campus.family.id, { memberIds });

    expect(await guest.redeemCode(buildJoin())).toMatchObject({ reason: 'invitedFamilyFull' });
  });

  it('limits guesses by address', async () => {
    const guess = { type: 'checkInvitationKey', key: '000000' };
    await repeatRequest(guest, guess, KEY_ATTEMPT_LIMIT.maxFailedAttemptCount);

    expect(await guest.redeemCode(buildJoin())).toMatchObject({ reason: 'tooManyCodeAttempts' });
    expect(await createGuest().redeemCode(buildJoin())).toMatchObject({ isAccepted: true });
  });
});
