import { useState } from 'react';

export interface PdfReader {
  isOpen: boolean;
  /** True once the viewer has displayed the PDF. */
  hasLoaded: boolean;
  pageCount: number | null;
  openReader(): void;
  closeReader(): void;
  recordLoad(pageCount: number | null): void;
}

/** The state of a `ReadDocumentRow`. Its screen owns it, so that the screen's main action can open the PDF too. */
export function usePdfReader(): PdfReader {
  const [isOpen, setIsOpen] = useState(false);
  const [loadedPdf, setLoadedPdf] = useState<{ pageCount: number | null } | null>(null);
  return {
    isOpen,
    hasLoaded: loadedPdf !== null,
    pageCount: loadedPdf?.pageCount ?? null,
    openReader: () => setIsOpen(true),
    closeReader: () => setIsOpen(false),
    recordLoad: (pageCount) => setLoadedPdf({ pageCount }),
  };
}
