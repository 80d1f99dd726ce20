import { MAX_FAMILY_MEMBER_COUNT } from '@/domain/family/family';
import { groupByKeys } from './grouping';
import { getGroupKey, isSimilarName, normalizeName } from './name-matching';
import type { RosterContact, RosterEntry, RowError } from './roster-entry';

function findValueConflicts(rows: readonly RosterEntry[], field: 'groupName' | 'familyExternalId'): RowError[] {
  const cells = rows.flatMap(({ rowNumber, [field]: value }) => (value === null ? [] : { rowNumber, value }));
  const [first] = cells;
  if (!first) return [];
  return cells
    .filter(({ value }) =>
      field === 'groupName' ? getGroupKey(value) !== getGroupKey(first.value) : value !== first.value,
    )
    .map((cell) => ({ ...cell, cause: 'valueConflict', otherRowNumber: first.rowNumber }));
}

function mergeRows(rows: readonly [RosterEntry, ...RosterEntry[]]): RosterEntry {
  const first = rows.find(({ name }) => name !== '') ?? rows[0];
  const contacts = rows.flatMap((row) => row.contacts);
  const errors = rows.flatMap((row) => row.errors);
  for (const { rowNumber, name, externalId } of rows) {
    if (name !== first.name && normalizeName(name) !== normalizeName(first.name))
      errors.push({ rowNumber, cause: 'studentIdConflict', value: externalId, otherRowNumber: first.rowNumber });
  }
  if (contacts.length > MAX_FAMILY_MEMBER_COUNT) errors.push({ rowNumber: first.rowNumber, cause: 'familyTooLarge' });

  return {
    ...first,
    groupName: rows.find(({ groupName }) => groupName !== null)?.groupName ?? null,
    familyExternalId: rows.find(({ familyExternalId }) => familyExternalId !== null)?.familyExternalId ?? null,
    contacts,
    errors: [...errors, ...findValueConflicts(rows, 'groupName'), ...findValueConflicts(rows, 'familyExternalId')],
  };
}

/** A contact id that names two people would merge their families. */
function findContactIdConflicts(
  entry: RosterEntry,
  contactsById: ReadonlyMap<string | null, RosterContact[]>,
): RowError[] {
  return entry.contacts.flatMap(({ rowNumber, externalId, name }) => {
    const first = contactsById.get(externalId)?.[0];
    if (externalId === null || !first || name === '' || isSimilarName(name, first.name)) return [];
    return { rowNumber, cause: 'contactIdConflict', value: externalId, otherRowNumber: first.rowNumber };
  });
}

/**
 * Returns one entry per student. An error in any row applies to the whole student: the bad row may name the primary
 * contact or deny a pickup, and a later import could not change the master.
 */
export function mergeEntries(entries: readonly RosterEntry[]): RosterEntry[] {
  const namedContacts = entries.flatMap(({ contacts }) => contacts).filter(({ name }) => name !== '');
  const contactsById = groupByKeys(namedContacts, ({ externalId }) => [externalId]);
  const rowsByStudent = groupByKeys(entries, ({ externalId, rowNumber }) => [externalId || rowNumber]);
  return Array.from(rowsByStudent.values(), mergeRows).map((entry) => ({
    ...entry,
    errors: [...entry.errors, ...findContactIdConflicts(entry, contactsById)],
  }));
}
