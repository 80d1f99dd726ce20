import { deleteApp, initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';

export const projectIdSchema = z.string().regex(/^[a-z][a-z0-9-]+$/, 'must be a Firebase project id');

/** Uses Application Default Credentials, or the emulator when FIRESTORE_EMULATOR_HOST is set. */
export async function runWithFirestore<T>(
  projectId: string,
  callback: (firestore: Firestore) => Promise<T>,
): Promise<T> {
  // The emulator needs no credentials, so firebase-admin must not look for them at the cloud metadata address.
  if (process.env.FIRESTORE_EMULATOR_HOST) process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId });
  try {
    return await callback(getFirestore(app));
  } finally {
    await deleteApp(app);
  }
}

/** Validates the values from `parseArgs`, and throws an error that names each wrong option. */
export function validateOptions<T>(schema: z.ZodType<T>, values: Record<string, unknown>): T {
  const parsed = schema.safeParse(values);
  if (parsed.success) return parsed.data;

  const lines = parsed.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return values[name] === undefined ? `--${name} is required` : `--${name} (${values[name]}) is invalid: ${message}`;
  });
  throw new Error(lines.join('\n'));
}

/** Prints a failure with `usage`, and exits with status 1. */
export function runScript(usage: string, main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(`${error instanceof Error ? error.message : error}\n\n${usage}`);
    process.exitCode = 1;
  });
}
