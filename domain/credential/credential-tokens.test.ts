import { HOUR_MS } from '@/domain/time/duration';
import { isRefreshDue, selectCurrentToken, TOKEN_BATCH_SIZE } from './credential-tokens';

const batch = {
  qrSubjectId: 'subject',
  qrPublicKey: 'key',
  firstExp: 60,
  signatures: Array.from({ length: TOKEN_BATCH_SIZE }, (_, index) => `signature${index}`),
};

describe('selectCurrentToken', () => {
  it('keeps a token until 5 seconds before its exp', () => {
    expect(selectCurrentToken(batch, 54_999).qrToken).toBe('BG1.credential.subject.60.signature0');
  });

  it('rotates 5 seconds before exp', () => {
    expect(selectCurrentToken(batch, 55_000).qrToken).toBe('BG1.credential.subject.120.signature1');
  });

  it('returns null after 36 hours', () => {
    expect(selectCurrentToken(batch, 36 * HOUR_MS)).toBeNull();
  });
});

describe('isRefreshDue', () => {
  it.each([
    [8, false],
    [11, true],
  ])('after %i hours is %s', (hourCount, expected) => {
    expect(isRefreshDue(batch, hourCount * HOUR_MS)).toBe(expected);
  });
});
