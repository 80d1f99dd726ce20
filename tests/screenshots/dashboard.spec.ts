import { seedEmulators } from '@/dev/seed/seed-emulators';
import { accessEventsCollection, createAccessEvent } from '@/domain/gate/access-event';
import { expect, setOffline, test, VIEWPORTS } from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';
import { createTestSchool, createTestUser, saveDocument } from '@/tests/support/test-school';

test('a running school', async ({ openDevice }) => {
  await seedEmulators();
  const page = await openDevice('admin');
  await captureScreen(page, 'dashboard/home');
  await page.setViewportSize(VIEWPORTS.tablet);
  await setOffline(page, true);
  await captureScreen(page, 'tablet/dashboard-offline');
  await captureScreen(
    await openDevice('admin', { viewport: VIEWPORTS.narrow, locale: 'es-MX' }),
    'dashboard/narrow-home',
  );
});

test('a new school', async ({ openDevice }) => {
  const school = await createTestSchool();
  const admin = await createTestUser(school, { role: 'admin' });
  const page = await openDevice(admin);
  await captureScreen(page, 'dashboard/checklist');

  const handover = createAccessEvent({
    id: 'first',
    type: 'handover',
    method: 'qr',
    staffId: admin.id,
    schoolDay: '2026-09-01',
    at: 0,
  });
  await saveDocument(school, accessEventsCollection, handover);
  await expect(page.getByText('All clear')).toBeVisible();
  await captureScreen(page, 'dashboard/all-clear');
});
