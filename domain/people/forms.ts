import { z } from 'zod';
import { relationshipSchema, roleSchema } from '@/domain/account/user';
import {
  emailSchema,
  idSchema,
  languageSchema,
  nameSchema,
  optionalPhoneSchema,
  schoolDaySchema,
} from '@/domain/database/fields';

/** The roles of people who belong to no family. */
export const SCHOOL_ROLES = ['staff', 'viewer', 'admin', 'temporary'] as const;

/** A master is created with their family. */
export const NEW_PERSON_ROLES = ['relative', ...SCHOOL_ROLES] as const;

/** Keeps `validUntil` within `timestampSchema` in every time zone. */
export const MAX_LAST_DAY = '2099-12-01';

const optionalEmailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .refine((email) => email === '' || emailSchema.safeParse(email).success, 'emailInvalid');

const contactSchema = z.object({
  name: nameSchema,
  relationship: relationshipSchema.nullable(),
  phone: optionalPhoneSchema,
  email: optionalEmailSchema,
  language: languageSchema,
});
export type ContactValues = z.infer<typeof contactSchema>;

/** The last day on which a `temporary` account works. */
const lastDaySchema = schoolDaySchema.refine((day) => day <= MAX_LAST_DAY, 'invalid').nullable();

function hasRequiredLastDay({ role, lastDay }: { role: string; lastDay: string | null }): boolean {
  return role !== 'temporary' || lastDay !== null;
}

export const personDetailsSchema = contactSchema.extend({ userId: idSchema });

export const newPersonSchema = contactSchema
  .extend({ role: roleSchema.extract(NEW_PERSON_ROLES), familyId: idSchema.nullable(), lastDay: lastDaySchema })
  .refine(hasRequiredLastDay, { path: ['lastDay'], message: 'required' })
  .refine(({ role, familyId }) => role !== 'relative' || familyId !== null, { path: ['familyId'], message: 'required' })
  .refine(({ role, relationship }) => role !== 'relative' || relationship !== null, {
    path: ['relationship'],
    message: 'required',
  });

export const roleChangeSchema = z
  .object({ userId: idSchema, role: roleSchema.extract(SCHOOL_ROLES), lastDay: lastDaySchema })
  .refine(hasRequiredLastDay, { path: ['lastDay'], message: 'required' });

/** The contact fields are the master's. `studentId` joins the new family. */
export const newFamilySchema = contactSchema
  .extend({ familyName: nameSchema, studentId: idSchema.nullable() })
  .refine(({ relationship }) => relationship !== null, { path: ['relationship'], message: 'required' });

export const familyNameSchema = z.object({ familyId: idSchema, familyName: nameSchema });
