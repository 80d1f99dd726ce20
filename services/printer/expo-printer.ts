import { printAsync } from 'expo-print';
import type { Printer } from './printer';

export const expoPrinter: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects when the user closes the dialog without printing.
      const isDismissed = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
      if (!isDismissed) throw error;
    }
  },
};
