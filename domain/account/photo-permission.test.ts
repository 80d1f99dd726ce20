import { buildStudent, buildUser } from '@/dev/seed/builders';
import { DEFAULT_SCHOOL_POLICY } from '@/domain/school/school';
import { canSetPhoto } from './photo-permission';

const schoolId = 'school';
const people = {
  master: buildUser({ id: 'master', schoolId, role: 'master', familyId: 'ruiz' }),
  pending: buildUser({ id: 'pending', schoolId, role: 'relative', familyId: 'ruiz', status: 'pending' }),
  deleted: buildUser({ id: 'deleted', schoolId, role: 'relative', familyId: 'ruiz', status: 'deleted' }),
  staff: buildUser({ id: 'staff', schoolId, role: 'staff' }),
  viewer: buildUser({ id: 'viewer', schoolId, role: 'viewer' }),
  temporary: buildUser({ id: 'temporary', schoolId, role: 'temporary' }),
  admin: buildUser({ id: 'admin', schoolId, role: 'admin' }),
  student: buildStudent({ id: 'student', familyId: 'ruiz' }),
  studentWithPhoto: buildStudent({ id: 'sibling', familyId: 'ruiz', photoUrl: 'media://photo' }),
  unlinkedStudent: buildStudent({ id: 'unlinked' }),
};

it.each([
  ['master', 'master', 'family', true],
  ['master', 'master', 'staff', false],
  ['master', 'student', 'both', true],
  ['master', 'studentWithPhoto', 'both', false],
  ['master', 'unlinkedStudent', 'both', false],
  ['master', 'pending', 'both', false],
  ['pending', 'pending', 'staff', true],
  ['pending', 'student', 'both', false],
  ['staff', 'student', 'staff', true],
  ['staff', 'student', 'family', false],
  ['staff', 'studentWithPhoto', 'staff', false],
  ['viewer', 'viewer', 'both', true],
  ['viewer', 'student', 'both', false],
  ['temporary', 'unlinkedStudent', 'both', false],
  ['admin', 'studentWithPhoto', 'family', true],
  ['admin', 'deleted', 'both', false],
])('caller %s, subject %s, photoCapture %s: %s', (caller, subject, photoCapture, expected) => {
  expect(canSetPhoto(people[caller], people[subject], { ...DEFAULT_SCHOOL_POLICY, photoCapture })).toBe(expected);
});
