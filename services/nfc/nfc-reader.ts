export type NfcAvailability = 'available' | 'disabled' | 'unsupported';

export type NfcReadResult = { status: 'read'; tagId: string } | { status: 'cancelled' | 'timedOut' | 'failed' };

export const NFC_READ_TIMEOUT_MS = 20_000;

/** No method rejects. */
export interface NfcReader {
  /** Whether the system covers the app with its own sheet during a read, as iOS does. */
  hasSystemSheet: boolean;
  getAvailability(): Promise<NfcAvailability>;
  /** Waits for one tag, for `NFC_READ_TIMEOUT_MS` at most. iOS displays `prompt`. `tagId` is not normalized. */
  readTag(prompt: string): Promise<NfcReadResult>;
  cancelRead(): Promise<void>;
  openSettings(): Promise<void>;
}
