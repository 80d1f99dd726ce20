import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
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

it('opens the subject of the notification that launched the app', async () => {
  const services = createTestServices();
  services.localNotifications.onPress = (listener) => {
    listener({ notificationId: 'first', subject: { type: 'account', id: campus.master.id } });
    return () => undefined;
  };

  await renderApp({ user: campus.master, services });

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
