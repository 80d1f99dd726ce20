import { readFileSync } from 'node:fs';
import { PDFDocument } from 'pdf-lib';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { devTokenSigner } from '@/dev/functions/dev-token-signer';
import { createI18n } from '@/locales/create-i18n';
import { expect, test } from '@/tests/support/browser';
import { renderRegistrationLetters } from '@/utils/printing/registration-letters';
import { CARDS_PER_PAGE, renderStudentCards } from '@/utils/printing/student-cards';

const LONG_NAME = 'Alejandra Guadalupe Fernández de la Concepción';
const SCHOOL_NAME = 'Instituto Bilingüe Sor Juana Inés de la Cruz, Plantel Norte';
const i18n = createI18n('en');

const qrToken = devTokenSigner.createToken({ type: 'student', id: 'a'.repeat(20), exp: 2_000_000_000 });
const card = { name: LONG_NAME, groupName: '4 B', photoBytes: null, qrToken };
const cardOptions = { school: { name: SCHOOL_NAME, language: 'es', timeZone: 'UTC' }, validTo: 0, i18n };

// 288 dots per inch, about the resolution of an office printer.
test.use({ deviceScaleFactor: 3 });

async function countPrintedPages(page, html: string, format: string) {
  await page.setContent(html);
  return (await PDFDocument.load(await page.pdf({ format }))).getPageCount();
}

for (const format of ['A4', 'Letter']) {
  test(`a letter with long names fits one ${format} page`, async ({ page }) => {
    const studentNames = Array(4).fill(LONG_NAME);
    const letter = { name: LONG_NAME, role: 'master', language: 'es', code: '7KQM4XDP', studentNames };
    const storeUrls = { iosStoreUrl: 'https://example.com/ios', androidStoreUrl: 'https://example.com/android' };
    const options = { schoolName: SCHOOL_NAME, schoolDay: '2027-01-11', storeUrls, i18n };

    expect(await countPrintedPages(page, renderRegistrationLetters([letter, letter], options), format)).toBe(2);
  });

  test(`CARDS_PER_PAGE cards fit one ${format} page`, async ({ page }) => {
    const html = renderStudentCards(Array(2 * CARDS_PER_PAGE).fill(card), cardOptions);

    expect(await countPrintedPages(page, html, format)).toBe(2);
  });
}

test('the QR of a printed card decodes to its token', async ({ page }) => {
  prepareZXingModule({
    overrides: { wasmBinary: readFileSync(require.resolve('zxing-wasm/reader/zxing_reader.wasm')) },
  });
  await page.setContent(renderStudentCards([card], cardOptions));

  const barcodes = await readBarcodes(new Blob([await page.locator('.card').screenshot()]));

  expect(barcodes.map(({ text }) => text)).toEqual([qrToken]);
});
