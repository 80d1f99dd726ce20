import { readFileSync, writeFileSync } from 'node:fs';
import { ALTERNATE_PORT_OFFSET, LOOPBACK_HOST } from '@/dev/settings';

const CONFIG_PATH = 'firebase.dev.json';

export type EmulatorMode = 'default' | 'lan' | 'alternate-ports';

const EDITOR_BY_MODE = {
  // A phone reaches the emulators over the local network, so they must listen on every interface.
  lan: (_key: string, value: unknown): unknown => (value === LOOPBACK_HOST ? '0.0.0.0' : value),
  'alternate-ports': (key: string, value: unknown): unknown =>
    key === 'port' || key === 'websocketPort' ? Number(value) + ALTERNATE_PORT_OFFSET : value,
};

/** Returns the path of the Firebase configuration for `mode`, and writes it unless `mode` is the default. */
export function prepareEmulatorConfig(mode: EmulatorMode): string {
  if (mode === 'default') return CONFIG_PATH;

  const configPath = `firebase.${mode}.json`;
  writeFileSync(configPath, JSON.stringify(JSON.parse(readFileSync(CONFIG_PATH, 'utf8'), EDITOR_BY_MODE[mode])));
  return configPath;
}
