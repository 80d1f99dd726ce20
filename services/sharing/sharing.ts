import type { View } from 'react-native';

/** The system's share sheet. A method rejects when the sheet cannot open, and may resolve before it closes. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  shareFile(fileName: string, bytes: Uint8Array, mimeType: string): Promise<void>;
  /** Shares a PNG of `view`, which needs `collapsable={false}` on Android. */
  shareView(view: View): Promise<void>;
}
