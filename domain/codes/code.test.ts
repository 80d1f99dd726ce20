import { codeSchema } from './code';

describe('codeSchema', () => {
  it.each(['7kqm-4xdp', ' 7KQM 4XDP ', '7KQM–4XDP'])('normalizes %j', (text) => {
    expect(codeSchema.parse(text)).toBe('7KQM4XDP');
  });

  it('rejects 7 characters', () => {
    expect(codeSchema.safeParse('7KQM-4XD').success).toBe(false);
  });
});
