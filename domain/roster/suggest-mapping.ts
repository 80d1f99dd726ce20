import { parseAnswer } from './cell-values';
import type { ColumnMapping, ContactMapping } from './column-mapping';
import { type HeaderAttribute, type ParsedHeader, parseHeader } from './parse-header';
import type { RosterTable } from './read-table';

interface Column extends ParsedHeader {
  index: number;
  sampleValues: string[];
}

const SAMPLE_ROW_COUNT = 50;
const STUDENT_ATTRIBUTES: readonly HeaderAttribute[] = ['group', 'grade', 'familyId'];
const RELATION_ATTRIBUTES: readonly HeaderAttribute[] = ['relationship', 'isPrimary', 'mayPickUp', 'mustNotPickUp'];
const IDENTITY_ATTRIBUTES: readonly HeaderAttribute[] = ['id', 'name', 'firstName', 'lastName', 'secondLastName'];
const REPEATABLE_ATTRIBUTES: readonly HeaderAttribute[] = ['email', 'phone', 'phoneType'];

function findIndexes(columns: readonly Column[], ...attributes: HeaderAttribute[]): number[] {
  return attributes.flatMap((attribute) =>
    columns.filter((column) => column.attribute === attribute).map(({ index }) => index),
  );
}

/** Returns at most one index, preferring the earlier attribute. */
function findFirstIndex(columns: readonly Column[], ...attributes: HeaderAttribute[]): number[] {
  return findIndexes(columns, ...attributes).slice(0, 1);
}

function findNameIndexes(columns: readonly Column[]): number[] {
  const surnameIndexes = [...findFirstIndex(columns, 'lastName'), ...findFirstIndex(columns, 'secondLastName')];
  if (surnameIndexes.length === 0) return findFirstIndex(columns, 'name', 'firstName');
  return [...findFirstIndex(columns, 'firstName', 'name'), ...surnameIndexes];
}

/** A group column that holds only a letter needs the grade: "4" and "B" are the group "4 B". */
function findGroupIndexes(columns: readonly Column[]): number[] {
  const group = columns.find(({ attribute }) => attribute === 'group');
  if (group?.sampleValues.some((value) => value.length > 1)) return [group.index];
  return [...findFirstIndex(columns, 'grade'), ...findFirstIndex(columns, 'group')];
}

/** A header with no subject, such as "Last name", describes the student until the student has that value. */
function isStudentColumn({ attribute, subject }: Column, studentColumns: Column[], hasContact: boolean): boolean {
  if (STUDENT_ATTRIBUTES.includes(attribute)) return true;
  if (RELATION_ATTRIBUTES.includes(attribute)) return false;
  if (subject !== null) return subject === 'student';
  const existingIndexes =
    attribute === 'name' ? findIndexes(studentColumns, 'name', 'firstName') : findIndexes(studentColumns, attribute);
  return !hasContact || (IDENTITY_ATTRIBUTES.includes(attribute) && existingIndexes.length === 0);
}

/** Returns the columns of the contact that `column` continues, or undefined when it starts another contact. */
function findContactColumns(contacts: Column[][], column: Column): Column[] | undefined {
  const isRepeatable = REPEATABLE_ATTRIBUTES.includes(column.attribute);
  const candidates = contacts.filter(
    (columns) =>
      (isRepeatable || findIndexes(columns, column.attribute).length === 0) &&
      (column.role === '' || columns.every(({ role }) => role === '' || role === column.role)),
  );
  if (column.ordinal === '') return candidates.at(-1);
  // "Mother phone 2" is a second phone, but "Contact 2 phone" is a second contact.
  const isSecondValue = isRepeatable && (column.role !== '' || column.subject === null);
  return (
    candidates.filter((columns) => columns[0]?.ordinal === column.ordinal).at(-1) ??
    candidates.filter((columns) => isSecondValue && columns[0]?.ordinal === '').at(-1)
  );
}

function createContactMapping(columns: readonly Column[]): ContactMapping {
  return {
    headerRole: columns.find(({ role }) => role !== '')?.role ?? '',
    columns: {
      id: findFirstIndex(columns, 'sourcedId', 'id'),
      name: findNameIndexes(columns),
      relationship: findFirstIndex(columns, 'relationship', 'role'),
      type: findFirstIndex(columns, 'type'),
      isPrimary: findFirstIndex(columns, 'isPrimary'),
      email: findIndexes(columns, 'email'),
      phone: findIndexes(columns, 'phone', 'number'),
      phoneType: findFirstIndex(columns, 'phoneType'),
      mayPickUp: findIndexes(columns, 'mayPickUp'),
      mustNotPickUp: findIndexes(columns, 'mustNotPickUp'),
      status: findIndexes(columns, 'status', 'enabledUser'),
    },
  };
}

function createStudentMapping(columns: readonly Column[]): ColumnMapping['student'] {
  const explicitColumns = columns.filter(({ subject }) => subject === 'student');
  return {
    id: [...findIndexes(explicitColumns, 'id', 'number'), ...findIndexes(columns, 'id')].slice(0, 1),
    name: findNameIndexes(columns),
    group: findGroupIndexes(columns),
    familyId: findFirstIndex(columns, 'familyId'),
    status: findFirstIndex(columns, 'status'),
  };
}

function parseColumns({ headers, rows }: RosterTable): Column[] {
  return headers.flatMap((header, index) => {
    const parsedHeader = parseHeader(header);
    if (!parsedHeader) return [];
    const sampleValues = rows.slice(0, SAMPLE_ROW_COUNT).flatMap(({ cells }) => cells[index] || []);
    const column = { ...parsedHeader, index, sampleValues };
    // "Pickup time" holds no yes or no.
    const holdsAnswers = sampleValues.some((value) => parseAnswer(value) !== null);
    if (column.attribute === 'otherPickup' && !holdsAnswers) return [];
    // "Primary contact" holds either a flag or a name.
    const holdsNames = sampleValues.some((value) => value.includes(' ') && parseAnswer(value) === null);
    return column.attribute === 'isPrimary' && column.subject === 'contact' && holdsNames
      ? { ...column, attribute: 'name', role: `primary ${column.role}`.trim() }
      : column;
  });
}

export function suggestMapping(table: RosterTable): ColumnMapping {
  const allColumns = parseColumns(table);
  const columns = allColumns.filter(({ attribute }) => attribute !== 'otherPickup');
  // A yes or no about pickups must not be guessed or ignored. With no name column, `validateMapping` reports it.
  const unassignedContacts = findIndexes(allColumns, 'otherPickup').map((index) => ({
    headerRole: '',
    columns: { mayPickUp: [index] },
  }));
  const sourcedIdIndexes = findFirstIndex(columns, 'sourcedId');
  if (sourcedIdIndexes.length > 0) {
    const student = {
      ...createStudentMapping(columns),
      id: sourcedIdIndexes,
      role: findFirstIndex(columns, 'role'),
      agentIds: findFirstIndex(columns, 'agentIds'),
    };
    return { layout: 'oneRoster', student, contacts: [createContactMapping(columns), ...unassignedContacts] };
  }

  const studentColumns: Column[] = [];
  const contacts: Column[][] = [];
  for (const column of columns) {
    const owner = isStudentColumn(column, studentColumns, contacts.length > 0)
      ? studentColumns
      : findContactColumns(contacts, column);
    if (owner) owner.push(column);
    else contacts.push([column]);
  }
  return {
    layout: 'contactColumns',
    student: createStudentMapping(studentColumns),
    contacts: [...contacts.map(createContactMapping), ...unassignedContacts],
  };
}
