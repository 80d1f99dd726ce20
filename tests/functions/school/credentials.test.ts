import { backend } from '@/dev/backend';
import { activityLogsCollection } from '@/domain/commands/activity-log';
import { PRINTED_TOKEN_VALIDITY_MS, verifyQrToken } from '@/domain/gate/qr-token';
import { DAY_MS } from '@/domain/time/duration';
import { findCodeOwnerId } from '@/functions/src/account/registration-code';
import { openReader } from '@/functions/src/database/document-reader';
import { buildEntry, buildExit, identifyStudent, identifyUser } from '@/tests/support/gate-actions';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import { createUnregisteredUser } from '@/tests/support/test-registration';
import { createTestUser, readDocuments } from '@/tests/support/test-school';
import { createTestOffice, PERSON_FIELDS } from './test-office';

const TAG_ID = 'E00401007E113CAD';

let office;

beforeEach(async () => {
  office = await createTestOffice();
});

async function sendGateAction(action) {
  return (await createTestGate(office.staff)).sendAction(action);
}

function assignTag(subjectType, subject, tagId = TAG_ID) {
  return office.runCommand('assignTag', { subjectType, subjectId: subject.id, tagId });
}

function readCodeOwnerId(code) {
  return findCodeOwnerId(openReader(backend.firestore, null), code);
}

describe('assignTag', () => {
  it('lets a relative with no account collect with the tag', async () => {
    const fields = { ...PERSON_FIELDS, role: 'relative', familyId: office.family.id };
    const relative = await office.readUser(getOutput(await office.runCommand('createPerson', fields)).userId);

    await assignTag('user', relative);

    const identification = { ...identifyUser(relative), proof: { method: 'nfc', tagId: TAG_ID } };
    expect(await sendGateAction(buildExit(identification, [office.student]))).toMatchObject({ isAccepted: true });
  });

  it('refuses a user the tag of a student, read in the other byte order', async () => {
    await assignTag('student', office.student);

    expect(await assignTag('user', office.master, 'ad:3c:11:7e:00:01:04:e0')).toMatchObject({ reason: 'tagInUse' });
  });

  it('accepts one of two concurrent assignments', async () => {
    const results = await Promise.all([assignTag('user', office.master), assignTag('student', office.student)]);

    expect(results.filter(({ isAccepted }) => isAccepted)).toHaveLength(1);
  });

  it('accepts a tag after removeTag', async () => {
    await assignTag('user', office.master);
    await office.runCommand('removeTag', { subjectType: 'user', subjectId: office.master.id });

    expect(await assignTag('student', office.student)).toMatchObject({ isAccepted: true });
  });
});

describe('reissueCredential', () => {
  it.each([
    ['QR', () => identifyUser(office.master).proof],
    ['tag', () => ({ method: 'nfc', tagId: TAG_ID })],
    ['credential id', () => ({ method: 'manual', code: office.master.credentialId })],
  ])('invalidates the earlier %s', async (_, createProof) => {
    await assignTag('user', office.master);

    await office.runCommand('reissueCredential', { userId: office.master.id });

    const action = buildExit({ ...identifyUser(office.master), proof: createProof() }, [office.student]);
    expect(await sendGateAction(action)).toMatchObject({ isAccepted: false });
  });

  it('revokes a registration code that the lost phone obtained', async () => {
    const { api } = await signInAs(office.master);
    const { code } = getOutput(await api.runCommand('replaceOwnRegistrationCode', {}));

    await office.runCommand('reissueCredential', { userId: office.master.id });

    expect(await findCodeOwnerId(openReader(backend.firestore, null), code)).toBeNull();
  });

  it('keeps the code of a person who has not registered', async () => {
    const { user, code } = await createUnregisteredUser(office.school);

    await office.runCommand('reissueCredential', { userId: user.id });

    expect(await findCodeOwnerId(openReader(backend.firestore, null), code)).toBe(user.id);
  });

  it('ends earlier sessions', async () => {
    const { api } = await signInAs(office.master);

    await office.runCommand('reissueCredential', { userId: office.master.id });

    expect(await api.runCommand('issueCredentialTokens', {})).toMatchObject({ reason: 'sessionEnded' });
  });
});

describe('issuePersonCode', () => {
  async function issueCode() {
    return getOutput(await office.runCommand('issuePersonCode', { userId: office.master.id })).code;
  }

  it('replaces the earlier code', async () => {
    const codes = [await issueCode(), await issueCode()];

    expect(await Promise.all(codes.map(readCodeOwnerId))).toEqual([null, office.master.id]);
  });

  it('does not log the code', async () => {
    const code = await issueCode();

    expect(JSON.stringify(await readDocuments(office.school, activityLogsCollection))).not.toContain(code);
  });

  it('refuses a suspended user', async () => {
    const user = await createTestUser(office.school, { role: 'staff', status: 'suspended' });

    expect(await office.runCommand('issuePersonCode', { userId: user.id })).toMatchObject({
      reason: 'personNotActive',
    });
  });
});

describe('issueRegistrationLetters', () => {
  async function issueLetterCode(userFields) {
    const user = await createTestUser(office.school, { role: 'staff', ...userFields });
    const { codeByUserId } = getOutput(await office.runCommand('issueRegistrationLetters', { userIds: [user.id] }));
    return { user, code: codeByUserId[user.id] };
  }

  it('issues a code to a user who has not registered', async () => {
    const { user, code } = await issueLetterCode({ registeredAt: null });

    expect(await readCodeOwnerId(code)).toBe(user.id);
  });

  it.each([
    ['registered', {}],
    ['suspended', { registeredAt: null, status: 'suspended' }],
  ])('skips a %s user', async (_, userFields) => {
    expect((await issueLetterCode(userFields)).code).toBeUndefined();
  });
});

describe('issueStudentCards', () => {
  async function issueCardToken() {
    const { id } = office.student;
    return getOutput(await office.runCommand('issueStudentCards', { studentIds: [id] })).qrTokenByStudentId[id];
  }

  function enterWithCard(qrToken) {
    const identification = { ...identifyStudent(office.student), proof: { method: 'qr', qrToken } };
    return sendGateAction(buildEntry(identification, [office.student]));
  }

  it('signs a token that identifies the student at the gate', async () => {
    expect(await enterWithCard(await issueCardToken())).toMatchObject({ isAccepted: true });
  });

  it.each([
    [PRINTED_TOKEN_VALIDITY_MS - DAY_MS, true],
    [PRINTED_TOKEN_VALIDITY_MS, false],
  ])('signs a token whose validity after %d ms is %s', async (elapsedMs, isValid) => {
    const qrToken = await issueCardToken();

    expect(verifyQrToken(qrToken, backend.tokenSigner.getPublicKey(), Date.now() + elapsedMs)).toMatchObject({
      isValid,
    });
  });

  it('signs a token that reissueStudentCard invalidates', async () => {
    const qrToken = await issueCardToken();

    await office.runCommand('reissueStudentCard', { studentId: office.student.id });

    expect(await enterWithCard(qrToken)).toMatchObject({ isAccepted: false });
  });
});
