import type { Locator, Page } from '@playwright/test';

import { expect, pressButton } from './browser';

export function fillField(page: Page, label: string, value: string) {
  return page.getByRole('textbox', { name: label, exact: true }).fill(value);
}

/** The last picker with `label`, because a form can repeat one. */
export function getPicker(page: Page, label: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${label}, `) }).last();
}

export async function chooseOption(page: Page, label: string, optionName: string) {
  await getPicker(page, label).click();
  await page.getByRole('radio', { name: optionName }).click();
}

/** For a `MultiSelectField` with enough options to have a search field. */
export async function checkOptions(page: Page, label: string, optionNames: string[]) {
  await getPicker(page, label).click();
  for (const name of optionNames) {
    await fillField(page, 'Search', name);
    // The list recycles its rows, so a click must wait for the filtered result.
    await expect(page.getByRole('checkbox')).toHaveCount(1);
    await page.getByRole('checkbox', { name }).click();
  }
  await pressButton(page, 'Done');
}

export async function chooseDate(page: Page, label: string, schoolDay: string) {
  const [year, month, day] = schoolDay.split('-').map(Number);
  await getPicker(page, label).click();
  const dayButton = page.getByTestId(`react-native-paper-dates-day-${year}-${month - 1}-${day}`);
  // Playwright scrolls while the sheet opens, and a scroll event during a click cancels the press.
  await dayButton.hover();
  await dayButton.click();
}

export async function chooseTime(page: Page, label: string, timeOfDay: string) {
  await getPicker(page, label).click();
  await pressButton(page, 'toggle keyboard');
  for (const [index, digits] of timeOfDay.split(':').entries()) {
    const input = page.getByRole('dialog').getByRole('textbox').nth(index);
    // Focus removes the leading zero, which would clear the selection that fill() replaces.
    await input.click();
    await input.fill(digits);
  }
  await pressButton(page, 'Done');
}
