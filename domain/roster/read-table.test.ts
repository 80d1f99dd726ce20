import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { planCsv, tryPlanCsv } from '@/tests/support/test-roster';
import { MAX_ROSTER_BYTE_COUNT, MAX_ROSTER_ROW_COUNT, readRosterTable } from './read-table';

function rewriteCsv(csv: string, transformRow: (cells: string[], index: number) => string[], options = {}) {
  return Papa.unparse(Papa.parse<string[]>(csv.trim()).data.map(transformRow), options);
}

function getResultWithoutRowNumbers(csv: string) {
  const { families, errors } = planCsv(csv);
  return JSON.parse(JSON.stringify({ families, errors }, (key, value) => (key === 'rowNumber' ? undefined : value)));
}

const VARIANTS: Record<string, (csv: string) => string> = {
  'a byte order mark': (csv) => `\uFEFF${csv}`,
  'CR line endings': (csv) => csv.replaceAll('\n', '\r'),
  tabs: (csv) => rewriteCsv(csv, (cells) => cells, { delimiter: '\t' }),
  'a sep= line and semicolons': (csv) => `sep=;\n${rewriteCsv(csv, (cells) => cells, { delimiter: ';' })}`,
  'a title above the header': (csv) => `Maple Grove School, students\nPrinted 1/9/2027\n\n${csv}`,
  'empty rows': (csv) => csv.replaceAll('\n', '\n,,,\n\n'),
  'a repeated header': (csv) => csv + csv.split('\n')[0],
  'a row of totals': (csv) => `${csv}Total,4`,
  'a delimiter after each data row': (csv) => csv.replace(/(?<=\n.+)\n/g, ',\n'),
  'uppercase headers': (csv) => csv.replace(/.*/, (header) => header.toUpperCase()),
  'padded cells': (csv) => rewriteCsv(csv, (cells) => cells.map((cell) => ` ${cell}\u00a0`)),
  'decomposed accents': (csv) => csv.normalize('NFD'),
  'the student columns last': (csv) => rewriteCsv(csv, (cells) => [...cells.slice(3), ...cells.slice(0, 3)]),
  'ids saved as decimals': (csv) => csv.replace(/^\d+/gm, '$&.0'),
  'ids with thousands separators': (csv) => csv.replace(/^(\d)(\d{3})/gm, '"$1,$2"'),
};

describe.each(['student-rows', 'contact-rows', 'one-roster-users'])('%s.csv', (fixtureName) => {
  const csv = readFileSync(`tests/fixtures/rosters/${fixtureName}.csv`, 'utf8');

  it.each(Object.entries(VARIANTS))('gives the same result with %s', (_, createVariant) => {
    expect(getResultWithoutRowNumbers(createVariant(csv))).toEqual(getResultWithoutRowNumbers(csv));
  });
});

describe('readRosterTable', () => {
  const csv = 'Student ID,Name\n1,Sofía Ruiz';

  it.each([
    ['a workbook', Buffer.from('504b03041400060008000000', 'hex')],
    ['Latin-1', Buffer.from(csv, 'latin1')],
    ['UTF-16', Buffer.from(`\uFEFF${csv}`, 'utf16le')],
  ])('refuses %s', (_, bytes) => {
    expect(readRosterTable(bytes)).toMatchObject({ reason: 'rosterNotUtf8Csv' });
  });

  it('refuses more than 20 MB', () => {
    expect(readRosterTable(new Uint8Array(MAX_ROSTER_BYTE_COUNT + 1))).toMatchObject({ reason: 'rosterTooLarge' });
  });

  it.each([
    [MAX_ROSTER_ROW_COUNT, { isAccepted: true }],
    [MAX_ROSTER_ROW_COUNT + 1, { reason: 'rosterTooManyRows' }],
  ])('answers %d rows with %j', (rowCount, expected) => {
    expect(readRosterTable(Buffer.from(`Student ID,Name${'\n1,A'.repeat(rowCount)}`))).toMatchObject(expected);
  });

  it.each(['', 'Student ID,Name\n'])('refuses %j, which has no data row', (text) => {
    expect(tryPlanCsv(text)).toMatchObject({ reason: 'rosterEmpty' });
  });

  it('names the row of an unclosed quote', () => {
    expect(tryPlanCsv(`${csv}\n2,"Noah Kim\n3,Liam Novak`)).toMatchObject({
      reason: 'rosterUnbalancedQuote',
      details: { rowNumber: 3 },
    });
  });

  it('counts title rows and empty rows in row numbers', () => {
    expect(planCsv(`Roster\n${csv}\n\n2,`).errors).toEqual([{ rowNumber: 5, cause: 'missingStudentName' }]);
  });
});
