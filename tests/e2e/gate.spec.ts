import { seedEmulators } from '@/dev/seed/seed-emulators';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { MINUTE_MS } from '@/domain/time/duration';
import {
  advanceClock,
  DEMO_SCHOOL,
  expect,
  getLocalNotificationTitles,
  openScanner,
  openTab,
  pressButton,
  pressLocalNotification,
  setOffline,
  test,
} from '@/tests/support/browser';
import { fillField } from '@/tests/support/form-controls';
import { buildEntry, identifyStudent } from '@/tests/support/gate-actions';
import { createAdminCampus } from '@/tests/support/school-life';
import { findStudentRow, pickPortrait, requestLoneExit } from '@/tests/support/student-log-actions';
import { createTestGate } from '@/tests/support/test-gate';
import { readDocuments } from '@/tests/support/test-school';

test.beforeAll(seedEmulators);

async function openScreen(openDevice, login, url) {
  const page = await openDevice(login);
  await page.goto(url);
  return page;
}

test('a lone exit is blocked until the master approves the push (check 6)', async ({ openDevice }) => {
  const master = await openScreen(openDevice, 'elena', '/notifications');
  const gate = await openDevice('staff');
  await openTab(gate, 'Students');

  await requestLoneExit(gate, 'Sofía Ruiz');
  await expect(gate.getByRole('button', { name: 'Exit', exact: true })).toBeDisabled();
  await expect.poll(() => getLocalNotificationTitles(master)).toEqual(['May Sofía leave alone?']);

  await pressButton(master, 'Approve this exit');
  await expect(gate.getByTestId('exit-validation')).toContainText('Exit approved');
  await pressButton(gate, 'Exit');

  await expect(gate.getByTestId('student-row')).toHaveText(/alone.*Left \d\d:\d\d/);
  await expect.poll(() => getLocalNotificationTitles(master)).toContain('Sofía left school');
});

test('the gate sees a denial that the master gives from the push', async ({ openDevice }) => {
  const master = await openDevice('hana');
  const gate = await openScreen(openDevice, 'staff', '/student-log');
  await requestLoneExit(gate, 'Noah Kim');
  await expect.poll(() => getLocalNotificationTitles(master)).toEqual(['May Noah leave alone?']);
  await pressLocalNotification(master, 'May Noah leave alone?');
  await expect(master.getByText('Asked by the gate')).toBeVisible();

  await pressButton(master, 'Deny');

  await expect(gate.getByTestId('exit-validation')).toContainText('Exit denied');
});

test.describe('an exit request that an admin sent', () => {
  let admin, panel;

  test.beforeEach(async ({ openDevice }) => {
    const campus = await createAdminCampus();
    const gate = await createTestGate(campus.staff);
    await gate.sendAction(buildEntry(identifyStudent(campus.student), [campus.student]));
    admin = await openScreen(openDevice, campus.admin, '/student-log');
    panel = admin.getByTestId('exit-validation');
    await requestLoneExit(admin, 'Sofía Ruiz');
  });

  async function recordPhoneAnswer(answer: string) {
    await pressButton(admin, 'Record a phone answer');
    await admin.getByRole('radio', { name: answer }).click();
    await fillField(admin, 'Reason', 'Called Elena on her number on file');
    await pressButton(admin, 'Record answer');
  }

  test('shows "No answer yet" and a call button after 16 minutes', async () => {
    await advanceClock([admin], 16 * MINUTE_MS);

    await expect(panel).toContainText('No answer yet');
    await expect(panel.getByRole('button', { name: 'Call Elena Ruiz' })).toBeVisible();
  });

  test('is approved by a recorded phone answer', async () => {
    await recordPhoneAnswer('Yes, approved');

    await expect(panel).toContainText('Exit approved');
  });

  test('can be sent again after a denial', async () => {
    await recordPhoneAnswer('No, denied');

    await pressButton(admin, 'Ask again');
    await pressButton(admin, 'Send a new request');

    await expect(panel).toContainText('Waiting for the family');
  });
});

test('a manual exit and its cancellation work offline and sync in order', async ({ openDevice }) => {
  const gate = await openDevice('staff');
  await openTab(gate, 'Students');
  const row = await findStudentRow(gate, 'Arjun Patel');
  await expect(row).toContainText('may leave alone');
  await setOffline(gate, true);

  await pressButton(gate, 'Exit of Arjun Patel');
  await pressButton(gate, 'Exit');
  await expect(gate.getByText('Exit registered: Arjun Patel · to sync')).toBeVisible();
  await pressButton(gate, /^Arjun Patel,/);
  await pressButton(gate, 'Cancel exit');
  await gate.getByRole('radio', { name: 'The student stayed' }).click();
  await pressButton(gate, 'Cancel exit');
  await expect(row).toContainText('may leave alone');
  await setOffline(gate, false);

  const readEventTypes = async () =>
    (await readDocuments(DEMO_SCHOOL, accessEventsCollection, { where: [['studentId', '==', 'arjun']] }))
      .sort((first, second) => first.at - second.at)
      .map(({ type }) => type);
  await expect.poll(readEventTypes).toEqual(['entry', 'exit', 'cancellation']);
});

test('a student who is not collected is handed over from their sheet', async ({ openDevice }) => {
  const gate = await openScreen(openDevice, 'staff', '/student-log?filter=notCollected');
  await expect(gate.getByTestId('student-row')).toHaveText([/Liam Novak.*min late.*Not collected/]);

  await pressButton(gate, /^Liam Novak,/);
  await expect(gate.getByRole('button', { name: 'Call Petra Novak' })).toBeVisible();
  await pressButton(gate, /^Petra Novak,/);
  await pressButton(gate, 'Exit');

  await expect(gate.getByRole('dialog', { name: 'Student' })).toContainText(/Left \d\d:\d\d with Petra Novak/);
  await expect(gate.getByTestId('student-row')).toHaveCount(0);
});

test('a visitor enters with their code and leaves from On campus', async ({ openDevice }) => {
  const gate = await openDevice('staff');
  await openScanner(gate);
  await pressButton(gate, 'Visitor');
  await pickPortrait(gate);
  await expect(gate.getByRole('img', { name: /^Photo of/ })).toBeVisible();
  await fillField(gate, 'Full name', 'Peter Lang');
  await fillField(gate, 'Person or office they are visiting', 'Diana Foster');
  await fillField(gate, 'Purpose', 'Fire inspection');
  await pressButton(gate, 'Create pass');
  const code = await gate.getByTestId('code-text').innerText();

  await pressButton(gate, 'Back');
  await fillField(gate, 'Type a code', code);
  await pressButton(gate, 'Check code');
  await expect(
    gate.getByRole('dialog', { name: 'Visitor' }).getByRole('img', { name: 'Photo of Peter Lang' }),
  ).toBeVisible();
  await pressButton(gate, 'Entry');
  await expect(gate.getByText(/^Entry registered/)).toBeVisible();

  await gate.goto('/on-campus');
  await fillField(gate, 'Search by name', 'peter lang');
  await pressButton(gate, 'Exit of Peter Lang');
  await pressButton(gate, 'Register exit');
  await expect(gate.getByText('No matches')).toBeVisible();
});
