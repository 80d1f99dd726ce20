import { seedEmulators } from '@/dev/seed/seed-emulators';
import { pickupRestrictionsCollection } from '@/domain/restrictions/pickup-restriction';
import { studentsCollection } from '@/domain/school/student';
import {
  DEMO_SCHOOL,
  expect,
  presentCredential,
  pressButton,
  setOffline,
  test,
  VIEWPORTS,
} from '@/tests/support/browser';
import { captureScreen } from '@/tests/support/capture-screen';
import { createTestCampus, saveDocument, updateDocument } from '@/tests/support/test-school';

test.beforeAll(seedEmulators);

async function capturePaths(page, prefix: string, paths: string[]) {
  for (const path of paths) {
    await page.goto(path);
    await expect(page.getByRole('heading').first()).toBeVisible();
    await captureScreen(page, `${prefix}${path.replaceAll('/', '-')}`);
  }
}

async function captureCard(page, name: string, id: string, type) {
  await presentCredential(page, id, type);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, `school-life/card-${name}`);
}

test('family', async ({ openDevice }) => {
  const page = await openDevice('elena');
  await capturePaths(page, 'school-life/family', [
    '/announcements',
    '/announcements/road-works',
    '/events',
    '/events/football-final',
    '/brigades',
    '/transport',
    '/transport/sofia',
  ]);
  const [printout] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Print the pass')]);
  await printout.setViewportSize({ width: 720, height: 320 });
  await captureScreen(printout, 'school-life/printed-pass');
  await capturePaths(page, 'school-life/family', ['/help']);
  await pressButton(page, 'Pick up your students');
  await captureScreen(page, 'school-life/family-help-guide');
});

test('empty and offline states', async ({ openDevice }) => {
  const page = await openDevice((await createTestCampus()).master);
  await capturePaths(page, 'school-life/empty', [
    '/announcements',
    '/announcements/withdrawn',
    '/brigades',
    '/transport',
    '/help',
    '/events',
  ]);
  await setOffline(page, true);
  await page.getByRole('radio', { name: 'Past' }).click();
  await captureScreen(page, 'school-life/offline-events');
});

test('staff', async ({ openDevice }) => {
  const person = {
    id: 'hale',
    userId: null,
    name: 'Victor Hale',
    photoUrl: null,
    note: '',
    createdBy: 'admin',
    createdAt: 0,
  };
  await saveDocument(DEMO_SCHOOL, pickupRestrictionsCollection, { id: 'sofia', people: [person] });
  const page = await openDevice('staff');
  await capturePaths(page, 'school-life/staff', [
    '/event-attendance/science-fair',
    '/event-attendance/science-fair/scan',
  ]);
  for (const [name, id] of Object.entries({ allowed: 'daniel', 'not-invited': 'supplier', repeated: 'adult-0-0' })) {
    await captureCard(page, name, id, 'credential');
    await pressButton(page, 'Close');
  }

  await capturePaths(page, 'school-life/staff', ['/boarding', '/boarding/north', '/boarding/north/scan']);
  await captureCard(page, 'wrong-route', 'arjun', 'pass');
  await pressButton(page, 'Close');
  await captureCard(page, 'may-board', 'sofia', 'pass');
  await page.getByRole('checkbox').click();
  await pressButton(page, 'Board the bus');
  await pressButton(page, /^North route, 1 on board/);
  await page.getByRole('radio', { name: 'On board' }).click();
  await captureScreen(page, 'school-life/staff-on-board');
  await pressButton(page, 'Cancel the boarding of Sofía Ruiz');
  await captureScreen(page, 'school-life/staff-cancel-boarding');
});

test('admin', async ({ openDevice }) => {
  const page = await openDevice('admin');
  await capturePaths(page, 'school-life/office', [
    '/events/science-fair',
    '/admin/announcements/road-works',
    '/admin/brigades/new',
    '/help',
    '/admin/tutorials/welcome',
    '/admin/routes',
    '/admin/routes/north/edit',
    '/admin/routes/north/assign',
    '/admin/routes/riverside',
  ]);
  await pressButton(page, /^Arjun Patel/);
  await captureScreen(page, 'school-life/office-rider');
  await page.goto('/admin/events/new');
  await pressButton(page, 'Create event');
  await captureScreen(page, 'school-life/office-event-errors');

  await page.setViewportSize(VIEWPORTS.tablet);
  await capturePaths(page, 'tablet/school-life', ['/admin/routes/north', '/admin/events/football-final', '/brigades']);
});

test('narrow screen in Spanish', async ({ openDevice }) => {
  await updateDocument(DEMO_SCHOOL, studentsCollection, 'sofia', {
    name: 'Sofía Guadalupe Ruiz de la Fuente Hernández',
  });
  const options = { viewport: VIEWPORTS.narrow, locale: 'es-MX' };
  await capturePaths(await openDevice('elena', options), 'narrow/school-life', [
    '/events',
    '/brigades',
    '/transport',
    '/transport/sofia',
  ]);
  await capturePaths(await openDevice('admin', options), 'narrow/school-life', [
    '/boarding/north',
    '/boarding/north/scan',
    '/admin/routes/north',
  ]);
});
