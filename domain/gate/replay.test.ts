import { DAY_MS, HOUR_MS } from '@/domain/time/duration';
import {
  buildBoard,
  buildCancelQueued,
  buildDeliver,
  buildEnqueue,
  buildEntry,
  buildExit,
  identifyStudent,
  identifyUser,
} from '@/tests/support/gate-actions';
import {
  boardingPass,
  buildRestriction,
  master,
  NOW,
  relative,
  SCHOOL_DAY,
  sibling,
  student,
} from '@/tests/support/gate-fixtures';
import { createInMemoryGate } from '@/tests/support/in-memory-gate';

const relativeScan = identifyUser(relative, NOW);
const laterMasterScan = identifyUser(master, NOW + HOUR_MS);
const handover = buildExit(relativeScan, [student]);

let gate;
beforeEach(() => {
  gate = createInMemoryGate();
});

it('keeps the time and the school day of an operation that is replayed the next day', () => {
  expect(gate.replayAction(handover, DAY_MS).accessEvents).toMatchObject([
    { at: NOW, schoolDay: SCHOOL_DAY, isAcceptedOffline: true, hasConflict: false },
  ]);
});

it('records an entry that precedes a release without changing the state', () => {
  gate.applyAction(buildExit(laterMasterScan, [student]));

  const { accessEvents } = gate.replayAction(buildEntry(relativeScan, [student]));

  expect(accessEvents).toMatchObject([{ type: 'entry', at: NOW }]);
  expect(gate.getStatus(student)).toMatchObject({ state: 'released', lastTransitionAt: NOW + HOUR_MS });
});

it('keeps a student queued who entered again after the replayed release', () => {
  gate.applyAction(buildEntry(laterMasterScan, [student]));
  gate.applyAction(buildEnqueue(laterMasterScan, [student]));

  gate.replayAction(handover);

  expect(gate.getStatus(student).state).toBe('queued');
});

it('closes a carousel entry that was created after the student had left', () => {
  gate.applyAction(buildEnqueue(laterMasterScan, [student]));

  expect(gate.replayAction(handover).carouselEntries).toMatchObject([{ status: 'cancelled' }]);
});

it('records an arrival that another gate also recorded', () => {
  gate.applyAction(buildEntry(relativeScan, [student]));

  expect(gate.replayAction(buildEntry(relativeScan, [student])).accessEvents).toHaveLength(1);
});

it('records an adult’s earlier entry without returning them to campus', () => {
  gate.applyAction(buildExit(laterMasterScan, []));

  expect(gate.replayAction(buildEntry(identifyUser(master, NOW), []))).toMatchObject({
    accessEvents: [{ type: 'entry' }],
    campusPresences: [],
  });
});

describe('a conflict', () => {
  it.each([
    ['accountInactive', handover, { users: [{ ...relative, status: 'deleted' }] }],
    ['codeUnknown', handover, { users: [{ ...relative, qrSubjectId: 'replaced' }] }],
    ['receiverRestricted', handover, { pickupRestrictions: [buildRestriction(student, relative.id)] }],
    ['acknowledgementRequired', handover, { pickupRestrictions: [buildRestriction(student, null)] }],
    ['notAuthorized', handover, { students: [{ ...student, familyId: 'kim' }] }],
    ['studentWithdrawn', handover, { students: [{ ...student, status: 'withdrawn' }] }],
    [
      'validationRequired',
      buildExit(identifyStudent(sibling, NOW), [sibling]),
      { students: [{ ...sibling, mayLeaveAlone: false }] },
    ],
    [
      'wrongRoute',
      buildBoard(identifyStudent(student, NOW), 'north'),
      { boardingPasses: [{ ...boardingPass, routeId: 'south' }] },
    ],
  ])('with the reason %s is recorded together with the release', (reason, action, changedDocuments) => {
    gate.setDocuments(changedDocuments);

    expect(gate.replayAction(action)).toMatchObject({
      conflicts: [{ reason, at: NOW, status: 'open' }],
      accessEvents: [{ hasConflict: true }],
      dailyStudentStatuses: [{ state: 'released' }],
    });
  });

  it.each([-1, 1])('is recorded when another gate released the student %i hours from it', (hourCount) => {
    gate.applyAction(buildExit(identifyUser(master, NOW + hourCount * HOUR_MS), [student]));

    expect(gate.replayAction(handover).conflicts).toMatchObject([{ reason: 'alreadyReleased' }]);
  });

  it('is recorded for the delivery of an entry that another gate cancelled', () => {
    const [entry] = gate.applyAction(buildEnqueue(relativeScan, [student])).carouselEntries;
    gate.applyAction(buildCancelQueued(entry));

    expect(gate.replayAction(buildDeliver(entry)).conflicts).toMatchObject([{ reason: 'entryNotQueued' }]);
  });

  it('names only the affected sibling', () => {
    gate.setDocuments({ pickupRestrictions: [buildRestriction(sibling, relative.id)] });

    expect(gate.replayAction(buildExit(relativeScan, [student, sibling])).conflicts).toMatchObject([
      { studentId: sibling.id },
    ]);
  });
});
