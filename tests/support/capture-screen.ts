import { expect, type Page } from '@playwright/test';

const RENDER_DELAY_MS = 450;

/** Saves `.screenshots/NAME.light.png` and `.screenshots/NAME.dark.png`. `name` may contain a directory. */
export async function captureScreen(page: Page, name: string, { isLoading = false } = {}) {
  if (!isLoading) await expect(page.getByRole('progressbar', { name: /^(Loading|Cargando)$/ })).toHaveCount(0);
  if (!isLoading) await expect(page.getByTestId('photo-loading')).toHaveCount(0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({ path: `.screenshots/${name}.${colorScheme}.png` });
  }
}
