import { z } from 'zod';

import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';

const announcementSchema = z.object({
  id: idSchema,
  title: z.string(),
  body: z.string(),
  publishedAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
  /** The jobs that notified the school. Withdrawing the announcement deletes their notifications. */
  notificationJobIds: z.array(idSchema),
});
export type Announcement = z.infer<typeof announcementSchema>;

export const announcementsCollection = defineCollection('announcements', announcementSchema);

const MAX_EXCERPT_LENGTH = 140;

/** Returns the start of `body` on one line. Counts code points, so that it never splits a surrogate pair. */
export function createExcerpt(body: string): string {
  const characters = Array.from(body.replace(/\s+/g, ' '));
  const excerpt = characters.slice(0, MAX_EXCERPT_LENGTH).join('');
  return characters.length > MAX_EXCERPT_LENGTH ? `${excerpt.trimEnd()}…` : excerpt;
}
