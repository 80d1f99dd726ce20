const path = require('node:path');
const { version } = require('./package.json');
const {
  withAndroidResources,
  withLargeAsyncStorage,
  withLegacyCameraPermission,
  withOptionalCamera,
  withoutDeviceTransfer,
} = require('./plugins/android');
const { withoutDevClientPermission } = require('./plugins/ios');

const NAVY = '#0F172A';

// The share sheet's "Save Image" action terminates an app that has no NSPhotoLibraryAddUsageDescription.
const USAGE_DESCRIPTIONS = {
  en: {
    NFCReaderUsageDescription: 'Bellgate reads the NFC tags of school credentials.',
    NSCameraUsageDescription:
      'Bellgate uses the camera to scan credentials and to take photos of people and documents.',
    NSFaceIDUsageDescription: 'Bellgate uses Face ID to unlock the app.',
    NSPhotoLibraryAddUsageDescription: 'Bellgate saves the codes and images that you choose to your photos.',
    NSPhotoLibraryUsageDescription: 'Bellgate uses the photos that you choose for credentials and justifications.',
  },
  es: {
    NFCReaderUsageDescription: 'Bellgate lee las etiquetas NFC de las credenciales escolares.',
    NSCameraUsageDescription:
      'Bellgate usa la cámara para escanear credenciales y tomar fotos de personas y documentos.',
    NSFaceIDUsageDescription: 'Bellgate usa Face ID para desbloquear la app.',
    NSPhotoLibraryAddUsageDescription: 'Bellgate guarda en tus fotos los códigos y las imágenes que elijas.',
    NSPhotoLibraryUsageDescription: 'Bellgate usa las fotos que elijas para credenciales y justificantes.',
  },
};

module.exports = ({ projectRoot }) => {
  // dev/device and dev/browser re-export this file from other project roots.
  const getAssetPath = (fileName) => path.relative(projectRoot, path.join(__dirname, 'assets', fileName));

  return {
    name: 'Bellgate',
    slug: 'bellgate',
    scheme: 'bellgate',
    version,
    platforms: ['ios', 'android'],
    icon: getAssetPath('icon.png'),
    userInterfaceStyle: 'automatic',
    locales: { en: { ios: USAGE_DESCRIPTIONS.en }, es: { ios: USAGE_DESCRIPTIONS.es } },
    ios: { bundleIdentifier: 'app.bellgate', supportsTablet: true, infoPlist: { ...USAGE_DESCRIPTIONS.en } },
    android: {
      package: 'app.bellgate',
      allowBackup: false,
      permissions: ['POST_NOTIFICATIONS'],
      adaptiveIcon: { foregroundImage: getAssetPath('adaptive-icon.png'), backgroundColor: '#FACC15' },
      blockedPermissions: [
        'SYSTEM_ALERT_WINDOW',
        'READ_EXTERNAL_STORAGE',
        'DOWNLOAD_WITHOUT_NOTIFICATION',
        'SCHEDULE_EXACT_ALARM',
        'RECORD_AUDIO',
        'ACCESS_WIFI_STATE',
        'FOREGROUND_SERVICE',
        'RECEIVE_BOOT_COMPLETED',
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-splash-screen', { image: getAssetPath('splash-icon.png'), imageWidth: 120, backgroundColor: NAVY }],
      ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
      ['expo-image-picker', { microphonePermission: false }],
      'expo-local-authentication',
      ['expo-localization', { supportedLocales: ['en', 'es'] }],
      [
        'expo-build-properties',
        {
          android: {
            extraMavenRepos: [
              path.join(path.dirname(require.resolve('@notifee/react-native/package.json')), 'android/libs'),
            ],
          },
        },
      ],
      [
        'react-native-nfc-manager',
        {
          includeNdefEntitlement: false,
          // iOS reports an ISO 7816 card only when it has a listed application: DESFire and NDEF.
          selectIdentifiers: ['D2760000850100', 'D2760000850101'],
        },
      ],
      '@config-plugins/react-native-blob-util',
      '@config-plugins/react-native-pdf',
      withAndroidResources,
      withLargeAsyncStorage,
      withLegacyCameraPermission,
      withOptionalCamera,
      withoutDeviceTransfer,
      ...(projectRoot === __dirname ? [withoutDevClientPermission] : []),
    ],
  };
};
