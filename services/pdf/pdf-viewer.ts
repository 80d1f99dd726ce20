import type { ComponentType } from 'react';

export interface PdfViewerProps {
  /** A local URI. */
  uri: string;
  /** `pageCount` is null when the viewer cannot report it. */
  onLoad(pageCount: number | null): void;
  onError(): void;
}

/** Fills its parent. */
export type PdfViewer = ComponentType<PdfViewerProps>;
