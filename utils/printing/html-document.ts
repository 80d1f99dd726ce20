import escapeHtml from 'escape-html';
import { create as createQrSymbol } from 'qrcode';
import { LIGHT_COLORS } from '@/constants/theme';

const QR_MARGIN_MODULE_COUNT = 4;

const BASE_STYLES = `
@page { margin: 12mm; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body { font: 11pt/1.5 -apple-system, Roboto, Inter, Helvetica, Arial, sans-serif; color: ${LIGHT_COLORS.text};
  background: white; overflow-wrap: anywhere; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
.page + .page { break-before: page; page-break-before: always; }
.eyebrow { font-size: 8.5pt; font-weight: 800; letter-spacing: 0.12em; text-transform: uppercase; }
.muted { color: ${LIGHT_COLORS.muted}; }
svg, img { display: block; }`;

/** `title` is text. Each item of `pages` is markup. */
export function renderHtmlDocument(title: string, styles: string, pages: readonly string[]): string {
  return `<!doctype html>
<html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title><style>${BASE_STYLES}${styles}</style></head>
<body>${pages.map((page) => `<section class="page">${page}</section>`).join('\n')}</body></html>`;
}

/** Returns a black-on-white QR with a four-module margin. */
export function renderQrSvg(value: string): string {
  const { size, data } = createQrSymbol(value, { errorCorrectionLevel: 'M' }).modules;
  // One line per run of dark modules keeps a document with hundreds of symbols small.
  const lines = Array.from({ length: size }, (_, rowIndex) => {
    const rowBits = data.subarray(rowIndex * size, (rowIndex + 1) * size).join('');
    return Array.from(rowBits.matchAll(/1+/g), (run) => `M${run.index} ${rowIndex + 0.5}h${run[0].length}`).join('');
  });
  const origin = -QR_MARGIN_MODULE_COUNT;
  const extent = size + 2 * QR_MARGIN_MODULE_COUNT;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${origin} ${origin} ${extent} ${extent}" shape-rendering="crispEdges"><rect x="${origin}" y="${origin}" width="${extent}" height="${extent}" fill="white"/><path stroke="black" d="${lines.join('')}"/></svg>`;
}
