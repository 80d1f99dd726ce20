import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState, BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { usersCollection } from '@/domain/account/user';
import { MINUTE_MS, SECOND_MS } from '@/domain/time/duration';
import { createLockStore } from '@/stores/lock-store';
import { showToast } from '@/stores/toast-store';
import { createTestServices, renderApp } from '@/tests/support/render-app';
import { createTestCampus, updateDocument } from '@/tests/support/test-school';
import { waitUntil } from '@/tests/support/wait-until';

const LOCK_TITLE = 'Bellgate is locked';

const appStateListeners = new Set();
let campus;
let services;
let elapsedMs;

beforeEach(async () => {
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  elapsedMs = 0;
  campus = await createTestCampus();
  services = createTestServices(() => Date.now() + elapsedMs);
  await renderApp({ user: campus.master, url: '/credential', services });
  await screen.findByLabelText('Credential QR code');
});

function setAppState(appState: string) {
  return act(async () => appStateListeners.forEach((listener) => listener(appState)));
}

async function resumeAfter(durationMs: number) {
  await setAppState('background');
  elapsedMs += durationMs;
  await setAppState('active');
}

/** On iOS the app is inactive while the prompt is shown. */
async function answerPrompt(isRecognized: boolean) {
  await setAppState('inactive');
  await act(async () => services.biometrics.answerPrompt(isRecognized));
  await setAppState('active');
}

async function restartWithLock() {
  screen.unmount();
  createLockStore(services).setEnabled(true);
  await renderApp({ url: '/credential', services });
  await screen.findByText(LOCK_TITLE);
  await waitUntil(services.biometrics.isPrompting);
}

it('prompts once after 6 minutes in the background, and not after 4:59', async () => {
  await restartWithLock();
  await answerPrompt(true);

  await resumeAfter(5 * MINUTE_MS - SECOND_MS);
  expect(services.biometrics.getPromptCount()).toBe(1);

  await resumeAfter(6 * MINUTE_MS);
  await answerPrompt(true);
  expect(services.biometrics.getPromptCount()).toBe(2);
  expect(screen.getByText('Elena Ruiz')).toBeVisible();
});

it('shows no linked screen and no toast after the prompt is cancelled', async () => {
  await restartWithLock();
  await answerPrompt(false);

  await act(async () => {
    router.navigate('/settings');
    showToast('Sofía left with Daniel');
  });

  expect(screen.getByLabelText('Password')).toBeVisible();
  expect(screen.queryByText('Elena Ruiz')).toBeNull();
  expect(screen.queryByText('Sofía left with Daniel')).toBeNull();
});

if (Platform.OS === 'android') {
  it('exits the app on the back button while it is locked', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
    await restartWithLock();

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(exitApp).toHaveBeenCalledTimes(1);
  });
}

it('keeps the credential on screen when the connection returns after an offline launch', async () => {
  screen.unmount();
  services.network.setMode('offline');
  await renderApp({ services });
  fireEvent.press(await screen.findByRole('button', { name: 'Open my credential' }));

  await act(async () => services.network.setMode('online'));

  expect(await screen.findByRole('button', { name: 'Edit phone' })).toBeVisible();
});

it('erases the cached QR tokens when the account is suspended', async () => {
  await updateDocument(campus.school, usersCollection, campus.master.id, { status: 'suspended' });

  await screen.findByText('Your access is paused');
  expect(await services.storage.getItem('account:credentialTokens')).toBeNull();
});
