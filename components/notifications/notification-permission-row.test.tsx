import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { AppState } from 'react-native';
import { ServicesContext } from '@/contexts/services-context';
import { renderComponent } from '@/tests/support/render-component';
import { NotificationPermissionRow } from './notification-permission-row';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

async function renderDeniedRow() {
  const localNotifications = { hasPermission: jest.fn().mockResolvedValue(false) };
  renderComponent(
    <ServicesContext value={{ localNotifications }}>
      <NotificationPermissionRow />
    </ServicesContext>,
  );
  await act(async () => undefined);
  return localNotifications;
}

it('opens the system settings when notifications are denied', async () => {
  await renderDeniedRow();

  fireEvent.press(screen.getByRole('button', { name: /^Notifications are off/ }));

  expect(openSettings).toHaveBeenCalled();
});

it('renders nothing after the app resumes with the permission', async () => {
  const localNotifications = await renderDeniedRow();
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  localNotifications.hasPermission.mockResolvedValue(true);

  await act(async () => handleAppState('active'));

  expect(screen.queryByRole('button')).toBeNull();
});
