import { z } from 'zod';
import { reportError } from '@/utils/report-error';
import type { KeyValueStorage } from './key-value-storage';

const FORMAT_VERSION = 1;

/** Sign-out erases every key with this prefix. */
export const ACCOUNT_KEY_PREFIX = 'account:';

export interface PersistedValue<T> {
  /** Returns null for a missing value, and for an unreadable one, which is reported and left in storage. */
  load(): Promise<T | null>;
  save(value: T): Promise<void>;
}

export function createPersistedValue<T>(
  storage: KeyValueStorage,
  key: string,
  schema: z.ZodType<T>,
): PersistedValue<T> {
  return {
    async load() {
      try {
        const text = await storage.getItem(key);
        if (text === null) return null;
        const envelope = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() }).parse(JSON.parse(text));
        return schema.parse(envelope.value);
      } catch (error) {
        reportError(new Error(`The stored value of key "${key}" is unreadable`, { cause: error }));
        return null;
      }
    },
    save: (value) => storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value })),
  };
}
