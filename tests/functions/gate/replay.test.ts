import { advanceServerClock, backend } from '@/dev/backend';
import { usersCollection } from '@/domain/account/user';
import { exitValidationsCollection } from '@/domain/exit-validations/exit-validation';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import { buildEntry, buildExit, buildOperation, identifyStudent, identifyUser } from '@/tests/support/gate-actions';
import { createTestGate, startGateDevice } from '@/tests/support/test-gate';
import { createTestCampus, createTestUser, readDocuments, updateDocument } from '@/tests/support/test-school';
import { waitUntil } from '@/tests/support/wait-until';

const TAG_ID = '04A25B1C7F6080';
const OFFLINE = { isAcceptedOffline: true };

let campus, gate;

const readEvents = () => readDocuments(campus.school, accessEventsCollection, { orderBy: [['at', 'asc']] });
const buildStudentEntry = (student) =>
  buildOperation(campus.staff, buildEntry(identifyStudent(student), [student]), OFFLINE);

beforeEach(async () => {
  campus = await createTestCampus();
  gate = await createTestGate(campus.staff);
});

describe('a release by QR, NFC, manual code and replay', () => {
  function buildReleases(scannedAt) {
    const identification = identifyUser(campus.master, scannedAt);
    const proofs = [
      identification.proof,
      { method: 'nfc', tagId: TAG_ID },
      { method: 'manual', code: campus.master.credentialId },
    ];
    return proofs.map((proof) =>
      buildOperation(campus.staff, buildExit({ ...identification, proof }, [campus.student])),
    );
  }

  beforeEach(() => updateDocument(campus.school, usersCollection, campus.master.id, { nfcTagId: TAG_ID }));

  it('is recorded once when they arrive at the same time', async () => {
    const releases = buildReleases(Date.now());

    await Promise.all([...releases, releases[0]].map((operation) => gate.sendOperations([operation])));

    expect(await readEvents()).toHaveLength(1);
  });

  it('is recorded once when they arrive 3 minutes apart', async () => {
    const [firstRelease] = buildReleases(Date.now());
    await gate.sendOperations([firstRelease]);
    await advanceServerClock(3 * MINUTE_MS);

    const results = await gate.sendOperations([firstRelease, ...buildReleases(Date.now() + 3 * MINUTE_MS)]);

    expect(results.map(({ reason }) => reason)).toEqual([undefined, ...Array(3).fill('alreadyReleased')]);
    expect(await readEvents()).toHaveLength(1);
  });
});

it('records 50 scans with their original times after a restart and a lost response', async () => {
  const device = await startGateDevice(gate, campus.school, campus.staff);
  device.network.setMode('offline');
  for (let index = 0; index < 50; index++) {
    gate.clock.setOffsetMs(index * MINUTE_MS);
    const buildAction = index % 2 === 0 ? buildEntry : buildExit;
    await device
      .getStore()
      .submitAction(buildAction(identifyUser(campus.master, gate.clock.getTime()), [campus.student]));
  }
  const expectedTimes = device
    .getStore()
    .queue.getState()
    .scans.map(({ operation }) => operation.confirmedAt);
  await advanceServerClock(2 * HOUR_MS);
  device.network.setMode('dropResponses');
  await device.getStore().queue.flushScans();
  device.network.setMode('offline');
  await device.restartApp();

  device.network.setMode('online');

  await waitUntil(() => device.getStore().queue.getState().scans.length === 0, MINUTE_MS).finally(device.stop);
  expect(expectedTimes).toHaveLength(50);
  expect(await readEvents()).toMatchObject(expectedTimes.map((at) => ({ at, hasConflict: false })));
});

it('accepts the operations around a malformed one', async () => {
  const results = await gate.sendOperations([
    buildStudentEntry(campus.student),
    { requestId: 'x' },
    buildStudentEntry(campus.sibling),
  ]);

  expect(results).toMatchObject([{ isAccepted: true }, { reason: 'invalidInput' }, { isAccepted: true }]);
});

describe('an operation that throws', () => {
  const setStudentStatus = (status) =>
    backend.firestore.doc(`schools/${campus.school.id}/students/${campus.student.id}`).update({ status });

  beforeEach(() => setStudentStatus('fails the schema'));

  it('does not block the next one', async () => {
    const results = await gate.sendOperations([buildStudentEntry(campus.student), buildStudentEntry(campus.sibling)]);

    expect(results).toMatchObject([{ reason: 'serverError' }, { isAccepted: true }]);
  });

  it('is accepted after the cause is repaired', async () => {
    const operation = buildStudentEntry(campus.student);
    await gate.sendOperations([operation]);
    await setStudentStatus('enrolled');

    expect(await gate.sendOperations([operation])).toMatchObject([{ isAccepted: true }]);
  });
});

it('records who acted and whose session sent the operation', async () => {
  const previousStaff = await createTestUser(campus.school, { role: 'staff', status: 'suspended' });

  await gate.sendOperations([{ ...buildStudentEntry(campus.student), staffId: previousStaff.id }]);

  expect(await readEvents()).toMatchObject([{ staffId: previousStaff.id, submittedBy: campus.staff.id }]);
});

it('opens one exit validation for a lone exit that is refused twice', async () => {
  const action = buildExit(identifyStudent(campus.student), [campus.student]);

  await gate.sendOperations([buildOperation(campus.staff, action), buildOperation(campus.staff, action)]);

  expect(await readDocuments(campus.school, exitValidationsCollection)).toMatchObject([
    { status: 'pending', requestedBy: campus.staff.id },
  ]);
});
