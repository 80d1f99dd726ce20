import type { Page } from '@playwright/test';
import { TEST_PASSWORD } from '@/dev/seed/logins';
import { drawPortrait } from '@/dev/seed/portrait';
import { MINUTE_MS } from '@/domain/time/duration';
import { advanceClock, expect, openTab, pressButton } from './browser';
import { pickFile } from './pick-file';

export function fillField(page: Page, name: string, value: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(value);
}

export function getHeading(page: Page, name: string) {
  return page.getByRole('heading', { name, exact: true });
}

export async function pickPortrait(page: Page) {
  const buffer = Buffer.from(drawPortrait('portrait', { hasLongHair: true, age: 'adult' }));
  await pickFile(page, 'From gallery', { name: 'portrait.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('img', { name: /^(Photo of|Foto de)/ })).toBeVisible();
}

export async function signInWithPassword(page: Page, email: string, password = TEST_PASSWORD) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await pressButton(page, 'Sign in');
}

export async function enterRegistrationCode(page: Page, code: string) {
  await pressButton(page, /^I have a registration code/);
  await fillField(page, 'Registration code', code);
  await pressButton(page, 'Continue');
}

export async function enterInvitationKey(page: Page, key: string) {
  await pressButton(page, /^I have an invitation key/);
  await fillField(page, 'Invitation key', key);
  await pressButton(page, 'Continue');
}

/** Starts at the privacy notice, and ends at the new relative's registration code. */
export async function submitJoinForm(page: Page, { name, email }: { name: string; email: string }) {
  await pressButton(page, 'Accept and continue');
  await fillField(page, 'Full name', name);
  await pressButton(page, /^Your relationship/);
  await page.getByRole('radio', { name: 'Aunt' }).click();
  await fillField(page, 'Phone', '202 555 0177');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'New password', TEST_PASSWORD);
  await pressButton(page, 'Ask to join');
  await expect(page.getByTestId('code-text')).toHaveText(/^\w{4}-\w{4}$/);
}

/** Starts at the sign-in screen, and ends signed in as a pending relative. */
export async function joinWithKey(page: Page, key: string, person: { name: string; email: string }) {
  await enterInvitationKey(page, key);
  await submitJoinForm(page, person);
  await pressButton(page, 'I saved my code');
  await expect(getHeading(page, 'Waiting for confirmation')).toBeVisible();
}

export async function addPendingPhoto(page: Page) {
  await pressButton(page, 'Add a photo');
  await pickPortrait(page);
  await pressButton(page, 'Save photo');
  await expect(page.getByRole('dialog')).toBeHidden();
}

function isPrompting(page: Page) {
  return page.evaluate(() => window.bellgate.services.biometrics.isPrompting());
}

export async function answerBiometricPrompt(page: Page, isRecognized: boolean) {
  await expect.poll(() => isPrompting(page)).toBe(true);
  await page.evaluate((value) => window.bellgate.services.biometrics.answerPrompt(value), isRecognized);
}

export async function enableBiometrics(page: Page) {
  await openTab(page, 'Settings');
  const lockSwitch = page.getByRole('switch', { name: /^Biometric lock/ });
  await lockSwitch.click();
  await answerBiometricPrompt(page, true);
  await expect(lockSwitch).toBeChecked();
}

export async function resumeAfterMinutes(page: Page, minuteCount: number) {
  await page.evaluate(() => window.bellgate.setAppState('background'));
  await advanceClock([page], minuteCount * MINUTE_MS);
  await page.evaluate(() => window.bellgate.setAppState('active'));
}
