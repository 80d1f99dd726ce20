import escapeHtml from 'escape-html';
import type { i18n as I18n, TFunction } from 'i18next';
import { LIGHT_COLORS } from '@/constants/theme';
import type { AppConfig } from '@/domain/account/app-config';
import type { User } from '@/domain/account/user';
import { formatCode } from '@/domain/codes/code';
import { formatCalendarDate, formatList } from '@/utils/format';
import { renderHtmlDocument, renderQrSvg } from './html-document';

/** Has no e-mail: the code and the e-mail together recover an account. */
export interface RegistrationLetter extends Pick<User, 'name' | 'role' | 'language'> {
  code: string;
  studentNames: readonly string[];
}

type StoreUrls = Pick<AppConfig, 'iosStoreUrl' | 'androidStoreUrl'>;

interface LetterOptions {
  schoolName: string;
  schoolDay: string;
  storeUrls: StoreUrls | null;
  i18n: I18n;
}

const STORES = [
  { field: 'iosStoreUrl', label: 'iPhone' },
  { field: 'androidStoreUrl', label: 'Android' },
] as const;
const STEPS = ['install', 'register', 'photo'] as const;

const { navy, gold, border, accent } = LIGHT_COLORS;
const LETTER_STYLES = `
.letter { max-width: 178mm; margin: 0 auto; padding: 8mm 6mm 0; }
.letter > * + * { margin-top: 5mm; }
header { display: flex; align-items: flex-end; justify-content: space-between; gap: 8mm; padding-bottom: 4mm;
  border-bottom: 1.2mm solid ${gold}; }
header .eyebrow { color: ${accent}; }
header time { flex: none; }
h1 { font-size: 20pt; font-weight: 900; line-height: 1.2; letter-spacing: -0.02em; }
h2 { font-size: 14pt; font-weight: 800; }
.code-box { padding: 5mm; border: 0.6mm solid ${navy}; border-radius: 5mm; text-align: center; }
.code { font: 700 32pt/1.4 Menlo, 'Roboto Mono', 'DejaVu Sans Mono', monospace; letter-spacing: 0.1em; }
li { display: flex; gap: 4mm; }
li + li { margin-top: 3.5mm; }
li strong { display: block; }
.step { flex: none; width: 9mm; height: 9mm; border-radius: 2.8mm; background: ${gold}; font-weight: 800;
  line-height: 9mm; text-align: center; }
.stores { display: flex; justify-content: center; gap: 24mm; text-align: center; }
.store-qr { width: 27mm; height: 27mm; margin: 0 auto; }
footer { padding-top: 4mm; border-top: 0.3mm solid ${border}; font-size: 9.5pt; }`;

/** Each store's QR is defined once in the style sheet, not once per letter. */
function renderStoreStyles(storeUrls: StoreUrls | null): string {
  return STORES.map(({ field }) => {
    const url = storeUrls?.[field];
    return url ? `.${field} { content: url("data:image/svg+xml,${encodeURIComponent(renderQrSvg(url))}"); }` : '';
  }).join('');
}

function renderStores(storeUrls: StoreUrls | null): string {
  return STORES.filter(({ field }) => storeUrls?.[field])
    .map(({ field, label }) => `<div><div class="store-qr ${field}"></div><strong>${label}</strong></div>`)
    .join('');
}

function renderSteps(t: TFunction): string {
  return STEPS.map(
    (step, index) => `<li><span class="step">${index + 1}</span>
      <p><strong>${escapeHtml(t(`printing.letter.steps.${step}.title`))}</strong>
      <span class="muted">${escapeHtml(t(`printing.letter.steps.${step}.body`))}</span></p></li>`,
  ).join('');
}

function renderLetter(letter: RegistrationLetter, { schoolName, schoolDay, storeUrls, i18n }: LetterOptions): string {
  const { name, role, language, code, studentNames } = letter;
  const t = i18n.getFixedT(language);
  const introduction =
    studentNames.length > 0
      ? t('printing.letter.familyIntroduction', { students: formatList(studentNames, t) })
      : t('printing.letter.introduction');

  return `<article class="letter" lang="${language}">
    <header>
      <div><p class="eyebrow">${escapeHtml(t('printing.letter.subject'))}</p><h1>${escapeHtml(schoolName)}</h1></div>
      <time class="muted">${formatCalendarDate(schoolDay, t('common.datePattern'), language)}</time>
    </header>
    <h2>${escapeHtml(t('printing.letter.greeting', { name }))}</h2>
    <p>${escapeHtml(introduction)}</p>
    <div class="code-box">
      <p class="eyebrow muted">${escapeHtml(t('printing.letter.code'))}</p>
      <p class="code">${escapeHtml(formatCode(code))}</p>
      <p class="muted">${escapeHtml(name)} · ${escapeHtml(t(`common.roles.${role}`))}</p>
    </div>
    <ol>${renderSteps(t)}</ol>
    <div class="stores">${renderStores(storeUrls)}</div>
    <footer><strong>${escapeHtml(t('printing.letter.keepTitle'))}</strong>
      <span class="muted">${escapeHtml(t('printing.letter.keepBody'))}</span></footer>
  </article>`;
}

/** Returns one page per letter, each in its recipient's language. */
export function renderRegistrationLetters(letters: readonly RegistrationLetter[], options: LetterOptions): string {
  return renderHtmlDocument(
    options.i18n.t('printing.letters.title'),
    LETTER_STYLES + renderStoreStyles(options.storeUrls),
    letters.map((letter) => renderLetter(letter, options)),
  );
}
