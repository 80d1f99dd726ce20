import { buildSync } from 'esbuild';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

/** Bundles the dev functions. Unchanged output is not written, because a running emulator would reload it. */
export function buildFunctions(): void {
  const { outputFiles } = buildSync({
    entryPoints: ['dev/functions/index.ts'],
    outfile: 'dev/functions/lib/index.js',
    bundle: true,
    platform: 'node',
    packages: 'external',
    sourcemap: true,
    write: false,
  });
  for (const { path: filePath, text } of outputFiles) {
    if (existsSync(filePath) && readFileSync(filePath, 'utf8') === text) continue;
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, text);
  }
}
