import type { Result } from '@/domain/commands/result';
import { MAX_FAMILY_MEMBER_COUNT, MAX_FAMILY_STUDENT_COUNT } from '@/domain/family/family';
import type { Student } from '@/domain/school/student';
import { type RosterSettings, validateMapping } from './column-mapping';
import type { ContactCategory } from './contact-category';
import { groupByKeys } from './grouping';
import { mergeEntries } from './merge-entries';
import { normalizeName } from './name-matching';
import { groupSiblings, planFamily } from './plan-family';
import type { PlannedFamily } from './planned-family';
import { readEntries } from './read-layouts';
import type { RosterTable } from './read-table';
import type { OmittedContact, RosterEntry, RowError } from './roster-entry';
import { suggestMapping } from './suggest-mapping';

export interface RosterPlan {
  families: PlannedFamily[];
  /** The first error of each bad row, in row order. */
  errors: RowError[];
  /** The invalid values that are ignored in rows that are imported. */
  warnings: RowError[];
  /** The students whom `errors` leave out, as far as their rows are readable. */
  skippedStudents: Pick<RosterEntry, 'externalId' | 'name'>[];
  omittedContacts: OmittedContact[];
  categories: (ContactCategory & { contactCount: number })[];
}

type KnownStudent = Pick<Student, 'externalId' | 'name'>;

export function suggestSettings(table: RosterTable): RosterSettings {
  return { mapping: suggestMapping(table), categoryOverrides: new Map() };
}

function getLooseStudentKey({ externalId, name }: KnownStudent): string {
  return `${externalId?.replace(/^0+|\W/g, '').toLowerCase()}:${normalizeName(name)}`;
}

/** A spreadsheet saves "00123" as "123". A known student with the same name keeps the id that they have. */
function restoreKnownIds(entries: readonly RosterEntry[], knownStudents: readonly KnownStudent[]): RosterEntry[] {
  const knownIds = new Set(knownStudents.map(({ externalId }) => externalId));
  const idsByLooseKey = new Map(knownStudents.map((student) => [getLooseStudentKey(student), student.externalId]));
  return entries.map((entry) =>
    knownIds.has(entry.externalId)
      ? entry
      : { ...entry, externalId: idsByLooseKey.get(getLooseStudentKey(entry)) ?? entry.externalId },
  );
}

function sortByRow<T extends { rowNumber: number }>(items: T[]): T[] {
  return items.sort((first, second) => first.rowNumber - second.rowNumber);
}

function listCategories(entries: readonly RosterEntry[]): RosterPlan['categories'] {
  const categories = entries.flatMap(({ contacts }) => contacts.map(({ category }) => category));
  return Array.from(groupByKeys(categories, ({ key }) => [key]).values(), (group) => ({
    ...group[0],
    contactCount: group.length,
  }));
}

export function planRoster(
  table: RosterTable,
  settings: RosterSettings,
  knownStudents: readonly KnownStudent[] = [],
): Result<RosterPlan> {
  const refusal = validateMapping(settings.mapping, table.headers);
  if (refusal) return refusal;

  const { entries: fileEntries, omittedContacts } = readEntries(table.rows, settings);
  const entries = restoreKnownIds(fileEntries, knownStudents);
  const students = mergeEntries(entries);
  const errors = students.flatMap((student) => student.errors);
  const validStudents = students.filter((student) => student.errors.length === 0);
  const families: PlannedFamily[] = [];

  for (const siblings of groupSiblings(validStudents)) {
    const familyPlan = siblings.length <= MAX_FAMILY_STUDENT_COUNT ? planFamily(siblings) : null;
    if (familyPlan && familyPlan.family.relatives.length <= MAX_FAMILY_MEMBER_COUNT) {
      families.push(familyPlan.family);
      omittedContacts.push(...familyPlan.omittedContacts);
    } else {
      for (const { rowNumber } of siblings) errors.push({ rowNumber, cause: 'familyTooLarge' });
    }
  }

  const plannedIds = new Set(families.flatMap((family) => family.students.map(({ externalId }) => externalId)));
  const errorsByRow = groupByKeys(errors, ({ rowNumber }) => [rowNumber]);
  return {
    isAccepted: true,
    output: {
      families,
      errors: sortByRow(Array.from(errorsByRow.values(), ([firstError]) => firstError)),
      warnings: sortByRow(validStudents.flatMap(({ contacts }) => contacts).flatMap(({ warnings }) => warnings)),
      skippedStudents: entries.filter(({ externalId }) => !plannedIds.has(externalId)),
      omittedContacts: sortByRow(omittedContacts),
      categories: listCategories(entries),
    },
  };
}
