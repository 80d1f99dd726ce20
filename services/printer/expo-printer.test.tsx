import { printAsync } from 'expo-print';
import { expoPrinter } from './expo-printer';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

it('resolves when the print dialog is dismissed', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(expoPrinter.printHtml('<p>')).resolves.toBeUndefined();
});

it('rejects for any other failure', async () => {
  printAsync.mockRejectedValue(new Error('No printer'));

  await expect(expoPrinter.printHtml('<p>')).rejects.toThrow('No printer');
});
