import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Prebuild edits package.json and creates android/ and ios/, so it runs in a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'bellgate-prebuild-'));

const readProjectFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

beforeAll(() => {
  for (const name of ['app.config.js', 'package.json', 'assets', 'plugins'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('expo', ['prebuild', '--no-install'], { cwd: projectDirectory, stdio: 'pipe' });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  // Notifee's core library is a prebuilt archive. These are from android/src/main/AndroidManifest.xml in its repository.
  const NOTIFEE_CORE_PERMISSIONS = [
    'ACCESS_NETWORK_STATE',
    'ACCESS_NOTIFICATION_POLICY',
    'BROADCAST_CLOSE_SYSTEM_DIALOGS',
    'FOREGROUND_SERVICE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ];

  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');
  const readResource = (filePath) => readProjectFile(`android/app/src/main/res/${filePath}`);

  function listPermissions(manifest, { isRemoved = false } = {}) {
    return (manifest.match(/<uses-permission\s[^>]*>/g) ?? [])
      .filter((element) => element.includes('tools:node="remove"') === isRemoved)
      .map((element) => element.match(/\.permission\.(\w+)/)[1]);
  }

  function listLibraryPermissions() {
    return Object.keys(JSON.parse(readProjectFile('package.json')).dependencies)
      .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap((filePath) => listPermissions(readFileSync(filePath, 'utf8')));
  }

  it("requests only the required permissions, counting those in the libraries' manifests", () => {
    const declared = new Set([
      ...listPermissions(readManifest()),
      ...listLibraryPermissions(),
      ...NOTIFEE_CORE_PERMISSIONS,
    ]);
    const removed = listPermissions(readManifest(), { isRemoved: true });

    expect([...declared].filter((name) => !removed.includes(name)).sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'ACCESS_NOTIFICATION_POLICY', // Notifee: banners on Xiaomi phones.
      'BROADCAST_CLOSE_SYSTEM_DIALOGS', // Notifee: closes the notification drawer on Android 11 and earlier.
      'CAMERA',
      'INTERNET',
      'NFC',
      'POST_NOTIFICATIONS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK', // Notifee: WorkManager.
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('installs on a device with no camera', () => {
    expect(readManifest()).toContain('<uses-feature android:name="android.hardware.camera" android:required="false"/>');
  });

  it('limits the storage permission to Android 9', () => {
    expect(readManifest()).toContain('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"');
  });

  it('disables backups', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it.each(['database', 'file', 'sharedpref'])('excludes the %s domain from a transfer to a new phone', (domain) => {
    const [, rulesName] = readManifest().match(/android:dataExtractionRules="@xml\/(\w+)"/);
    const [transferRules] = readResource(`xml/${rulesName}.xml`).match(/<device-transfer>.*<\/device-transfer>/s);

    expect(transferRules).toContain(`<exclude domain="${domain}" path="." />`);
  });

  it("has a notification icon with the logo's paths", () => {
    const listPaths = (xml) => xml.match(/(?<= d="|pathData=")[^"]+/g);

    expect(listPaths(readResource('drawable/notification_icon.xml'))).toEqual(
      listPaths(readProjectFile('assets/logo.svg')),
    );
  });

  it('draws the notification icon in white only', () => {
    expect(new Set(readResource('drawable/notification_icon.xml').match(/#\w+/g))).toEqual(new Set(['#FFFFFF']));
  });

  it('raises the AsyncStorage size limit', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=100');
  });
});

describe('the iOS project', () => {
  it.each(['Info.plist', 'Supporting/en.lproj/InfoPlist.strings', 'Supporting/es.lproj/InfoPlist.strings'])(
    'has only the required usage descriptions in %s',
    (filePath) => {
      const keys = readProjectFile(`ios/Bellgate/${filePath}`).match(/\w+UsageDescription/g);

      expect(keys.sort()).toEqual([
        'NFCReaderUsageDescription',
        'NSCameraUsageDescription',
        'NSFaceIDUsageDescription',
        'NSPhotoLibraryAddUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]);
    },
  );

  it("has no library's default usage description", () => {
    const descriptions = readProjectFile('ios/Bellgate/Info.plist').match(
      /(?<=UsageDescription<\/key>\s*<string>)[^<]*/g,
    );

    expect(descriptions.filter((description) => !description.startsWith('Bellgate '))).toEqual([]);
  });

  // AsyncStorage excludes its directory from backups unless this key is false.
  it('leaves AsyncStorage out of backups', () => {
    expect(readProjectFile('ios/Bellgate/Info.plist')).not.toContain('RCTAsyncStorageExcludeFromBackup');
  });

  it('has the NFC tag entitlement', () => {
    expect(readProjectFile('ios/Bellgate/Bellgate.entitlements')).toContain('<string>TAG</string>');
  });
});
