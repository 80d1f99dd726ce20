import { SAMPLE_PASS_CODES } from '@/dev/seed/features/transport';
import { seedEmulators } from '@/dev/seed/seed-emulators';
import {
  expect,
  getLocalNotificationTitles,
  presentCredential,
  pressButton,
  setOffline,
  test,
} from '@/tests/support/browser';
import { checkOptions, chooseOption, chooseTime, fillField } from '@/tests/support/form-controls';

test.beforeAll(seedEmulators);

async function openOfflineBoardingScanner(openDevice, routeName: string) {
  const gate = await openDevice('staff');
  await pressButton(gate, 'Bus boarding');
  await pressButton(gate, new RegExp(`^${routeName}, 0 on board`));
  await pressButton(gate, 'Scan passes');
  await expect(gate.getByText('Point at a boarding pass')).toBeVisible();
  await setOffline(gate, true);
  return gate;
}

test('a family sees the stops of a new route in time order, with their own marked', async ({ openDevice }) => {
  const admin = await openDevice('admin');
  await pressButton(admin, 'Routes');
  await pressButton(admin, 'New route');
  await fillField(admin, 'Route name', 'Lake route');
  await fillField(admin, 'Stop 1', 'Boathouse');
  await chooseTime(admin, 'Arrival time', '15:45');
  await pressButton(admin, 'Add a stop');
  await fillField(admin, 'Stop 2', 'Town hall');
  await chooseTime(admin, 'Arrival time', '15:20');
  await pressButton(admin, 'Save');
  await pressButton(admin, 'Assign students');
  await chooseOption(admin, 'Stop', 'Boathouse');
  await checkOptions(admin, 'Students', ['Noah Kim']);

  await pressButton(admin, 'Assign to this stop');

  const parent = await openDevice('hana');
  await pressButton(parent, 'Transport, 1 pending');
  await pressButton(parent, 'Boarding pass of Noah Kim');
  await expect(parent.getByTestId('route-stop')).toHaveText([/15:20.*Town hall$/, /15:45.*Boathouse.*Your stop/]);
});

test('a printed pass has the code that the app shows', async ({ openDevice }) => {
  const parent = await openDevice('elena');
  await parent.goto('/transport/sofia');
  const code = await parent.getByTestId('code-text').innerText();

  await pressButton(parent, 'Print the pass');

  await expect.poll(() => parent.evaluate(() => window.bellgate.services.printer.printedDocuments[0])).toContain(code);
});

test('the typed code of a pass for another route is refused offline', async ({ openDevice }) => {
  const gate = await openOfflineBoardingScanner(openDevice, 'Riverside route');

  await fillField(gate, 'Type a code', SAMPLE_PASS_CODES.sofia);
  await pressButton(gate, 'Check code');

  await expect(gate.getByRole('dialog', { name: 'Wrong route' })).toContainText('North route');
});

test('an offline boarding is counted, and reaches the family when the connection returns', async ({ openDevice }) => {
  const parent = await openDevice('elena');
  const gate = await openOfflineBoardingScanner(openDevice, 'North route');

  await presentCredential(gate, 'sofia', 'pass');
  await pressButton(gate, 'Board the bus');

  await expect(gate.getByRole('button', { name: /^North route, 1 on board/ })).toBeVisible();
  await setOffline(gate, false);
  await expect.poll(() => getLocalNotificationTitles(parent)).toContain('Sofía is on the bus');
});
