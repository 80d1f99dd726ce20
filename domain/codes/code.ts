import { z } from 'zod';

/** Omits the look-alike characters 0, O, 1, I and L. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const CODE_LENGTH = 8;

export function normalizeCode(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** Formats an 8-character code as "7KQM-4XDP". */
export function formatCode(code: string): string {
  return `${code.slice(0, 4)}-${code.slice(4)}`;
}

/** Formats an 8-digit credential id as "4821 0937". */
export function formatCredentialId(credentialId: string): string {
  return `${credentialId.slice(0, 4)} ${credentialId.slice(4)}`;
}

function createTypedCodeSchema(pattern: RegExp, message: string): z.ZodType<string, string> {
  return z.string().max(40, message).transform(normalizeCode).pipe(z.string().regex(pattern, message));
}

export const codeSchema = createTypedCodeSchema(/^[A-Z0-9]{8}$/, 'codeLength');
export const sixDigitCodeSchema = createTypedCodeSchema(/^\d{6}$/, 'sixDigits');

/** A credential id has only digits and a generated code always has a letter, so one field can take both. */
export const credentialIdSchema = createTypedCodeSchema(/^\d{8}$/, 'credentialIdLength');
