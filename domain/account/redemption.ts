import { z } from 'zod';
import { codeSchema, sixDigitCodeSchema } from '@/domain/codes/code';
import { emailSchema, languageSchema, nameSchema, passwordSchema, phoneSchema } from '@/domain/database/fields';
import { relationshipSchema } from './user';

export const registrationCodeFormSchema = z.object({ code: codeSchema });
/** `email` is null when the school already has one. */
export const registrationFormSchema = z.object({ email: emailSchema.nullable(), password: passwordSchema });
export const recoveryFormSchema = z.object({ code: codeSchema, email: emailSchema, password: passwordSchema });
export const invitationKeyFormSchema = z.object({ key: sixDigitCodeSchema });
export const joinFormSchema = z.object({
  name: nameSchema,
  relationship: relationshipSchema,
  phone: phoneSchema,
  email: emailSchema,
  password: passwordSchema,
});

/** The input of `redeemCode`. A retry repeats the `requestId` of the attempt that failed or got no answer. */
export const redemptionRequestSchema = z.discriminatedUnion('type', [
  registrationCodeFormSchema.extend({ type: z.literal('checkRegistrationCode') }),
  registrationFormSchema.extend({ type: z.literal('register'), requestId: z.uuid(), code: codeSchema }),
  recoveryFormSchema.extend({ type: z.literal('recoverAccount') }),
  invitationKeyFormSchema.extend({ type: z.literal('checkInvitationKey') }),
  joinFormSchema.extend({
    type: z.literal('joinFamily'),
    requestId: z.uuid(),
    key: sixDigitCodeSchema,
    language: languageSchema,
  }),
]);

export type RedemptionType = z.output<typeof redemptionRequestSchema>['type'];
export type RedemptionRequest<Type extends RedemptionType> = Extract<
  z.output<typeof redemptionRequestSchema>,
  { type: Type }
>;
/** The types that change data. Each is the `action` of an ActivityLog row. */
export type RedemptionAction = Extract<RedemptionType, 'register' | 'recoverAccount' | 'joinFamily'>;

const schoolPreviewSchema = z.object({ schoolName: z.string(), privacyNotice: z.string() });
export type SchoolPreview = z.infer<typeof schoolPreviewSchema>;

const sessionGrantSchema = z.object({ customToken: z.string() });

const outputSchemas = {
  checkRegistrationCode: schoolPreviewSchema.extend({ name: z.string(), maskedEmail: z.string().nullable() }),
  register: sessionGrantSchema,
  recoverAccount: sessionGrantSchema,
  checkInvitationKey: schoolPreviewSchema,
  joinFamily: sessionGrantSchema.extend({ registrationCode: z.string() }),
};
export type RedemptionOutput<Type extends RedemptionType> = z.output<(typeof outputSchemas)[Type]>;
export const REDEMPTION_OUTPUT_SCHEMAS: { [Type in RedemptionType]: z.ZodType<RedemptionOutput<Type>> } = outputSchemas;

/** Returns "e•••@example.com". Recovery requires the address, so a code alone must not reveal it. */
export function maskEmail(email: string): string {
  return `${email.charAt(0)}•••${email.slice(email.lastIndexOf('@'))}`;
}
