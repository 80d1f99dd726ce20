import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';

export function parseRequest<T>(schema: z.ZodType<T>, data: unknown): T {
  const parsed = schema.safeParse(data);
  if (!parsed.success) throw new HttpsError('invalid-argument', z.prettifyError(parsed.error));
  return parsed.data;
}
