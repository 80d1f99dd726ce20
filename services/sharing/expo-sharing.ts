import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { FileStore } from '@/services/files/file-store';
import type { Sharing } from './sharing';

export function createExpoSharing(files: FileStore): Sharing {
  return {
    async shareText(text) {
      await Share.share({ message: text });
    },
    shareFile: async (fileName, bytes, mimeType) => shareAsync(await files.writeFile(fileName, bytes), { mimeType }),
    shareView: async (view) =>
      shareAsync(await captureRef(view, { format: 'png' }), { mimeType: 'image/png', UTI: 'public.png' }),
  };
}
