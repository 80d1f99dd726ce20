import { z } from 'zod';
import { sixDigitCodeSchema } from '@/domain/codes/code';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema } from '@/domain/database/fields';
import { mediaUrlSchema } from '@/domain/media/media';
import { documentFieldsSchema } from './document';

export const confirmationFormSchema = z.object({ code: sixDigitCodeSchema });

const documentRefSchema = z.object({ docId: idSchema });
const documentInputSchema = documentFieldsSchema.extend({ pdfUrl: mediaUrlSchema });

export const documentsCommands = {
  publishDocument: defineCommand({
    roles: ['admin'],
    input: documentInputSchema.omit({ isOpen: true }),
    output: documentRefSchema,
  }),
  updateDocument: defineCommand({
    roles: ['admin'],
    input: documentInputSchema.extend({ docId: idSchema }),
    output: z.null(),
  }),
  deleteDocument: defineCommand({ roles: ['admin'], input: documentRefSchema, output: z.null() }),
  sendDocumentReminder: defineCommand({
    roles: ['admin'],
    input: documentRefSchema,
    output: z.object({ familyCount: z.number() }),
  }),
  /** The code reaches the caller only by notification. */
  sendConfirmationCode: defineCommand({ roles: ['master'], input: documentRefSchema, output: z.null() }),
  acceptDocument: defineCommand({
    roles: ['master'],
    input: confirmationFormSchema.extend({ docId: idSchema, signatureUrl: mediaUrlSchema.nullable() }),
    output: z.null(),
  }),
};
