import { MINUTE_MS } from '@/domain/time/duration';
import {
  buildBoard,
  buildEnqueue,
  buildEntry,
  buildExit,
  identifyAuthorization,
  identifyStudent,
  identifyUser,
} from '@/tests/support/gate-actions';
import { carpool, master, NOW, pickupCode, sibling, stranger, student, visit } from '@/tests/support/gate-fixtures';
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
