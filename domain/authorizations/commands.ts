import { z } from 'zod';
import { FAMILY_ROLES } from '@/domain/account/user';
import { credentialIdSchema } from '@/domain/codes/code';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema, nameSchema, schoolDaySchema } from '@/domain/database/fields';
import { studentSelectionSchema } from '@/domain/family/family';
import { mediaUrlSchema } from '@/domain/media/media';
import { validitySchema } from './validity';

export const PICKUP_CODE_KINDS = ['temporary', 'external'] as const;

export const pickupCodeSchema = z.object({
  kind: z.enum(PICKUP_CODE_KINDS),
  personName: nameSchema,
  studentIds: studentSelectionSchema,
  validity: validitySchema,
});

export const carpoolSchema = z.object({
  credentialId: credentialIdSchema,
  studentIds: studentSelectionSchema,
  validity: validitySchema,
});

export const standingAuthorizationSchema = z.object({
  holderUserId: idSchema,
  familyId: idSchema,
  studentIds: studentSelectionSchema,
  lastDay: schoolDaySchema,
});

const creationOutputSchema = z.object({ authorizationId: idSchema });

export const authorizationsCommands = {
  createPickupCode: defineCommand({
    roles: FAMILY_ROLES,
    input: pickupCodeSchema.extend({ personPhotoUrl: mediaUrlSchema }),
    output: creationOutputSchema,
  }),
  lookUpCarpoolHolder: defineCommand({
    roles: FAMILY_ROLES,
    replay: 'recompute',
    input: carpoolSchema.pick({ credentialId: true }),
    output: z.object({ name: z.string() }),
  }),
  createCarpool: defineCommand({ roles: FAMILY_ROLES, input: carpoolSchema, output: creationOutputSchema }),
  createStandingAuthorization: defineCommand({
    roles: ['admin'],
    input: standingAuthorizationSchema,
    output: creationOutputSchema,
  }),
  revokeAuthorization: defineCommand({
    roles: [...FAMILY_ROLES, 'admin'],
    input: z.object({ authorizationId: idSchema }),
    output: z.null(),
  }),
};
