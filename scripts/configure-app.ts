import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { z } from 'zod';
import { APP_CONFIG_ID, type AppConfig, appConfigCollection, appConfigSchema } from '@/domain/account/app-config';
import { createTokenSigner, generateSigningKey } from '@/functions/src/credential/token-signer';
import { openReader } from '@/functions/src/database/document-reader';
import { runTransaction } from '@/functions/src/database/document-store';
import { projectIdSchema, runScript, runWithFirestore, validateOptions } from './operator-script';

const USAGE = `Usage: npm run app:configure -- --project ID [--key-file PATH [--replace-key]]
         [--minimum-version VERSION] [--ios-store-url URL] [--android-store-url URL]`;

const INITIAL_MINIMUM_VERSION = '1.0.0';
const OWNER_ONLY_FILE_MODE = 0o600;

const storeUrlSchema = z.url({ protocol: /^https$/ }).optional();
const optionsSchema = z.object({
  project: projectIdSchema,
  'key-file': z.string().min(1).optional(),
  'replace-key': z.boolean(),
  'minimum-version': appConfigSchema.shape.minimumVersion.optional(),
  'ios-store-url': storeUrlSchema,
  'android-store-url': storeUrlSchema,
});
type Options = z.infer<typeof optionsSchema>;

function readPublicKey(keyFile: string): string {
  return createTokenSigner(() => readFileSync(keyFile, 'utf8').trim()).getPublicKey();
}

/** Returns the public key to publish. Generates the signing key when --key-file names no existing file. */
function preparePublicKey(options: Options, publishedKey: string | null): string {
  const keyFile = options['key-file'];
  if (keyFile === undefined) {
    if (publishedKey === null || options['replace-key']) throw new Error('--key-file is required to set a signing key');
    return publishedKey;
  }

  const existingKey = existsSync(keyFile) ? readPublicKey(keyFile) : null;
  if (publishedKey !== null && existingKey !== publishedKey && !options['replace-key']) {
    throw new Error(`--key-file (${keyFile}) is not the published key. --replace-key invalidates every QR token.`);
  }
  if (existingKey !== null) return existingKey;

  writeFileSync(keyFile, generateSigningKey(), { mode: OWNER_ONLY_FILE_MODE, flag: 'wx' });
  return readPublicKey(keyFile);
}

async function configureApp(): Promise<void> {
  const { values } = parseArgs({
    options: {
      project: { type: 'string' },
      'key-file': { type: 'string' },
      'replace-key': { type: 'boolean', default: false },
      'minimum-version': { type: 'string' },
      'ios-store-url': { type: 'string' },
      'android-store-url': { type: 'string' },
    },
  });
  const options = validateOptions(optionsSchema, values);

  await runWithFirestore(options.project, async (firestore) => {
    const published = await openReader(firestore, null).get(appConfigCollection, APP_CONFIG_ID);
    const appConfig: AppConfig = {
      id: APP_CONFIG_ID,
      qrPublicKey: preparePublicKey(options, published?.qrPublicKey ?? null),
      minimumVersion: options['minimum-version'] ?? published?.minimumVersion ?? INITIAL_MINIMUM_VERSION,
      iosStoreUrl: options['ios-store-url'] ?? published?.iosStoreUrl ?? null,
      androidStoreUrl: options['android-store-url'] ?? published?.androidStoreUrl ?? null,
    };
    await runTransaction(firestore, null, async (store) => store.set(appConfigCollection, appConfig));

    console.log(JSON.stringify(appConfig, null, 2));
    if (appConfig.qrPublicKey === published?.qrPublicKey) return;
    console.log(`
No QR token is valid until the functions have this signing key:
  firebase functions:secrets:set QR_SIGNING_KEY --data-file ${options['key-file']} --project ${options.project}
  firebase deploy --only functions --project ${options.project}`);
  });
}

runScript(USAGE, configureApp);
