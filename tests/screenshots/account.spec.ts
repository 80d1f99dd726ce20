import { writeAppConfig } from '@/dev/backend';
import { SAMPLE_REGISTRATION_CODES } from '@/dev/seed/features/account';
import { TEST_PASSWORD } from '@/dev/seed/logins';
import { seedEmulators } from '@/dev/seed/seed-emulators';
import {
  answerBiometricPrompt,
  enableBiometrics,
  enterInvitationKey,
  enterRegistrationCode,
  fillField,
  getHeading,
  pickPortrait,
  resumeAfterMinutes,
  submitJoinForm,
} from '@/tests/support/account-flows';
import { DEMO_SCHOOL, expect, openTab, pressButton, setOffline, test, VIEWPORTS } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';
import { createUnregisteredUser } from '@/tests/support/test-registration';

test.beforeAll(seedEmulators);
test.afterAll(() => writeAppConfig());

async function captureAlert(page, name: string) {
  await expect(page.getByRole('alert').first()).toBeVisible();
  await captureScreen(page, `account/${name}`);
}

async function captureHeading(page, heading: string, name: string) {
  await expect(getHeading(page, heading)).toBeVisible();
  await captureScreen(page, `account/${name}`);
}

test('register', async ({ openDevice }) => {
  const page = await openDevice(null);
  await captureHeading(page, 'Bellgate', 'sign-in');
  await enterRegistrationCode(page, SAMPLE_REGISTRATION_CODES.elena);
  await captureAlert(page, 'register-code-used');
  await pressButton(page, 'Reset my password');
  await captureHeading(page, 'Set a new password', 'recover');
  await pressButton(page, 'Back');
  await enterRegistrationCode(page, SAMPLE_REGISTRATION_CODES.newTeacher);
  await captureHeading(page, 'Privacy notice', 'register-privacy');
  await pressButton(page, 'Accept and continue');
  await pressButton(page, 'Create my account');
  await captureAlert(page, 'register-details-errors');
  await fillField(page, 'E-mail', 'nina@example.com');
  await fillField(page, 'New password', TEST_PASSWORD);
  await pressButton(page, 'Create my account');
  await captureHeading(page, 'Profile setup', 'profile-setup');
  await pickPortrait(page);
  await setOffline(page, true);
  await pressButton(page, 'Finish setup');
  await captureAlert(page, 'profile-setup-failed');
});

test('join', async ({ openDevice }) => {
  const master = await openDevice('hana');
  const { output } = await master.evaluate(() => window.bellgate.services.api.runCommand('createInvitation', {}));
  const page = await openDevice(null);
  await enterInvitationKey(page, '000000');
  await captureAlert(page, 'join-key-not-valid');
  await fillField(page, 'Invitation key', output.key);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Accept and continue');
  await pressButton(page, 'Ask to join');
  await captureAlert(page, 'join-details-errors');
  await pressButton(page, 'Back');
  await enterInvitationKey(page, output.key);
  await submitJoinForm(page, { name: 'Yuna Kim', email: 'yuna@example.com' });
  await captureScreen(page, 'account/join-code');
  await pressButton(page, 'I saved my code');
  await captureHeading(page, 'Waiting for confirmation', 'pending');
  await pressButton(page, 'Add a photo');
  await pickPortrait(page);
  await captureScreen(page, 'account/photo-sheet');
});

test('settings and lock', async ({ openDevice }) => {
  const page = await openDevice('elena');
  await enableBiometrics(page);
  await captureScreen(page, 'account/settings');
  await pressButton(page, 'Change password');
  await pressButton(page, 'Save');
  await captureAlert(page, 'change-password-errors');
  await pressButton(page, 'Close');
  await pressButton(page, /^Replace registration code/);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Replace my code');
  await captureHeading(page, 'Your new code', 'new-code');
  await pressButton(page, 'I saved my code');
  await pressButton(page, /^Request account deletion/);
  await captureScreen(page, 'account/request-deletion');
  await pressButton(page, 'Send request');
  await captureHeading(page, 'Settings', 'settings-deletion-requested');
  await resumeAfterMinutes(page, 6);
  await captureHeading(page, 'Bellgate is locked', 'lock');
  await answerBiometricPrompt(page, false);
  await captureScreen(page, 'account/lock-password');
});

test('deletion requests', async ({ openDevice }) => {
  const page = await openDevice('admin', { viewport: VIEWPORTS.tablet });
  await page.goto('/admin/deletion-requests');
  await captureHeading(page, 'Deletion requests', 'deletion-requests-tablet');
  await page.setViewportSize(VIEWPORTS.phone);
  await page
    .getByRole('button', { name: /^Delete the account/ })
    .last()
    .click();
  await captureScreen(page, 'account/complete-deletion');
  const otherAdmin = await openDevice('otherAdmin');
  await otherAdmin.goto('/admin/deletion-requests');
  await captureHeading(otherAdmin, 'No open requests', 'deletion-requests-empty');
});

test('narrow, in Spanish', async ({ openDevice }) => {
  const name = 'María Guadalupe Hernández de la Concepción';
  const { code } = await createUnregisteredUser(DEMO_SCHOOL, { name, email: 'guadalupe.hernandez@example.com' });
  const page = await openDevice(null, { viewport: VIEWPORTS.narrow, locale: 'es-MX' });
  await pressButton(page, /^Tengo un código/);
  await fillField(page, 'Código de registro', code);
  await pressButton(page, 'Continuar');
  await pressButton(page, 'Aceptar y continuar');
  await fillField(page, 'Contraseña nueva', TEST_PASSWORD);
  await captureScreen(page, 'account/narrow-register');
  await pressButton(page, 'Crear mi cuenta');
  await page.getByRole('textbox', { name: 'Teléfono' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'account/narrow-profile-setup');
  await pressButton(page, 'Terminar');
  await captureScreen(page, 'account/narrow-skip-photo');
  await pressButton(page, 'Terminar sin foto');
  await openTab(page, 'Ajustes');
  await captureScreen(page, 'account/narrow-settings');
  await page.getByText('Bellgate versión').scrollIntoViewIfNeeded();
  await captureScreen(page, 'account/narrow-settings-end');
});

test('launch', async ({ openDevice }) => {
  for (const login of ['daniel', 'staff'] as const) {
    const page = await openDevice(login);
    await page.goto('/credential');
    await expect(page.getByRole('img', { name: 'Credential QR code' })).toBeVisible();
    await setOffline(page, true);
    await page.goto('/');
    await captureHeading(page, 'No connection', `no-connection-${login}`);
    await pressButton(page, 'Open my credential');
    await captureScreen(page, `account/offline-credential-${login}`);
  }
  await writeAppConfig('1.2.0');
  await captureHeading(await openDevice(null), 'Update required', 'update-required');
});
