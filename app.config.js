const { withAndroidManifest, withGradleProperties, withInfoPlist } = require('expo/config-plugins');
const path = require('node:path');
const { version } = require('./package.json');

const NAVY = '#0F172A';
const CAMERA_PERMISSION = 'Bellgate uses the camera to scan credentials and to take photos of people and documents.';

/** Raises AsyncStorage's 6 MB limit on Android, which the gate directory of a large school exceeds. */
function withLargeAsyncStorage(config) {
  return withGradleProperties(config, (gradleConfig) => {
    const otherProperties = gradleConfig.modResults.filter(({ key }) => key !== 'AsyncStorage_db_size_in_MB');
    return {
      ...gradleConfig,
      modResults: [...otherProperties, { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '100' }],
    };
  });
}

/** expo-image-picker needs WRITE_EXTERNAL_STORAGE to open the camera on Android 9 and earlier only. */
function withLegacyCameraPermission(config) {
  const name = 'android.permission.WRITE_EXTERNAL_STORAGE';
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter((permission) => permission.$['android:name'] !== name),
      { $: { 'android:name': name, 'android:maxSdkVersion': '28', 'tools:replace': 'android:maxSdkVersion' } },
    ];
    return manifestConfig;
  });
}

/** Prebuild applies the development client's plugin to every project in the workspace, but only dev/device links it. */
function withoutDevClientPermission(config) {
  return withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSLocalNetworkUsageDescription;
    delete plistConfig.modResults.NSBonjourServices;
    return plistConfig;
  });
}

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
    ios: { bundleIdentifier: 'app.bellgate', supportsTablet: true },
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
      ].map((name) => `android.permission.${name}`),
    },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-splash-screen', { image: getAssetPath('splash-icon.png'), imageWidth: 120, backgroundColor: NAVY }],
      ['expo-camera', { cameraPermission: CAMERA_PERMISSION, microphonePermission: false, recordAudioAndroid: false }],
      [
        'expo-image-picker',
        {
          cameraPermission: CAMERA_PERMISSION,
          photosPermission: 'Bellgate uses the photos that you choose for credentials and justifications.',
          microphonePermission: false,
        },
      ],
      ['expo-local-authentication', { faceIDPermission: 'Bellgate uses Face ID to unlock the app.' }],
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
          nfcPermission: 'Bellgate reads the NFC tags of school credentials.',
          includeNdefEntitlement: false,
          // iOS reports an ISO 7816 card only when it has a listed application: DESFire and NDEF.
          selectIdentifiers: ['D2760000850100', 'D2760000850101'],
        },
      ],
      '@config-plugins/react-native-blob-util',
      '@config-plugins/react-native-pdf',
      withLargeAsyncStorage,
      withLegacyCameraPermission,
      ...(projectRoot === __dirname ? [withoutDevClientPermission] : []),
    ],
  };
};
