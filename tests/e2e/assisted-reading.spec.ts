import { writeAppConfig } from '@/dev/backend';
import { usersCollection } from '@/domain/account/user';
import { accessEventsCollection } from '@/domain/gate/access-event';
import { expect, openScanner, pressButton, test } from '@/tests/support/browser';
import { finishNfcRead } from '@/tests/support/gate-browser';
import { createTestCampus, readDocuments, updateDocument } from '@/tests/support/test-school';

let campus, gate;

test.beforeEach(async ({ openDevice }) => {
  await writeAppConfig();
  campus = await createTestCampus();
  await updateDocument(campus.school, usersCollection, campus.relative.id, {
    name: 'Iñaki Núñez',
    nfcTagId: 'E00401007E113CAD',
  });
  gate = await openDevice(campus.staff);
  await openScanner(gate);
});

test('a tag opens its holder’s card after NFC is turned on', async () => {
  await gate.evaluate(() => window.bellgate.services.nfc.setAvailability('disabled'));
  await pressButton(gate, 'Read tag');
  await expect(gate.getByText('NFC is off')).toBeVisible();
  await pressButton(gate, 'Open settings');
  await gate.evaluate(() => window.bellgate.setAppState('active'));

  await finishNfcRead(gate, { status: 'read', tagId: 'ad3c117e000104e0' });

  await expect(gate.getByRole('dialog', { name: 'Family' })).toContainText('Iñaki Núñez');
});

test('a read that times out offers the manual field', async () => {
  await pressButton(gate, 'Read tag');
  await finishNfcRead(gate, { status: 'timedOut' });

  await gate.getByRole('dialog').getByRole('textbox', { name: 'Type a code' }).fill(campus.master.credentialId);
  await pressButton(gate, 'Check code');

  await expect(gate.getByRole('dialog', { name: 'Family' })).toContainText('Elena Ruiz');
});

test('an unknown tag leads to a handover by name, recorded with the method "photo"', async () => {
  await pressButton(gate, 'Read tag');
  await finishNfcRead(gate, { status: 'read', tagId: '04FFFFFF' });
  await expect(gate.getByText('This tag is not recognized')).toBeVisible();

  await pressButton(gate, 'Find by name');
  await gate.getByRole('textbox', { name: 'Name of an adult or student' }).fill('INAKI nunez');
  await expect(gate.getByRole('button', { name: /^Elena Ruiz/ })).toBeHidden();
  await pressButton(gate, /^Iñaki Núñez/);
  await pressButton(gate, 'I checked their ID');
  await pressButton(gate, 'Exit');

  const handover = { type: 'handover', method: 'photo', personId: campus.relative.id };
  await expect.poll(() => readDocuments(campus.school, accessEventsCollection)).toMatchObject([handover, handover]);
});
