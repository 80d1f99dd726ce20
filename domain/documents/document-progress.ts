import { type Directory, findById } from '@/domain/directory/directory';
import type { Family } from '@/domain/family/family';
import { sortByName } from '@/domain/text/search';
import { type DocResponse, isAddressedToStudent, type SchoolDocument } from './document';

export interface DocumentProgress {
  /** The families with a student in the document's groups and no response, by name. */
  waitingFamilies: Family[];
  /** The students in the document's groups who have no family to answer for them. */
  unlinkedStudentCount: number;
}

export function getDocumentProgress(
  document: Pick<SchoolDocument, 'groupIds'>,
  responses: readonly Pick<DocResponse, 'familyId'>[],
  { students, families }: Pick<Directory, 'students' | 'families'>,
): DocumentProgress {
  const addressedStudents = [...students.values()].filter((student) => isAddressedToStudent(document, student));
  const waitingFamilyIds = new Set(addressedStudents.map(({ familyId }) => familyId));
  for (const { familyId } of responses) waitingFamilyIds.delete(familyId);
  return {
    waitingFamilies: sortByName([...waitingFamilyIds].flatMap((familyId) => findById(families, familyId) ?? [])),
    unlinkedStudentCount: addressedStudents.filter(({ familyId }) => familyId === null).length,
  };
}
