import html2canvas from 'html2canvas';
import type { Printer } from '@/services/printer/printer';
import type { Sharing } from '@/services/sharing/sharing';
import { createObjectUrl } from './browser-storage';

export interface BrowserPrinter extends Printer {
  printedDocuments: string[];
}

export interface BrowserSharing extends Sharing {
  sharedTexts: string[];
}

function downloadFile(fileName: string, url: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** Opens the document in a new tab. */
export function createBrowserPrinter(): BrowserPrinter {
  const printedDocuments: string[] = [];
  return {
    printedDocuments,
    async printHtml(html) {
      printedDocuments.push(html);
      window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    },
  };
}

/** Downloads a shared file or view. The panel lists shared text. */
export function createBrowserSharing(): BrowserSharing {
  const sharedTexts: string[] = [];
  return {
    sharedTexts,
    shareText: async (text) => void sharedTexts.push(text),
    shareFile: async (fileName, bytes) => downloadFile(fileName, createObjectUrl(bytes)),
    async shareView(view) {
      if (!(view instanceof HTMLElement)) throw new Error('view must be a DOM element in the browser');
      downloadFile('bellgate.png', (await html2canvas(view, { logging: false })).toDataURL());
    },
  };
}
