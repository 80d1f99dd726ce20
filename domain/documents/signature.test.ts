import { createStrokePath, isSignature } from './signature';

const createLine = (length: number) => [
  { x: 0, y: 0 },
  { x: length, y: 0 },
];

describe('isSignature', () => {
  it('rejects taps, however far apart', () => {
    expect(isSignature([[{ x: 0, y: 0 }], [{ x: 500, y: 0 }]])).toBe(false);
  });

  it('rejects one short stroke', () => {
    expect(isSignature([createLine(60)])).toBe(false);
  });

  it('adds the lengths of separate strokes', () => {
    expect(isSignature([createLine(60), createLine(60)])).toBe(true);
  });
});

describe('createStrokePath', () => {
  it('runs from the first point to the last', () => {
    expect(createStrokePath(createLine(60))).toMatch(/^M0\.0 0\.0.* 60\.0 0\.0$/);
  });

  it('is empty for a stroke with no points', () => {
    expect(createStrokePath([])).toBe('');
  });
});
