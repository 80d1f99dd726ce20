import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { backend, writeAppConfig } from '@/dev/backend';
import { PROJECT_ID } from '@/dev/settings';
import { APP_CONFIG_ID, appConfigCollection } from '@/domain/account/app-config';
import { usersCollection } from '@/domain/account/user';
import { normalizeCode } from '@/domain/codes/code';
import { DEFAULT_SCHOOL_POLICY, schoolsCollection } from '@/domain/school/school';
import { findCodeOwnerId } from '@/functions/src/account/registration-code';
import { createTokenSigner } from '@/functions/src/credential/token-signer';
import { openReader } from '@/functions/src/database/document-reader';

function runScript(name: string, ...options: string[]) {
  return spawnSync('npm', ['run', '-s', name, '--', '--project', PROJECT_ID, ...options], { encoding: 'utf8' });
}

function readRootDocument(collection, id) {
  return openReader(backend.firestore, null).get(collection, id);
}

describe('school:create', () => {
  const options = ['--name', 'Colegio Roble', '--admin-name', 'Ana Sol'];
  let schoolId;
  let code;

  beforeAll(() => {
    const { stdout } = runScript('school:create', ...options, '--time-zone', 'America/Mexico_City');
    schoolId = /School id: (\w+)/.exec(stdout)[1];
    code = /Registration code: (\S+)/.exec(stdout)[1];
  });

  it('creates a school with the default policy', async () => {
    expect(await readRootDocument(schoolsCollection, schoolId)).toMatchObject({
      name: 'Colegio Roble',
      timeZone: 'America/Mexico_City',
      policy: DEFAULT_SCHOOL_POLICY,
      attendanceStatusVisible: true,
    });
  });

  it('prints the registration code of the first admin', async () => {
    const userId = await findCodeOwnerId(openReader(backend.firestore, null), normalizeCode(code));

    expect(await readRootDocument(usersCollection, userId)).toMatchObject({ schoolId, role: 'admin', name: 'Ana Sol' });
  });

  it('exits with status 1 for an unknown time zone', () => {
    expect(runScript('school:create', ...options, '--time-zone', 'Mexico')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('--time-zone (Mexico) is invalid'),
    });
  });
});

describe('app:configure', () => {
  let keyDirectory;
  let keyFile;

  function readAppConfig() {
    return readRootDocument(appConfigCollection, APP_CONFIG_ID);
  }

  function readPublicKeyOfFile() {
    return createTokenSigner(() => readFileSync(keyFile, 'utf8')).getPublicKey();
  }

  beforeEach(() => {
    keyDirectory = mkdtempSync(join(tmpdir(), 'bellgate-'));
    keyFile = join(keyDirectory, 'signing.key');
  });

  afterEach(async () => {
    rmSync(keyDirectory, { recursive: true });
    await writeAppConfig();
  });

  it('generates a signing key for a new project and publishes its public key', async () => {
    await backend.firestore.doc(`${appConfigCollection.name}/${APP_CONFIG_ID}`).delete();

    runScript('app:configure', '--key-file', keyFile);

    expect(await readAppConfig()).toMatchObject({ qrPublicKey: readPublicKeyOfFile() });
  });

  it('changes only the minimum version', async () => {
    const expectedConfig = { ...(await readAppConfig()), minimumVersion: '1.2.0' };

    runScript('app:configure', '--minimum-version', '1.2.0');

    expect(await readAppConfig()).toEqual(expectedConfig);
  });

  it('refuses another key without --replace-key', () => {
    expect(runScript('app:configure', '--key-file', keyFile)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('is not the published key'),
    });
  });

  it('publishes another key with --replace-key', async () => {
    runScript('app:configure', '--key-file', keyFile, '--replace-key');

    expect(await readAppConfig()).toMatchObject({ qrPublicKey: readPublicKeyOfFile() });
  });
});
