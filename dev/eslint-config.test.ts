import { spawnSync } from 'node:child_process';

it.each(['domain/time/school-time.ts', 'app/_layout.tsx'])('forbids the dayjs timezone plugin in %s', (filePath) => {
  const { stdout } = spawnSync('node_modules/.bin/eslint', ['--print-config', filePath], { encoding: 'utf8' });

  const [severity, { patterns }] = JSON.parse(stdout).rules['no-restricted-imports'];
  expect(severity).toBe(2);
  expect(patterns.some(({ regex }) => new RegExp(regex).test('dayjs/plugin/timezone'))).toBe(true);
});
