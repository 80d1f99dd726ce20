import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';
import { idSchema, timestampSchema } from '@/domain/database/fields';

const boardingPassSchema = z.object({
  /** The student's id. */
  id: idSchema,
  routeId: idSchema,
  stopId: idSchema,
  /** Also the `id` in `qrToken`, so reissuing the code invalidates the QR. */
  code: z.string(),
  qrToken: z.string(),
  validTo: timestampSchema,
});
export type BoardingPass = z.infer<typeof boardingPassSchema>;
export const boardingPassesCollection = defineCollection('boardingPasses', boardingPassSchema);
