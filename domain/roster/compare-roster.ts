import type { Student } from '@/domain/school/student';
import { sortByName } from '@/domain/text/search';
import { isSimilarName } from './name-matching';
import type { RosterPlan } from './plan-roster';

export interface RosterComparison {
  studentCount: number;
  newStudentCount: number;
  /** Withdrawn students whom the import enrolls again. */
  returningStudentCount: number;
  /** The known students whose rows have an error. */
  skippedStudentIds: string[];
  /** True when a bad row names no known student for certain. It could then belong to any of them. */
  hasUnidentifiedRow: boolean;
  /** Enrolled students with a roster id that the file lacks. */
  unlistedStudentCount: number;
  /** The unlisted students, or none while `hasUnidentifiedRow`. */
  studentsToWithdraw: Student[];
}

export function compareRoster(plan: RosterPlan, knownStudents: readonly Student[]): RosterComparison {
  const studentsByExternalId = new Map(knownStudents.map((student) => [student.externalId, student]));
  const plannedStudents = plan.families.flatMap(({ students }) => students);
  const plannedMatches = plannedStudents.map(({ externalId }) => studentsByExternalId.get(externalId));
  const skippedMatches = plan.skippedStudents.map(({ externalId, name }) => {
    const student = studentsByExternalId.get(externalId);
    return student && (name === '' || isSimilarName(name, student.name)) ? student : null;
  });
  const hasUnidentifiedRow = skippedMatches.includes(null);
  const listedIds = new Set([...plannedStudents, ...plan.skippedStudents].map(({ externalId }) => externalId));
  const unlistedStudents = knownStudents.filter(
    ({ status, externalId }) => status === 'enrolled' && externalId !== null && !listedIds.has(externalId),
  );

  return {
    studentCount: plannedStudents.length,
    newStudentCount: plannedMatches.filter((student) => !student).length,
    returningStudentCount: plannedMatches.filter((student) => student?.status === 'withdrawn').length,
    skippedStudentIds: [...new Set(skippedMatches.flatMap((student) => student?.id ?? []))],
    hasUnidentifiedRow,
    unlistedStudentCount: unlistedStudents.length,
    studentsToWithdraw: hasUnidentifiedRow ? [] : sortByName(unlistedStudents),
  };
}
