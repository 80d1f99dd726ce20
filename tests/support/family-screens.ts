import type { Page } from '@playwright/test';
import { drawPortrait } from '@/dev/seed/portrait';
import { expect, pressButton } from './browser';

export function toggleStudent(page: Page, name: string) {
  return page.getByRole('checkbox', { name }).click();
}

/** Fills the open temporary authorization form, in English. */
export async function fillPickupCodeForm(page: Page, personName: string, studentNames: string[]) {
  for (const name of studentNames) await toggleStudent(page, name);
  await page.getByRole('textbox', { name: 'Their full name' }).fill(personName);

  const buffer = Buffer.from(drawPortrait(personName, { hasLongHair: true, age: 'adult' }));
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'From gallery');
  await (await fileChooser).setFiles({ name: 'portrait.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: `Photo of ${personName}` })).toBeVisible();
}

/** Opens the select field named `label`, and searches for `optionName`. */
export async function selectOption(page: Page, label: string, optionName: string) {
  await pressButton(page, new RegExp(`^${label},`));
  await page.getByRole('dialog').getByRole('textbox').fill(optionName);
  await page.getByRole('radio', { name: optionName }).click();
}
