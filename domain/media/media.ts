import { z } from 'zod';

const MEDIA_KINDS = ['photo', 'justification', 'signature', 'document'] as const;
export const mediaKindSchema = z.enum(MEDIA_KINDS);
export type MediaKind = z.infer<typeof mediaKindSchema>;

export const mimeTypeSchema = z.enum(['image/jpeg', 'image/png', 'application/pdf']);
export type MimeType = z.infer<typeof mimeTypeSchema>;

export interface MediaFile {
  bytes: Uint8Array;
  mime: MimeType;
}

export const MEGABYTE = 1024 * 1024;

export const MEDIA_LIMITS: Record<MediaKind, { maxByteCount: number; mimeTypes: readonly MimeType[] }> = {
  photo: { maxByteCount: 2 * MEGABYTE, mimeTypes: ['image/jpeg', 'image/png'] },
  justification: { maxByteCount: 10 * MEGABYTE, mimeTypes: ['image/jpeg', 'image/png', 'application/pdf'] },
  signature: { maxByteCount: MEGABYTE, mimeTypes: ['image/png'] },
  document: { maxByteCount: 10 * MEGABYTE, mimeTypes: ['application/pdf'] },
};

export type MediaReason = 'fileTooLarge' | 'fileTypeNotAllowed' | 'fileNotFound' | 'uploadLimitReached';

const MEDIA_URL_PREFIX = 'media://';
export const mediaUrlSchema = z.string('fileRequired').regex(/^media:\/\/[A-Za-z0-9][\w-]{0,99}$/, 'fileRequired');

export function createMediaUrl(mediaId: string): string {
  return `${MEDIA_URL_PREFIX}${mediaId}`;
}

export function getMediaId(mediaUrl: string): string {
  return mediaUrl.slice(MEDIA_URL_PREFIX.length);
}

const MAGIC_BYTES: Record<MimeType, readonly number[]> = {
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/png': [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a],
  'application/pdf': [0x25, 0x50, 0x44, 0x46, 0x2d],
};

export function detectMimeType(bytes: Uint8Array): MimeType | null {
  return mimeTypeSchema.options.find((mime) => MAGIC_BYTES[mime].every((byte, index) => bytes[index] === byte)) ?? null;
}

export type MediaValidation = { isValid: true; mime: MimeType } | { isValid: false; reason: MediaReason };

/** Checks the size and the type of `bytes` against the limits of `kind`. The type comes from the content. */
export function validateMedia(kind: MediaKind, bytes: Uint8Array): MediaValidation {
  const { maxByteCount, mimeTypes } = MEDIA_LIMITS[kind];
  if (bytes.length > maxByteCount) return { isValid: false, reason: 'fileTooLarge' };
  const mime = detectMimeType(bytes);
  if (mime === null || !mimeTypes.includes(mime)) return { isValid: false, reason: 'fileTypeNotAllowed' };
  return { isValid: true, mime };
}
