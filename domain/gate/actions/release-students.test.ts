import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
import {
  buildBoard,
  buildCancelQueued,
  buildDeliver,
  buildEnqueue,
  buildEntry,
  buildExit,
  identifyAuthorization,
  identifyStudent,
  identifyUser,
} from '@/tests/support/gate-actions';
import {
  buildRestriction,
  carpool,
  master,
  NOW,
  pickupCode,
  sibling,
  stranger,
  student,
} from '@/tests/support/gate-fixtures';
import { createInMemoryGate } from '@/tests/support/in-memory-gate';

const masterScan = identifyUser(master, NOW);
const strangerScan = identifyUser(stranger, NOW);
const studentScan = identifyStudent(student, NOW);
const codeScan = identifyAuthorization(pickupCode, NOW);

let gate;
beforeEach(() => {
  gate = createInMemoryGate();
});

const enqueueStudent = (scan = masterScan) => gate.applyAction(buildEnqueue(scan, [student])).carouselEntries[0];

describe('exit', () => {
  it('releases no sibling when one is refused', () => {
    gate.setDocuments({ pickupRestrictions: [buildRestriction(sibling, master.id)] });

    expect(gate.applyAction(buildExit(masterScan, [student, sibling])).reason).toBe('receiverRestricted');
  });

  it('follows an entry from a gate whose clock is ahead', () => {
    gate.applyAction(buildEntry(identifyUser(master, NOW + 3000), [student]));

    gate.applyAction(buildExit(masterScan, [student]));

    expect(gate.getStatus(student).state).toBe('released');
  });

  it('is refused when it arrives 5 minutes late and staff never saw it accepted', () => {
    expect(gate.applyAction(buildExit(codeScan, [student]), { delayMs: 5 * MINUTE_MS }).reason).toBe('scanExpired');
  });

  it('uses a pickup code per student', () => {
    expect(gate.applyAction(buildExit(codeScan, [student])).authorizations).toMatchObject([
      { usedStudentIds: [student.id] },
    ]);
  });

  it('leaves a standing authorization reusable', () => {
    gate.setDocuments({ authorizations: [{ ...carpool, kind: 'standing' }] });

    expect(
      gate.applyAction(buildExit(strangerScan, [student], { authorizationIds: [carpool.id] })).authorizations,
    ).toEqual([]);
  });

  it.each([
    ['used', studentScan],
    ['closed', masterScan],
  ])('marks an approved validation as %s', (expectedStatus, scan) => {
    gate.applyAction(buildEntry(masterScan, [student]));
    gate.setDocuments({
      exitValidations: [{ id: 'validation', familyId: student.familyId, status: 'approved' }],
      dailyStudentStatuses: [{ ...gate.getStatus(student), exitValidationId: 'validation' }],
    });

    expect(gate.applyAction(buildExit(scan, [student])).exitValidations).toMatchObject([{ status: expectedStatus }]);
  });
});

describe('board', () => {
  it('closes the student’s carousel entry', () => {
    enqueueStudent();

    expect(gate.applyAction(buildBoard(studentScan, 'north')).carouselEntries).toMatchObject([{ status: 'cancelled' }]);
  });

  it('requires the acknowledgement of a restriction', () => {
    gate.setDocuments({ pickupRestrictions: [buildRestriction(student, null)] });

    expect(gate.applyAction(buildBoard(studentScan, 'north')).reason).toBe('acknowledgementRequired');
  });
});

describe('deliver', () => {
  it('accepts an authorization that expired in the queue', () => {
    const action = buildDeliver(enqueueStudent(codeScan));

    expect(gate.applyAction(action, { confirmedAt: pickupCode.validTo }).carouselEntries).toMatchObject([
      { status: 'delivered' },
    ]);
  });

  it.each([
    ['authorizationRevoked', codeScan, { authorizations: [{ ...pickupCode, revokedAt: NOW }] }],
    ['receiverRestricted', masterScan, { pickupRestrictions: [buildRestriction(student, master.id)] }],
    ['notAuthorized', masterScan, { students: [{ ...student, familyId: 'kim' }] }],
  ])('is refused with %s after a change in the queue', (expectedReason, scan, changedDocuments) => {
    const entry = enqueueStudent(scan);
    gate.setDocuments(changedDocuments);

    expect(gate.applyAction(buildDeliver(entry)).reason).toBe(expectedReason);
  });

  it('refuses a cancelled entry', () => {
    const entry = enqueueStudent();
    gate.applyAction(buildCancelQueued(entry));

    expect(gate.applyAction(buildDeliver(entry)).reason).toBe('entryNotQueued');
  });

  it('refuses an entry of the previous day', () => {
    expect(gate.applyAction(buildDeliver(enqueueStudent()), { confirmedAt: NOW + 20 * HOUR_MS }).reason).toBe(
      'entryNotQueued',
    );
  });
});
