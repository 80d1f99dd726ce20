import { readFileSync } from 'node:fs';
import { PALETTE } from '@/constants/theme';
import { buildAuthorization } from '@/dev/seed/builders';
import { SAMPLE_PICKUP_CODES } from '@/dev/seed/features/authorizations';
import { SAMPLE_LINK_CODE } from '@/dev/seed/features/family';
import { seedEmulators } from '@/dev/seed/seed-emulators';
import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { formatInvitationKey, invitationsCollection } from '@/domain/invitations/invitation';
import { schoolsCollection } from '@/domain/school/school';
import { getTimeOfDay } from '@/domain/time/school-time';
import { DEMO_SCHOOL, expect, openScanner, openTab, pressButton, test } from '@/tests/support/browser';
import { launchBrowserFilming } from '@/tests/support/fake-webcam';
import { fillPickupCodeForm } from '@/tests/support/family-screens';
import {
  createTestFamily,
  createTestUser,
  readDocument,
  readDocuments,
  saveDocument,
} from '@/tests/support/test-school';

test.beforeAll(seedEmulators);

async function openFamilyTab(openDevice, login) {
  const page = await openDevice(login);
  await openTab(page, 'Family');
  return page;
}

async function readInvitation(familyId: string) {
  return (await readDocuments(DEMO_SCHOOL, invitationsCollection, { where: [['familyId', '==', familyId]] }))[0];
}

/** Returns a browser whose camera shows the image that the button shares. */
async function filmSharedImage(page, buttonName: string) {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  const imageBase64 = readFileSync(await (await download).path(), 'base64');
  const imagePage = await page.context().newPage();
  await imagePage.setContent(`<img alt="Shared code" src="data:image/png;base64,${imageBase64}">`);
  return launchBrowserFilming(imagePage.getByRole('img'), test.info().outputPath('qr.y4m'));
}

function formatRgb(colorHex: string) {
  return `rgb(${[...Buffer.from(colorHex.slice(1), 'hex')].join(', ')})`;
}

test('Invite shows a 6-digit key that expires 24 hours later (check 2)', async ({ openDevice }) => {
  const master = await openFamilyTab(openDevice, 'hana');

  await pressButton(master, 'Invite');

  await expect(master.getByTestId('code-text')).toHaveText(/^\d{3} \d{3}$/);
  const { timeZone } = await readDocument(DEMO_SCHOOL, schoolsCollection, DEMO_SCHOOL.id);
  const { createdAt } = await readInvitation('kim');
  await expect(master.getByText(`Expires: Tomorrow, ${getTimeOfDay(createdAt, timeZone)}`)).toBeVisible();
});

test('Share sends the invitation key', async ({ openDevice }) => {
  const { family, master: masterUser } = await createTestFamily(DEMO_SCHOOL, 'Vidal');
  const master = await openFamilyTab(openDevice, masterUser);
  await pressButton(master, 'Invite');

  await pressButton(master, 'Share');

  const { key } = await readInvitation(family.id);
  expect(await master.evaluate(() => window.bellgate.services.sharing.sharedTexts)).toEqual([
    expect.stringContaining(formatInvitationKey(key)),
  ]);
});

test('a shared code is active, opens the amber card and shows the badge on the viewer (checks 3 and 4)', async ({
  openDevice,
}) => {
  const master = await openFamilyTab(openDevice, 'elena');
  await pressButton(master, 'Temporary authorization');
  await fillPickupCodeForm(master, 'Nina Torres', ['Sofía Ruiz', 'Mateo Ruiz']);
  await master.getByRole('radio', { name: '3 hours' }).click();
  await pressButton(master, 'Create code');
  const browser = await filmSharedImage(master, 'Share with Nina');
  await pressButton(master, 'Back');
  await pressButton(master, /^Codes/);
  await expect(master.getByTestId('authorization').filter({ hasText: 'Nina Torres' })).toHaveText(
    /Mateo and Sofía.*Active/,
  );

  const gate = await openDevice('staff', { browser, isWebcamEnabled: true });
  await openTab(gate, 'Scan');
  await expect(gate.getByRole('dialog', { name: 'Not family' }).getByRole('checkbox', { checked: true })).toHaveText([
    /Mateo Ruiz/,
    /Sofía Ruiz/,
  ]);
  await pressButton(gate, 'Add to carousel');

  const viewer = await openDevice('viewer');
  await pressButton(viewer, 'Open the viewer');
  const blueIsland = viewer.getByRole('region', { name: 'Blue island' });
  await expect(blueIsland.getByTestId('viewer-entry')).toHaveText([/Mateo Ruiz.*Not family/, /Sofía Ruiz.*Not family/]);
  await expect(blueIsland.getByTestId('island-header')).toHaveCSS('background-color', formatRgb(PALETTE.blue));
  await expect(viewer.getByText(/Nina Torres is not family/)).toBeVisible();
  await browser.close();
});

test('a revoked code is refused when it is typed at the gate', async ({ openDevice }) => {
  const master = await openDevice('elena');
  await master.goto('/codes/grace');
  await pressButton(master, 'Revoke code');
  await pressButton(master, 'Revoke');
  await expect(master.getByText('Revoked', { exact: true })).toBeVisible();

  const gate = await openDevice('staff');
  await openScanner(gate);
  await gate.getByRole('textbox', { name: 'Type a code' }).fill(SAMPLE_PICKUP_CODES.active);
  await pressButton(gate, 'Check code');

  await expect(gate.getByRole('dialog')).toContainText('This code was revoked');
});

test('a deleted relative disappears and their code is revoked (check 12)', async ({ openDevice }) => {
  const fields = { id: 'code-of-rosa', personName: 'Ivy Stone', familyId: 'ruiz', studentIds: ['sofia'] };
  await saveDocument(
    DEMO_SCHOOL,
    authorizationsCollection,
    buildAuthorization({ ...fields, createdBy: 'rosa', validFrom: Date.now() }),
  );
  const master = await openFamilyTab(openDevice, 'elena');

  await pressButton(master, /^Rosa Medina/);
  await pressButton(master, 'Delete relative');
  await pressButton(master, 'Delete');

  await expect(master.getByTestId('relative')).toHaveText([/Elena Ruiz/, /Daniel Ruiz/]);
  await pressButton(master, /^Codes/);
  await master.getByRole('radio', { name: 'Past' }).click();
  await expect(master.getByTestId('authorization').filter({ hasText: 'Ivy Stone' })).toContainText('Revoked');
});

test('the master confirms a pending relative and turns on their notifications', async ({ openDevice }) => {
  const master = await openFamilyTab(openDevice, 'elena');
  const notificationSwitch = master.getByRole('switch', { name: 'Notifications for Pablo Medina' });

  await pressButton(master, 'Confirm');
  await pressButton(master, 'Yes, let them pick up');
  await notificationSwitch.click();

  await expect(notificationSwitch).toBeChecked();
});

test('a master with no students links one and opens their entries and exits', async ({ openDevice }) => {
  const master = await openDevice(await createTestUser(DEMO_SCHOOL, { role: 'master', familyId: 'soto' }));
  await expect(master.getByText('No students linked')).toBeVisible();

  await pressButton(master, 'Link a student');
  await master.getByRole('textbox', { name: 'Link code' }).fill(SAMPLE_LINK_CODE);
  await pressButton(master, 'Link student');

  await pressButton(master, /^Emilia/);
  await expect(master.getByText('No entries or exits yet')).toBeVisible();
});
