import { SECOND_MS } from '@/domain/time/duration';
import type { Unsubscribe } from '@/utils/emitter';
import type { NfcReader } from './nfc-reader';

// iOS refuses a new session for about 3 s while it dismisses the previous one.
const RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_COUNT = 5;

/** `continuous` reads again after each tag and each timeout. */
export type NfcReadMode = 'single' | 'continuous';
export type NfcStopReason = 'disabled' | 'cancelled' | 'timedOut' | 'failed';

interface NfcReadOptions {
  mode: NfcReadMode;
  prompt: string;
  onTag(rawTagId: string): void;
  onStop(reason: NfcStopReason): void;
}

/** Returns a function that ends the NFC session. No callback runs after it. */
export function startNfcRead(nfc: NfcReader, { mode, prompt, onTag, onStop }: NfcReadOptions): Unsubscribe {
  let isStopped = false;
  let isSessionOpen = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function readNextTag(retryCount: number): Promise<void> {
    const availability = await nfc.getAvailability();
    if (isStopped) return;
    if (availability !== 'available') return onStop('disabled');

    isSessionOpen = true;
    const result = await nfc.readTag(prompt);
    isSessionOpen = false;
    if (isStopped) return;

    const isContinuous = mode === 'continuous';
    if (result.status === 'read') {
      onTag(result.tagId);
      if (isContinuous) void readNextTag(0);
    } else if (isContinuous && result.status === 'timedOut') {
      void readNextTag(0);
    } else if (isContinuous && result.status === 'failed' && retryCount < MAX_RETRY_COUNT) {
      retryTimer = setTimeout(() => void readNextTag(retryCount + 1), RETRY_DELAY_MS);
    } else {
      onStop(result.status);
    }
  }

  void readNextTag(0);
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    if (isSessionOpen) void nfc.cancelRead();
  };
}
