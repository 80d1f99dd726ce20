import type { TFunction } from 'i18next';

const CONTACT_NUMBERS = [1, 2, 3];

/** Has no sample row, which could be imported by mistake. The byte order mark makes Excel open it as UTF-8. */
export function createRosterTemplate(t: TFunction): Uint8Array {
  const contactHeaders = CONTACT_NUMBERS.map((number) => t('roster.template.contactHeaders', { number }));
  return new TextEncoder().encode(`\uFEFF${[t('roster.template.studentHeaders'), ...contactHeaders].join(',')}\r\n`);
}
