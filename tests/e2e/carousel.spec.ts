import { seedEmulators } from '@/dev/seed/seed-emulators';
import { DEMO_SCHOOL, expect, openTab, pressButton, test } from '@/tests/support/browser';
import { createTestFamily } from '@/tests/support/test-school';

/** Tall enough for a virtualized list to render every row. */
const TALL_VIEWPORT = { width: 390, height: 2200 };

test.beforeAll(seedEmulators);

async function openArrivals(openDevice) {
  const gate = await openDevice('staff', { viewport: TALL_VIEWPORT });
  await openTab(gate, 'Carousel');
  await gate.getByRole('radio', { name: /^Arriving/ }).click();
  return gate;
}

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
