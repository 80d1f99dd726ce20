import nativeModule from 'expo-secure-store/build/ExpoSecureStore';
import { expoSecureStorage } from './expo-secure-storage';

jest.mock('expo-secure-store/build/ExpoSecureStore', () => {
  const valueByKey = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getValueWithKeyAsync: async (key) => valueByKey.get(key) ?? null,
    setValueWithKeyAsync: jest.fn(async (value, key) => void valueByKey.set(key, value)),
  };
});

it('reads back a stored value', async () => {
  await expoSecureStorage.setItem('pushToken.elena', 'token');

  expect(await expoSecureStorage.getItem('pushToken.elena')).toBe('token');
});

it('returns null for a missing key', async () => {
  expect(await expoSecureStorage.getItem('pushToken.daniel')).toBeNull();
});

it('stores a value that no backup can restore on another device', async () => {
  await expoSecureStorage.setItem('pushToken.elena', 'token');

  expect(nativeModule.setValueWithKeyAsync.mock.lastCall[2]).toEqual({
    keychainAccessible: nativeModule.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
