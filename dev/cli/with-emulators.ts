// Usage: with-emulators.ts [--lan] COMMAND [ARG...]
// Builds the dev functions, starts the emulators, runs COMMAND, and stops the emulators.
import { execFileSync, spawn } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { quote } from 'shell-quote';
import { LOOPBACK_HOST, PROJECT_ID } from '@/dev/settings';

const CONFIG_PATH = 'firebase.dev.json';
const LAN_CONFIG_PATH = 'firebase.lan.json';

const isLan = process.argv[2] === '--lan';
const command = process.argv.slice(isLan ? 3 : 2);

// A phone reaches the emulators over the local network, so they must listen on every interface.
if (isLan) writeFileSync(LAN_CONFIG_PATH, readFileSync(CONFIG_PATH, 'utf8').replaceAll(LOOPBACK_HOST, '0.0.0.0'));
execFileSync('npm', ['run', '-s', 'build', '-w', 'dev/functions'], { stdio: 'inherit' });

const options = [
  '--config',
  isLan ? LAN_CONFIG_PATH : CONFIG_PATH,
  '--project',
  PROJECT_ID,
  '--only',
  'auth,firestore,functions',
  '--log-verbosity',
  'QUIET',
];
const emulators = spawn('firebase', ['emulators:exec', ...options, quote(command)], {
  // Expo prints the QR code for a phone only to a terminal.
  stdio: ['inherit', isLan ? 'inherit' : 'pipe', 'inherit'],
  // Without this variable, firebase-admin probes the cloud metadata address.
  env: { ...process.env, METADATA_SERVER_DETECTION: 'none', FUNCTIONS_DISCOVERY_TIMEOUT: '60' },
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
