import { createLetterPdf } from '@/dev/seed/sample-files';
import { type MediaFile, type MediaKind, MEGABYTE } from '@/domain/media/media';
import { getOutput, type TestClient } from './test-client';

/** The DOS header that starts a Windows executable. */
export const EXECUTABLE_BYTES = Buffer.from('MZ\x90\x00\x03\x00\x00\x00', 'latin1');

export function createTestPdf(title = 'Field trip') {
  return createLetterPdf({ sender: 'Test School', title, paragraphs: ['The bus leaves at 8:30.'] });
}

export async function createOversizedPdfBytes() {
  return Buffer.concat([(await createTestPdf()).bytes], 11 * MEGABYTE);
}

/** Returns the file's URL. */
export async function uploadTestFile(client: TestClient, kind: MediaKind, { bytes, mime }: MediaFile) {
  return getOutput(await client.mediaStore.put(kind, bytes, mime));
}

export function getWrongCode(confirmationCode: string) {
  return confirmationCode === '000000' ? '111111' : '000000';
}
