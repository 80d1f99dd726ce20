import dayjs from 'dayjs';
import 'dayjs/locale/es';
import type { TFunction } from 'i18next';

/** Formats a YYYY-MM-DD date with a dayjs `pattern`. */
export function formatCalendarDate(schoolDay: string, pattern: string, language: string): string {
  return dayjs(schoolDay).locale(language).format(pattern);
}

/** Joins the parts that are present: "4 B · leaves 14:30". */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "Sofía, Mateo and Noah". Hermes has no Intl.ListFormat. */
export function formatList(items: readonly string[], t: TFunction): string {
  if (items.length < 2) return items.join('');
  return t('common.listEnd', { start: items.slice(0, -1).join(', '), last: items.at(-1) });
}
