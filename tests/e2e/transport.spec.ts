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

async function createRouteForNoah(admin) {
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
}

test('a new route gives a family a printable pass, which boards only that bus, offline too', async ({ openDevice }) => {
  const admin = await openDevice('admin');
  await pressButton(admin, 'Routes');
  await createRouteForNoah(admin);

  const parent = await openDevice('hana');
  await pressButton(parent, 'Transport, 1 pending');
  await pressButton(parent, 'Boarding pass of Noah Kim');
  await expect(parent.getByTestId('route-stop')).toHaveText([/15:20.*Town hall$/, /15:45.*Boathouse.*Your stop/]);
  const code = await parent.getByTestId('code-text').innerText();
  await pressButton(parent, 'Print the pass');
  await expect.poll(() => parent.evaluate(() => window.bellgate.services.printer.printedDocuments[0])).toContain(code);

  const gate = await openDevice('staff');
  await pressButton(gate, 'Bus boarding');
  await pressButton(gate, 'Lake route, 0 on board · 1 to board');
  await pressButton(gate, 'Scan passes');
  await expect(gate.getByText('Point at a boarding pass')).toBeVisible();
  await setOffline(gate, true);
  await presentCredential(gate, 'sofia', 'pass');
  await expect(gate.getByRole('dialog', { name: 'Wrong route' })).toContainText('North route');
  await pressButton(gate, 'Continue');
  await presentCredential(gate, 'noah', 'pass');
  await pressButton(gate, 'Board the bus');
  await pressButton(gate, 'Lake route, 1 on board · 0 to board');
  await expect(gate.getByText('No one left to board')).toBeVisible();

  await setOffline(gate, false);
  await expect.poll(() => getLocalNotificationTitles(parent)).toContain('Noah is on the bus');
});
