import { type ImportNotice, type ImportSummary, MAX_BATCH_STUDENT_COUNT, type RosterBatch } from './commands';
import type { RosterComparison } from './compare-roster';
import type { RosterPlan } from './plan-roster';
import type { PlannedFamily } from './planned-family';

/** Never splits a family, so an interrupted import leaves only complete families. */
export function createImportBatches(importId: string, plan: RosterPlan, comparison: RosterComparison): RosterBatch[] {
  const batches: PlannedFamily[][] = [];
  let remainingCapacity = 0;
  for (const family of plan.families) {
    if (family.students.length > remainingCapacity) {
      batches.push([]);
      remainingCapacity = MAX_BATCH_STUDENT_COUNT;
    }
    batches.at(-1)?.push(family);
    remainingCapacity -= family.students.length;
  }
  return batches.map((families, batchIndex) => ({
    importId,
    batchIndex,
    batchCount: batches.length,
    families,
    skippedStudentIds: batchIndex === 0 ? comparison.skippedStudentIds : [],
    hasUnidentifiedRow: comparison.hasUnidentifiedRow,
  }));
}

export function mergeSummaries(summaries: readonly ImportSummary[]): ImportSummary {
  const sumCounts = (field: Exclude<keyof ImportSummary, 'notices'>): number =>
    summaries.reduce((sum, summary) => sum + summary[field], 0);
  return {
    createdStudentCount: sumCounts('createdStudentCount'),
    updatedStudentCount: sumCounts('updatedStudentCount'),
    createdRelativeCount: sumCounts('createdRelativeCount'),
    notices: summaries.flatMap(({ notices }) => notices),
  };
}

/** Adds to each notice the name of the student or relative that it is about. */
export function addNoticeNames(
  notices: readonly ImportNotice[],
  plan: RosterPlan,
): (ImportNotice & { name?: string })[] {
  const rows = new Map(
    plan.families.flatMap(({ students, relatives }) =>
      students.map((student) => [student.rowNumber, { student, relatives }]),
    ),
  );
  return notices.map((notice) => {
    const row = rows.get(notice.rowNumber);
    const person = notice.relativeIndex === null ? row?.student : row?.relatives[notice.relativeIndex];
    return { ...notice, name: person?.name };
  });
}
