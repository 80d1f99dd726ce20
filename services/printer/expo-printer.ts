import { printAsync } from 'expo-print';
import { hasErrorCode } from '@/services/error-code';
import type { Printer } from './printer';

export const expoPrinter: Printer = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects when the user closes the dialog without printing.
      if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error;
    }
  },
};
