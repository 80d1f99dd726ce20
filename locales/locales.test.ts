import { createI18n } from './create-i18n';
import { en } from './en';
import { es } from './es';

function listPlaceholders(value) {
  if (typeof value === 'string')
    return [...new Set(value.match(/(?<={{)\w+/g))].filter((name) => name !== 'count').sort();
  return Object.fromEntries(Object.entries(value).map(([key, child]) => [key, listPlaceholders(child)]));
}

it('has the same placeholders in Spanish as in English', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});

it('does not interpolate placeholders inside user text', () => {
  expect(createI18n('en').t('common.listEnd', { start: '$t(common.back)', last: 'B' })).toBe('$t(common.back) and B');
});

it('selects plural forms without Intl.PluralRules, which Hermes lacks', () => {
  const pluralRules = jest.spyOn(Intl, 'PluralRules').mockImplementation(() => {
    throw new TypeError('Intl.PluralRules is not a constructor');
  });

  const texts = [1, 2].map((count) => createI18n('en').t('account.signOut.unsentScans', { count }));

  pluralRules.mockRestore();
  expect(texts).toEqual([expect.stringContaining('1 scan has'), expect.stringContaining('2 scans have')]);
});
