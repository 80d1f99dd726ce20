import type { Student } from './student';

export const FIXED_STUDENT_FILTERS = [
  'enrolled',
  'noFamily',
  'noGroup',
  'noExitSchedule',
  'noPhoto',
  'withdrawn',
] as const;

/** `filter` is one of `FIXED_STUDENT_FILTERS`, a group id or an exit schedule id. */
export function matchesStudentFilter(student: Student, filter: string): boolean {
  if (student.status === 'withdrawn') return filter === 'withdrawn';
  switch (filter) {
    case 'enrolled':
      return true;
    case 'noFamily':
      return student.familyId === null;
    case 'noGroup':
      return student.groupId === null;
    case 'noExitSchedule':
      return student.exitScheduleId === null;
    case 'noPhoto':
      return student.photoUrl === null;
    default:
      return student.groupId === filter || student.exitScheduleId === filter;
  }
}

export type StudentReferenceField = 'familyId' | 'groupId' | 'exitScheduleId';

/** Returns the enrolled students by the value of `field`. */
export function indexEnrolledStudents(
  students: Iterable<Student>,
  field: StudentReferenceField,
): Map<string | null, Student[]> {
  const studentsByReference = new Map<string | null, Student[]>();
  for (const student of students) {
    if (student.status !== 'enrolled' || student[field] === null) continue;
    const bucket = studentsByReference.get(student[field]) ?? [];
    bucket.push(student);
    studentsByReference.set(student[field], bucket);
  }
  return studentsByReference;
}
