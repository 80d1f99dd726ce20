import { buildStudent } from '@/dev/seed/builders';
import { indexById } from '@/domain/gate/gate-records';
import type { Student } from '@/domain/school/student';
import { getDocumentProgress } from './document-progress';

const FAMILY = { id: 'ruiz', name: 'Ruiz', masterUserId: 'elena', memberIds: ['elena'] };

function getProgress(studentFields: Partial<Student>[], responses = []) {
  const students = studentFields.map((fields, index) =>
    buildStudent({ id: `student-${index}`, familyId: FAMILY.id, groupId: '4b', ...fields }),
  );
  return getDocumentProgress({ groupIds: ['4b'] }, responses, {
    students: indexById(students),
    families: indexById([FAMILY]),
  });
}

describe('getDocumentProgress', () => {
  it('lists a family with two students once', () => {
    expect(getProgress([{}, {}]).waitingFamilies).toEqual([FAMILY]);
  });

  it('omits a family that has answered', () => {
    expect(getProgress([{}], [{ familyId: FAMILY.id }]).waitingFamilies).toEqual([]);
  });

  it.each([{ status: 'withdrawn' }, { groupId: '1a' }, { groupId: null }] as const)(
    'omits a family whose student has %j',
    (fields) => {
      expect(getProgress([fields]).waitingFamilies).toEqual([]);
    },
  );

  it('counts a student with no family separately', () => {
    expect(getProgress([{ familyId: null }])).toEqual({ waitingFamilies: [], unlinkedStudentCount: 1 });
  });
});
