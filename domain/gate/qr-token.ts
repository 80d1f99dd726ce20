import { ed25519 } from '@noble/curves/ed25519.js';
import { base64urlnopad } from '@scure/base';
import { z } from 'zod';
import { DAY_MS, SECOND_MS } from '@/domain/time/duration';

const qrTokenTypeSchema = z.enum(['credential', 'student', 'pickup', 'visit', 'pass']);
export type QrTokenType = z.infer<typeof qrTokenTypeSchema>;

export interface QrPayload {
  type: QrTokenType;
  id: string;
  /** Seconds since the Unix epoch. */
  exp: number;
}

export const MAX_QR_TOKEN_LENGTH = 200;

/** Validity of a student card or a boarding pass. */
export const PRINTED_TOKEN_VALIDITY_MS = 365 * DAY_MS;

/** The 60 s period, the 5 s early rotation and 5 s of clock error. */
const CREDENTIAL_ACCEPTANCE_WINDOW_MS = 70 * SECOND_MS;

// The last signature character carries 2 bits. Restricting it rejects non-canonical base64url before decoding.
const TOKEN_PATTERN = /^BG1\.([a-z]+)\.([\w-]{1,64})\.([1-9]\d{0,10})\.([\w-]{85}[AQgw])$/;

function formatPayload({ type, id, exp }: QrPayload): string {
  return `BG1.${type}.${id}.${exp}`;
}

export function getSignedBytes(payload: QrPayload): Uint8Array {
  return new TextEncoder().encode(formatPayload(payload));
}

export function formatQrToken(payload: QrPayload, signature: string): string {
  return `${formatPayload(payload)}.${signature}`;
}

export type QrTokenReason = 'tokenInvalid' | 'tokenExpired' | 'tokenNotYetValid';
export type QrVerification = { isValid: true; payload: QrPayload } | { isValid: false; reason: QrTokenReason };

/** An Ed25519 key in base64url, or a function that verifies with one. The server has a faster, native implementation. */
export type QrPublicKey = string | ((signature: Uint8Array, message: Uint8Array) => boolean);

function isSignatureValid(signature: Uint8Array, message: Uint8Array, publicKey: QrPublicKey): boolean {
  return typeof publicKey === 'string'
    ? ed25519.verify(signature, message, base64urlnopad.decode(publicKey))
    : publicKey(signature, message);
}

/** Verifies the signature of `qrToken` with `publicKey`, and its validity at `scannedAt`. */
export function verifyQrToken(qrToken: string, publicKey: QrPublicKey, scannedAt: number): QrVerification {
  const [, typeText, id, expText, signature] = TOKEN_PATTERN.exec(qrToken) ?? [];
  const type = qrTokenTypeSchema.safeParse(typeText).data;
  if (!type || !id || !signature) return { isValid: false, reason: 'tokenInvalid' };

  const payload = { type, id, exp: Number(expText) };
  if (!isSignatureValid(base64urlnopad.decode(signature), getSignedBytes(payload), publicKey)) {
    return { isValid: false, reason: 'tokenInvalid' };
  }

  const remainingMs = payload.exp * SECOND_MS - scannedAt;
  if (remainingMs <= 0) return { isValid: false, reason: 'tokenExpired' };
  if (type === 'credential' && remainingMs > CREDENTIAL_ACCEPTANCE_WINDOW_MS) {
    return { isValid: false, reason: 'tokenNotYetValid' };
  }
  return { isValid: true, payload };
}

/** Builds the curve's precomputed tables, which would otherwise delay the first scan by about 200 ms on Hermes. */
export function precomputeVerificationTables(): void {
  ed25519.Point.BASE.multiplyUnsafe(BigInt(2));
}
