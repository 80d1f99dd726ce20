import { authenticateAsync, hasHardwareAsync, isEnrolledAsync } from 'expo-local-authentication';
import type { Biometrics } from './biometrics';

export const expoBiometrics: Biometrics = {
  isAvailable: async () => (await hasHardwareAsync()) && isEnrolledAsync(),
  async authenticateUser({ prompt, cancel }) {
    try {
      // The fallback is the account's password, not the device's passcode.
      const { success } = await authenticateAsync({
        promptMessage: prompt,
        cancelLabel: cancel,
        disableDeviceFallback: true,
        fallbackLabel: '',
      });
      return success;
    } catch {
      // Android rejects when it cannot show the prompt, such as while the app has no activity.
      return false;
    }
  },
};
