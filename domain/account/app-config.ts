import { z } from 'zod';
import { defineCollection } from '@/domain/database/collection';

export const APP_CONFIG_ID = 'public';

export const appConfigSchema = z.object({
  id: z.literal(APP_CONFIG_ID),
  minimumVersion: z.string().regex(/^\d+(\.\d+)*$/),
  iosStoreUrl: z.url().nullable(),
  androidStoreUrl: z.url().nullable(),
  /** The Ed25519 key that verifies QR tokens, in base64url. Stored here so that replacing it needs no app release. */
  qrPublicKey: z.string(),
});
export type AppConfig = z.infer<typeof appConfigSchema>;
export const appConfigCollection = defineCollection('appConfig', appConfigSchema, { location: 'root' });
