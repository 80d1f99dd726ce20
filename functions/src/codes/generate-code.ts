import { randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH } from '@/domain/codes/code';

const DIGITS = '0123456789';
const ID_ALPHABET = `${DIGITS}ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz`;

function generateString(alphabet: string, length: number): string {
  return Array.from({ length }, () => alphabet.charAt(randomInt(alphabet.length))).join('');
}

export function generateId(): string {
  return generateString(ID_ALPHABET, 20);
}

export function generateDigits(digitCount: number): string {
  return generateString(DIGITS, digitCount);
}

/** Returns an 8-character code with at least one letter, which distinguishes it from a credential id. */
export function generateCode(): string {
  const code = generateString(CODE_ALPHABET, CODE_LENGTH);
  return /[A-Z]/.test(code) ? code : generateCode();
}

/** Calls `generateValue` until `findRecord` finds no record for the value. */
export async function generateUnusedValue(
  generateValue: () => string,
  findRecord: (value: string) => Promise<unknown>,
): Promise<string> {
  const value = generateValue();
  return (await findRecord(value)) === null ? value : generateUnusedValue(generateValue, findRecord);
}
