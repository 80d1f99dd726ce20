import { expect, type Page } from '@playwright/test';
import { waitUntilLoaded } from './browser';

/** Longer than every entrance animation. */
const ANIMATION_DURATION_MS = 300;

/** A theme change renders in the first frame, and is painted by the second. */
function waitForPaint(page: Page) {
  return page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
}

/** Saves `.screenshots/NAME.light.png` and `.screenshots/NAME.dark.png`. `name` may contain a directory. */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}) {
  if (!isLoading) {
    await waitUntilLoaded(page);
    await expect(page.getByTestId('photo-loading')).toHaveCount(0);
  }
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await waitForPaint(page);
    await page.screenshot({ path: `.screenshots/${name}.${colorScheme}.png` });
  }
}
