import { MAX_SYNC_BATCH_SIZE } from '@/domain/gate/operation';
import { DAY_MS, MINUTE_MS } from '@/domain/time/duration';
import { ACCOUNT_KEY_PREFIX } from '@/services/storage/persisted-value';
import { startFakeGateDevice } from '@/tests/support/fake-gate-device';
import { createFakeGateServer } from '@/tests/support/fake-gate-server';
import { buildEntry, buildExit, identifyUser } from '@/tests/support/gate-actions';
import { master, NOW, SCHOOL_DAY, sibling, staff, stranger, student } from '@/tests/support/gate-fixtures';
import { getScanStatus } from './queued-scan';

let server, gate;

const submitEntry = (students) => gate.submitAction(buildEntry(identifyUser(master), students));
const submitExit = (students) => gate.submitAction(buildExit(identifyUser(master), students));

async function submitAlternatingScans(scanCount) {
  for (let index = 0; index < scanCount; index++) {
    await (index % 2 === 0 ? submitEntry : submitExit)([student]);
    jest.setSystemTime(Date.now() + MINUTE_MS);
  }
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  server = createFakeGateServer();
  gate = await startFakeGateDevice(server);
  await gate.setNetworkMode('offline');
});

it('sends the scans of two runs in their original order', async () => {
  await submitAlternatingScans(30);
  await gate.restartApp();
  await submitAlternatingScans(20);
  await gate.restartApp();

  await gate.setNetworkMode('online');

  expect(server.accessEvents.map(({ at }) => at)).toEqual(
    Array.from({ length: 50 }, (_, index) => NOW + index * MINUTE_MS),
  );
});

it('erases a scan once it is synced', async () => {
  await submitExit([student]);

  await gate.setNetworkMode('online');

  expect(await gate.storage.listKeys('scanQueue:')).toEqual([]);
});

it('sends a scan from the session of the next staff member after a sign-out', async () => {
  await submitExit([student]);
  await gate.storage.removeItems(await gate.storage.listKeys(ACCOUNT_KEY_PREFIX));
  await gate.restartApp('nextStaff');

  await gate.setNetworkMode('online');

  expect(server.accessEvents).toMatchObject([{ staffId: staff.id, submittedBy: 'nextStaff' }]);
});

it('sends a scan of the previous day with that day', async () => {
  await submitExit([student]);
  jest.setSystemTime(NOW + DAY_MS);
  await gate.restartApp();

  await gate.setNetworkMode('online');

  expect(server.accessEvents).toMatchObject([{ schoolDay: SCHOOL_DAY, at: NOW }]);
});

it('keeps a scan with a conflict across a restart', async () => {
  await submitExit([student]);
  server.setDocuments({ users: [{ ...master, status: 'suspended' }] });

  await gate.setNetworkMode('online');
  await gate.restartApp();

  expect(gate.getScans().map(getScanStatus)).toEqual(['conflict']);
});

it('does not keep a refusal that staff saw at once', async () => {
  await gate.setNetworkMode('online');

  await gate.submitAction(buildExit(identifyUser(stranger), [student]));

  expect(gate.getScans()).toEqual([]);
});

describe('a refused scan between two valid ones', () => {
  let requestId;

  beforeEach(async () => {
    await submitEntry([student]);
    await submitEntry([sibling]);
    await submitExit([student]);
    server.setDocuments({ students: [{ ...sibling, status: 'withdrawn' }] });
    await gate.setNetworkMode('online');
    requestId = gate.getScans()[0].operation.requestId;
  });

  it('blocks neither', () => {
    expect(server.accessEvents).toMatchObject([{ type: 'entry' }, { type: 'handover' }]);
  });

  it('keeps its reason across a restart', async () => {
    await gate.restartApp();

    expect(gate.getScans()).toMatchObject([{ result: { reason: 'studentWithdrawn' } }]);
  });

  it('stays dismissed after a restart', async () => {
    gate.getStore().queue.removeAnsweredScans([requestId]);

    await gate.restartApp();

    expect(gate.getScans()).toEqual([]);
  });

  it('is recorded once, with its original time, when staff resend it with a double tap', async () => {
    jest.setSystemTime(NOW + 30 * MINUTE_MS);
    server.setDocuments({ students: [sibling] });
    const { resendRefusedScan } = gate.getStore().queue;

    await Promise.all([resendRefusedScan(requestId), resendRefusedScan(requestId)]);

    expect(server.accessEvents.slice(2)).toMatchObject([{ studentId: sibling.id, at: NOW }]);
  });
});

describe('scans that throw on the server', () => {
  beforeEach(async () => {
    await submitAlternatingScans(MAX_SYNC_BATCH_SIZE);
    await submitEntry([sibling]);
    server.failingStudentIds.add(student.id);
    await gate.setNetworkMode('online');
  });

  it('block no later scan, even when they fill a batch', () => {
    expect(server.accessEvents).toMatchObject([{ studentId: sibling.id }]);
  });

  it('are sent again until the server records them', async () => {
    server.failingStudentIds.clear();

    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(server.accessEvents).toHaveLength(MAX_SYNC_BATCH_SIZE + 1);
  });
});
