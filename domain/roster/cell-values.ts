import { emailSchema, phoneSchema } from '@/domain/database/fields';
import { normalizeSearchText } from '@/domain/text/search';

// A placeholder that several rows share must not link them.
const PLACEHOLDER_PATTERN =
  /^([-–—.?]+|#?n\/[ad]|s\/[nd]|none|null|unknown|tbd|pending|pendiente|ningun[oa]|no (tiene|aplica)|sin (datos?|correo|tel[eé]fono)|#(ref|value)!)$/i;
const YES_PATTERN = /^(y|yes|s|si|t|true|verdadero|1|x|✓|allowed|authori[sz]ed|autorizad[oa])$/;
const NO_PATTERN = /^(n|no|f|false|falso|0|never|nunca|denied|not (allowed|authori[sz]ed)|no autorizad[oa])$/;
const INACTIVE_PATTERN = /^(tobedeleted|deleted|inactiv[eoa]|withdrawn|transferred|graduated|baja|egresad[oa])$/;
const PHONE_EXTENSION_PATTERN = /\s*(ext\.?|x)\s*\d+$/i;
const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|md|phd)\.?$/i;

/** Collapses white space, and removes the `="007"` and `'007` wrappers that make a spreadsheet keep text. */
export function cleanCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[\d+])/, '');
}

/** Returns the cells at `indexes` that are neither empty nor a placeholder such as "N/A". */
export function readValues(cells: readonly string[], indexes: readonly number[] = []): string[] {
  return indexes.flatMap((index) => cells[index] || []).filter((value) => !PLACEHOLDER_PATTERN.test(value));
}

export function readText(cells: readonly string[], indexes?: readonly number[]): string {
  return readValues(cells, indexes).join(' ');
}

/** Reads "Ruiz, Sofía" as "Sofía Ruiz". */
export function readName(cells: readonly string[], indexes?: readonly number[]): string {
  const name = readText(cells, indexes);
  const [surname, givenName, ...otherParts] = name.split(/ ?, ?/);
  const isInverted = indexes?.length === 1 && givenName && otherParts.length === 0 && !NAME_SUFFIX_PATTERN.test(givenName);
  return isInverted ? `${givenName} ${surname}`.trim() : name;
}

/** Removes the ".0" of an id that was saved as a number. Returns null for the placeholders "0" and "NA". */
export function parseId(text: string): string | null {
  const id = text.replace(/^(\d+)\.0$/, '$1');
  return /^(0*|na)$/i.test(id) ? null : id;
}

/** True for "6.04821E+11": a spreadsheet rounded the id, so different ids may now be equal. */
export function isRoundedNumber(text: string | null): text is string {
  return text !== null && /^\d([.,]\d+)?e\+\d+$/i.test(text);
}

/** Returns null when `text` is neither a yes nor a no. */
export function parseAnswer(text: string): boolean | null {
  const answer = normalizeSearchText(text);
  if (YES_PATTERN.test(answer)) return true;
  return NO_PATTERN.test(answer) ? false : null;
}

export function isInactiveStatus(status: string): boolean {
  return INACTIVE_PATTERN.test(normalizeSearchText(status)) || parseAnswer(status) === false;
}

/** Returns the first address in `text`, or null when it is invalid. */
export function parseEmail(text: string): string | null {
  return emailSchema.safeParse(text.split(/[;,]| \/ /)[0]).data ?? null;
}

/** Returns the first number in `text` without its extension, or null when it is invalid. */
export function parsePhone(text: string): string | null {
  const [firstNumber = ''] = text.replace(/[\u2010-\u2015]/g, '-').split(/ ?[;,/]/);
  return phoneSchema.safeParse(firstNumber.replace(PHONE_EXTENSION_PATTERN, '')).data ?? null;
}
