import { createRepeatFilter } from './repeat-filter';

type Frame = [at: number, text: string, isPaused?: boolean];

function listPassedTexts(frames: Frame[]) {
  let now = 0;
  const isNewText = createRepeatFilter(() => now);
  return frames.flatMap(([at, text, isPaused = false]) => {
    now = at;
    return isNewText(text, isPaused) ? text : [];
  });
}

it('passes a code once while it stays in view', () => {
  expect(listPassedTexts(Array.from({ length: 30 }, (_, index) => [index * 500, 'a']))).toEqual(['a']);
});

it('passes a code again after 2 s out of view', () => {
  expect(
    listPassedTexts([
      [0, 'a'],
      [2000, 'a'],
    ]),
  ).toEqual(['a', 'a']);
});

it('passes each of two alternating codes once', () => {
  expect(listPassedTexts([...'ababab'].map((text, index) => [index, text]))).toEqual(['a', 'b']);
});

it('does not pass the code that stayed in view during a pause', () => {
  expect(
    listPassedTexts([
      [0, 'a'],
      [1500, 'a', true],
      [3000, 'a'],
    ]),
  ).toEqual(['a']);
});

it('passes a code that first appeared during a pause', () => {
  expect(
    listPassedTexts([
      [0, 'a', true],
      [1, 'a'],
    ]),
  ).toEqual(['a']);
});
