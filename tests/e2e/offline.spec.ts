import { writeAppConfig } from '@/dev/backend';
import { addPortrait, createSeedContext } from '@/dev/seed/seed-context';
import { usersCollection } from '@/domain/account/user';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { studentsCollection } from '@/domain/school/student';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import {
  advanceClock,
  expect,
  openScanner,
  openTab,
  presentCredential,
  pressButton,
  setOffline,
  test,
} from '@/tests/support/browser';
import { launchBrowserFilming, writeElementVideo } from '@/tests/support/fake-webcam';
import { finishNfcRead, scanAndConfirm } from '@/tests/support/gate-browser';
import { createTestCampus, createTestUser, readDocuments, updateDocument } from '@/tests/support/test-school';

let campus;

const getQr = (page) => page.getByRole('img', { name: 'Credential QR code' });
const getDeviceTime = (page) => page.evaluate(() => window.bellgate.services.clock.getTime());
const readEvents = () => readDocuments(campus.school, accessEventsCollection);

test.beforeEach(async () => {
  await writeAppConfig();
  campus = await createTestCampus();
  const context = createSeedContext(campus.school, Date.now());
  const photoUrl = addPortrait(
    context,
    'elena',
    { hasLongHair: true, age: 'adult' },
    { type: 'user', userId: campus.master.id },
  );
  context.set(usersCollection, { ...campus.master, photoUrl });
  await context.flush();
});

async function openCredential(openDevice) {
  const parent = await openDevice(campus.master);
  await openTab(parent, 'Credential');
  await expect(getQr(parent)).toBeVisible();
  await expect(parent.getByTestId('photo-loading')).toHaveCount(0);
  return parent;
}

async function restartOffline(page) {
  await setOffline(page, true);
  await page.goto('/');
}

test('launching in airplane mode shows "No connection" and the cached credential (check 10)', async ({
  openDevice,
}) => {
  const parent = await openCredential(openDevice);

  await restartOffline(parent);

  await expect(parent.getByRole('heading', { name: 'No connection' })).toBeVisible();
  await pressButton(parent, 'Open my credential');
  await expect(getQr(parent)).toBeVisible();
  await expect(parent.getByRole('img', { name: 'Photo of Elena Ruiz' })).toBeVisible();
});

test('a handover after hours offline and a restart syncs with its original time', async ({ openDevice }) => {
  const videoPath = test.info().outputPath('qr.y4m');
  const parent = await openCredential(openDevice);
  const browser = await launchBrowserFilming(getQr(parent), videoPath);
  const gate = await openDevice(campus.staff, { browser, isWebcamEnabled: true });
  await pressButton(gate, 'Sync');
  await expect(gate.getByText('1 of 1')).toBeVisible();
  await Promise.all([setOffline(parent, true), setOffline(gate, true)]);
  await advanceClock([parent, gate], 5 * HOUR_MS);
  await Promise.all([restartOffline(parent), restartOffline(gate)]);
  await pressButton(parent, 'Open my credential');
  // Skips to the next token, so that the filmed QR lasts a full minute.
  const remainingPercent = Number(await parent.getByRole('progressbar', { name: /\d/ }).getAttribute('aria-valuenow'));
  await advanceClock([parent, gate], (remainingPercent * MINUTE_MS) / 100 + SECOND_MS);
  await parent.waitForTimeout(1.5 * SECOND_MS);
  await writeElementVideo(getQr(parent), videoPath);

  await pressButton(gate, 'Keep scanning');
  await expect(
    gate.getByRole('dialog', { name: 'Family' }).getByRole('img', { name: 'Photo of Elena Ruiz' }),
  ).toBeVisible();
  const earliestTime = await getDeviceTime(gate);
  await pressButton(gate, 'Exit');
  await expect(gate.getByText('Offline · 1 to sync')).toBeVisible();
  await expect(gate.getByText('List updated 5 h ago')).toBeVisible();
  const latestTime = await getDeviceTime(gate);
  await advanceClock([gate], 2 * HOUR_MS);
  await setOffline(gate, false);

  const handover = { type: 'handover', personId: campus.master.id, isAcceptedOffline: true, hasConflict: false };
  await expect.poll(readEvents).toMatchObject([handover, handover]);
  const [{ at }] = await readEvents();
  expect(at).toBeGreaterThanOrEqual(earliestTime);
  expect(at).toBeLessThanOrEqual(latestTime);
  await browser.close();
});

test('an offline handover to a suspended relative becomes a conflict that an admin resolves', async ({
  openDevice,
}) => {
  const admin = await openDevice(await createTestUser(campus.school, { role: 'admin' }));
  const gate = await openDevice(campus.staff);
  await openScanner(gate);
  await setOffline(gate, true);
  await updateDocument(campus.school, usersCollection, campus.relative.id, { status: 'suspended' });
  await scanAndConfirm(gate, campus.relative.id, 'Exit');

  await setOffline(gate, false);

  await pressButton(gate, '1 to review. Open sync');
  await expect(gate.getByTestId('queued-scan')).toContainText('no longer allowed to collect');
  await admin.goto('/admin/conflicts');
  await pressButton(admin, 'Resolve the conflict of Sofía Ruiz');
  await admin.getByRole('radio', { name: 'The family confirmed the pickup' }).click();
  await pressButton(admin, 'Mark as resolved');
  await expect(admin.getByTestId('conflict')).toHaveText([/Mateo Ruiz.*Left with Daniel Ruiz/]);
});

test('a refused offline entry stays on the sync screen until staff dismiss it', async ({ openDevice }) => {
  const gate = await openDevice(campus.staff);
  await openScanner(gate);
  await setOffline(gate, true);
  await updateDocument(campus.school, usersCollection, campus.relative.id, { status: 'suspended' });
  await scanAndConfirm(gate, campus.relative.id, 'Entry');
  await setOffline(gate, false);
  await pressButton(gate, '1 to review. Open sync');

  await gate
    .getByTestId('queued-scan')
    .getByRole('button', { name: /^Dismiss/ })
    .click();
  await gate.getByRole('dialog').getByRole('button', { name: 'Dismiss' }).click();

  await expect(gate.getByTestId('queued-scan')).toHaveCount(0);
});

test('morning entry registers cards and tags offline with no tap', async ({ openDevice }) => {
  await updateDocument(campus.school, studentsCollection, campus.sibling.id, { nfcTagId: '04A25B1C' });
  const gate = await openDevice(campus.staff);
  await pressButton(gate, 'Morning entry');
  await expect(gate.getByText('Point at a student’s card or pass')).toBeVisible();
  await setOffline(gate, true);
  const result = gate.getByTestId('entry-result');

  await presentCredential(gate, campus.student.id, 'student');
  await expect(result).toHaveText(/Entry registered · to sync.*Sofía Ruiz/);
  await finishNfcRead(gate, { status: 'read', tagId: '04:a2:5b:1c' });
  await expect(result).toHaveText(/Entry registered · to sync.*Mateo Ruiz/);
  await presentCredential(gate, campus.sibling.id, 'student');
  await expect(result).toHaveText(/Already registered.*Mateo Ruiz/);
  await setOffline(gate, false);

  await expect.poll(async () => (await readEvents()).map(({ method }) => method).sort()).toEqual(['nfc', 'qr']);
});
