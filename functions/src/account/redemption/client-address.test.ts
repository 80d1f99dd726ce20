import { getClientAddress } from './client-address';

it.each([
  ['203.0.113.7', '203.0.113.7'],
  ['198.51.100.1, 203.0.113.7', '203.0.113.7'],
  ['::ffff:203.0.113.7', '203.0.113.7'],
  ['2001:db8:1:2:3:4:5:6', '2001:db8:1:2'],
  ['2001:db8::5:6', '2001:db8:0:0'],
  ['not an address', 'unknown'],
  [undefined, 'unknown'],
])('getClientAddress(%s) is %s', (forwardedFor, expected) => {
  expect(getClientAddress(forwardedFor)).toBe(expected);
});
