import { NativeModules } from 'react-native';

const valueByKey = new Map();

NativeModules.RNCAsyncStorage = {
  getAllKeys: (callback) => callback(null, [...valueByKey.keys()]),
  multiGet: (keys, callback) =>
    callback(
      null,
      keys.map((key) => [key, valueByKey.get(key) ?? null]),
    ),
  multiSet(entries, callback) {
    for (const [key, value] of entries) valueByKey.set(key, value);
    callback();
  },
  multiRemove(keys, callback) {
    for (const key of keys) valueByKey.delete(key);
    callback();
  },
};

// The library reads NativeModules.RNCAsyncStorage when it loads.
const { asyncStorage } = jest.requireActual('./async-storage');

beforeEach(async () => {
  valueByKey.clear();
  await asyncStorage.setItem('account:session', 'first');
  await asyncStorage.setItem('queue:account:1', 'second');
});

it('reads back a stored value', async () => {
  expect(await asyncStorage.getItem('account:session')).toBe('first');
});

it('returns null for a missing key', async () => {
  expect(await asyncStorage.getItem('missing')).toBeNull();
});

it('lists only the keys that start with prefix', async () => {
  expect(await asyncStorage.listKeys('account:')).toEqual(['account:session']);
});

it('removes only the given keys', async () => {
  await asyncStorage.removeItems(['account:session']);

  expect(await asyncStorage.listKeys('')).toEqual(['queue:account:1']);
});

it('rejects a write to a full disk', async () => {
  jest
    .spyOn(NativeModules.RNCAsyncStorage, 'multiSet')
    .mockImplementationOnce((_, callback) => callback({ message: 'database or disk is full' }));

  await expect(asyncStorage.setItem('queue:2', 'third')).rejects.toThrow('database or disk is full');
});
