import { setTimeout as delay } from 'node:timers/promises';

export async function waitUntil(predicate: () => unknown, timeoutMs = 20_000) {
  const deadline = Date.now() + timeoutMs;
  while (!(await predicate())) {
    if (Date.now() > deadline)
      throw new Error(`The predicate was still false after timeoutMs (${timeoutMs}): ${predicate}`);
    await delay(20);
  }
}
