import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { createRequiredTextSchema, idSchema, timestampSchema } from '@/domain/database/fields';

export const addressFormSchema = z.object({
  street: createRequiredTextSchema(200),
  city: createRequiredTextSchema(100),
  // Postal codes have letters, spaces or hyphens in some countries.
  zip: createRequiredTextSchema(12).regex(/^[A-Z0-9][A-Z0-9 -]{2,}$/i, 'invalid'),
});

/** `id` is the family's id. */
const addressSchema = addressFormSchema.extend({ id: idSchema, savedAt: timestampSchema });
export type Address = z.infer<typeof addressSchema>;
export const addressesCollection = defineCollection('addresses', addressSchema);
