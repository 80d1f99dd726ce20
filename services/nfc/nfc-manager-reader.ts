import { Platform } from 'react-native';
import NfcManager, { NfcError, NfcTech } from 'react-native-nfc-manager';
import { waitWithTimeout } from '@/utils/timeout';
import { NFC_READ_TIMEOUT_MS, type NfcReader, type NfcReadResult } from './nfc-reader';

async function waitForTag(prompt: string): Promise<NfcReadResult> {
  const technologies =
    Platform.OS === 'ios'
      ? [NfcTech.MifareIOS, NfcTech.Iso15693IOS, NfcTech.IsoDep]
      : [NfcTech.NfcA, NfcTech.NfcB, NfcTech.NfcV];
  try {
    await NfcManager.requestTechnology(technologies, { alertMessage: prompt });
    const tag = await NfcManager.getTag();
    return tag?.id ? { status: 'read', tagId: tag.id } : { status: 'failed' };
  } catch (error) {
    return { status: error instanceof NfcError.UserCancel ? 'cancelled' : 'failed' };
  }
}

export function createNfcManagerReader(): NfcReader {
  let startPromise: Promise<void> | undefined;
  const cancelRead = (): Promise<void> => NfcManager.cancelTechnologyRequest();

  return {
    async getAvailability() {
      if (!(await NfcManager.isSupported())) return 'unsupported';
      return (await NfcManager.isEnabled()) ? 'available' : 'disabled';
    },
    async readTag(prompt) {
      await (startPromise ??= NfcManager.start());
      const result = await waitWithTimeout(waitForTag(prompt), NFC_READ_TIMEOUT_MS);
      await cancelRead();
      return result ?? { status: 'timedOut' };
    },
    cancelRead,
    async openSettings() {
      await NfcManager.goToNfcSetting();
    },
  };
}
