import { MINUTE_MS } from '@/domain/time/duration';
import {
  buildBoard,
  buildCancelEvent,
  buildCancelQueued,
  buildDeliver,
  buildEnqueue,
  buildEntry,
  buildExit,
  identifyAuthorization,
  identifyStudent,
  identifyUser,
} from '@/tests/support/gate-actions';
import { startFakeGateDevice } from '@/tests/support/fake-gate-device';
import { createFakeGateServer } from '@/tests/support/fake-gate-server';
import {
  buildRestriction,
  carpool,
  master,
  NOW,
  pickupCode,
  relative,
  sibling,
  stranger,
  student,
} from '@/tests/support/gate-fixtures';
import { ANSWER_TIMEOUT_MS } from './submit-operation';

const masterScan = identifyUser(master, NOW);
const codeScan = identifyAuthorization(pickupCode, NOW);
const studentScan = identifyStudent(student, NOW);
const handover = buildExit(masterScan, [student]);
const foreignHandover = buildExit(codeScan, [student]);

let server, gate;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  server = createFakeGateServer();
  gate = await startFakeGateDevice(server);
});

const getVerdict = (outcome) =>
  outcome.refusal?.reason ?? (outcome.status === 'unconfirmed' ? 'unconfirmed' : 'accepted');

async function enqueueStudent(scan) {
  await gate.submitAction(buildEnqueue(scan, [student]));
  return [...gate.getStore().getState().records.carouselEntries.values()][0];
}

async function recordHandover() {
  await gate.submitAction(handover);
  return server.accessEvents[0].id;
}

describe.each([
  ['an entry', () => buildEntry(masterScan, [student]), 'accepted', null],
  ['the entry of an adult', () => buildEntry(masterScan, []), 'accepted', null],
  ['a family handover', () => handover, 'accepted', null],
  ['a permitted lone exit', () => buildExit(identifyStudent(sibling, NOW), [sibling]), 'accepted', null],
  ['a boarding', () => buildBoard(studentScan, 'north'), 'accepted', null],
  ['a family delivery', async () => buildDeliver(await enqueueStudent(masterScan)), 'accepted', null],
  ['a cancelled pickup', async () => buildCancelQueued(await enqueueStudent(codeScan)), 'accepted', null],
  ['a cancelled exit', async () => buildCancelEvent(student, await recordHandover()), 'accepted', null],
  ['a second handover', () => recordHandover().then(() => handover), 'alreadyRegistered', null],
  ['another family', () => buildExit(identifyUser(stranger, NOW), [student]), 'notAuthorized', null],
  ['a restricted relative', () => buildExit(identifyUser(relative, NOW), [sibling]), 'receiverRestricted', null],
  ['the wrong route', () => buildBoard(studentScan, 'south'), 'wrongRoute', null],
  ['a card left open', () => buildExit(identifyUser(master, NOW - 5 * MINUTE_MS), [student]), 'scanExpired', null],
  ['a pickup code', () => foreignHandover, 'accepted', 'offlineForeignReceiver'],
  [
    'a carpool',
    () => buildExit(identifyUser(stranger, NOW), [student], { authorizationIds: [carpool.id] }),
    'accepted',
    'offlineForeignReceiver',
  ],
  [
    'a foreign delivery',
    async () => buildDeliver(await enqueueStudent(codeScan)),
    'accepted',
    'offlineForeignReceiver',
  ],
  [
    'a lone exit that needs validation',
    () => buildExit(studentScan, [student]),
    'validationRequired',
    'offlineValidationRequired',
  ],
  ['Add to carousel', () => buildEnqueue(masterScan, [student]), 'accepted', 'offlineCarousel'],
])('the verdict for %s', (_, buildAction, onlineVerdict, offlineRefusalReason) => {
  it.each([
    ['online', onlineVerdict],
    ['offline', offlineRefusalReason ?? onlineVerdict],
  ])('%s is %s', async (mode, expectedVerdict) => {
    server.setDocuments({ pickupRestrictions: [buildRestriction(sibling, relative.id)] });
    const action = await buildAction();
    await gate.setNetworkMode(mode);

    expect(getVerdict(await gate.submitAction(action))).toBe(expectedVerdict);
  });
});

describe('offline', () => {
  beforeEach(() => gate.setNetworkMode('offline'));

  it('never sends a refused action later', async () => {
    await gate.submitAction(foreignHandover);

    await gate.setNetworkMode('online');

    expect(server.accessEvents).toEqual([]);
  });

  it('decides nothing from a directory whose first download did not finish', async () => {
    gate.getStore().directory.setState({ syncedAt: null });

    expect(getVerdict(await gate.submitAction(handover))).toBe('directoryMissing');
  });

  it('accepts one of two simultaneous releases', async () => {
    const outcomes = await Promise.all([gate.submitAction(handover), gate.submitAction(handover)]);

    expect(outcomes.map(getVerdict)).toEqual(['accepted', 'alreadyRegistered']);
  });

  it('refuses a second release after a restart', async () => {
    await gate.submitAction(handover);
    await gate.restartApp();

    expect(getVerdict(await gate.submitAction(handover))).toBe('alreadyRegistered');
  });
});

it.each(['online', 'offline'])('refuses an action %s that the device cannot store', async (mode) => {
  await gate.setNetworkMode(mode);
  jest.spyOn(gate.storage, 'setItem').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  expect(getVerdict(await gate.submitAction(handover))).toBe('storageFull');
  expect(gate.getScans()).toEqual([]);
});

describe('with no answer', () => {
  async function submitUntilTimeout(action) {
    const outcome = gate.submitAction(action);
    await jest.advanceTimersByTimeAsync(ANSWER_TIMEOUT_MS);
    return outcome;
  }

  async function reconnectGate() {
    await gate.setNetworkMode('online');
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
  }

  it('accepts a family handover after exactly 5 s', async () => {
    await gate.setNetworkMode('timeOut');
    const onOutcome = jest.fn();

    void gate.submitAction(handover).then(onOutcome);

    await jest.advanceTimersByTimeAsync(4999);
    expect(onOutcome).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onOutcome).toHaveBeenCalledWith({ status: 'acceptedOffline' });
  });

  it('retries a foreign handover until it is confirmed', async () => {
    await gate.setNetworkMode('timeOut');
    const outcome = await submitUntilTimeout(foreignHandover);

    await reconnectGate();

    expect(outcome.status).toBe('unconfirmed');
    expect(await outcome.finalOutcome).toEqual({ status: 'confirmed' });
  });

  it.each([
    ['handover', handover],
    ['entry of an adult', buildEntry(masterScan, [])],
  ])('accepts a committed %s whose response was lost, and records it once', async (_, action) => {
    await gate.setNetworkMode('dropResponses');
    const outcome = await submitUntilTimeout(action);

    await reconnectGate();

    expect(outcome.status).toBe('acceptedOffline');
    expect(server.accessEvents).toHaveLength(1);
  });

  it('does not accept a handover when a restriction arrives during the wait', async () => {
    await gate.setNetworkMode('timeOut');
    const outcome = submitUntilTimeout(handover);

    server.setDocuments({ pickupRestrictions: [buildRestriction(student, master.id)] });

    expect((await outcome).status).toBe('unconfirmed');
  });

  it('accepts only the first of two overlapping releases', async () => {
    await gate.setNetworkMode('timeOut');

    const outcomes = await Promise.all([gate.submitAction(handover), submitUntilTimeout(handover)]);

    expect(outcomes.map(getVerdict)).toEqual(['accepted', 'unconfirmed']);
  });
});
