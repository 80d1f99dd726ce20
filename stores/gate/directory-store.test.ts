import { buildStudent, buildUser } from '@/dev/seed/builders';
import { DAY_MS, HOUR_MS, SECOND_MS } from '@/domain/time/duration';
import { startFakeGateDevice } from '@/tests/support/fake-gate-device';
import { createFakeGateServer } from '@/tests/support/fake-gate-server';
import { buildExit, identifyUser } from '@/tests/support/gate-actions';
import { BASE_RECORDS, master, NOW, school, SCHOOL_DAY, sibling, student } from '@/tests/support/gate-fixtures';
import { CURSOR_OVERLAP_MS } from './replica';

let server, gate;

const getRecords = () => gate.getStore().getState().records;
const releaseStudent = (target) => gate.submitAction(buildExit(identifyUser(master), [target]));
const waitUntilCursorSaved = () => jest.advanceTimersByTimeAsync(2 * CURSOR_OVERLAP_MS);
const listKeysContaining = async (text) => (await gate.storage.listKeys('')).filter((key) => key.includes(text));

async function restartOffline() {
  await gate.setNetworkMode('offline');
  await gate.restartApp();
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  server = createFakeGateServer();
  gate = await startFakeGateDevice(server);
});

afterEach(() => jest.restoreAllMocks());

describe('an offline restart', () => {
  it('restores a school of 5,000 students and 10,000 adults from values under 1 MB', async () => {
    server.setDocuments({
      students: Array.from({ length: 5000 }, (_, index) => buildStudent({ id: `student-${index}` })),
      users: Array.from({ length: 10_000 }, (_, index) =>
        buildUser({ id: `user-${index}`, schoolId: school.id, role: 'relative' }),
      ),
    });

    await restartOffline();

    expect(getRecords().students.size).toBe(5000 + BASE_RECORDS.students.size);
    expect(getRecords().users.size).toBe(10_000 + BASE_RECORDS.users.size);
  });

  it('restores the releases of another gate', async () => {
    const otherGate = await startFakeGateDevice(server);
    await otherGate.submitAction(buildExit(identifyUser(master), [student]));

    await restartOffline();

    expect(await releaseStudent(student)).toMatchObject({ refusal: { reason: 'alreadyRegistered' } });
  });

  it('does not restore a removed record', async () => {
    server.setDocuments({
      directoryRecords: [{ id: 'islands_blue', collectionName: 'islands', documentId: 'blue', document: null }],
    });

    await restartOffline();

    expect(getRecords().islands.size).toBe(0);
  });

  it('reports when the directory last matched the server', async () => {
    await jest.advanceTimersByTimeAsync(60 * SECOND_MS);
    await gate.setNetworkMode('offline');
    jest.setSystemTime(NOW + 3 * HOUR_MS);

    await gate.restartApp();

    expect(gate.getStore().directory.getState()).toMatchObject({ state: 'cached', syncedAt: NOW + 60 * SECOND_MS });
  });
});

describe('a warm start', () => {
  beforeEach(waitUntilCursorSaved);

  it('reads no document when nothing changed', async () => {
    await gate.restartApp();

    expect(gate.getReadCount()).toBe(0);
  });

  it('reads only the changed document', async () => {
    await restartOffline();
    server.setDocuments({ users: [{ ...master, status: 'suspended' }] });

    await gate.setNetworkMode('online');

    expect(gate.getReadCount()).toBe(1);
    expect(getRecords().users.get(master.id).status).toBe('suspended');
  });

  it('downloads the directory again when its shards are missing', async () => {
    await gate.storage.removeItems(await listKeysContaining(':shard:'));

    await gate.restartApp();

    expect(getRecords().users).toEqual(BASE_RECORDS.users);
  });

  it('downloads the directory again when its shards are corrupt', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    for (const key of await listKeysContaining(':shard:')) await gate.storage.setItem(key, '{"version":');

    await gate.restartApp();

    expect(getRecords().users).toEqual(BASE_RECORDS.users);
  });
});

describe('a day that starts offline', () => {
  beforeEach(async () => {
    await releaseStudent(student);
    await gate.setNetworkMode('offline');
    await releaseStudent(sibling);
    jest.setSystemTime(NOW + DAY_MS);
    await jest.advanceTimersByTimeAsync(SECOND_MS);
  });

  it('has none of the previous day’s statuses, synced or not', () => {
    expect(getRecords().dailyStudentStatuses.size).toBe(0);
  });

  it('accepts a handover', async () => {
    expect(await releaseStudent(student)).toEqual({ status: 'acceptedOffline' });
  });

  it('erases the stored records of the previous day', async () => {
    expect(await listKeysContaining(SCHOOL_DAY)).toEqual([]);
  });
});
