const { AndroidConfig, withAndroidManifest, withDangerousMod, withGradleProperties } = require('expo/config-plugins');
const { cp } = require('node:fs/promises');
const path = require('node:path');

const RESOURCE_DIRECTORY = path.join(__dirname, '../assets/android');

/** Copies assets/android, which has the notification icon and the data extraction rules, into the project's res/. */
function withAndroidResources(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const outputDirectory = await AndroidConfig.Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot);
      await cp(RESOURCE_DIRECTORY, outputDirectory, { recursive: true });
      return modConfig;
    },
  ]);
}

/** From Android 12, allowBackup="false" still lets a transfer to a new phone copy the session and the scan queue. */
function withoutDeviceTransfer(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
}

/** Raises AsyncStorage's 6 MB limit, which the gate directory of a large school exceeds. */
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

/** The CAMERA permission implies these features, and Google Play would hide the app from a tablet that lacks one. */
function withOptionalCamera(config) {
  const names = ['android.hardware.camera', 'android.hardware.camera.autofocus'];
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-feature'] = [
      ...(manifest['uses-feature'] ?? []).filter((feature) => !names.includes(feature.$['android:name'])),
      ...names.map((name) => ({ $: { 'android:name': name, 'android:required': 'false' } })),
    ];
    return manifestConfig;
  });
}

module.exports = {
  withAndroidResources,
  withLargeAsyncStorage,
  withLegacyCameraPermission,
  withOptionalCamera,
  withoutDeviceTransfer,
};
