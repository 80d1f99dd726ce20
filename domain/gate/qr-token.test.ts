import { devTokenSigner } from '@/dev/functions/dev-token-signer';
import { createTokenSigner, generateSigningKey } from '@/functions/src/credential/token-signer';
import { NOW, QR_PUBLIC_KEY } from '@/tests/support/gate-fixtures';
import { PRINTED_TOKEN_VALIDITY_MS, verifyQrToken } from './qr-token';

const payload = { type: 'credential', id: 'subject', exp: NOW / 1000 } as const;
const token = devTokenSigner.createToken(payload);

it.each([
  [-70_001, { reason: 'tokenNotYetValid' }],
  [-70_000, { isValid: true, payload }],
  [-1, { isValid: true, payload }],
  [0, { reason: 'tokenExpired' }],
])('judges a credential scanned %i ms from exp', (offsetMs, expected) => {
  expect(verifyQrToken(token, QR_PUBLIC_KEY, NOW + offsetMs)).toMatchObject(expected);
});

describe.each(['student', 'pass', 'pickup', 'visit'] as const)('a %s token', (type) => {
  const printedToken = devTokenSigner.createToken({ ...payload, type });

  it('is valid a year before exp', () => {
    expect(verifyQrToken(printedToken, QR_PUBLIC_KEY, NOW - PRINTED_TOKEN_VALIDITY_MS).isValid).toBe(true);
  });

  it('is expired at exp', () => {
    expect(verifyQrToken(printedToken, QR_PUBLIC_KEY, NOW)).toMatchObject({ reason: 'tokenExpired' });
  });
});

it.each([
  ['empty text', ''],
  ['a URL', 'https://example.com'],
  ['a changed type', token.replace('credential', 'student')],
  ['an unknown type', token.replace('credential', 'admin')],
  ['a changed id', token.replace('subject', 'another')],
  ['a changed exp', token.replace(String(payload.exp), String(payload.exp + 1))],
  ['a truncated signature', token.slice(0, -1)],
  ['a non-canonical signature', `${token.slice(0, -1)}B`],
  ['trailing text', `${token}\n`],
  ['the signature of another key', createTokenSigner(generateSigningKey).createToken(payload)],
])('rejects %s', (_, text) => {
  expect(verifyQrToken(text, QR_PUBLIC_KEY, NOW - 1000)).toEqual({ isValid: false, reason: 'tokenInvalid' });
});
