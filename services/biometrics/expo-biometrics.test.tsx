import nativeModule from 'expo-local-authentication/build/ExpoLocalAuthentication';
import { expoBiometrics } from './expo-biometrics';

jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({
  authenticateAsync: jest.fn(),
  hasHardwareAsync: jest.fn(),
  isEnrolledAsync: jest.fn(),
}));

const LABELS = { prompt: 'Unlock Bellgate', cancel: 'Cancel' };

beforeEach(() => jest.resetAllMocks());

it.each([
  { hasHardware: true, isEnrolled: true, expected: true },
  { hasHardware: true, isEnrolled: false, expected: false },
  { hasHardware: false, isEnrolled: false, expected: false },
])(
  'reports availability $expected for hardware $hasHardware and enrollment $isEnrolled',
  async ({ hasHardware, isEnrolled, expected }) => {
    nativeModule.hasHardwareAsync.mockResolvedValue(hasHardware);
    nativeModule.isEnrolledAsync.mockResolvedValue(isEnrolled);

    expect(await expoBiometrics.isAvailable()).toBe(expected);
  },
);

it('returns true for a recognized user', async () => {
  nativeModule.authenticateAsync.mockResolvedValue({ success: true });

  expect(await expoBiometrics.authenticateUser(LABELS)).toBe(true);
});

it.each(['user_cancel', 'lockout', 'not_available', 'not_enrolled'])(
  'returns false for the error %s',
  async (error) => {
    nativeModule.authenticateAsync.mockResolvedValue({ success: false, error });

    expect(await expoBiometrics.authenticateUser(LABELS)).toBe(false);
  },
);

it('returns false when the prompt cannot be shown', async () => {
  nativeModule.authenticateAsync.mockRejectedValue(new Error('The current activity is no longer available'));

  expect(await expoBiometrics.authenticateUser(LABELS)).toBe(false);
});

it("does not offer the device's passcode", async () => {
  nativeModule.authenticateAsync.mockResolvedValue({ success: true });

  await expoBiometrics.authenticateUser(LABELS);

  expect(nativeModule.authenticateAsync.mock.lastCall[0].disableDeviceFallback).toBe(true);
});
