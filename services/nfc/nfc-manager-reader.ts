import { Platform } from 'react-native';
import NfcManager, { NfcAdapter, NfcError, NfcTech } from 'react-native-nfc-manager';
import { reportError } from '@/utils/report-error';
import { waitWithTimeout } from '@/utils/timeout';
import { NFC_READ_TIMEOUT_MS, type NfcAvailability, type NfcReader, type NfcReadResult } from './nfc-reader';

// Android's default, foreground dispatch, pauses the activity for each tag, which restarts the camera.
const ANDROID_READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A |
    NfcAdapter.FLAG_READER_NFC_B |
    NfcAdapter.FLAG_READER_NFC_V |
    NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
};

function requestTechnology(prompt: string): Promise<unknown> {
  return Platform.OS === 'ios'
    ? NfcManager.requestTechnology([NfcTech.MifareIOS, NfcTech.Iso15693IOS, NfcTech.IsoDep], { alertMessage: prompt })
    : NfcManager.requestTechnology([NfcTech.NfcA, NfcTech.NfcB, NfcTech.NfcV], ANDROID_READER_MODE);
}

async function waitForTag(prompt: string, signal: AbortSignal): Promise<NfcReadResult> {
  try {
    await NfcManager.start();
    if (signal.aborted) return { status: 'cancelled' };
    await requestTechnology(prompt);
    const tag = await NfcManager.getTag({ readNdef: false });
    return tag?.id ? { status: 'read', tagId: tag.id } : { status: 'failed' };
  } catch (error) {
    if (error instanceof NfcError.UserCancel) return { status: 'cancelled' };
    return { status: error instanceof NfcError.Timeout ? 'timedOut' : 'failed' };
  }
}

function waitForAbort(signal: AbortSignal): Promise<NfcReadResult> {
  return new Promise((resolve) => signal.addEventListener('abort', () => resolve({ status: 'cancelled' })));
}

async function getAvailability(): Promise<NfcAvailability> {
  try {
    if (!(await NfcManager.isSupported())) return 'unsupported';
    return (await NfcManager.isEnabled()) ? 'available' : 'disabled';
  } catch {
    // Android rejects while the app has no activity. Callers ask again when the app resumes.
    return 'unsupported';
  }
}

export function createNfcManagerReader(): NfcReader {
  let currentRead: AbortController | undefined;
  let previousSessionEnd = Promise.resolve();

  return {
    hasSystemSheet: Platform.OS === 'ios',
    getAvailability,
    async readTag(prompt) {
      currentRead?.abort();
      currentRead = new AbortController();
      const { signal } = currentRead;
      const cancellation = waitForAbort(signal);
      const result = previousSessionEnd.then(() =>
        waitWithTimeout(Promise.race([cancellation, waitForTag(prompt, signal)]), NFC_READ_TIMEOUT_MS),
      );
      // On Android, ending a session takes 1 s and disables the reader. The next read waits for that; this one does not.
      previousSessionEnd = result.then(() => NfcManager.cancelTechnologyRequest());
      return (await result) ?? { status: 'timedOut' };
    },
    cancelRead: async () => currentRead?.abort(),
    async openSettings() {
      await NfcManager.goToNfcSetting().catch(reportError);
    },
  };
}
