// Usage: with-emulators.ts [--lan | --alternate-ports] COMMAND [ARG...]
// Builds the dev functions, starts the emulators, runs COMMAND, and stops the emulators.
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { quote } from 'shell-quote';
import { ALTERNATE_PORT_OFFSET, PROJECT_ID } from '@/dev/settings';
import { buildFunctions } from './build-functions';
import { prepareEmulatorConfig } from './emulator-config';

const mode = (['lan', 'alternate-ports'] as const).find((name) => process.argv[2] === `--${name}`) ?? 'default';
const command = process.argv.slice(mode === 'default' ? 2 : 3);

buildFunctions();

const options = [
  '--config',
  prepareEmulatorConfig(mode),
  '--project',
  PROJECT_ID,
  '--only',
  'auth,firestore,functions',
  '--log-verbosity',
  'QUIET',
];
const emulators = spawn('firebase', ['emulators:exec', ...options, quote(command)], {
  // Expo prints the QR code for a phone only to a terminal.
  stdio: ['inherit', mode === 'lan' ? 'inherit' : 'pipe', 'inherit'],
  env: {
    ...process.env,
    // Without this variable, firebase-admin probes the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    EMULATOR_PORT_OFFSET: String(mode === 'alternate-ports' ? ALTERNATE_PORT_OFFSET : 0),
  },
});

// firebase-functions logs this debug line for every request, and has no setting that disables it.
if (emulators.stdout) {
  createInterface({ input: emulators.stdout }).on('line', (line) => {
    if (!line.includes('Callable request verification passed')) console.log(line);
  });
}

// Ctrl-C reaches the whole process group. This process stays until the emulators have shut down.
process.on('SIGINT', () => undefined);
process.on('SIGTERM', () => emulators.kill('SIGTERM'));
emulators.on('exit', (exitCode) => process.exit(exitCode ?? 1));
emulators.on('error', (error) => {
  console.error(`Cannot start "firebase" (${error.message}). Install the Firebase CLI, as the README describes.`);
  process.exit(1);
});
