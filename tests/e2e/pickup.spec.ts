import { deriveCredentialId } from '@/dev/seed/builders';
import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/seed/logins';
import { seedEmulators } from '@/dev/seed/seed-emulators';
import { usersCollection } from '@/domain/account/user';
import {
  DEMO_SCHOOL,
  expect,
  getLocalNotificationTitles,
  openScanner,
  openTab,
  presentCredential,
  pressButton,
  test,
} from '@/tests/support/browser';
import { launchBrowserFilming } from '@/tests/support/fake-webcam';
import { readDocument } from '@/tests/support/test-school';

test.beforeAll(seedEmulators);

async function scanRenderedCredential(openDevice, parent) {
  await openTab(parent, 'Credential');
  const browser = await launchBrowserFilming(
    parent.getByRole('img', { name: 'Credential QR code' }),
    test.info().outputPath('qr.y4m'),
  );
  const gate = await openDevice('staff', { browser, isWebcamEnabled: true });
  await openTab(gate, 'Scan');
  return { gate, browser };
}

test('a scanned credential leads to the viewer, the handover and a notification', async ({ openDevice }) => {
  const viewer = await openDevice('viewer');
  await pressButton(viewer, 'Open the viewer');
  const blueIsland = viewer.getByRole('region', { name: 'Blue island' });
  const parent = await openDevice('elena');
  const { gate, browser } = await scanRenderedCredential(openDevice, parent);

  await expect(
    gate.getByRole('dialog', { name: 'Family' }).getByRole('img', { name: 'Photo of Elena Ruiz' }),
  ).toBeVisible();
  await pressButton(gate, 'Add to carousel');
  await expect(blueIsland.getByTestId('viewer-entry')).toHaveText([/Mateo Ruiz/, /Sofía Ruiz/]);
  await openTab(parent, 'Home');
  await expect(parent.getByTestId('student-today')).toHaveText([/Blue island/, /Blue island/]);

  await openTab(gate, 'Carousel');
  for (const name of ['Mateo Ruiz', 'Sofía Ruiz']) {
    await gate.getByTestId('carousel-entry').last().scrollIntoViewIfNeeded();
    await pressButton(gate, `Deliver ${name}`);
    await expect(blueIsland.getByText(name)).toBeHidden();
  }

  await expect(parent.getByTestId('student-today')).toHaveText([/Left .* with Elena Ruiz/, /Left .* with Elena Ruiz/]);
  await expect.poll(() => getLocalNotificationTitles(parent)).toEqual(['Mateo was picked up', 'Sofía was picked up']);
  await browser.close();
});

test('the camera decodes a credential rendered in the dark theme', async ({ openDevice }) => {
  const { gate, browser } = await scanRenderedCredential(openDevice, await openDevice('hana', { colorScheme: 'dark' }));

  await expect(gate.getByRole('dialog', { name: 'Family' })).toContainText('Hana Kim');
  await browser.close();
});

test('cancelling an entry with a reason renumbers its island (check 5)', async ({ openDevice }) => {
  const gate = await openDevice('staff', { viewport: { width: 390, height: 1400 } });
  await openTab(gate, 'Carousel');
  const greenEntries = gate.getByTestId('carousel-entry').filter({ hasText: 'Green island' });
  await expect(greenEntries.getByTestId('position')).toHaveText(['1', '2', '3']);
  const getCancelLabel = (index) =>
    greenEntries
      .nth(index)
      .getByRole('button', { name: /^Cancel pickup of/ })
      .getAttribute('aria-label');
  const [firstLabel, secondLabel] = [await getCancelLabel(0), await getCancelLabel(1)];

  await pressButton(gate, firstLabel);
  await gate.getByRole('radio', { name: 'The adult left' }).click();
  await pressButton(gate, 'Cancel pickup');

  await expect(greenEntries).toHaveCount(2);
  await expect(gate.getByLabel(firstLabel)).toHaveCount(0);
  await expect(greenEntries.filter({ has: gate.getByLabel(secondLabel) }).getByTestId('position')).toHaveText('1');
});

test('editing the phone changes no other field (check 7)', async ({ openDevice }) => {
  const original = await readDocument(DEMO_SCHOOL, usersCollection, 'daniel');
  const relative = await openDevice('daniel');
  await openTab(relative, 'Credential');

  await pressButton(relative, 'Edit phone');
  await relative.getByRole('textbox', { name: 'Phone' }).fill('+1 202 555 0199');
  await pressButton(relative, 'Save');

  await expect(relative.getByText('+1 202 555 0199')).toBeVisible();
  expect(await readDocument(DEMO_SCHOOL, usersCollection, 'daniel')).toEqual({ ...original, phone: '+1 202 555 0199' });
});

test('a credential of another school shows "Code not valid"', async ({ openDevice }) => {
  const gate = await openDevice('otherStaff');
  await openScanner(gate);

  await presentCredential(gate, 'elena');

  await expect(gate.getByRole('dialog', { name: 'Code not valid' })).toBeVisible();
});

test('a typed credential id opens the card', async ({ openDevice }) => {
  const gate = await openDevice('otherStaff');
  await openScanner(gate);

  await gate.getByRole('textbox', { name: 'Type a code' }).fill(deriveCredentialId('ingrid'));
  await pressButton(gate, 'Check code');

  await expect(gate.getByRole('dialog', { name: 'Family' })).toContainText('Ingrid Berg');
});

test('a second account signs in after the first signs out', async ({ openDevice }) => {
  const phone = await openDevice('daniel');
  await openTab(phone, 'Settings');
  await pressButton(phone, 'Sign out');
  await phone.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await phone.getByRole('textbox', { name: 'E-mail' }).fill(TEST_LOGINS.hana.email);
  await phone.getByLabel('Password', { exact: true }).fill(TEST_PASSWORD);
  await pressButton(phone, 'Sign in');

  await expect(phone.getByTestId('student-today')).toHaveText([/Noah/]);
});
