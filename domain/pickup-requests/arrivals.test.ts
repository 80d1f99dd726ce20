import { buildStudent, buildUser } from '@/dev/seed/builders';
import { EMPTY_GATE_RECORDS, indexById } from '@/domain/gate/gate-records';
import { createInitialStatus, updateStatus } from '@/domain/gate/student-status';
import { listArrivals } from './arrivals';

const SCHOOL_DAY = '2027-01-11';
const master = buildUser({ id: 'elena', schoolId: 'school', role: 'master', familyId: 'ruiz' });
const relative = buildUser({ id: 'daniel', schoolId: 'school', role: 'relative', familyId: 'ruiz' });
const student = buildStudent({ id: 'sofia', name: 'Sofía', familyId: 'ruiz' });
const sibling = buildStudent({ id: 'mateo', name: 'Mateo', familyId: 'ruiz' });
const records = {
  ...EMPTY_GATE_RECORDS,
  users: indexById([master, relative]),
  students: indexById([student, sibling]),
};
const request = {
  id: 'request',
  familyId: 'ruiz',
  userId: 'elena',
  schoolDay: SCHOOL_DAY,
  studentIds: ['sofia', 'mateo'],
  createdAt: 1000,
};

const listStudentIds = (recordFields = {}, requestFields = {}) =>
  listArrivals({ ...records, ...recordFields }, [{ ...request, ...requestFields }]).map(({ students }) =>
    students.map((cardStudent) => cardStudent.student.id),
  );

it('lists the oldest request first', () => {
  const arrivals = listArrivals(records, [request, { ...request, userId: 'daniel', createdAt: 500 }]);

  expect(arrivals.map(({ user }) => user.id)).toEqual(['daniel', 'elena']);
});

it('lists only the requested students', () => {
  expect(listStudentIds({}, { studentIds: ['sofia'] })).toEqual([['sofia']]);
});

it('omits a withdrawn request', () => {
  expect(listStudentIds({}, { studentIds: [] })).toEqual([]);
});

it('omits a student who is already queued', () => {
  const status = updateStatus(createInitialStatus(student, SCHOOL_DAY), { carouselEntryId: 'entry' });

  expect(listStudentIds({ dailyStudentStatuses: indexById([status]) })).toEqual([['mateo']]);
});

it('omits a student who moved to another family', () => {
  expect(listStudentIds({ students: indexById([{ ...student, familyId: 'kim' }, sibling]) })).toEqual([['mateo']]);
});

it('omits the request of a suspended relative', () => {
  expect(listStudentIds({ users: indexById([{ ...master, status: 'suspended' }]) })).toEqual([]);
});
