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
  return table.isAccepted
    ? planRoster(table.output, { ...suggestSettings(table.output), ...settings }, knownStudents)
    : table;
}

export function planCsv(csv: string, options?: PlanOptions): RosterPlan {
  const plan = tryPlanCsv(csv, options);
  if (!plan.isAccepted) throw new Error(`The roster was refused with reason (${plan.reason})`);
  return plan.output;
}

/** Builds the import as the screen does. The caller sends its batches. */
export function prepareRosterImport(
  client: Parameters<typeof createRosterImport>[0],
  csv: string,
  knownStudents: Student[] = [],
) {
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

const HEADERS = {
  studentId: 'Student ID',
  student: 'Student name',
  group: 'Group',
  familyId: 'Family ID',
  contactId: 'Contact ID',
  contact: 'Contact name',
  relationship: 'Relationship',
  type: 'Contact type',
  email: 'E-mail',
  phone: 'Phone',
  phoneType: 'Phone type',
  mayPickUp: 'May pick up',
};

export type RosterCells = Partial<typeof HEADERS>;

/** Spread a student and a contact to make a row. */
export const ROSTER_CELLS = {
  sofia: { studentId: 'S1', student: 'Sofía Ruiz', group: '4 B' },
  mateo: { studentId: 'S2', student: 'Mateo Ruiz', group: '1 A' },
  elena: { contactId: 'C1', contact: 'Elena Ruiz', relationship: 'Mother', phone: '5550100101' },
  daniel: { contactId: 'C2', contact: 'Daniel Ruiz', relationship: 'Father', phone: '5550100102' },
} satisfies Record<string, RosterCells>;

/** Does not quote the cells, so that a test can write a malformed row. */
export function buildRosterCsv(rows: readonly RosterCells[]): string {
  const formatRow = (row: Record<string, string | undefined>): string =>
    Object.keys(HEADERS)
      .map((field) => row[field] ?? '')
      .join(',');
  return [HEADERS, ...rows].map(formatRow).join('\n');
}

export function listFamilyNames({ families }: RosterPlan) {
  return families.map(({ students, relatives }) => ({
    students: students.map(({ name }) => name),
    relatives: relatives.map(({ name }) => name),
  }));
}
