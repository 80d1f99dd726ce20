import { defineConfig } from '@playwright/test';
import { LOOPBACK_HOST, PORTS } from './dev/settings';
import { getLaunchOptions } from './tests/config/chromium';

const baseURL = `http://${LOOPBACK_HOST}:${PORTS.web}`;

export default defineConfig({
  // The tests share the seeded emulators.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  forbidOnly: true,
  use: { baseURL, actionTimeout: 20_000, screenshot: 'only-on-failure', launchOptions: getLaunchOptions() },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e' },
    { name: 'screenshots', testDir: 'tests/screenshots', timeout: 300_000 },
  ],
  webServer: {
    command: `sirv dev/browser/dist --single --quiet --etag --host ${LOOPBACK_HOST} --port ${PORTS.web}`,
    url: baseURL,
  },
});
