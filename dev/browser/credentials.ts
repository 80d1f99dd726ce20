import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad, hex } from '@scure/base';
import { DEV_SIGNING_SEED_HEX } from '@/dev/settings';
import { TOKEN_PERIOD_SECONDS } from '@/domain/credential/credential-tokens';
import { formatQrToken, getSignedBytes, type QrTokenType } from '@/domain/gate/qr-token';
import { SECOND_MS } from '@/domain/time/duration';
import { listStringFields } from './emulator-rest';

/** Something that a person can present at the gate. */
export interface Credential {
  type: QrTokenType;
  /** The id of the user, student, authorization or visit. */
  id: string;
  name: string;
  tagId: string | undefined;
  createToken(now: number): string;
}

const SOURCES: [QrTokenType, string][] = [
  ['credential', 'users'],
  ['student', 'students'],
  ['pickup', 'authorizations'],
  ['visit', 'visits'],
  ['pass', 'boardingPasses'],
];

function signToken(type: QrTokenType, id: string, now: number): string {
  const payload = { type, id, exp: Math.floor(now / SECOND_MS) + TOKEN_PERIOD_SECONDS };
  return formatQrToken(
    payload,
    base64urlnopad.encode(ed25519.sign(getSignedBytes(payload), hex.decode(DEV_SIGNING_SEED_HEX))),
  );
}

export async function listCredentials(): Promise<Credential[]> {
  const credentials: Credential[] = [];
  for (const [type, collectionId] of SOURCES) {
    for (const { id = '', name, personName, nfcTagId, qrSubjectId, qrToken } of await listStringFields(collectionId)) {
      if (!qrToken && !qrSubjectId) continue;
      const holderName = name ?? personName ?? credentials.find((credential) => credential.id === id)?.name ?? id;
      credentials.push({
        type,
        id,
        name: holderName,
        tagId: nfcTagId,
        createToken: (now) => qrToken ?? signToken(type, qrSubjectId ?? '', now),
      });
    }
  }
  return credentials;
}
