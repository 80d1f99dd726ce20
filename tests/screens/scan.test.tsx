import { act, fireEvent, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { carouselEntriesCollection } from '@/domain/carousel/carousel-entry';
import { studentsCollection } from '@/domain/school/student';
import { MINUTE_MS } from '@/domain/time/duration';
import { buildEntry, buildExit, createCredentialToken, identifyUser } from '@/tests/support/gate-actions';
import { createTestServices, renderApp } from '@/tests/support/render-app';
import { createTestGate } from '@/tests/support/test-gate';
import { createTestCampus, readDocuments, updateDocument } from '@/tests/support/test-school';
import { waitUntil } from '@/tests/support/wait-until';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

let campus;

beforeEach(async () => {
  campus = await createTestCampus();
});

async function openScanner() {
  const services = await renderApp({ user: campus.staff, url: '/scan' });
  await screen.findByText('Point at a credential or pickup code');
  return services;
}

function presentCode({ camera }, text = createCredentialToken(campus.master)) {
  return act(async () => camera.presentCode(text));
}

it('identifies a relative with no request', async () => {
  const services = await openScanner();
  act(() => services.network.setMode('offline'));

  await presentCode(services);

  expect(await screen.findByRole('checkbox', { name: /Sofía Ruiz/ })).toBeChecked();
});

it('opens one card for 30 identical frames', async () => {
  const { camera } = await openScanner();
  const token = createCredentialToken(campus.master);

  await act(async () => Array.from({ length: 30 }, () => camera.presentCode(token)));

  expect(await screen.findAllByText('Elena Ruiz')).toHaveLength(1);
});

it('queues both students with one tap', async () => {
  await presentCode(await openScanner());

  fireEvent.press(await screen.findByRole('button', { name: 'Add to carousel' }));

  await screen.findByText('In line at Blue: Mateo and Sofía');
  expect(await readDocuments(campus.school, carouselEntriesCollection)).toHaveLength(2);
});

it('shows "Code not valid" for an expired token', async () => {
  await presentCode(await openScanner(), createCredentialToken(campus.master, Date.now() - 2 * MINUTE_MS));

  expect(await screen.findByText('Code not valid')).toBeOnTheScreen();
});

it('asks for an ID when the person has no photo', async () => {
  await presentCode(await openScanner());

  expect(await screen.findByText('No photo on file: check an ID')).toBeOnTheScreen();
});

it('warns "Already registered" for a repeated entry', async () => {
  await (
    await createTestGate(campus.staff)
  ).sendAction(buildEntry(identifyUser(campus.master), [campus.student, campus.sibling]));
  await presentCode(await openScanner());

  fireEvent.press(await screen.findByRole('button', { name: 'Entry' }));

  expect(await screen.findByText(/^Already registered/)).toBeOnTheScreen();
});

it('says who collected a student who has just left', async () => {
  await (await createTestGate(campus.staff)).sendAction(buildExit(identifyUser(campus.relative), [campus.student]));

  await presentCode(await openScanner());

  expect(await screen.findByText(/^Already registered\. Sofía Ruiz already left with Daniel Ruiz/)).toBeOnTheScreen();
});

it('scans again after a visit to another tab', async () => {
  const services = await openScanner();
  fireEvent.press(screen.getByText('Home'));
  fireEvent.press(await screen.findByRole('button', { name: 'Start scanning' }));

  await presentCode(services);

  expect(await screen.findByText('Elena Ruiz')).toBeOnTheScreen();
});

it('unmounts the camera on another tab', async () => {
  const { camera } = await openScanner();

  fireEvent.press(screen.getByText('Home'));

  await screen.findByText('Start scanning');
  expect(screen.UNSAFE_queryByType(camera.QrPreview)).toBeNull();
});

it('offers the settings and the manual field when the camera is denied', async () => {
  const services = createTestServices();
  services.camera.setPermission('blocked');

  await renderApp({ user: campus.staff, url: '/scan', services });

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Type a code')).toBeOnTheScreen();
});

it('hides "Read tag" on a device with no NFC', async () => {
  const services = createTestServices();
  services.nfc.setAvailability('unsupported');

  await renderApp({ user: campus.staff, url: '/scan', services });

  await screen.findByText('Point at a credential or pickup code');
  expect(screen.queryByRole('button', { name: 'Read tag' })).toBeNull();
});

it('plays a haptic for a morning entry', async () => {
  await updateDocument(campus.school, studentsCollection, campus.student.id, { nfcTagId: '04A25B1C' });
  const { nfc } = await renderApp({ user: campus.staff, url: '/morning-entry' });
  await waitUntil(nfc.isReading);
  jest.mocked(notificationAsync).mockClear();

  nfc.finishRead({ status: 'read', tagId: '04a25b1c' });

  await screen.findByText(/^Entry registered/);
  await waitUntil(() => jest.mocked(notificationAsync).mock.calls.length > 0);
  expect(jest.mocked(notificationAsync).mock.calls).toEqual([['success']]);
});
