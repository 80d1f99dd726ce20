import type { Page } from '@playwright/test';
import { drawPortrait } from '@/dev/seed/portrait';
import { expect } from './browser';
import { fillField, getPicker } from './form-controls';
import { pickFile } from './pick-file';

export function toggleStudent(page: Page, name: string) {
  return page.getByRole('checkbox', { name }).click();
}

/** Fills the open temporary authorization form, in English. */
export async function fillPickupCodeForm(page: Page, personName: string, studentNames: string[]) {
  for (const name of studentNames) await toggleStudent(page, name);
  await fillField(page, 'Their full name', personName);

  const buffer = Buffer.from(drawPortrait(personName, { hasLongHair: true, age: 'adult' }));
  await pickFile(page, 'From gallery', { name: 'portrait.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: `Photo of ${personName}` })).toBeVisible();
}

/** Opens the select field named `label`, and searches for `optionName`. */
export async function selectOption(page: Page, label: string, optionName: string) {
  await getPicker(page, label).click();
  await fillField(page, 'Search', optionName);
  await expect(page.getByRole('radio')).toHaveCount(1);
  await page.getByRole('radio', { name: optionName }).click();
}
