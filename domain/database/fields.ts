import { z } from 'zod';

// An error message in a schema is a key of the `validation` table in locales/, so forms and the server share each rule.

export const MAX_NAME_LENGTH = 100;

/** Excludes "/" and the `__name__` pattern that Firestore reserves, so an id cannot address another path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/, 'required');

/** Milliseconds since the Unix epoch, before the year 2100. */
export const timestampSchema = z
  .number()
  .int()
  .nonnegative()
  .max(Date.UTC(2100, 0, 1));

/** A calendar date in the school's time zone, as YYYY-MM-DD. */
export const schoolDaySchema = z.iso.date('required');

export const timeOfDaySchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'required');
export const colorHexSchema = z.string().regex(/^#[0-9A-F]{6}$/i, 'required');

export function createRequiredTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1, 'required').max(maxLength, 'tooLong');
}

export function createOptionalTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, 'tooLong');
}

export const nameSchema = createRequiredTextSchema(MAX_NAME_LENGTH);
export const reasonTextSchema = createRequiredTextSchema(200);
export const emailSchema = z.string().trim().toLowerCase().max(254, 'tooLong').pipe(z.email('emailInvalid'));
export const passwordSchema = z.string().min(8, 'passwordTooShort').max(128, 'tooLong');

/** Accepts 7 to 15 digits with the usual punctuation, and preserves the formatting. */
export const phoneSchema = z
  .string()
  .trim()
  .max(30, 'phoneInvalid')
  .refine((phone) => /^\+?\d{7,15}$/.test(phone.replace(/[\s().-]/g, '')), 'phoneInvalid');

export const optionalPhoneSchema = z
  .string()
  .trim()
  .refine((phone) => phone === '' || phoneSchema.safeParse(phone).success, 'phoneInvalid');

export const LANGUAGES = ['en', 'es'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;
