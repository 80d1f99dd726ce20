import { base64 } from '@scure/base';
import escapeHtml from 'escape-html';
import type { i18n as I18n } from 'i18next';
import { LIGHT_COLORS } from '@/constants/theme';
import { splitIntoBatches } from '@/domain/database/batches';
import { detectMimeType } from '@/domain/media/media';
import type { School } from '@/domain/school/school';
import { getInitials } from '@/domain/text/names';
import { getSchoolDay } from '@/domain/time/school-time';
import { formatCalendarDate } from '@/utils/format';
import { renderHtmlDocument, renderQrSvg } from './html-document';

/** Fits both A4 and US Letter. */
export const CARDS_PER_PAGE = 8;

const MAX_FULL_SIZE_NAME_LENGTH = 36;

export interface StudentCard {
  name: string;
  groupName: string | null;
  photoBytes: Uint8Array | null;
  qrToken: string;
}

interface CardOptions {
  school: Pick<School, 'name' | 'language' | 'timeZone'>;
  validTo: number;
  i18n: I18n;
}

const { navy, gold, border, inputBorder } = LIGHT_COLORS;

// 85.6 by 54 mm is the ID-1 format of ISO/IEC 7810, which badge holders fit.
const CARD_STYLES = `
.page { display: grid; grid-template-columns: repeat(2, 85.6mm); gap: 4mm; justify-content: center; padding-top: 6mm; }
.card { display: flex; flex-direction: column; height: 54mm; overflow: hidden; border: 0.2mm solid ${inputBorder};
  border-radius: 3.2mm; break-inside: avoid; }
.card header { flex: none; padding: 2mm 3.5mm; overflow: hidden; background: ${navy}; color: ${gold}; font-size: 7.5pt;
  white-space: nowrap; text-overflow: ellipsis; }
.content { display: flex; flex: 1; align-items: center; min-height: 0; padding: 0 1mm 0 3.5mm; }
.content svg { flex: none; width: 37mm; height: 37mm; }
.identity { flex: 1; min-width: 0; }
.portrait { display: flex; align-items: center; gap: 2.5mm; }
.photo { flex: none; width: 22mm; height: 22mm; border-radius: 5mm; object-fit: cover; background: ${border};
  font-size: 18pt; font-weight: 800; line-height: 22mm; text-align: center; }
.group { max-height: 22mm; overflow: hidden; font-size: 9pt; font-weight: 800; line-height: 1.25; }
.group .eyebrow { font-size: 6pt; }
h2 { margin-top: 1.8mm; font-size: 10.5pt; font-weight: 900; line-height: 1.15; }
h2.long { font-size: 7.5pt; }
.card footer { display: flex; justify-content: space-between; gap: 2mm; padding: 0 3.5mm 1.8mm; font-size: 6pt; }`;

function renderPhoto({ name, photoBytes }: StudentCard): string {
  if (!photoBytes) return `<div class="photo muted">${escapeHtml(getInitials(name))}</div>`;
  return `<img class="photo" alt="" src="data:${detectMimeType(photoBytes)};base64,${base64.encode(photoBytes)}">`;
}

function renderCard(card: StudentCard, { school, validTo, i18n }: CardOptions): string {
  const t = i18n.getFixedT(school.language);
  const date = formatCalendarDate(getSchoolDay(validTo, school.timeZone), t('common.datePattern'), school.language);
  const group = card.groupName
    ? `<div class="group"><p class="eyebrow muted">${escapeHtml(t('printing.card.group'))}</p>${escapeHtml(card.groupName)}</div>`
    : '';

  return `<article class="card" lang="${school.language}">
    <header class="eyebrow">${escapeHtml(school.name)}</header>
    <div class="content">
      <div class="identity">
        <div class="portrait">${renderPhoto(card)}${group}</div>
        <h2 class="${card.name.length > MAX_FULL_SIZE_NAME_LENGTH ? 'long' : ''}">${escapeHtml(card.name)}</h2>
      </div>
      ${renderQrSvg(card.qrToken)}
    </div>
    <footer class="muted"><span>${escapeHtml(t('printing.card.purpose'))}</span>
      <span>${escapeHtml(t('printing.card.validUntil', { date }))}</span></footer>
  </article>`;
}

/** Returns pages of cards in the school's language. */
export function renderStudentCards(cards: readonly StudentCard[], options: CardOptions): string {
  const pages = splitIntoBatches(cards, CARDS_PER_PAGE).map((pageCards) =>
    pageCards.map((card) => renderCard(card, options)).join(''),
  );
  return renderHtmlDocument(options.i18n.t('printing.cards.title'), CARD_STYLES, pages);
}
