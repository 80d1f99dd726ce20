import type { Page } from '@playwright/test';
import { pressButton } from './browser';

/** Presses a button that opens the system's picker, and picks `file`. */
export async function pickFile(
  page: Page,
  buttonName: string,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, buttonName);
  await (await fileChooser).setFiles(file);
}

export function createCsvFile(content: string, name = 'students-2027.csv') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
}
