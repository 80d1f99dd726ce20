import { readFileSync } from 'node:fs';
import { PALETTE } from '@/constants/theme';
import { buildAuthorization, deriveCredentialId } from '@/dev/seed/builders';
import { SAMPLE_PICKUP_CODES } from '@/dev/seed/features/authorizations';
import { SAMPLE_LINK_CODE } from '@/dev/seed/features/family';
import { seedEmulators } from '@/dev/seed/seed-emulators';
import { authorizationsCollection } from '@/domain/authorizations/authorization';
import { formatInvitationKey, invitationsCollection } from '@/domain/invitations/invitation';
import { schoolsCollection } from '@/domain/school/school';
import { getTimeOfDay } from '@/domain/time/school-time';
import {
  DEMO_SCHOOL,
  expect,
  openScanner,
  openTab,
  presentCredential,
  pressButton,
  test,
} from '@/tests/support/browser';
import { launchBrowserFilming } from '@/tests/support/fake-webcam';
import { fillPickupCodeForm, selectOption, toggleStudent } from '@/tests/support/family-screens';
import {
  createTestFamily,
  createTestUser,
  readDocument,
  readDocuments,
  saveDocument,
} from '@/tests/support/test-school';

/** Tall enough for a virtualized list to render every row. */
const TALL_VIEWPORT = { width: 390, height: 2200 };

test.beforeAll(seedEmulators);

async function openFamilyTab(openDevice, login) {
  const page = await openDevice(login);
  await openTab(page, 'Family');
  return page;
}

async function openArrivals(openDevice) {
  const gate = await openDevice('staff', { viewport: TALL_VIEWPORT });
  await openTab(gate, 'Carousel');
  await gate.getByRole('radio', { name: /^Arriving/ }).click();
  return gate;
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
  const [{ key, createdAt }] = await readDocuments(DEMO_SCHOOL, invitationsCollection, {
    where: [['familyId', '==', 'kim']],
  });
  await expect(master.getByText(`Expires: Tomorrow, ${getTimeOfDay(createdAt, timeZone)}`)).toBeVisible();
  await pressButton(master, 'Share');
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

test('an entry flagged on the viewer is delivered only after staff acknowledge it', async ({ openDevice }) => {
  const viewer = await openDevice('viewer', { viewport: TALL_VIEWPORT });
  await pressButton(viewer, 'Open the viewer');
  await viewer.getByTestId('viewer-entry').filter({ hasText: 'Wendy Hart' }).click();
  await pressButton(viewer, 'Flag for the gate');

  const gate = await openDevice('staff', { viewport: TALL_VIEWPORT });
  await openTab(gate, 'Carousel');
  const entry = gate.getByTestId('carousel-entry').filter({ hasText: 'Flagged on the viewer' });
  await entry.getByRole('button', { name: /^Deliver/ }).click();
  await expect(entry.getByRole('alert')).toContainText('tick its box first');
  await entry.getByRole('checkbox').click();
  await entry.getByRole('button', { name: /^Deliver/ }).click();

  await expect(gate.getByRole('status')).toContainText('delivered to Wendy Hart');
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
  await pressButton(master, 'Yes, let them collect');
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

test('staff queue a pickup request with one tap, and the family sees the island', async ({ openDevice }) => {
  const parent = await openDevice('hana');
  await pressButton(parent, 'Request pickup');
  await pressButton(parent, 'I’m here');
  await expect(parent.getByTestId('pickup-request')).toContainText('Waiting for the gate');

  const gate = await openArrivals(openDevice);
  await pressButton(gate, 'Add to carousel: Hana Kim');

  await expect(parent.getByTestId('pickup-request')).toContainText(/Go to \w+ island/);
  await expect(gate.getByTestId('arrival').filter({ hasText: 'Hana Kim' })).toHaveCount(0);
});

test('the master withdraws the pickup request of a relative', async ({ openDevice }) => {
  const { master, relative } = await createTestFamily(DEMO_SCHOOL, 'Vidal');
  const [masterPhone, relativePhone] = await Promise.all([openDevice(master), openDevice(relative)]);
  await pressButton(relativePhone, 'Request pickup');
  await pressButton(relativePhone, 'I’m here');
  await expect(masterPhone.getByTestId('pickup-request')).toContainText('Daniel is at the gate');

  await pressButton(masterPhone, 'Withdraw request');

  await expect(masterPhone.getByTestId('pickup-request')).toBeHidden();
  await expect(relativePhone.getByRole('button', { name: 'Request pickup' })).toBeVisible();
});

test('an arrival with a pickup restriction is queued only after staff acknowledge it', async ({ openDevice }) => {
  const gate = await openArrivals(openDevice);
  const arrival = gate.getByTestId('arrival').filter({ hasText: 'Never release to' });

  await arrival.getByRole('button', { name: /^Add to carousel/ }).click();
  await expect(arrival.getByRole('alert')).toContainText('tick its box first');
  await arrival.getByRole('checkbox').click();
  await arrival.getByRole('button', { name: /^Add to carousel/ }).click();

  await expect(gate.getByRole('status')).toContainText('In line at');
});

test('a carpool and a standing authorization add students to the card of their holder', async ({ openDevice }) => {
  const master = await openDevice('hana');
  await master.goto('/codes/carpool');
  await master.getByRole('textbox', { name: 'Their credential ID' }).fill(deriveCredentialId('priya'));
  await pressButton(master, 'Continue');
  await master
    .getByRole('dialog', { name: 'Let Priya Patel collect?' })
    .getByRole('button', { name: 'Yes, authorize' })
    .click();
  await expect(master.getByText('Priya shows their own credential')).toBeVisible();

  const admin = await openDevice('admin');
  await admin.goto('/admin/authorizations');
  await pressButton(admin, 'New standing authorization');
  await selectOption(admin, 'Person', 'Priya Patel');
  await selectOption(admin, 'Family', 'Novak family');
  await toggleStudent(admin, 'Liam Novak');
  await pressButton(admin, 'Authorize');
  await expect(admin.getByRole('button', { name: 'Priya Patel, Liam Novak' })).toBeVisible();

  const gate = await openDevice('staff');
  await openScanner(gate);
  await presentCredential(gate, 'priya');
  await expect(gate.getByRole('dialog', { name: 'Not family' }).getByRole('checkbox')).toHaveText([
    /Arjun Patel/,
    /Liam Novak/,
    /Noah Kim/,
  ]);
});
