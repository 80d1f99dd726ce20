import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, BackHandler, Platform } from 'react-native';
import { createCredentialToken } from '@/tests/support/gate-actions';
import { createTestServices, renderApp } from '@/tests/support/render-app';
import { createTestCampus } from '@/tests/support/test-school';

let campus;

beforeAll(async () => {
  campus = await createTestCampus();
});

describe('the viewer', () => {
  it('shows "Reconnecting" for cached data', async () => {
    const { database } = await renderApp({ user: campus.staff, url: '/viewer' });
    await screen.findByText('Live');

    await database.setNetworkEnabled(false);

    expect(await screen.findByText('Reconnecting')).toBeOnTheScreen();
  });

  it('resubscribes when the app resumes', async () => {
    AppState.addEventListener.mockClear();
    const { database } = await renderApp({ user: campus.staff, url: '/viewer' });
    await screen.findByText('Live');
    await database.setNetworkEnabled(false);
    await screen.findByText('Reconnecting');

    for (const [eventName, listener] of AppState.addEventListener.mock.calls)
      if (eventName === 'change') listener('active');

    expect(await screen.findByText('Live')).toBeOnTheScreen();
  });
});

it.each(['/scan', '/admin/students'])('opens Home when a relative follows a link to %s', async (url) => {
  await renderApp({ user: campus.master, url });

  expect(await screen.findByText('Good morning, Elena')).toBeOnTheScreen();
});

it('opens the subject of the notification that launched the app', async () => {
  const services = createTestServices();
  services.localNotifications.onPress = (listener) => {
    listener({ notificationId: 'first', subject: { type: 'account', id: campus.master.id } });
    return () => undefined;
  };

  await renderApp({ user: campus.master, services });

  expect(await screen.findByRole('button', { name: 'Edit phone' })).toBeOnTheScreen();
});

it("closes a sheet, and not its screen, on the system's back action", async () => {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ user: campus.master, url: '/credential' });
  fireEvent.press(await screen.findByRole('button', { name: 'Edit phone' }));
  const saveButton = await screen.findByRole('button', { name: 'Save' });

  if (Platform.OS === 'android') act(() => void addBackListener.mock.lastCall[1]());
  else fireEvent(saveButton, 'accessibilityEscape');

  expect(await screen.findByRole('button', { name: 'Edit phone' })).toBeOnTheScreen();
});

it('keeps an unsent scan through a render error', async () => {
  const { camera, network } = await renderApp({ user: campus.staff, url: '/scan' });
  await screen.findByText('Point at a credential or pickup code');
  act(() => network.setMode('offline'));
  await act(async () => camera.presentCode(createCredentialToken(campus.master)));
  fireEvent.press(await screen.findByRole('button', { name: 'Entry' }));
  const torchButton = await screen.findByRole('button', { name: 'Turn the torch on' });
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(),
    jest.spyOn(camera, 'QrPreview').mockImplementation(() => {
      throw new Error('Render failure');
    }),
  ];

  fireEvent.press(torchButton);

  const reopenButton = await screen.findByRole('button', { name: 'Reopen Bellgate' });
  spies.forEach((spy) => spy.mockRestore());
  fireEvent.press(reopenButton);
  fireEvent.press((await screen.findAllByText('Scan')).at(-1));
  expect(await screen.findByText(/1 to sync/)).toBeOnTheScreen();
});
