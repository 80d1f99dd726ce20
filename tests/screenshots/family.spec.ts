import { deriveCredentialId } from '@/dev/seed/builders';
import { SAMPLE_LINK_CODE } from '@/dev/seed/features/family';
import { seedEmulators } from '@/dev/seed/seed-emulators';
import { usersCollection } from '@/domain/account/user';
import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { DEMO_SCHOOL, expect, openTab, pressButton, setOffline, test, VIEWPORTS } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';
import { fillPickupCodeForm, selectOption, toggleStudent } from '@/tests/support/family-screens';
import { chooseTime } from '@/tests/support/form-controls';
import { createTestStudent, createTestUser, updateDocument } from '@/tests/support/test-school';

const NARROW_SPANISH = { viewport: VIEWPORTS.narrow, locale: 'es-MX' };
const LONG_NAME = 'María Guadalupe Hernández de la Torre';

test.beforeAll(seedEmulators);

test('relatives and students', async ({ openDevice }) => {
  const page = await openDevice('elena');
  await openTab(page, 'Family');
  await captureScreen(page, 'family/network');
  await pressButton(page, 'Confirm');
  await captureScreen(page, 'family/confirm-relative');
  await pressButton(page, 'Close');
  await pressButton(page, /^Daniel Ruiz/);
  await captureScreen(page, 'family/relative');
  await pressButton(page, 'Delete relative');
  await captureScreen(page, 'family/relative-delete');
  await pressButton(page, 'Not now');
  await pressButton(page, 'Back');
  await pressButton(page, 'Invite');
  await expect(page.getByTestId('code-text').first()).toBeVisible();
  await captureScreen(page, 'family/invite');
  await pressButton(page, 'Cancel this key');
  await pressButton(page, 'Cancel key');
  await expect(page.getByTestId('code-text')).toBeHidden();
  await captureScreen(page, 'family/invite-cancelled');
  await pressButton(page, 'Back');
  await pressButton(page, 'Sofía, 4 B');
  await captureScreen(page, 'family/student');
});

test('codes', async ({ openDevice }) => {
  const page = await openDevice('elena');
  await openTab(page, 'Family');
  await pressButton(page, /^Codes/);
  await captureScreen(page, 'family/codes');
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen(page, 'family/codes-past');
  await pressButton(page, /^Victor Lane/);
  await captureScreen(page, 'family/code-used');
  await pressButton(page, 'Back');
  await pressButton(page, 'New authorization');
  await pressButton(page, 'Create code');
  await captureScreen(page, 'family/code-form-errors');
  await fillPickupCodeForm(page, 'Nina Torres', ['Sofía Ruiz', 'Mateo Ruiz']);
  await page.getByRole('radio', { name: 'Choose times' }).click();
  await chooseTime(page, 'End time', '09:00');
  await page.getByText('That time has already passed.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'family/code-form-validity-error');
  await chooseTime(page, 'End time', '17:30');
  await page.getByText(/up to 24 h/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'family/code-form');
  await pressButton(page, 'Create code');
  await expect(page.getByTestId('code-text')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'family/code');
  const download = page.waitForEvent('download');
  await pressButton(page, 'Share with Nina');
  await (await download).saveAs('.screenshots/family/shared-image.png');
});

test('carpool', async ({ openDevice }) => {
  const page = await openDevice('daniel');
  await openTab(page, 'Family');
  await captureScreen(page, 'family/network-relative');
  await pressButton(page, 'Mateo, 3 A');
  await captureScreen(page, 'family/student-relative');
  await pressButton(page, 'Back');
  await pressButton(page, 'Temporary authorization');
  await pressButton(page, /^Carpool/);
  await page.getByRole('textbox', { name: 'Their credential ID' }).fill(deriveCredentialId('priya'));
  await toggleStudent(page, 'Sofía Ruiz');
  await captureScreen(page, 'family/carpool-form');
  await pressButton(page, 'Continue');
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'family/carpool-confirm');
  await pressButton(page, 'Yes, authorize');
  await expect(page.getByTestId('authorization-card')).toBeVisible();
  await captureScreen(page, 'family/carpool');
});

