import { z } from 'zod';
import { CLOCK_DOCUMENT_PATH, LOOPBACK_HOST, PORTS, PROJECT_ID } from '@/dev/settings';

const DOCUMENTS_PATH = `projects/${PROJECT_ID}/databases/(default)/documents`;

const queryResponseSchema = z.array(
  z.object({
    document: z.object({ fields: z.record(z.string(), z.object({ stringValue: z.string().optional() })) }).optional(),
  }),
);

/** The emulator skips the security rules for the token "owner". */
async function callEmulator(method: string, body: unknown): Promise<unknown> {
  const response = await fetch(`http://${LOOPBACK_HOST}:${PORTS.firestore}/v1/${DOCUMENTS_PATH}:${method}`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Returns the string fields of every document in the collections named `collectionId`, in all schools. */
export async function listStringFields(collectionId: string): Promise<Record<string, string | undefined>[]> {
  const rows = queryResponseSchema.parse(
    await callEmulator('runQuery', { structuredQuery: { from: [{ collectionId, allDescendants: true }] } }),
  );
  return rows
    .flatMap(({ document }) => document ?? [])
    .map(({ fields }) =>
      Object.fromEntries(Object.entries(fields).map(([name, { stringValue }]) => [name, stringValue])),
    );
}

export async function incrementServerClock(durationMs: number): Promise<void> {
  const fieldTransforms = [{ fieldPath: 'offsetMs', increment: { integerValue: durationMs } }];
  await callEmulator('commit', {
    writes: [{ transform: { document: `${DOCUMENTS_PATH}/${CLOCK_DOCUMENT_PATH}`, fieldTransforms } }],
  });
}
