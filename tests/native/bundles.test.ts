import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const HERMES_MAGIC_HEX = 'c61fbc03c103191f';
const DEV_SOURCE_PATTERN = /^(\.\.\/|\/)*(dev|tests|benchmarks)\//;

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'bellgate-export-'));

function readOutputFile(platform, extension) {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readFileSync(
    path.join(
      directory,
      readdirSync(directory).find((fileName) => fileName.endsWith(extension)),
    ),
  );
}

beforeAll(() => {
  const options = ['--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', outputDirectory];
  execFileSync('expo', ['export', ...options], {
    env: { ...process.env, JEST_WORKER_ID: undefined, NODE_ENV: 'production' },
    stdio: 'pipe',
  });
});

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  it('is Hermes bytecode', () => {
    expect(readOutputFile(platform, '.hbc').toString('hex', 0, 8)).toBe(HERMES_MAGIC_HEX);
  });

  it('has no font other than Ionicons', () => {
    const { sources } = JSON.parse(readOutputFile(platform, '.map'));

    expect(sources.filter((source) => source.endsWith('.ttf'))).toEqual([expect.stringContaining('Ionicons')]);
  });

  it('has the real adapters and nothing from dev/', () => {
    const { sources } = JSON.parse(readOutputFile(platform, '.map'));

    expect(sources).toContain('/services/nfc/nfc-manager-reader.ts');
    expect(sources.filter((source) => DEV_SOURCE_PATTERN.test(source))).toEqual([]);
  });
});

it('builds the production functions with nothing from dev/', () => {
  execFileSync('npm', ['run', '-s', 'build', '-w', 'functions']);

  const { sources } = JSON.parse(readFileSync('functions/lib/index.js.map'));
  expect(sources.filter((source) => DEV_SOURCE_PATTERN.test(source))).toEqual([]);
});
