import { createHash, randomInt } from 'node:crypto';
import { z } from 'zod';
import { CODE_ALPHABET, CODE_LENGTH } from '@/domain/codes/code';
import { defineCollection } from '@/domain/database/collection';
import type { DocumentStore } from '@/functions/src/database/document-store';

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

export function computeSha256(data: string | Uint8Array): string {
  return createHash('sha256').update(data).digest('hex');
}

export const reservedCodesCollection = defineCollection('reservedCodes', z.object({ id: z.string() }));

async function reserveUniqueValue(store: DocumentStore, generateValue: () => string): Promise<string> {
  const value = await generateUnusedValue(generateValue, (candidate) => store.get(reservedCodesCollection, candidate));
  store.set(reservedCodesCollection, { id: value });
  return value;
}

/** Returns a code for the gate's manual field that no pickup code, visit or boarding pass of the school has had. */
export function reserveGateCode(store: DocumentStore): Promise<string> {
  return reserveUniqueValue(store, generateCode);
}

export function reserveCredentialId(store: DocumentStore): Promise<string> {
  return reserveUniqueValue(store, () => generateDigits(CODE_LENGTH));
}
