// Usage: serve.ts browser|device|backend
// Seeds the running emulators and serves an entry point until interrupted.
import { spawn } from 'node:child_process';
import { assertFunctionsLoaded } from '@/dev/backend';
import { TEST_LOGINS, TEST_PASSWORD } from '@/dev/seed/logins';
import { seedEmulators } from '@/dev/seed/seed-emulators';
import { PORTS } from '@/dev/settings';
import { HOUR_MS } from '@/domain/time/duration';

const EXPO_ARGUMENTS: Record<string, string[]> = {
  browser: ['start', 'dev/browser', '--web', '--localhost', '--port', String(PORTS.web)],
  device: ['start', 'dev/device', '--dev-client'],
};

async function serveEntryPoint(entryPoint: string): Promise<void> {
  await assertFunctionsLoaded();
  await seedEmulators();
  console.table(
    Object.values(TEST_LOGINS).map(({ description, email }) => ({ description, email, password: TEST_PASSWORD })),
  );
  console.log('Backend ready');

  const expoArguments = EXPO_ARGUMENTS[entryPoint];
  if (!expoArguments) {
    setInterval(() => undefined, HOUR_MS);
    return;
  }
  if (entryPoint === 'browser') console.log(`Open http://localhost:${PORTS.web}`);
  spawn('expo', expoArguments, { stdio: 'inherit', env: { ...process.env, EXPO_NO_DEPENDENCY_VALIDATION: '1' } }).on(
    'exit',
    (exitCode) => process.exit(exitCode ?? 0),
  );
}

void serveEntryPoint(process.argv[2] ?? 'backend');
