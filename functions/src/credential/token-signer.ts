import { createPrivateKey, createPublicKey, generateKeyPairSync, type KeyObject, sign, verify } from 'node:crypto';
import { formatQrToken, getSignedBytes, type QrPayload } from '@/domain/gate/qr-token';

export interface TokenSigner {
  /** Returns the raw Ed25519 public key in base64url. */
  getPublicKey(): string;
  createSignature(payload: QrPayload): string;
  createToken(payload: QrPayload): string;
  verifySignature(signature: Uint8Array, message: Uint8Array): boolean;
}

/** Returns a new private key as base64 PKCS #8, the format of the QR_SIGNING_KEY secret. */
export function generateSigningKey(): string {
  return generateKeyPairSync('ed25519').privateKey.export({ format: 'der', type: 'pkcs8' }).toString('base64');
}

function importKeyPair(signingKey: string): { privateKey: KeyObject; publicKey: string } {
  const privateKey = createPrivateKey({ key: Buffer.from(signingKey, 'base64'), format: 'der', type: 'pkcs8' });
  const publicKey = createPublicKey(privateKey).export({ format: 'jwk' }).x;
  if (privateKey.asymmetricKeyType !== 'ed25519' || !publicKey) {
    throw new Error(`signingKey must be an Ed25519 key, not ${privateKey.asymmetricKeyType}`);
  }
  return { privateKey, publicKey };
}

/** `getSigningKey` is called on first use, because a secret is not readable at module load. */
export function createTokenSigner(getSigningKey: () => string): TokenSigner {
  let keyPair: ReturnType<typeof importKeyPair> | undefined;
  const getKeyPair = (): ReturnType<typeof importKeyPair> => (keyPair ??= importKeyPair(getSigningKey()));
  const createSignature = (payload: QrPayload): string =>
    sign(null, getSignedBytes(payload), getKeyPair().privateKey).toString('base64url');

  return {
    getPublicKey: () => getKeyPair().publicKey,
    createSignature,
    verifySignature: (signature, message) => verify(null, message, getKeyPair().privateKey, signature),
    createToken: (payload) => formatQrToken(payload, createSignature(payload)),
  };
}
