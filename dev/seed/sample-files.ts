import { Resvg } from '@resvg/resvg-js';
import { PageSizes, PDFDocument, rgb, StandardFonts } from 'pdf-lib';
import { createStrokePath, SIGNATURE_SIZE } from '@/domain/documents/signature';
import type { MediaFile } from '@/domain/media/media';
import { createRandom } from './random';

const PAGE_MARGIN = 56;
const LETTERHEAD_HEIGHT = 84;

interface Letter {
  sender: string;
  title: string;
  paragraphs: readonly string[];
}

/** Creates a one-page PDF. It has no timestamps, so the same `letter` gives the same bytes. */
export async function createLetterPdf({ sender, title, paragraphs }: Letter): Promise<MediaFile> {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const regularFont = pdf.embedStandardFont(StandardFonts.Helvetica);
  const boldFont = pdf.embedStandardFont(StandardFonts.HelveticaBold);
  const page = pdf.addPage(PageSizes.Letter);
  const { width, height } = page.getSize();
  const bodyTop = height - LETTERHEAD_HEIGHT;

  page.drawRectangle({ x: 0, y: bodyTop, width, height: LETTERHEAD_HEIGHT, color: rgb(0.06, 0.09, 0.16) });
  page.drawText(sender, { x: PAGE_MARGIN, y: bodyTop + 34, size: 20, font: boldFont, color: rgb(0.98, 0.8, 0.08) });
  page.drawText(title, { x: PAGE_MARGIN, y: bodyTop - 64, size: 28, font: boldFont });
  page.drawText(paragraphs.join('\n\n'), {
    x: PAGE_MARGIN,
    y: bodyTop - 112,
    size: 16,
    lineHeight: 24,
    maxWidth: width - 2 * PAGE_MARGIN,
    font: regularFont,
  });
  return { bytes: await pdf.save(), mime: 'application/pdf' };
}

/** Draws a looping signature as a PNG. The same `seed` gives the same picture. */
export function drawSignature(seed: string): MediaFile {
  const random = createRandom(seed);
  const stroke = Array.from({ length: 30 }, (_, index) => {
    const radius = (index < 6 ? 70 : 18) + random.getInteger(36);
    return { x: 130 + index * 12 + Math.cos(index * 1.6) * radius * 0.6, y: 160 - Math.sin(index * 1.6) * radius };
  });
  const path = `<path d="${createStrokePath(stroke)}" fill="none" stroke="#0F172A" stroke-width="4.5" stroke-linecap="round"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}">${path}</svg>`;
  return { bytes: new Resvg(svg, { font: { loadSystemFonts: false } }).render().asPng(), mime: 'image/png' };
}
