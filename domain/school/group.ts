import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, nameSchema } from '@/domain/database/fields';

export const groupSchema = z.object({ id: idSchema, name: nameSchema });
export type Group = z.infer<typeof groupSchema>;
export const groupsCollection = defineCollection('groups', groupSchema);
