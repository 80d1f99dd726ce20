import Papa from 'papaparse';
import { createRefusal, type Result } from '@/domain/commands/result';
import { cleanCell } from './cell-values';
import { parseHeader } from './parse-header';

export const MAX_ROSTER_BYTE_COUNT = 20 * 1024 * 1024;
export const MAX_ROSTER_ROW_COUNT = 50_000;

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 64 * 1024;

export interface TableRow {
  /** One-based, counting title rows, the header and empty rows, as a spreadsheet does. */
  rowNumber: number;
  cells: readonly string[];
  /** An unquoted delimiter shifted the cells, so none of them is reliable. */
  hasExtraCells: boolean;
}

export interface RosterTable {
  headers: readonly string[];
  rows: readonly TableRow[];
}

function decodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Papa Parse guesses the delimiter from the first rows, which fails below a title. The header decides it here. */
function locateHeader(text: string): { delimiter: string; rowIndex: number } {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(start, { delimiter, preview: HEADER_SEARCH_ROW_COUNT }).data.map((cells, rowIndex) => {
      // Distinct attributes are counted, because data cells such as "Mother" and "Father" also parse as headers.
      const attributeCount = new Set(cells.flatMap((cell) => parseHeader(cell)?.attribute ?? [])).size;
      return {
        delimiter,
        rowIndex,
        score: attributeCount > 1 ? attributeCount : 0,
        cellCount: cells.filter(Boolean).length,
      };
    }),
  );
  candidates.sort((first, second) => second.score - first.score || second.cellCount - first.cellCount);
  return candidates[0] ?? { delimiter: ',', rowIndex: 0 };
}

/** False for an empty row, a row of totals, and a header that a paginated report repeats. */
function isDataRow(cells: readonly string[], headers: readonly string[]): boolean {
  const firstValue = cells.find(Boolean);
  if (firstValue === undefined || /^(grand )?total(s|es)?\b/i.test(firstValue)) return false;
  return headers.some((header, index) => header !== cells[index]);
}

function createRows(records: string[][], headers: readonly string[], headerIndex: number): TableRow[] {
  const rows = records
    .map((record, index) => ({ rowNumber: index + 1, cells: record.map(cleanCell) }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => isDataRow(cells, headers));
  // Some programs end every data row with a delimiter.
  const hasTrailingDelimiters = rows.every(({ cells }) => cells.length > headers.length);
  return rows.map((row) => ({
    ...row,
    hasExtraCells: row.cells.slice(headers.length).some((cell) => cell !== '' || !hasTrailingDelimiters),
  }));
}

export function readRosterTable(bytes: Uint8Array): Result<RosterTable> {
  if (bytes.length > MAX_ROSTER_BYTE_COUNT) return createRefusal('rosterTooLarge');
  const text = decodeText(bytes)?.replace(/\r\n?/g, '\n');
  if (text === undefined || text.includes('\0')) return createRefusal('rosterNotUtf8Csv');

  const { delimiter, rowIndex } = locateHeader(text);
  const { data: records, errors } = Papa.parse<string[]>(text, { delimiter, newline: '\n' });
  // An unbalanced quote absorbs the rows after it, whose students would then look unlisted.
  if (errors[0]) return createRefusal('rosterUnbalancedQuote', { rowNumber: (errors[0].row ?? 0) + 1 });
  const dataRowCount = records.slice(rowIndex + 1).filter((record) => record.some(Boolean)).length;
  if (dataRowCount > MAX_ROSTER_ROW_COUNT) return createRefusal('rosterTooManyRows');

  const headers = (records[rowIndex] ?? []).map(cleanCell);
  const rows = createRows(records, headers, rowIndex);
  return rows.length === 0 ? createRefusal('rosterEmpty') : { isAccepted: true, output: { headers, rows } };
}
