import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import type { Biometrics } from './biometrics';

export const expoBiometrics: Biometrics = {
  isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),
  async authenticateUser({ prompt, cancel }) {
    // The fallback is the account's password, not the device's passcode.
    const { success } = await authenticateAsync({
      promptMessage: prompt,
      cancelLabel: cancel,
      disableDeviceFallback: true,
      fallbackLabel: '',
    });
    return success;
  },
};
