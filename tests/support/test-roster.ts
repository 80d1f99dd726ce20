import type { Result } from '@/domain/commands/result';
import { compareRoster } from '@/domain/roster/compare-roster';
import { planRoster, type RosterPlan, suggestSettings } from '@/domain/roster/plan-roster';
import { readRosterTable } from '@/domain/roster/read-table';
import type { Student } from '@/domain/school/student';
import { createRosterImport } from '@/stores/roster/roster-import';

interface PlanOptions {
  knownStudents?: Student[];
  categoryOverrides?: Map<string, boolean>;
}

export function tryPlanCsv(csv: string, { knownStudents, ...settings }: PlanOptions = {}): Result<RosterPlan> {
  const table = readRosterTable(new TextEncoder().encode(csv));
  return table.isAccepted ? planRoster(table.output, { ...suggestSettings(table.output), ...settings }, knownStudents) : table;
}

export function planCsv(csv: string, options?: PlanOptions): RosterPlan {
  const plan = tryPlanCsv(csv, options);
  if (!plan.isAccepted) throw new Error(`The roster was refused with reason (${plan.reason})`);
  return plan.output;
}

/** Builds the import as the screen does. The caller sends its batches. */
export function prepareRosterImport(client: Parameters<typeof createRosterImport>[0], csv: string, knownStudents: Student[] = []) {
  const plan = planCsv(csv, { knownStudents });
  return createRosterImport(client, plan, compareRoster(plan, knownStudents));
}

/** Generates a row for the mother and a row for the father of each student, in 24 groups, with no siblings. */
export function generateRosterCsv(studentCount: number): string {
  const rows = Array.from({ length: studentCount }, (_, index) => {
    const student = `S${index},Student ${index},Group ${index % 24}`;
    return [
      `${student},M${index},Mother ${index},Mother,${2_020_000_000 + index}`,
      `${student},F${index},Father ${index},Father,${3_030_000_000 + index}`,
    ];
  });
  return ['Student ID,Student name,Group,Contact ID,Contact name,Relationship,Phone', ...rows.flat()].join('\n');
}
