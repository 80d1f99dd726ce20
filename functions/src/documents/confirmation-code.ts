import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { CONFIRMATION_CODE_LENGTH, type DocumentConfirmation } from '@/domain/documents/confirmation';
import { DAY_MS } from '@/domain/time/duration';
import { generateDigits } from '@/functions/src/codes/generate-code';
import { computeSha256 } from '@/functions/src/codes/sha256';
import type { CommandContext } from '@/functions/src/commands/context';

const confirmationCodesCollection = defineCollection(
  'confirmationCodes',
  z.object({ id: z.string(), codeHash: z.string() }),
  { location: 'root', retentionMs: DAY_MS },
);

function getCodeId({ school }: CommandContext, confirmation: DocumentConfirmation): string {
  return `${school.id}_${confirmation.id}`;
}

/** Includes the caller's id, so that a code does not pass to the family's next master. */
function hashCode({ caller }: CommandContext, code: string): string {
  return computeSha256(`${caller.id}:${code}`);
}

/** Returns a new code, which replaces the previous one. */
export function issueConfirmationCode(context: CommandContext, confirmation: DocumentConfirmation): string {
  const code = generateDigits(CONFIRMATION_CODE_LENGTH);
  const id = getCodeId(context, confirmation);
  context.store.set(confirmationCodesCollection, { id, codeHash: hashCode(context, code) });
  return code;
}

export async function isLatestConfirmationCode(
  context: CommandContext,
  confirmation: DocumentConfirmation,
  code: string,
): Promise<boolean> {
  const storedCode = await context.store.get(confirmationCodesCollection, getCodeId(context, confirmation));
  return storedCode?.codeHash === hashCode(context, code);
}
