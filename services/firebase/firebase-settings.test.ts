import { parseFirebaseSettings } from './firebase-settings';

const environment = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FUNCTIONS_URL: 'https://example.com',
};

it('names a missing variable', () => {
  expect(() => parseFirebaseSettings({ ...environment, EXPO_PUBLIC_FIREBASE_API_KEY: undefined })).toThrow(
    'EXPO_PUBLIC_FIREBASE_API_KEY',
  );
});

it('rejects a functions URL without TLS', () => {
  expect(() => parseFirebaseSettings({ ...environment, EXPO_PUBLIC_FUNCTIONS_URL: 'http://example.com' })).toThrow(
    'EXPO_PUBLIC_FUNCTIONS_URL',
  );
});
