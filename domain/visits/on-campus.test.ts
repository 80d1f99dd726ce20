import { buildStudent, buildUser } from '@/dev/seed/builders';
import { EMPTY_GATE_RECORDS, indexById } from '@/domain/gate/gate-records';
import { createInitialStatus } from '@/domain/gate/student-status';
import { listAdultsOnCampus, listStudentsOnCampus } from './on-campus';

const listCategories = (records) =>
  listAdultsOnCampus({ ...EMPTY_GATE_RECORDS, ...records }).map(({ category }) => category);

function createUserRecords(role, isOnCampus = true) {
  return {
    users: indexById([buildUser({ id: 'adult', schoolId: 'school', role })]),
    campusPresences: indexById([{ id: 'presence', subjectType: 'user', subjectId: 'adult', isOnCampus, at: 0 }]),
  };
}

it.each([
  ['staff', 'staff'],
  ['viewer', 'staff'],
  ['admin', 'staff'],
  ['temporary', 'visitors'],
  ['master', 'visitors'],
])('lists the role %s under %s', (role, expected) => {
  expect(listCategories(createUserRecords(role))).toEqual([expected]);
});

it('omits an adult who left', () => {
  expect(listCategories(createUserRecords('staff', false))).toEqual([]);
});

it('names the holder of a pickup code, which is not on the device', () => {
  const presence = {
    id: 'presence',
    subjectType: 'authorization',
    subjectId: 'code',
    label: 'Grace',
    isOnCampus: true,
  };

  expect(listAdultsOnCampus({ ...EMPTY_GATE_RECORDS, campusPresences: indexById([presence]) })).toMatchObject([
    { category: 'visitors', name: 'Grace' },
  ]);
});

it.each([
  ['onCampus', ['students']],
  ['queued', ['students']],
  ['released', []],
  ['notArrived', []],
])('lists a student with the state %s under %j', (state, expected) => {
  const student = buildStudent({ id: 'sofia' });
  const status = { ...createInitialStatus(student, '2027-01-11'), state };

  expect(listStudentsOnCampus([student], indexById([status])).map(({ category }) => category)).toEqual(expected);
});
