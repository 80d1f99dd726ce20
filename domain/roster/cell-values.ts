import { emailSchema, phoneSchema } from '@/domain/database/fields';
import { normalizeSearchText } from '@/domain/text/search';

// A placeholder that several rows share must not link them.
const PLACEHOLDER_PATTERN =
  /^([-–—.?]+|#?n\/[ad]|s\/[nd]|none|null|unknown|tbd|pending|pendiente|ningun[oa]|no (tiene|aplica)|sin (datos?|correo|tel[eé]fono)|#(ref|value)!)$/i;
const YES_PATTERN = /^(y|yes|s|si|t|true|verdadero|1|x|✓|allowed|authori[sz]ed|autorizad[oa])$/;
const NO_PATTERN = /^(n|no|f|false|falso|0|never|nunca|denied|not (allowed|authori[sz]ed)|no autorizad[oa])$/;
const INACTIVE_PATTERN = /^(tobedeleted|deleted|inactiv[eoa]|withdrawn|transferred|graduated|baja|egresad[oa])$/;
const PHONE_EXTENSION_PATTERN = /\s*(ext\.?|x)\s*\d+$/i;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
const GROUPED_DIGITS_PATTERN = /^\d{1,3}([,. ']\d{3})+$/;
const NAME_SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|md|phd)\.?$/i;

/** Collapses white space, and removes what spreadsheets add to a number: `="007"`, `'007` and `7.0`. */
export function cleanCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[\d+])/, '')
    .replace(/^(\d+)[.,]00?$/, '$1');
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
  const isInverted =
    indexes?.length === 1 && givenName && otherParts.length === 0 && !NAME_SUFFIX_PATTERN.test(givenName);
  return isInverted ? `${givenName} ${surname}`.trim() : name;
}

/** Removes the thousands separators of an id that was formatted as a number. Returns null for a placeholder. */
export function parseId(text: string): string | null {
  const id = GROUPED_DIGITS_PATTERN.test(text) ? text.replace(/\D/g, '') : text;
  return /^(0*|nan?|x|no)$/i.test(id) ? null : id;
}

/** True for "6.04821E+11": a spreadsheet rounded the id, so different ids may now be equal. */
export function isRoundedNumber(text: string | null): text is string {
  return text !== null && /^\d([.,]\d+)?e\+\d+$/i.test(text);
}

/** Returns null when `text` is neither a yes nor a no. */
export function parseAnswer(text: string): boolean | null {
  const answer = normalizeSearchText(text).replace(/[.!]$/, '');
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
