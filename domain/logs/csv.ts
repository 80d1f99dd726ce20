import { unparse } from 'papaparse';

/** A spreadsheet skips leading whitespace, and some locales also accept the full-width operators. */
const FORMULA_PATTERN = /^[\t\r\n]|^\s*[=+\-@＝＋－＠]/;

/** Returns UTF-8 CSV in which no cell can run as a formula. The byte order mark makes Excel read accents correctly. */
export function encodeCsv(rows: readonly (readonly string[])[]): Uint8Array {
  return new TextEncoder().encode(`\uFEFF${unparse([...rows], { escapeFormulae: FORMULA_PATTERN, quotes: true })}`);
}
