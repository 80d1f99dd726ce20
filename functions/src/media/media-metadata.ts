import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';
import { mediaKindSchema, mimeTypeSchema } from '@/domain/media/media';

/** Who may read a file, besides admins and, for photos, gate staff. */
const mediaAudienceSchema = z.discriminatedUnion('type', [
  // Uploaded, and not yet attached to a record.
  z.object({ type: z.literal('uploader') }),
  z.object({ type: z.literal('gate') }),
  // The user and their family.
  z.object({ type: z.literal('user'), userId: idSchema }),
  // The student's current family.
  z.object({ type: z.literal('student'), studentId: idSchema }),
  z.object({ type: z.literal('family'), familyId: idSchema }),
  // The families with a student in one of the groups.
  z.object({ type: z.literal('groups'), groupIds: z.array(idSchema) }),
]);
export type MediaAudience = z.infer<typeof mediaAudienceSchema>;

const mediaMetadataSchema = z.object({
  id: idSchema,
  schoolId: idSchema,
  kind: mediaKindSchema,
  mime: mimeTypeSchema,
  byteCount: z.number(),
  chunkCount: z.number(),
  sha256: z.string(),
  audience: mediaAudienceSchema,
  uploadedBy: idSchema,
  createdAt: timestampSchema,
});
export type MediaMetadata = z.infer<typeof mediaMetadataSchema>;
export const mediaCollection = defineCollection('media', mediaMetadataSchema, { location: 'rootWithSchoolId' });
