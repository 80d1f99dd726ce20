import { z } from 'zod';
import { photoSubjectTypeSchema } from '@/domain/account/photo-permission';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema } from '@/domain/database/fields';
import { normalizeTagId } from '@/domain/gate/nfc-tag';
import { defineAdminCommand } from '@/domain/school/admin-command';
import { familyNameSchema, newFamilySchema, newPersonSchema, personDetailsSchema, roleChangeSchema } from './forms';

const userRefSchema = z.object({ userId: idSchema });
const familyRefSchema = z.object({ familyId: idSchema });

const tagHolderRefSchema = z.object({ subjectType: photoSubjectTypeSchema, subjectId: idSchema });
export type TagHolderRef = z.infer<typeof tagHolderRefSchema>;

/** A tag's UID has 4 to 10 bytes. */
const tagIdSchema = z
  .string()
  .max(64)
  .transform(normalizeTagId)
  .pipe(z.string().regex(/^([0-9A-F]{2}){4,10}$/));

export const peopleCommands = {
  createFamily: defineCommand({ roles: ['admin'], input: newFamilySchema, output: familyRefSchema }),
  renameFamily: defineAdminCommand(familyNameSchema),
  deleteFamily: defineAdminCommand(familyRefSchema),
  transferMasterRole: defineAdminCommand(userRefSchema),
  createPerson: defineCommand({ roles: ['admin'], input: newPersonSchema, output: userRefSchema }),
  updatePerson: defineAdminCommand(personDetailsSchema),
  changePersonRole: defineAdminCommand(roleChangeSchema),
  suspendPerson: defineAdminCommand(userRefSchema),
  reactivatePerson: defineAdminCommand(userRefSchema),
  removePerson: defineAdminCommand(userRefSchema),
  assignTag: defineAdminCommand(tagHolderRefSchema.extend({ tagId: tagIdSchema })),
  removeTag: defineAdminCommand(tagHolderRefSchema),
  reissueCredential: defineAdminCommand(userRefSchema),
  issuePersonCode: defineCommand({
    roles: ['admin'],
    replay: 'refuse',
    input: userRefSchema,
    output: z.object({ code: z.string() }),
  }),
};
