import { seedEmulators } from '@/dev/seed/seed-emulators';
import { schoolsCollection } from '@/domain/school/school';
import { getSchoolDay } from '@/domain/time/school-time';
import {
  DEMO_SCHOOL,
  expect,
  getLocalNotificationTitles,
  presentCredential,
  pressButton,
  pressLocalNotification,
  test,
} from '@/tests/support/browser';
import { checkOptions, chooseDate, chooseTime, fillField } from '@/tests/support/form-controls';
import { readDocument } from '@/tests/support/test-school';

test.beforeAll(seedEmulators);

async function createGroupEvent(admin) {
  const { timeZone } = await readDocument(DEMO_SCHOOL, schoolsCollection, DEMO_SCHOOL.id);
  await pressButton(admin, 'New event');
  await fillField(admin, 'Title', 'Poetry night');
  await admin.getByRole('radio', { name: 'Cultural' }).click();
  await chooseDate(admin, 'Date', getSchoolDay(Date.now(), timeZone));
  await chooseTime(admin, 'Time', '18:30');
  await fillField(admin, 'Location', 'Music room');
  await admin.getByRole('switch', { name: 'The whole school' }).click();
  await checkOptions(admin, 'Groups', ['4 B']);
  await pressButton(admin, 'Create event');
}

test('an event for a group invites its families, and staff register each guest once', async ({ openDevice }) => {
  const parent = await openDevice('elena');
  const admin = await openDevice('admin');
  await pressButton(admin, /^Events/);
  await createGroupEvent(admin);

  await expect.poll(() => getLocalNotificationTitles(parent)).toContain('You are invited: Poetry night');
  await pressLocalNotification(parent, 'You are invited: Poetry night');
  await expect(parent.getByText('Today, 18:30')).toBeVisible();
  await expect(parent.getByText('Students and families of 4 B')).toBeVisible();

  const gate = await openDevice('staff');
  await pressButton(gate, /^Events/);
  await pressButton(gate, /^Poetry night/);
  await pressButton(gate, 'Scan attendance');
  await expect(gate.getByText('Point at a credential or student card')).toBeVisible();
  await presentCredential(gate, 'elena');
  await gate.getByRole('dialog', { name: 'Allowed' }).getByRole('button', { name: 'Register attendance' }).click();
  await expect(parent.getByText('Your attendance was registered')).toBeVisible();
  await expect(gate.getByRole('dialog')).toBeHidden();

  await presentCredential(gate, 'hana');
  await gate.getByRole('dialog', { name: 'Not invited' }).getByRole('button', { name: 'Scan the next person' }).click();
  await presentCredential(gate, 'elena');
  await gate.getByRole('dialog', { name: 'Already registered' }).getByRole('button', { name: 'Close' }).click();

  await pressButton(gate, /^1 attendee,/);
  await expect(gate.getByTestId('attendee')).toHaveText([/Elena Ruiz/]);
});

test('an event whose day has ended is listed under Past', async ({ openDevice }) => {
  const parent = await openDevice('elena');
  await pressButton(parent, /^Events/);

  await parent.getByRole('radio', { name: 'Past' }).click();

  await expect(parent.getByText('Breakfast with the teachers')).toBeVisible();
});
