import { z } from 'zod';
import { relationshipSchema } from '@/domain/account/user';
import { createRequiredTextSchema, emailSchema, nameSchema, optionalPhoneSchema } from '@/domain/database/fields';
import { MAX_FAMILY_MEMBER_COUNT, MAX_FAMILY_STUDENT_COUNT } from '@/domain/family/family';
import { MAX_EXTERNAL_ID_LENGTH } from '@/domain/school/student';
import { normalizeName } from './name-matching';

const externalIdSchema = createRequiredTextSchema(MAX_EXTERNAL_ID_LENGTH);

const plannedContactSchema = z.object({
  externalId: externalIdSchema.nullable(),
  name: nameSchema,
  relationship: relationshipSchema,
  email: emailSchema.nullable(),
  phone: optionalPhoneSchema,
});
export type PlannedContact = z.infer<typeof plannedContactSchema>;

const plannedStudentSchema = z.object({
  rowNumber: z.number().int().positive(),
  externalId: externalIdSchema,
  name: nameSchema,
  groupName: nameSchema.nullable(),
  familyExternalId: externalIdSchema.nullable(),
  /** The contacts for whom the file says "may pick up: no". */
  deniedContacts: z.array(plannedContactSchema).max(MAX_FAMILY_MEMBER_COUNT),
});
export type PlannedStudent = z.infer<typeof plannedStudentSchema>;

export const plannedFamilySchema = z.object({
  name: nameSchema,
  students: z.array(plannedStudentSchema).min(1).max(MAX_FAMILY_STUDENT_COUNT),
  /** The first is the master. With none, the students are imported without a family. */
  relatives: z.array(plannedContactSchema).max(MAX_FAMILY_MEMBER_COUNT),
});
export type PlannedFamily = z.infer<typeof plannedFamilySchema>;

const NATIONAL_NUMBER_LENGTH = 10;
const FILLER_PHONE_PATTERN = /^((\d)\2*|1234567890?|)$/;
const FILLER_EMAIL_PATTERN = /^(no|na|none|no-?e?mail|no-?reply|unknown|sin-?correo|notiene)@/;

/** Contacts that share a key are one person: the same id, or the same name with the same e-mail or phone. */
export function getIdentityKeys({ externalId, name, email, phone }: Omit<PlannedContact, 'relationship'>): string[] {
  const digits = phone.replace(/\D/g, '').slice(-NATIONAL_NUMBER_LENGTH);
  const normalizedName = normalizeName(name);
  return [
    externalId !== null && `contact:${externalId}`,
    email !== null && !FILLER_EMAIL_PATTERN.test(email) && `email:${normalizedName}:${email}`,
    !FILLER_PHONE_PATTERN.test(digits) && `phone:${normalizedName}:${digits}`,
  ].filter((key) => key !== false);
}

function hasSharedIdentityKey(first: PlannedContact, second: PlannedContact): boolean {
  const keys = getIdentityKeys(first);
  return getIdentityKeys(second).some((key) => keys.includes(key));
}

export function getFamilyKeys({ familyExternalId }: Pick<PlannedStudent, 'familyExternalId'>): string[] {
  return familyExternalId === null ? [] : [`family:${familyExternalId}`];
}

export function getStudentKey({ externalId }: PlannedStudent): string {
  return `student:${externalId}`;
}

/** A relative may collect every student of the family, so a denial for one student applies to all. */
export function isContactDenied(contact: PlannedContact, students: readonly PlannedStudent[]): boolean {
  return students
    .flatMap(({ deniedContacts }) => deniedContacts)
    .some(
      (denied) => normalizeName(denied.name) === normalizeName(contact.name) || hasSharedIdentityKey(denied, contact),
    );
}
