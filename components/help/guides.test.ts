import { ROLES } from '@/domain/account/user';
import { en } from '@/locales/en';
import { es } from '@/locales/es';
import { GUIDES } from './guides';

function listStrings(value): string[] {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listStrings);
}

it.each(ROLES)('has a guide that is specific to the work of a %s', (role) => {
  expect(GUIDES.filter(({ roles }) => roles !== ROLES && roles.includes(role))).not.toEqual([]);
});

it.each(Object.entries({ en, es }))('quotes only labels that exist in the %s locale', (_, { guides, ...screens }) => {
  const labels = new Set(listStrings(screens));
  const quotedLabels = listStrings(guides).flatMap((text) => text.match(/(?<=“).+?(?=”)/g) ?? []);
  expect(quotedLabels.filter((label) => !labels.has(label))).toEqual([]);
});
