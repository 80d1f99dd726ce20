import type { Directory } from '@/domain/directory/directory';
import type { Student } from '@/domain/school/student';
import { sortByName } from '@/domain/text/search';
import type { RestrictedPerson } from './pickup-restriction';

export interface RestrictionListItem extends RestrictedPerson {
  students: Student[];
}

/** Regroups the restrictions, which are stored by student, into one item per person. */
export function listRestrictions(records: Pick<Directory, 'pickupRestrictions' | 'students'>): RestrictionListItem[] {
  const itemsById = new Map<string, RestrictionListItem>();
  for (const { id: studentId, people } of records.pickupRestrictions.values()) {
    const student = records.students.get(studentId);
    if (!student) continue;
    for (const person of people) {
      const otherStudents = itemsById.get(person.id)?.students ?? [];
      itemsById.set(person.id, { ...person, students: sortByName([...otherStudents, student]) });
    }
  }
  return sortByName([...itemsById.values()]);
}
