import { writeAppConfig } from '@/dev/backend';
import { TEST_PASSWORD } from '@/dev/seed/logins';
import { usersCollection } from '@/domain/account/user';
import { DEFAULT_SCHOOL_POLICY } from '@/domain/school/school';
import { HOUR_MS } from '@/domain/time/duration';
import {
  addPendingPhoto,
  answerBiometricPrompt,
  enableBiometrics,
  enterInvitationKey,
  enterRegistrationCode,
  fillField,
  getHeading,
  joinWithKey,
  pickPortrait,
  resumeAfterMinutes,
  signInWithPassword,
} from '@/tests/support/account-flows';
import { advanceClock, expect, openTab, pressButton, setOffline, test } from '@/tests/support/browser';
import { createUnregisteredUser } from '@/tests/support/test-registration';
import { createTestCampus, createTestSchool, createTestUser, readDocument } from '@/tests/support/test-school';

test.beforeAll(() => writeAppConfig());
test.afterAll(() => writeAppConfig());

async function createInvitationKey(master) {
  await master.goto('/family');
  await pressButton(master, 'Invite');
  return master.getByTestId('code-text').innerText();
}

test('registering opens Profile setup, and the credential shows the photo and name (check 1)', async ({
  openDevice,
}) => {
  const { user, code } = await createUnregisteredUser(await createTestSchool(), { email: null });
  const page = await openDevice(null);

  await enterRegistrationCode(page, code);
  await expect(getHeading(page, 'Privacy notice')).toBeVisible();
  await pressButton(page, 'Accept and continue');
  await fillField(page, 'E-mail', `${user.id}@example.com`);
  await fillField(page, 'New password', TEST_PASSWORD);
  await pressButton(page, 'Create my account');
  await expect(getHeading(page, 'Profile setup')).toBeVisible();

  await test.step('a failed upload keeps the file', async () => {
    await pickPortrait(page);
    await setOffline(page, true);
    await pressButton(page, 'Finish setup');
    await expect(page.getByRole('alert')).toContainText('No connection');
    await setOffline(page, false);
    await pressButton(page, 'Try again');
  });

  await openTab(page, 'Credential');
  await expect(page.getByText('Lucía Ortega')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo of Lucía Ortega' })).toBeVisible();
});

test('Profile setup offers no camera when only staff take photos', async ({ openDevice }) => {
  const school = await createTestSchool({ policy: { ...DEFAULT_SCHOOL_POLICY, photoCapture: 'staff' } });
  const user = await createTestUser(school, { role: 'master', isProfileComplete: false });
  const page = await openDevice(null);

  await signInWithPassword(page, user.email);

  await expect(page.getByText('Your school takes this photo')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Take a photo' })).toBeHidden();
});

test('a key used 25 hours later shows "Invitation expired" (check 2)', async ({ openDevice }) => {
  const key = await createInvitationKey(await openDevice((await createTestCampus()).master));
  const guest = await openDevice(null);

  await advanceClock([guest], 25 * HOUR_MS);
  await enterInvitationKey(guest, key);

  await expect(guest.getByRole('alert')).toContainText('Invitation expired');
});

test('an invited person joins, adds a photo and enters once confirmed', async ({ openDevice }) => {
  const campus = await createTestCampus();
  const master = await openDevice(campus.master);
  const key = await createInvitationKey(master);
  const guest = await openDevice(null);

  await joinWithKey(guest, key, { name: 'Inés Medina', email: `${campus.family.id}@example.com` });
  await addPendingPhoto(guest);
  await master.goto('/family');
  await pressButton(master, 'Confirm');
  await pressButton(master, 'Yes, let them pick up');

  await expect(guest.getByRole('tablist')).toBeVisible();
});

test('a code from Settings recovers the account and signs the first phone out', async ({ openDevice }) => {
  const { master } = await createTestCampus();
  const oldPhone = await openDevice(master);
  await openTab(oldPhone, 'Settings');
  await pressButton(oldPhone, /^Replace registration code/);
  await fillField(oldPhone, 'Password', TEST_PASSWORD);
  await pressButton(oldPhone, 'Replace my code');
  const code = await oldPhone.getByTestId('code-text').innerText();

  const newPhone = await openDevice(null);
  await pressButton(newPhone, 'Forgot your password?');
  await fillField(newPhone, 'Registration code', code);
  await fillField(newPhone, 'E-mail', master.email);
  await fillField(newPhone, 'New password', 'another-password');
  await pressButton(newPhone, 'Reset my password');

  await expect(newPhone.getByRole('tablist')).toBeVisible();
  await expect(oldPhone.getByText('You were signed out')).toBeVisible();
});

test('a changed password works at the next sign-in', async ({ openDevice }) => {
  const { master } = await createTestCampus();
  const page = await openDevice(master);

  await openTab(page, 'Settings');
  await pressButton(page, 'Change password');
  await fillField(page, 'Current password', TEST_PASSWORD);
  await fillField(page, 'New password', 'another-password');
  await pressButton(page, 'Save');
  await expect(page.getByText('Password changed')).toBeVisible();
  await pressButton(page, 'Sign out');
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signInWithPassword(page, master.email, 'another-password');

  await expect(page.getByRole('tablist')).toBeVisible();
});

test('the language chosen in Settings is stored for notifications', async ({ openDevice }) => {
  const { school, master } = await createTestCampus();
  const page = await openDevice(master);

  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Español' }).click();

  await expect.poll(() => readDocument(school, usersCollection, master.id)).toMatchObject({ language: 'es' });
});

test('6 minutes in the background show the biometric prompt, and an open form survives it (check 11)', async ({
  openDevice,
}) => {
  const page = await openDevice((await createTestCampus()).master);
  await enableBiometrics(page);
  await openTab(page, 'Credential');
  await pressButton(page, 'Edit phone');
  await fillField(page, 'Phone', '202 555 01');

  await resumeAfterMinutes(page, 6);
  await expect(getHeading(page, 'Bellgate is locked')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByTestId('app-content')).toHaveCSS('opacity', '0');
  await answerBiometricPrompt(page, true);

  await expect(page.getByRole('textbox', { name: 'Phone' })).toHaveValue('202 555 01');
});

test('a restart keeps the user, and its link opens only after the password', async ({ openDevice }) => {
  const page = await openDevice((await createTestCampus()).master);
  await enableBiometrics(page);

  await page.goto('/credential');
  await answerBiometricPrompt(page, false);
  await fillField(page, 'Password', 'wrong-password');
  await pressButton(page, 'Unlock');
  await expect(page.getByRole('alert')).toContainText('Wrong password');
  await expect(getHeading(page, 'Credential')).toBeHidden();
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Unlock');

  await expect(getHeading(page, 'Credential')).toBeVisible();
  await expect(page.getByText('Elena Ruiz')).toBeVisible();
});

test('an admin completes the deletion request of a master by choosing a successor', async ({ openDevice }) => {
  const campus = await createTestCampus();
  const master = await openDevice(campus.master);
  await openTab(master, 'Settings');
  await pressButton(master, /^Request account deletion/);
  await pressButton(master, 'Send request');
  await expect(master.getByText('In review', { exact: true })).toBeVisible();

  const admin = await openDevice(await createTestUser(campus.school, { role: 'admin' }));
  await admin.goto('/admin/deletion-requests');
  await pressButton(admin, 'Delete the account of Elena Ruiz');
  await admin.getByRole('radio', { name: /^Daniel Ruiz/ }).click();
  await pressButton(admin, 'Delete for good');

  await expect(getHeading(admin, 'No open requests')).toBeVisible();
  await expect(getHeading(master, 'This account was removed')).toBeVisible();
});

test('a higher minimum version blocks the open app with "Update required"', async ({ openDevice }) => {
  const page = await openDevice((await createTestCampus()).master);

  await writeAppConfig('1.0.10');

  await expect(getHeading(page, 'Update required')).toBeVisible();
  await expect(page.getByRole('tablist')).toBeHidden();
});
