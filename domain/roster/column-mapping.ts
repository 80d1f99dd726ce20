import { createRefusal, type Refusal } from '@/domain/commands/result';

export const CONTACT_FIELDS = [
  'name',
  'relationship',
  'type',
  'isPrimary',
  'email',
  'phone',
  'phoneType',
  'id',
  'mayPickUp',
  'mustNotPickUp',
  'status',
] as const;

/** Only the OneRoster layout has `role` and `agentIds`. */
export type StudentField = 'id' | 'name' | 'group' | 'familyId' | 'status' | 'role' | 'agentIds';
export type ContactField = (typeof CONTACT_FIELDS)[number];

/** The column indexes of each field. The cells of a name or a group are joined in this order. */
export type FieldColumns<Field extends string> = Partial<Record<Field, readonly number[]>>;

export interface ContactMapping {
  columns: FieldColumns<ContactField>;
  /** The role that the headers state, such as "mother" in "Mother's phone". Empty for "Contact phone". */
  headerRole: string;
}

export interface ColumnMapping {
  /** `contactColumns` covers a row per student and a row per student and contact: rows merge by student id. */
  layout: 'contactColumns' | 'oneRoster';
  student: FieldColumns<StudentField>;
  contacts: readonly ContactMapping[];
}

export interface RosterSettings {
  mapping: ColumnMapping;
  /** Whether the contacts of a category may collect, by `ContactCategory.key`. A missing key has the default. */
  categoryOverrides: ReadonlyMap<string, boolean>;
}

export function validateMapping(
  { layout, student, contacts }: ColumnMapping,
  headers: readonly string[],
): Refusal | null {
  if (!student.id?.length) return createRefusal('rosterNoIdColumn');
  if (!student.name?.length) return createRefusal('rosterNoNameColumn');
  if (layout === 'oneRoster' && !student.role?.length) return createRefusal('rosterNoRoleColumn');

  // A contact with no name column is ignored, but a "no" must never be.
  const [pickupIndex] = contacts
    .filter(({ columns }) => !columns.name?.length)
    .flatMap(({ columns: { mayPickUp = [], mustNotPickUp = [] } }) => [...mayPickUp, ...mustNotPickUp]);
  return pickupIndex === undefined
    ? null
    : createRefusal('rosterUnassignedPickupColumn', { header: headers[pickupIndex] ?? '' });
}