test('a new family', async ({ openDevice }) => {
  const page = await openDevice(
    await createTestUser(DEMO_SCHOOL, { role: 'master', name: 'Laura Soto', relationship: 'mother', familyId: 'soto' }),
  );
  await captureScreen(page, 'family/home-empty');
  await openTab(page, 'Family');
  await captureScreen(page, 'family/network-empty');
  await pressButton(page, 'Codes');
  await captureScreen(page, 'family/codes-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Link a student');
  await page.getByRole('textbox', { name: 'Link code' }).fill('AAAA-AAAA');
  await pressButton(page, 'Link student');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'family/link-error');
  await page.getByRole('textbox', { name: 'Link code' }).fill(SAMPLE_LINK_CODE);
  await pressButton(page, 'Link student');
  await pressButton(page, 'Emilia, 3 A');
  await captureScreen(page, 'family/student-empty');
  await pressButton(page, 'Back');
  await setOffline(page, true);
  await pressButton(page, 'Invite');
  await captureScreen(page, 'family/invite-offline');
});

test('pickup request', async ({ openDevice }) => {
  const page = await openDevice('elena');
  await captureScreen(page, 'family/home');
  await pressButton(page, 'Request pickup');
  await captureScreen(page, 'family/request');
  await setOffline(page, true);
  await captureScreen(page, 'family/request-offline');
  await setOffline(page, false);
  await pressButton(page, 'I’m here');
  await expect(page.getByRole('dialog')).toBeHidden();
  await captureScreen(page, 'family/request-waiting');

  const gate = await openDevice('staff', { viewport: { width: 390, height: 1500 } });
  await openTab(gate, 'Carousel');
  await gate.getByRole('radio', { name: /^Arriving/ }).click();
  await captureScreen(gate, 'family/arriving');
  await pressButton(gate, 'Add to carousel: Elena Ruiz');
  await expect(page.getByText('Go to Blue island')).toBeVisible();
  await captureScreen(page, 'family/request-queued');
});

test('admin', async ({ openDevice }) => {
  const page = await openDevice('admin', { viewport: VIEWPORTS.tablet });
  await page.goto('/admin/authorizations');
  await page.getByRole('radio', { name: /^From families/ }).click();
  await captureScreen(page, 'tablet/authorizations');
  await pressButton(page, /^Grace Okafor/);
  await captureScreen(page, 'tablet/authorization');
  await pressButton(page, 'Close');
  await pressButton(page, 'New standing authorization');
  await selectOption(page, 'Person', 'Tessa Long');
  await selectOption(page, 'Family', 'Ruiz family');
  await pressButton(page, 'Authorize');
  await captureScreen(page, 'tablet/authorization-form');
});

test('link code', async ({ openDevice }) => {
  const student = await createTestStudent(DEMO_SCHOOL, { name: 'Julián Soto' });
  const page = await openDevice('admin');
  await page.goto(`/admin/students/${student.id}`);
  await pressButton(page, 'Issue a link code');
  await pressButton(page, 'Create the code');
  await expect(page.getByTestId('code-text')).toBeVisible();
  await captureScreen(page, 'family/link-code');
});

test('narrow, in Spanish', async ({ openDevice }) => {
  await updateDocument(DEMO_SCHOOL, usersCollection, 'rosa', { name: LONG_NAME });
  await updateDocument(DEMO_SCHOOL, authorizationsCollection, 'grace', { personName: LONG_NAME });
  const page = await openDevice('elena', NARROW_SPANISH);
  await openTab(page, 'Familia');
  await captureScreen(page, 'narrow/family');
  await page.getByText('Vincular a un alumno').scrollIntoViewIfNeeded();
  await captureScreen(page, 'narrow/family-end');
  await pressButton(page, /^Códigos/);
  await captureScreen(page, 'narrow/codes');
  await pressButton(page, new RegExp(`^${LONG_NAME}`));
  await captureScreen(page, 'narrow/code');
  await pressButton(page, 'Atrás');
  await pressButton(page, 'Nueva autorización');
  await page.getByRole('radio', { name: 'Elegir horario' }).click();
  await page.getByText(/hasta 24 h/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'narrow/code-form');
  await page.goto('/invite');
  await expect(page.getByTestId('code-text').first()).toBeVisible();
  await captureScreen(page, 'narrow/invite');

  const gate = await openDevice('staff', NARROW_SPANISH);
  await openTab(gate, 'Carrusel');
  await gate.getByRole('radio', { name: /^Llegando/ }).click();
  await captureScreen(gate, 'narrow/arriving');
});
