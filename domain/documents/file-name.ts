import type { MimeType } from '@/domain/media/media';
import { normalizeSearchText } from '@/domain/text/search';

const FILE_EXTENSIONS: Record<MimeType, string> = { 'application/pdf': 'pdf', 'image/jpeg': 'jpg', 'image/png': 'png' };

/** Derives a file name with no path separator or reserved character from `title`. */
export function createFileName(title: string, mime: MimeType): string {
  const words = normalizeSearchText(title).match(/[a-z0-9]+/g) ?? ['file'];
  return `${words.join('-')}.${FILE_EXTENSIONS[mime]}`;
}
