import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { SECOND_MS } from '@/domain/time/duration';
import type { FileStore } from '@/services/files/file-store';
import { waitWithTimeout } from '@/utils/timeout';
import type { Sharing } from './sharing';

// On iOS, neither share API settles when the user picks an action, such as Print, and then cancels it.
// A failure to present the sheet rejects well within this timeout.
const PRESENTATION_TIMEOUT_MS = SECOND_MS;

async function shareUri(uri: string, options: SharingOptions): Promise<void> {
  await waitWithTimeout(shareAsync(uri, options), PRESENTATION_TIMEOUT_MS);
}

export function createExpoSharing(files: FileStore): Sharing {
  return {
    async shareText(text) {
      await waitWithTimeout(Share.share({ message: text }), PRESENTATION_TIMEOUT_MS);
    },
    shareFile: async (fileName, bytes, mimeType) => shareUri(await files.writeFile(fileName, bytes), { mimeType }),
    shareView: async (view) => shareUri(await captureRef(view, { format: 'png' }), { mimeType: 'image/png' }),
  };
}
