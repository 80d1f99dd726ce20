import type { Page } from '@playwright/test';
import { drawPortrait } from '@/dev/seed/portrait';
import { expect, pressButton } from './browser';
import { pickFile } from './pick-file';

/** Searches the open student log, and returns the student's row. */
export async function findStudentRow(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Search by name or group' }).fill(name);
  await expect(page.getByTestId('student-row')).toHaveText([new RegExp(name)]);
  return page.getByTestId('student-row');
}

/** Tries a lone exit from the open student log, and leaves its sheet open on the new request. */
export async function requestLoneExit(page: Page, name: string) {
  await findStudentRow(page, name);
  await pressButton(page, `Exit of ${name}`);
  await pressButton(page, 'Exit');
  await expect(page.getByTestId('exit-validation')).toContainText('Waiting for the family');
}

export async function pickPortrait(page: Page) {
  const buffer = Buffer.from(drawPortrait('picked', { hasLongHair: false, age: 'adult' }));
  await pickFile(page, 'From gallery', { name: 'portrait.png', mimeType: 'image/png', buffer });
}
