import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './key-value-storage';

export const asyncStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  listKeys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),
  removeItems: (keys) => AsyncStorage.multiRemove(keys),
};
