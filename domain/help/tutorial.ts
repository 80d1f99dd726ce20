import { z } from 'zod';

import { roleSchema } from '@/domain/account/user';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';

export const MAX_TUTORIAL_COUNT = 50;

// A pattern, because React Native's URL class does not validate. The host excludes "@", which would disguise it.
const HTTPS_URL_PATTERN = /^https:\/\/[A-Za-z0-9-]+(\.[A-Za-z0-9-]+)+(:\d{1,5})?([/?#]\S*)?$/;

export const tutorialUrlSchema = z.string().trim().max(1000, 'tooLong').regex(HTTPS_URL_PATTERN, 'linkInvalid');

const tutorialSchema = z.object({
  id: idSchema,
  title: z.string(),
  url: tutorialUrlSchema,
  /** The roles whose Help lists it. Empty means every role. This is a filter, not an access rule. */
  roles: z.array(roleSchema),
  createdAt: timestampSchema,
});
export type Tutorial = z.infer<typeof tutorialSchema>;

export const tutorialsCollection = defineCollection('tutorials', tutorialSchema);
