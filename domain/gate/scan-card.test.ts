import { HOUR_MS } from '@/domain/time/duration';
import { buildEnqueue, buildEntry, buildExit, identifyUser } from '@/tests/support/gate-actions';
import {
  buildRestriction,
  carpool,
  master,
  NOW,
  SCHOOL_DAY,
  sibling,
  stranger,
  student,
  visit,
} from '@/tests/support/gate-fixtures';
import { createInMemoryGate } from '@/tests/support/in-memory-gate';
import { createEnqueueAction, createEntryAction, createExitAction } from './card-actions';
import { checkScan, createScan, getDefaultSelection, listCardStudents } from './scan-card';

const scanSubject = (subject, authorizations = []) => createScan(subject, { method: 'photo' }, NOW, authorizations);
const masterScan = scanSubject({ type: 'user', user: master });
const carpoolScan = scanSubject({ type: 'user', user: stranger }, [{ ...carpool, usedStudentIds: [sibling.id] }]);
const earlierScan = identifyUser(master, NOW - HOUR_MS);

let gate;
beforeEach(() => {
  gate = createInMemoryGate();
});

const listStudents = (scan = masterScan) => listCardStudents(gate.getRecords(), scan, SCHOOL_DAY);
const listStudentIds = (scan) => listStudents(scan).map((cardStudent) => cardStudent.student.id);
const selectAll = (scan = masterScan) => ({
  identification: scan.identification,
  selectedStudents: listStudents(scan),
  acknowledgedIds: [],
});

describe('listCardStudents', () => {
  it.each([
    ['a relative', masterScan, ['mateo', 'sofia']],
    ['another family', scanSubject({ type: 'user', user: stranger }), []],
    ['a partly used carpool', carpoolScan, ['sofia']],
    ['a student', scanSubject({ type: 'student', student, boardingPass: null }), ['sofia']],
    ['a visitor', scanSubject({ type: 'visit', visit }), []],
  ])('lists the students of %s', (_, scan, expectedIds) => {
    expect(listStudentIds(scan)).toEqual(expectedIds);
  });

  it.each([
    ['a carpool holder', [{ userId: 'daniel' }], carpoolScan],
    ['a relative', [], masterScan],
    ['a newer relative', [{ userId: 'daniel' }], scanSubject({ type: 'user', user: { ...master, createdAt: 1 } })],
    [
      'a relative who was confirmed later',
      [{ userId: 'daniel' }],
      scanSubject({ type: 'user', user: { ...master, confirmedAt: 1 } }),
    ],
  ])('lists a restricted account on the card of %s as %j', (_, expectedPeople, scan) => {
    gate.setDocuments({ pickupRestrictions: [buildRestriction(student, 'daniel')] });

    expect(listStudents(scan).flatMap(({ peopleToAcknowledge }) => peopleToAcknowledge)).toMatchObject(expectedPeople);
  });

  it('omits a student for whom the adult is restricted', () => {
    gate.setDocuments({ pickupRestrictions: [buildRestriction(student, master.id)] });

    expect(listStudentIds(masterScan)).toEqual(['mateo']);
  });
});

describe('getDefaultSelection', () => {
  const entryOfBoth = buildEntry(earlierScan, [student, sibling]);
  const exitOfStudent = buildExit(earlierScan, [student]);

  it.each([
    ['everyone when no one has an entry', [], [], ['mateo', 'sofia']],
    ['everyone on campus', [entryOfBoth], [], ['mateo', 'sofia']],
    ['only the sibling who has an entry', [buildEntry(earlierScan, [student])], [], ['sofia']],
    ['no one who has left', [entryOfBoth, exitOfStudent], [], ['mateo']],
    ['the requested students', [entryOfBoth], ['sofia'], ['sofia']],
    ['the others when the requested student has left', [entryOfBoth, exitOfStudent], ['sofia'], ['mateo']],
  ])('checks %s', (_, actions, requestedIds, expectedIds) => {
    for (const action of actions) gate.applyAction(action);

    expect(getDefaultSelection(listStudents(), requestedIds)).toEqual(expectedIds);
  });
});

it('reports the restriction of a suspended account', () => {
  gate.setDocuments({ pickupRestrictions: [buildRestriction(student, master.id)] });

  expect(checkScan(gate.getRecords(), scanSubject({ type: 'user', user: { ...master, status: 'suspended' } }))).toBe(
    'receiverRestricted',
  );
});

describe('the actions of a card', () => {
  it('Entry names only the students who are not on campus', () => {
    gate.applyAction(buildEntry(earlierScan, [student]));

    expect(createEntryAction(selectAll()).studentIds).toEqual(['mateo']);
  });

  it('Entry registers the adult when every student is on campus', () => {
    gate.applyAction(buildEntry(earlierScan, [student, sibling]));

    expect(createEntryAction(selectAll()).studentIds).toEqual([]);
  });

  it('Exit names the authorization of a carpool student', () => {
    expect(createExitAction(selectAll(carpoolScan)).authorizationIds).toEqual([carpool.id]);
  });

  it('Add to carousel skips a student who is queued', () => {
    gate.applyAction(buildEnqueue(earlierScan, [student]));

    expect(createEnqueueAction(selectAll(), 'blue').studentIds).toEqual(['mateo']);
  });
});
