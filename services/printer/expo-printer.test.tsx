import ExponentPrint from 'expo-print/build/ExponentPrint';
import { expoPrinter } from './expo-printer';

jest.mock('expo-print/build/ExponentPrint', () => ({ print: jest.fn() }));

beforeEach(() => jest.resetAllMocks());

it('gives the HTML to the native print dialog', async () => {
  await expoPrinter.printHtml('<p>');

  expect(ExponentPrint.print).toHaveBeenCalledWith({ html: '<p>' });
});

it('resolves when the print dialog is dismissed', async () => {
  ExponentPrint.print.mockRejectedValue(
    Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' }),
  );

  await expect(expoPrinter.printHtml('<p>')).resolves.toBeUndefined();
});

it('rejects for any other failure', async () => {
  ExponentPrint.print.mockRejectedValue(new Error('No printer'));

  await expect(expoPrinter.printHtml('<p>')).rejects.toThrow('No printer');
});
