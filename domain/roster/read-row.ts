import { MAX_NAME_LENGTH } from '@/domain/database/fields';
import { MAX_EXTERNAL_ID_LENGTH } from '@/domain/school/student';
import {
  isInactiveStatus,
  isRoundedNumber,
  parseAnswer,
  parseEmail,
  parseId,
  parsePhone,
  readName,
  readText,
  readValues,
} from './cell-values';
import type { ColumnMapping, ContactMapping, RosterSettings } from './column-mapping';
import { createContactCategory, isParentOrGuardian, isPrimaryType, parseRelationship } from './contact-category';
import type { TableRow } from './read-table';
import type { RosterContact, RosterEntry, RowError } from './roster-entry';

const QUOTED_VALUE_LENGTH = 40;

function createErrors(rowNumber: number, cause: RowError['cause'], values: readonly string[]): RowError[] {
  return values.map((value) => ({ rowNumber, cause, value: value.slice(0, QUOTED_VALUE_LENGTH) }));
}

function validateValues(rowNumber: number, names: readonly string[], ids: readonly (string | null)[]): RowError[] {
  const longValues = [
    ...names.filter((name) => name.length > MAX_NAME_LENGTH),
    ...ids.filter((id) => id !== null).filter((id) => id.length > MAX_EXTERNAL_ID_LENGTH),
  ];
  return [
    ...createErrors(rowNumber, 'valueTooLong', longValues),
    ...createErrors(rowNumber, 'roundedId', ids.filter(isRoundedNumber)),
  ];
}

function getAccess(
  { cells }: TableRow,
  { columns }: ContactMapping,
  isCategoryAllowed: boolean,
): RosterContact['access'] {
  const permissions = readValues(cells, columns.mayPickUp).map(parseAnswer);
  const prohibitions = readValues(cells, columns.mustNotPickUp).map(parseAnswer);
  if (permissions.includes(false) || prohibitions.includes(true)) return 'denied';
  if (readValues(cells, columns.status).some(isInactiveStatus)) return 'inactive';
  return permissions.includes(true) || isCategoryAllowed ? 'allowed' : 'categoryNotAllowed';
}

function readContact(row: TableRow, mapping: ContactMapping, settings: RosterSettings): RosterContact | null {
  const { rowNumber, cells } = row;
  const { columns, headerRole } = mapping;
  const externalId = parseId(readText(cells, columns.id));
  const name = readName(cells, columns.name);
  const isFax = /fax/i.test(readText(cells, columns.phoneType));
  const [emailText = ''] = readValues(cells, columns.email);
  const [phoneText = ''] = readValues(cells, columns.phone?.slice(isFax ? 1 : 0));
  if (!name && !externalId && !emailText && !phoneText) return null;

  const relationshipText = readText(cells, columns.relationship);
  // "Neighbor" under the header "Guardian 2 relationship" is not a guardian.
  const isHeaderOverridden =
    relationshipText !== '' && isParentOrGuardian({ relationship: parseRelationship(headerRole) });
  const typeText = readText(cells, columns.type) || (isHeaderOverridden ? '' : headerRole);
  const category = createContactCategory(relationshipText, typeText, settings.categoryOverrides);
  const access = getAccess(row, mapping, category.isAllowed);
  const primaryText = readText(cells, columns.isPrimary);
  const email = emailText ? parseEmail(emailText) : null;
  const phone = phoneText ? parsePhone(phoneText) : null;

  const answers = [...readValues(cells, columns.mayPickUp), ...readValues(cells, columns.mustNotPickUp)];
  const errors = createErrors(
    rowNumber,
    'invalidPickupAnswer',
    answers.filter((answer) => parseAnswer(answer) === null),
  );
  // Only the contacts that the import uses are validated, so a doctor with no name leaves no student out.
  if (access === 'allowed' || access === 'denied') {
    if (!name) errors.push({ rowNumber, cause: 'missingContactName' });
    errors.push(...validateValues(rowNumber, [name], [externalId]));
  }
  const warnings = [
    ...createErrors(rowNumber, 'invalidEmail', emailText && !email ? [emailText] : []),
    ...createErrors(rowNumber, 'invalidPhone', phoneText && !phone ? [phoneText] : []),
  ];

  return {
    rowNumber,
    externalId,
    name,
    email,
    phone: phone ?? '',
    relationship: parseRelationship(relationshipText || typeText),
    category,
    isPrimary: parseAnswer(primaryText) ?? [primaryText, typeText, headerRole].some(isPrimaryType),
    access,
    errors,
    warnings: access === 'allowed' ? warnings : [],
  };
}

export function readContacts(row: TableRow, settings: RosterSettings): RosterContact[] {
  return settings.mapping.contacts
    .filter(({ columns }) => columns.name?.length)
    .flatMap((mapping) => readContact(row, mapping, settings) ?? []);
}

/** A student whom the file marks as withdrawn counts as not listed. */
export function isInactiveStudent({ cells, hasExtraCells }: TableRow, { student }: ColumnMapping): boolean {
  return !hasExtraCells && readValues(cells, student.status).some(isInactiveStatus);
}

export function readEntry(row: TableRow, { student: columns }: ColumnMapping, contacts: RosterContact[]): RosterEntry {
  const { rowNumber, cells } = row;
  const externalId = parseId(readText(cells, columns.id)) ?? '';
  const name = readName(cells, columns.name);
  const groupName = readText(cells, columns.group);
  const familyExternalId = parseId(readText(cells, columns.familyId));

  const errors: RowError[] = [];
  if (row.hasExtraCells) errors.push({ rowNumber, cause: 'extraCells' });
  if (!externalId) errors.push({ rowNumber, cause: 'missingStudentId' });
  if (!name) errors.push({ rowNumber, cause: 'missingStudentName' });
  errors.push(...validateValues(rowNumber, [name, groupName], [externalId, familyExternalId]));

  return {
    rowNumber,
    externalId,
    name,
    surname: readText(cells, columns.name?.slice(1)),
    groupName: groupName || null,
    familyExternalId,
    contacts: row.hasExtraCells ? [] : contacts,
    errors: [...errors, ...contacts.flatMap((contact) => contact.errors)],
  };
}
