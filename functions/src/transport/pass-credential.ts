import { PRINTED_TOKEN_VALIDITY_MS } from '@/domain/gate/qr-token';
import { SECOND_MS } from '@/domain/time/duration';
import type { BoardingPass } from '@/domain/transport/boarding-pass';
import { reserveGateCode } from '@/functions/src/codes/reserved-codes';
import type { SchoolContext } from '@/functions/src/commands/context';
import type { TokenSigner } from '@/functions/src/credential/token-signer';

type PassCredential = Pick<BoardingPass, 'code' | 'qrToken' | 'validTo'>;

export function signPassCredential(tokenSigner: TokenSigner, code: string, issuedAt: number): PassCredential {
  const exp = Math.floor((issuedAt + PRINTED_TOKEN_VALIDITY_MS) / SECOND_MS);
  return { code, qrToken: tokenSigner.createToken({ type: 'pass', id: code, exp }), validTo: exp * SECOND_MS };
}

export async function issuePassCredential({ store, services, now }: SchoolContext): Promise<PassCredential> {
  return signPassCredential(services.tokenSigner, await reserveGateCode(store), now);
}
