import type { Page } from '@playwright/test';
import type { NfcReadResult } from '@/services/nfc/nfc-reader';
import { expect, presentCredential, pressButton } from './browser';

/** Waits for the app to start an NFC read, and ends it with `result`. */
export async function finishNfcRead(page: Page, result: NfcReadResult) {
  await page.waitForFunction(() => window.bellgate.services.nfc.isReading());
  await page.evaluate((value) => window.bellgate.services.nfc.finishRead(value), result);
}

/** Scans the credential of `userId` and presses an action that the gate accepts. */
export async function scanAndConfirm(page: Page, userId: string, actionLabel: string) {
  await presentCredential(page, userId);
  await pressButton(page, actionLabel);
  await expect(page.getByRole('dialog')).toBeHidden();
}
