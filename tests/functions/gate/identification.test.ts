import { usersCollection } from '@/domain/account/user';
import { MINUTE_MS } from '@/domain/time/duration';
import { buildExit, buildOperation, createCredentialToken, identifyUser } from '@/tests/support/gate-actions';
import { signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import { createTestCampus, createTestFamily, updateDocument } from '@/tests/support/test-school';

let campus, otherCampus, gate;

function releaseWithToken(qrToken) {
  return gate.sendAction(
    buildExit({ ...identifyUser(campus.master), proof: { method: 'qr', qrToken } }, [campus.student]),
  );
}

beforeAll(async () => {
  [campus, otherCampus] = await Promise.all([createTestCampus(), createTestCampus()]);
  gate = await createTestGate(campus.staff);
});

describe('the token', () => {
  it('is refused when expired', async () => {
    expect(await releaseWithToken(createCredentialToken(campus.master, Date.now() - 2 * MINUTE_MS))).toMatchObject({
      reason: 'tokenExpired',
    });
  });

  it('is refused when it is for a future minute', async () => {
    expect(await releaseWithToken(createCredentialToken(campus.master, Date.now() + MINUTE_MS))).toMatchObject({
      reason: 'tokenNotYetValid',
    });
  });

  it('is refused when altered', async () => {
    const alteredToken = createCredentialToken(campus.relative).replace(
      campus.relative.qrSubjectId,
      campus.master.qrSubjectId,
    );

    expect(await releaseWithToken(alteredToken)).toMatchObject({ reason: 'tokenInvalid' });
  });

  it('is refused when it belongs to another person', async () => {
    expect(await releaseWithToken(createCredentialToken(campus.staff))).toMatchObject({ reason: 'codeUnknown' });
  });

  it('is refused when it belongs to another school', async () => {
    expect(await gate.sendAction(buildExit(identifyUser(otherCampus.master), [campus.student]))).toMatchObject({
      reason: 'codeUnknown',
    });
  });

  it('is refused after qrSubjectId is replaced', async () => {
    await updateDocument(campus.school, usersCollection, campus.relative.id, { qrSubjectId: 'replaced' });

    expect(await gate.sendAction(buildExit(identifyUser(campus.relative), [campus.student]))).toMatchObject({
      reason: 'codeUnknown',
    });
  });
});

describe('scannedAt', () => {
  it('keeps a token valid while staff check the photo', async () => {
    const action = buildExit(identifyUser(campus.master, Date.now() - 4 * MINUTE_MS), [campus.sibling]);

    expect(await gate.sendAction(action, { confirmedAt: Date.now() })).toMatchObject({ isAccepted: true });
  });

  it('is refused after 5 minutes', async () => {
    const action = buildExit(identifyUser(campus.master, Date.now() - 5 * MINUTE_MS), [campus.student]);

    expect(await gate.sendAction(action, { confirmedAt: Date.now() })).toMatchObject({ reason: 'scanExpired' });
  });

  it('is refused more than 30 seconds ahead of the server', async () => {
    expect(
      await gate.sendAction(buildExit(identifyUser(campus.master, Date.now() + MINUTE_MS), [campus.student])),
    ).toMatchObject({ reason: 'clockAhead' });
  });
});

it('refuses a valid credential of another family', async () => {
  const { master } = await createTestFamily(campus.school, 'Kim');

  expect(await gate.sendAction(buildExit(identifyUser(master), [campus.student]))).toMatchObject({
    reason: 'notAuthorized',
  });
});

it.each([
  ['a relative', () => campus.master],
  ['the staff of another school', () => otherCampus.staff],
])('refuses operations sent by %s', async (_, getCaller) => {
  const { api } = await signInAs(getCaller());
  const operation = buildOperation(campus.staff, buildExit(identifyUser(campus.master), [campus.student]));

  expect(await api.syncScans(campus.school.id, [operation])).toMatchObject({ reason: 'forbidden' });
});
