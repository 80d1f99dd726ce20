import { isVersionBelow } from './version';

it.each([
  ['1.9.0', '1.10.0', true],
  ['1.10.0', '1.9.0', false],
  ['1.2.3', '1.2.3', false],
  ['1.2', '1.2.0', false],
  ['1.2', '1.2.1', true],
  ['1.2.1', '1.2', false],
  ['2.0.0', '1.99.99', false],
  ['1.2.0-beta', '1.2.0', false],
])('isVersionBelow(%s, %s) is %s', (version, minimumVersion, expected) => {
  expect(isVersionBelow(version, minimumVersion)).toBe(expected);
});
