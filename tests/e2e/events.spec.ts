import { seedEmulators } from '@/dev/seed/seed-emulators';
import { schoolsCollection } from '@/domain/school/school';
import { MINUTE_MS } from '@/domain/time/duration';
import { getSchoolDay } from '@/domain/time/school-time';
import {
  advanceClock,
  DEMO_SCHOOL,
  expect,
  getLocalNotificationTitles,
  presentCredential,
  pressButton,
  pressLocalNotification,
  test,
} from '@/tests/support/browser';
import { checkOptions, chooseDate, chooseTime, fillField } from '@/tests/support/form-controls';
import { createAdminCampus } from '@/tests/support/school-life';
import { getOutput } from '@/tests/support/test-client';
import { readDocument } from '@/tests/support/test-school';

test.beforeAll(seedEmulators);

test('the families of a group are invited to its new event', async ({ openDevice }) => {
  const { timeZone } = await readDocument(DEMO_SCHOOL, schoolsCollection, DEMO_SCHOOL.id);
  const [parent, admin] = await Promise.all([openDevice('elena'), openDevice('admin')]);
  await pressButton(admin, /^Events/);
  await pressButton(admin, 'New event');
  await fillField(admin, 'Title', 'Poetry night');
  await admin.getByRole('radio', { name: 'Cultural' }).click();
  await chooseDate(admin, 'Date', getSchoolDay(Date.now(), timeZone));
  await chooseTime(admin, 'Time', '18:30');
  await fillField(admin, 'Location', 'Music room');
  await admin.getByRole('switch', { name: 'The whole school' }).click();
  await checkOptions(admin, 'Groups', ['4 B']);

  await pressButton(admin, 'Create event');

  await expect.poll(() => getLocalNotificationTitles(parent)).toContain('You are invited: Poetry night');
  await pressLocalNotification(parent, 'You are invited: Poetry night');
  await expect(parent.getByText('Today, 18:30')).toBeVisible();
  await expect(parent.getByText('Students and families of 4 B')).toBeVisible();
});

test('an event whose day has ended is listed under Past', async ({ openDevice }) => {
  const parent = await openDevice('elena');
  await pressButton(parent, /^Events/);

  await parent.getByRole('radio', { name: 'Past' }).click();

  await expect(parent.getByText('Breakfast with the teachers')).toBeVisible();
});

test.describe('at an event that invites only the master', () => {
  let campus, eventId, gate;

  async function registerMaster() {
    await presentCredential(gate, campus.master.id);
    await gate.getByRole('dialog', { name: 'Allowed' }).getByRole('button', { name: 'Register attendance' }).click();
    await expect(gate.getByRole('dialog')).toBeHidden();
  }

  test.beforeEach(async ({ openDevice }) => {
    campus = await createAdminCampus();
    const event = {
      eventId: null,
      title: 'Poetry night',
      kind: 'cultural',
      date: getSchoolDay(Date.now(), campus.school.timeZone),
      time: '18:30',
      location: 'Music room',
      description: '',
      isOpenToEveryone: false,
      allowedGroupIds: [],
      allowedUserIds: [campus.master.id],
    };
    ({ eventId } = getOutput(await campus.runCommand('saveEvent', event)));
    gate = await openDevice(campus.staff);
    await pressButton(gate, /^Events/);
    await pressButton(gate, /^Poetry night/);
    await pressButton(gate, 'Scan attendance');
    await expect(gate.getByText('Point at a credential or student card')).toBeVisible();
  });

  test('a registered guest is in the attendee list', async () => {
    await registerMaster();

    await pressButton(gate, /^1 attendee,/);

    await expect(gate.getByTestId('attendee')).toHaveText([/Elena Ruiz/]);
  });

  test('a guest sees that their attendance was registered', async ({ openDevice }) => {
    const parent = await openDevice(campus.master);
    await parent.goto(`/events/${eventId}`);

    await registerMaster();

    await expect(parent.getByText('Your attendance was registered')).toBeVisible();
  });

  test('a guest who returns a minute later shows "Already registered"', async () => {
    await registerMaster();
    await advanceClock([gate], MINUTE_MS);

    await presentCredential(gate, campus.master.id);

    await expect(gate.getByRole('dialog', { name: 'Already registered' })).toBeVisible();
  });

  test('the typed credential id of another adult shows "Not invited"', async () => {
    await fillField(gate, 'Type a code', campus.relative.credentialId);

    await pressButton(gate, 'Check code');

    await expect(gate.getByRole('dialog', { name: 'Not invited' })).toContainText('Daniel Ruiz');
  });
});
