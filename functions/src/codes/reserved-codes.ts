import { z } from 'zod';
import { CODE_LENGTH } from '@/domain/codes/code';
import { defineCollection } from '@/domain/database/collection';
import type { DocumentStore } from '@/functions/src/database/document-store';
import { generateCode, generateDigits, generateUnusedValue } from './generate-code';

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
