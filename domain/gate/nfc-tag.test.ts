import { formatTagId, normalizeTagId } from './nfc-tag';

describe('normalizeTagId', () => {
  it.each([
    ['keeps the iOS order of an ISO 15693 id', 'E00401007E113CAD', 'E00401007E113CAD'],
    ['reverses the Android order of an ISO 15693 id', 'AD3C117E000104E0', 'E00401007E113CAD'],
    ['does not reverse a 7-byte id that ends with E0', '04A25B1C7F60E0', '04A25B1C7F60E0'],
    ['does not reverse another 8-byte id', '0114B3A7C2015F09', '0114B3A7C2015F09'],
    ['ignores case and colons', '04:a2:5b:1c', '04A25B1C'],
    ['accepts the displayed form', formatTagId('04A25B1C'), '04A25B1C'],
  ])('%s', (_, rawTagId, expected) => {
    expect(normalizeTagId(rawTagId)).toBe(expected);
  });

  it('gives one form to both orders of an id with E0 at each end', () => {
    expect(normalizeTagId('E03C117E000104E0')).toBe(normalizeTagId('E00401007E113CE0'));
  });
});
