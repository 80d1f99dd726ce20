import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { colorHexSchema, createRequiredTextSchema, idSchema } from '@/domain/database/fields';

export const MAX_ISLAND_COUNT = 12;

export const islandSchema = z.object({ id: idSchema, name: createRequiredTextSchema(24), colorHex: colorHexSchema });
export type Island = z.infer<typeof islandSchema>;
export const islandsCollection = defineCollection('islands', islandSchema);
