import { createExcerpt } from './announcement';

describe('createExcerpt', () => {
  it('joins paragraphs into one line', () => {
    expect(createExcerpt('First.\n\nSecond.')).toBe('First. Second.');
  });

  it('truncates at 140 code points', () => {
    expect(createExcerpt('🎉'.repeat(141))).toBe(`${'🎉'.repeat(140)}…`);
  });
});
