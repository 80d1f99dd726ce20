import { parse } from 'papaparse';
import { encodeCsv } from './csv';

function roundTripCell(text) {
  return parse(new TextDecoder().decode(encodeCsv([[text, 'next']])), { delimiter: ',' }).data[0][0];
}

describe('encodeCsv', () => {
  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '  =1', '\t1', '=1\n2', '＝1'])(
    'prefixes the formula %j with an apostrophe',
    (text) => {
      expect(roundTripCell(text)).toBe(`'${text}`);
    },
  );

  it('preserves separators, quotes, line breaks and accents', () => {
    expect(roundTripCell('Núñez, "Ana"\nsecond line')).toBe('Núñez, "Ana"\nsecond line');
  });
});
