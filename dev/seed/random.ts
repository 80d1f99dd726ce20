import { computeSha256 } from '@/functions/src/codes/sha256';

export interface Random {
  /** Returns an integer from 0 to `bound - 1`. */
  getInteger(bound: number): number;
  pickItem<T>(items: readonly T[]): T;
  getUuid(): string;
}

/** The same `seed` gives the same sequence. */
export function createRandom(seed: string): Random {
  let counter = 0;
  const getHex = (): string => computeSha256(`${seed}:${counter++}`);
  const getInteger = (bound: number): number => Number.parseInt(getHex().slice(0, 12), 16) % bound;
  return {
    getInteger,
    pickItem(items) {
      const item = items[getInteger(items.length)];
      if (item === undefined) throw new Error('items must not be empty');
      return item;
    },
    getUuid: () => getHex().replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5'),
  };
}
