import { z } from 'zod';
import { CAROUSEL_ROLES } from '@/domain/account/user';
import { defineCommand } from '@/domain/commands/define-command';
import { idSchema } from '@/domain/database/fields';
import { flagReasonSchema } from './carousel-entry';

export const carouselCommands = {
  flagCarouselEntry: defineCommand({
    roles: CAROUSEL_ROLES,
    input: z.object({ entryId: idSchema, reason: flagReasonSchema }),
    output: z.null(),
  }),
};
