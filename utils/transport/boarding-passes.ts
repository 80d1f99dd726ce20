import escapeHtml from 'escape-html';
import type { i18n as I18n } from 'i18next';

import { LIGHT_COLORS } from '@/constants/theme';
import { formatCode } from '@/domain/codes/code';
import { splitIntoBatches } from '@/domain/database/batches';
import type { School } from '@/domain/school/school';
import { getSchoolDay } from '@/domain/time/school-time';
import type { BoardingPass } from '@/domain/transport/boarding-pass';
import type { Rider } from '@/domain/transport/riders';
import { findStop, type Route } from '@/domain/transport/route';
import { formatCalendarDate } from '@/utils/format';
import { renderHtmlDocument, renderQrSvg } from '@/utils/printing/html-document';
import { formatStop } from './format-stop';

/** Fits both A4 and US Letter. */
const PASSES_PER_PAGE = 3;

export type PassHolder = Pick<Rider, 'student' | 'boardingPass'>;

interface PassOptions {
  route: Route;
  school: Pick<School, 'name' | 'timeZone'>;
  i18n: I18n;
}

const { navy, gold, inputBorder } = LIGHT_COLORS;

const PASS_STYLES = `
.pass { width: 160mm; margin: 0 auto 5mm; overflow: hidden; border: 0.2mm solid ${inputBorder}; border-radius: 4mm;
  break-inside: avoid; }
.pass header { display: flex; justify-content: space-between; gap: 6mm; padding: 2.5mm 5mm; background: ${navy}; color: ${gold}; }
.content { display: flex; align-items: center; gap: 4mm; padding: 2mm 3mm 3mm 5mm; }
.details { flex: 1; }
.details h2 { margin-bottom: 2mm; font-size: 17pt; font-weight: 900; line-height: 1.15; }
.details .muted { margin-top: 3mm; font-size: 8pt; }
.content svg { width: 44mm; height: 44mm; }
.code { font-weight: 900; letter-spacing: 0.15em; text-align: center; }`;

export function formatPassValidity({ validTo }: BoardingPass, timeZone: string, i18n: I18n): string {
  const date = formatCalendarDate(getSchoolDay(validTo, timeZone), i18n.t('common.datePattern'), i18n.language);
  return i18n.t('transport.pass.validUntil', { date });
}

function renderPass({ student, boardingPass }: PassHolder, { route, school, i18n }: PassOptions): string {
  return `<article class="pass" lang="${i18n.language}">
    <header class="eyebrow"><span>${escapeHtml(school.name)}</span><span>${escapeHtml(i18n.t('transport.pass.title'))}</span></header>
    <div class="content">
      <div class="details">
        <h2>${escapeHtml(student.name)}</h2>
        <p><strong>${escapeHtml(route.name)}</strong></p>
        <p>${escapeHtml(formatStop(findStop(route, boardingPass.stopId)))}</p>
        <p class="muted">${escapeHtml(formatPassValidity(boardingPass, school.timeZone, i18n))}<br>
          ${escapeHtml(i18n.t('transport.pass.scope'))}</p>
      </div>
      <div>${renderQrSvg(boardingPass.qrToken)}<p class="code">${formatCode(boardingPass.code)}</p></div>
    </div>
  </article>`;
}

export function renderBoardingPasses(holders: readonly PassHolder[], options: PassOptions): string {
  const pages = splitIntoBatches(holders, PASSES_PER_PAGE).map((pageHolders) =>
    pageHolders.map((holder) => renderPass(holder, options)).join(''),
  );
  return renderHtmlDocument(options.i18n.t('transport.pass.title'), PASS_STYLES, pages);
}
