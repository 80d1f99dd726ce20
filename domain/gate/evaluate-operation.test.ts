import { HOUR_MS, MINUTE_MS } from '@/domain/time/duration';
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
import {
  buildRestriction,
  carpool,
  master,
  NOW,
  pickupCode,
  sibling,
  stranger,
  student,
  visit,
} from '@/tests/support/gate-fixtures';
import { createInMemoryGate } from '@/tests/support/in-memory-gate';

const masterScan = identifyUser(master, NOW);
const strangerScan = identifyUser(stranger, NOW);
const studentScan = identifyStudent(student, NOW);
const siblingScan = identifyStudent(sibling, NOW);
const codeScan = identifyAuthorization(pickupCode, NOW);
const visitScan = {
  subjectType: 'visit',
  subjectId: visit.id,
  scannedAt: NOW,
  proof: { method: 'manual', code: visit.code },
};
const endedVisitScan = { ...visitScan, scannedAt: visit.validTo };
const PHOTO = { proof: { method: 'photo' } };

let gate;
beforeEach(() => {
  gate = createInMemoryGate();
});

const enqueueStudent = (scan = masterScan) => gate.applyAction(buildEnqueue(scan, [student])).carouselEntries[0];
const recordEvent = (action) => gate.applyAction(action).accessEvents[0].id;

it.each([
  ['an entry with an adult', buildEntry(masterScan, [student]), { type: 'entry', personId: master.id, method: 'qr' }],
  ['a family handover', buildExit(masterScan, [student]), { type: 'handover', personId: master.id, foreign: false }],
  ['a handover by photograph', buildExit({ ...masterScan, ...PHOTO }, [student]), { method: 'photo' }],
  ['a handover by pickup code', buildExit(codeScan, [student]), { authorizationId: pickupCode.id, foreign: true }],
  [
    'a carpool handover',
    buildExit(strangerScan, [student], { authorizationIds: [carpool.id] }),
    { personId: stranger.id, foreign: true },
  ],
  ['a lone exit', buildExit(siblingScan, [sibling]), { type: 'exit', studentId: sibling.id }],
  ['a boarding', buildBoard(studentScan, 'north'), { type: 'handover', routeId: 'north', label: 'North route' }],
  ['the entry of an adult', buildEntry(masterScan, []), { type: 'entry', studentId: null }],
  ['the entry of a visitor', buildEntry(visitScan, []), { type: 'entry', visitId: visit.id }],
  ['the exit of a visitor whose visit has ended', buildExit(endedVisitScan, []), { type: 'exit' }],
  ['the exit of a code holder from a list', buildExit({ ...codeScan, ...PHOTO }, []), { type: 'exit' }],
])('records %s', (_, action, expectedEvent) => {
  expect(gate.applyAction(action).accessEvents).toMatchObject([expectedEvent]);
});

it.each([
  ['a handover to a visitor', 'notAuthorized', buildExit(visitScan, [student])],
  ['a handover to a sibling', 'notAuthorized', buildExit(siblingScan, [student])],
  [
    'the use of another person’s authorization',
    'notAuthorized',
    buildExit(strangerScan, [student], { authorizationIds: [pickupCode.id] }),
  ],
  ['a pickup code that was not presented', 'codeUnknown', buildExit({ ...codeScan, ...PHOTO }, [student])],
  ['an adult with no proof', 'codeUnknown', buildExit({ ...masterScan, proof: studentScan.proof }, [student])],
  [
    'the tag of another person',
    'tagUnknown',
    buildExit({ ...masterScan, proof: { method: 'nfc', tagId: student.nfcTagId } }, [student]),
  ],
  ['an unknown student', 'notFound', buildEntry(masterScan, [{ id: 'unknown' }])],
  ['an unknown island', 'notFound', buildEnqueue(masterScan, [student], { islandId: 'unknown' })],
  ['queueing for another family', 'notAuthorized', buildEnqueue(strangerScan, [student])],
  ['queueing a student alone', 'notAuthorized', buildEnqueue(siblingScan, [sibling])],
  ['boarding another route', 'wrongRoute', buildBoard(studentScan, 'south')],
  ['boarding with no pass', 'wrongRoute', buildBoard(siblingScan, 'north')],
  ['the entry of a visitor whose visit has ended', 'visitEnded', buildEntry(endedVisitScan, [])],
  ['a student card that names no student', 'invalidInput', buildEntry(studentScan, [])],
])('refuses %s with %s', (_, expectedReason, action) => {
  expect(gate.applyAction(action).reason).toBe(expectedReason);
});

describe('a repeated action', () => {
  it.each([
    ['entry', 1, 'alreadyRegistered', buildEntry, [student]],
    ['entry', 2, 'alreadyOnCampus', buildEntry, [student]],
    ['exit', 1, 'alreadyRegistered', buildExit, [student]],
    ['exit', 2, 'alreadyReleased', buildExit, [student]],
    ['enqueue', 1, 'alreadyRegistered', buildEnqueue, [student]],
    ['enqueue', 2, 'alreadyQueued', buildEnqueue, [student]],
    ['adult entry', 1, 'alreadyRegistered', buildEntry, []],
    ['adult entry', 2, undefined, buildEntry, []],
  ])('%s after %i minutes has the reason %s', (_, minuteCount, expectedReason, buildAction, students) => {
    gate.applyAction(buildAction(masterScan, students));

    expect(gate.applyAction(buildAction(identifyUser(master, NOW + minuteCount * MINUTE_MS), students)).reason).toBe(
      expectedReason,
    );
  });
});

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

it('does not cancel a newer carousel entry in place of the named one', () => {
  const firstEntry = enqueueStudent();
  gate.applyAction(buildCancelQueued(firstEntry));
  enqueueStudent();

  expect(gate.applyAction(buildCancelQueued(firstEntry)).reason).toBe('entryNotQueued');
});

describe('cancelEvent', () => {
  it('records a cancellation that names the event', () => {
    const eventId = recordEvent(buildEntry(masterScan, [student]));

    expect(gate.applyAction(buildCancelEvent(student, eventId)).accessEvents).toMatchObject([
      { type: 'cancellation', cancelledEventId: eventId },
    ]);
  });

  it('restores the previous state', () => {
    gate.applyAction(buildEntry(masterScan, [student]));

    gate.applyAction(buildCancelEvent(student, recordEvent(buildExit(masterScan, [student]))));

    expect(gate.getStatus(student).state).toBe('onCampus');
  });

  it('makes a pickup code usable again', () => {
    const eventId = recordEvent(buildExit(codeScan, [student]));

    expect(gate.applyAction(buildCancelEvent(student, eventId)).authorizations).toMatchObject([{ usedStudentIds: [] }]);
  });

  it('refuses an event that is not the latest', () => {
    const eventId = recordEvent(buildEntry(masterScan, [student]));
    gate.applyAction(buildExit(masterScan, [student]));

    expect(gate.applyAction(buildCancelEvent(student, eventId)).reason).toBe('eventNotCancellable');
  });

  it('refuses a carousel delivery', () => {
    const eventId = recordEvent(buildDeliver(enqueueStudent()));

    expect(gate.applyAction(buildCancelEvent(student, eventId)).reason).toBe('eventNotCancellable');
  });
});
