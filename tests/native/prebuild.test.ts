import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Prebuild edits package.json and creates android/ and ios/, so it runs in a copy.
const projectDirectory = mkdtempSync(path.join(tmpdir(), 'bellgate-prebuild-'));

const readProjectFile = (filePath) => readFileSync(path.join(projectDirectory, filePath), 'utf8');

beforeAll(() => {
  for (const name of ['app.config.js', 'package.json', 'assets'])
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  execFileSync('expo', ['prebuild', '--no-install'], { cwd: projectDirectory, stdio: 'pipe' });
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the Android project', () => {
  const readManifest = () => readProjectFile('android/app/src/main/AndroidManifest.xml');

  function listPermissions(isRemoved) {
    const elements = readManifest()
      .match(/<uses-permission [^>]*>/g)
      .filter((element) => element.includes('tools:node="remove"') === isRemoved);
    return elements.map((element) => element.match(/android\.permission\.(\w+)/)[1]).sort();
  }

  it('requests only the required permissions', () => {
    expect(listPermissions(false)).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'NFC',
      'POST_NOTIFICATIONS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  it('removes the unused permissions that libraries declare', () => {
    expect(listPermissions(true)).toEqual([
      'DOWNLOAD_WITHOUT_NOTIFICATION',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  it('limits the storage permission to Android 9', () => {
    expect(readManifest()).toContain('WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"');
  });

  it('disables backups', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it('raises the AsyncStorage size limit', () => {
    expect(readProjectFile('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=100');
  });
});

describe('the iOS project', () => {
  it('has only the required usage descriptions', () => {
    const keys = readProjectFile('ios/Bellgate/Info.plist').match(/\w+UsageDescription/g);

    expect(keys.sort()).toEqual([
      'NFCReaderUsageDescription',
      'NSCameraUsageDescription',
      'NSFaceIDUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  it('has the NFC tag entitlement', () => {
    expect(readProjectFile('ios/Bellgate/Bellgate.entitlements')).toContain('<string>TAG</string>');
  });
});
