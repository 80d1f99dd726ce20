import type { Language } from '@/domain/database/fields';

/** Formats a YYYY-MM-DD date for a notification: "January 11" or "11 de enero". */
export function formatMonthAndDay(schoolDay: string, language: Language): string {
  return new Intl.DateTimeFormat(language, { month: 'long', day: 'numeric', timeZone: 'UTC' }).format(
    new Date(schoolDay),
  );
}
