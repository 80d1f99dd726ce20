import { drawPortrait } from '@/dev/seed/portrait';
import { authorizationsCollection } from '@/domain/authorizations/authorization';
import type { CommandInput } from '@/domain/commands/command-table';
import { DEFAULT_SCHOOL_POLICY } from '@/domain/school/school';
import { getOutput, type TestClient } from './test-client';
import { readDocument } from './test-school';

const PORTRAIT_BYTES = drawPortrait('grace', { hasLongHair: true, age: 'adult' });

export const RELATIVE_AUTHORIZATION_POLICY = { ...DEFAULT_SCHOOL_POLICY, isRelativeAuthorizationEnabled: true };

export async function uploadPortrait(client: TestClient) {
  return getOutput(await client.mediaStore.put('photo', PORTRAIT_BYTES, 'image/png'));
}

/** Sends `createPickupCode` for Grace Okafor, valid for 3 hours unless `fields` says otherwise. */
export async function requestPickupCode(
  client: TestClient,
  students,
  fields: Partial<CommandInput<'createPickupCode'>> = {},
) {
  return client.api.runCommand('createPickupCode', {
    kind: 'temporary',
    personName: 'Grace Okafor',
    personPhotoUrl: fields.personPhotoUrl ?? (await uploadPortrait(client)),
    studentIds: students.map(({ id }) => id),
    validity: { type: 'threeHours' },
    ...fields,
  });
}

/** Returns the authorization that the accepted `result` created. */
export function readCreatedAuthorization(school, result) {
  return readDocument(school, authorizationsCollection, getOutput<{ authorizationId: string }>(result).authorizationId);
}
