import { z } from 'zod';
import { defineCommand } from '@/domain/commands/define-command';
import { createOptionalTextSchema, idSchema, nameSchema } from '@/domain/database/fields';
import { studentSelectionSchema } from '@/domain/family/family';
import { mediaUrlSchema } from '@/domain/media/media';

const restrictionDetailsSchema = z.object({ studentIds: studentSelectionSchema, note: createOptionalTextSchema(300) });

export const accountRestrictionSchema = restrictionDetailsSchema.extend({
  userId: idSchema,
  /** The relative who becomes the master. Required when `userId` is a master. */
  successorId: idSchema.nullable(),
});

export const personRestrictionSchema = restrictionDetailsSchema.extend({ name: nameSchema });

const creationOutputSchema = z.object({ personId: idSchema });

export const restrictionsCommands = {
  restrictAccount: defineCommand({ roles: ['admin'], input: accountRestrictionSchema, output: creationOutputSchema }),
  /** Restricts a person with no account. */
  restrictPerson: defineCommand({
    roles: ['admin'],
    input: personRestrictionSchema.extend({ photoUrl: mediaUrlSchema }),
    output: creationOutputSchema,
  }),
  liftRestriction: defineCommand({
    roles: ['admin'],
    input: z.object({ personId: idSchema, studentIds: studentSelectionSchema }),
    output: z.null(),
  }),
};
