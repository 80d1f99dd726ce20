import { type ReactNode, useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { PdfViewerProps } from '@/services/pdf/pdf-viewer';

/** Uses the browser's own PDF viewer, which does not report a page count. */
export function BrowserPdfViewer({ uri, onLoad }: PdfViewerProps): ReactNode {
  const reportLoad = useLatestCallback(onLoad);
  useEffect(() => reportLoad(null), [uri, reportLoad]);
  return <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={{ flex: 1, border: 0 }} />;
}
