import { advanceServerClock } from '@/dev/backend';
import { authorizationsCollection, getAuthorizationStatus } from '@/domain/authorizations/authorization';
import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { HOUR_MS } from '@/domain/time/duration';
import { readCreatedAuthorization, requestPickupCode } from '@/tests/support/family-actions';
import {
  buildDeliver,
  buildEntry,
  buildExit,
  identifyAuthorization,
  identifyStudent,
} from '@/tests/support/gate-actions';
import { getOutput, signInAs } from '@/tests/support/test-client';
import { createTestGate } from '@/tests/support/test-gate';
import { createTestCampus, readDocument } from '@/tests/support/test-school';

const EXPIRY_OFFSET_MS = 4 * HOUR_MS;

let campus, master, gate, authorization;

const createCode = async (students, fields = {}) =>
  readCreatedAuthorization(campus.school, await requestPickupCode(master, students, fields));
const enqueueStudent = (student) => gate.enqueueStudent(identifyAuthorization(authorization), student);
const deliverStudent = async (student) => gate.sendAction(buildDeliver(await enqueueStudent(student)));
const revokeCode = async () =>
  getOutput(await master.api.runCommand('revokeAuthorization', { authorizationId: authorization.id }));
const readStatus = async () =>
  getAuthorizationStatus(await readDocument(campus.school, authorizationsCollection, authorization.id), Date.now());
const lookUpCode = (proof) => gate.api.runCommand('lookUpPickupCode', { proof });

beforeEach(async () => {
  campus = await createTestCampus();
  [master, gate] = await Promise.all([signInAs(campus.master), createTestGate(campus.staff)]);
  authorization = await createCode([campus.student, campus.sibling]);
});

describe('lookUpPickupCode', () => {
  it('finds a scanned code', async () => {
    expect(await lookUpCode({ method: 'qr', qrToken: authorization.qrToken })).toMatchObject({ output: authorization });
  });

  it('finds a typed code', async () => {
    expect(await lookUpCode({ method: 'manual', code: authorization.code })).toMatchObject({ output: authorization });
  });

  it('is rate-limited after 20 unknown codes', async () => {
    for (let index = 0; index < 20; index++) await lookUpCode({ method: 'manual', code: 'AAAAAAAA' });

    expect(await lookUpCode({ method: 'manual', code: authorization.code })).toMatchObject({ reason: 'rateLimited' });
  });
});

describe('a code for two students, after the first is delivered', () => {
  beforeEach(async () => getOutput(await deliverStudent(campus.student)));

  it('still delivers the second', async () => {
    expect(await deliverStudent(campus.sibling)).toMatchObject({ isAccepted: true });
  });

  it('becomes used with the second delivery', async () => {
    await deliverStudent(campus.sibling);

    expect(await readStatus()).toBe('used');
  });

  it('does not release the first again after a new entry', async () => {
    getOutput(await gate.sendAction(buildEntry(identifyStudent(campus.student), [campus.student])));

    expect(await gate.sendAction(buildExit(identifyAuthorization(authorization), [campus.student]))).toMatchObject({
      reason: 'authorizationUsed',
    });
  });
});

describe('a queued entry', () => {
  let entry;

  beforeEach(async () => {
    entry = await enqueueStudent(campus.student);
  });

  it('is refused at delivery once its code is revoked', async () => {
    await revokeCode();

    expect(await gate.sendAction(buildDeliver(entry))).toMatchObject({ reason: 'authorizationRevoked' });
  });

  it('stays queued when its code is revoked', async () => {
    await revokeCode();

    expect(await readDocument(campus.school, carouselEntriesCollection, entry.id)).toMatchObject({ status: 'queued' });
  });

  it('is delivered when its code only expired', async () => {
    await advanceServerClock(EXPIRY_OFFSET_MS);

    expect(await gate.sendAction(buildDeliver(entry), { confirmedAt: Date.now() + EXPIRY_OFFSET_MS })).toMatchObject({
      isAccepted: true,
    });
  });

  it('is refused when its code expired and was then revoked', async () => {
    await advanceServerClock(EXPIRY_OFFSET_MS);
    await revokeCode();

    expect(await gate.sendAction(buildDeliver(entry), { confirmedAt: Date.now() + EXPIRY_OFFSET_MS })).toMatchObject({
      reason: 'authorizationRevoked',
    });
  });
});

describe('a direct exit', () => {
  it('is refused after validTo', async () => {
    await advanceServerClock(EXPIRY_OFFSET_MS);
    const identification = identifyAuthorization(authorization, Date.now() + EXPIRY_OFFSET_MS);

    expect(await gate.sendAction(buildExit(identification, [campus.student]))).toMatchObject({
      reason: 'authorizationExpired',
    });
  });

  it('is refused before validFrom', async () => {
    const futureCode = await createCode([campus.student], { validity: { type: 'tomorrow' } });

    expect(await gate.sendAction(buildExit(identifyAuthorization(futureCode), [campus.student]))).toMatchObject({
      reason: 'authorizationNotStarted',
    });
  });

  it('is refused for a sibling whom the code does not name', async () => {
    const singleCode = await createCode([campus.student]);

    expect(await gate.sendAction(buildExit(identifyAuthorization(singleCode), [campus.sibling]))).toMatchObject({
      reason: 'notAuthorized',
    });
  });
});
