import type { NfcAvailability, NfcReader, NfcReadResult } from '@/services/nfc/nfc-reader';

export interface FakeNfcReader extends NfcReader {
  setAvailability(availability: NfcAvailability): void;
  isReading(): boolean;
  /** Ends the read in progress, if any. */
  finishRead(result: NfcReadResult): void;
}

export function createFakeNfcReader(): FakeNfcReader {
  let availability: NfcAvailability = 'available';
  let resolveRead: ((result: NfcReadResult) => void) | null = null;

  function finishRead(result: NfcReadResult): void {
    resolveRead?.(result);
    resolveRead = null;
  }

  function setAvailability(nextAvailability: NfcAvailability): void {
    availability = nextAvailability;
  }

  return {
    hasSystemSheet: false,
    finishRead,
    setAvailability,
    isReading: () => resolveRead !== null,
    getAvailability: async () => availability,
    readTag: () => new Promise((resolve) => (resolveRead = resolve)),
    cancelRead: async () => finishRead({ status: 'cancelled' }),
    openSettings: async () => setAvailability('available'),
  };
}
