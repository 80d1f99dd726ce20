import { createI18n } from '@/locales/create-i18n';
import { renderRegistrationLetters } from './registration-letters';
import { CARDS_PER_PAGE, renderStudentCards } from './student-cards';

const MARKUP = '<script>alert(1)</script>';
const i18n = createI18n('en');

function countPages(html: string) {
  return html.match(/<section class="page">/g).length;
}

describe('renderRegistrationLetters', () => {
  const letter = { name: 'Elena Ruiz', role: 'master', language: 'en', code: '7KQM4XDP', studentNames: ['Sofía Ruiz'] };
  const options = { schoolName: 'Maple Grove', schoolDay: '2027-01-11', storeUrls: null, i18n };

  it('puts each letter on its own page', () => {
    expect(countPages(renderRegistrationLetters([letter, letter], options))).toBe(2);
  });

  it('uses the language of the recipient', () => {
    expect(renderRegistrationLetters([{ ...letter, language: 'es' }], options)).toContain('Hola, Elena Ruiz:');
  });

  it('quotes the label of the registration button', () => {
    const html = renderRegistrationLetters([{ ...letter, language: 'es' }], options);

    expect(html).toContain('“Tengo un código de registro”');
  });

  it('escapes every name', () => {
    const letters = [{ ...letter, name: MARKUP, studentNames: [MARKUP] }];

    expect(renderRegistrationLetters(letters, { ...options, schoolName: MARKUP })).not.toContain('<script');
  });

  it('omits a store that has no link', () => {
    const storeUrls = { iosStoreUrl: null, androidStoreUrl: 'https://example.com/play-store' };

    expect(renderRegistrationLetters([letter], { ...options, storeUrls }).match(/iPhone|Android/g)).toEqual([
      'Android',
    ]);
  });
});

describe('renderStudentCards', () => {
  const card = { name: 'Sofía Ruiz', groupName: '4 B', photoBytes: null, qrToken: 'token' };
  const options = { school: { name: 'Maple Grove', language: 'en', timeZone: 'UTC' }, validTo: 0, i18n };

  it('starts a new page after CARDS_PER_PAGE cards', () => {
    expect(countPages(renderStudentCards(Array(CARDS_PER_PAGE + 1).fill(card), options))).toBe(2);
  });

  it('embeds a photo as a data URI', () => {
    const cards = [{ ...card, photoBytes: Uint8Array.of(0xff, 0xd8, 0xff) }];

    expect(renderStudentCards(cards, options)).toContain('src="data:image/jpeg;base64,/9j/"');
  });

  it('escapes every name', () => {
    const cards = [{ ...card, name: MARKUP, groupName: MARKUP }];

    expect(renderStudentCards(cards, { ...options, school: { ...options.school, name: MARKUP } })).not.toContain(
      '<script',
    );
  });
});
