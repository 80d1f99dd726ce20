import { fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { NativePdfViewer } from './native-pdf-viewer';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/cache' }, unlink: jest.fn() } }));

const onLoad = jest.fn();
const onError = jest.fn();

beforeEach(() => {
  jest.clearAllMocks();
  render(<NativePdfViewer uri="file:///cache/files/permission%20slip" onLoad={onLoad} onError={onError} />);
});

function getNativeView() {
  return screen.UNSAFE_getByType('RNPDFPdfView');
}

/** The native view reports every event as one string with "|" between its fields. */
function emitNativeMessage(message: string) {
  fireEvent(getNativeView(), 'change', { nativeEvent: { message } });
}

it('gives the native view the decoded path of the file', () => {
  expect(getNativeView().props.path).toBe('/cache/files/permission slip');
});

it('reports the page count', () => {
  emitNativeMessage('loadComplete|3|612|792|[]');

  expect(onLoad).toHaveBeenCalledWith(3);
});

it('reports an unreadable file', () => {
  emitNativeMessage('error|Password required or incorrect password.');

  expect(onError).toHaveBeenCalled();
});

it('opens a web link', () => {
  emitNativeMessage('linkPressed|https://example.com/trip');

  expect(Linking.openURL).toHaveBeenCalledWith('https://example.com/trip');
});

it('ignores a deep link', () => {
  emitNativeMessage('linkPressed|bellgate://settings');

  expect(Linking.openURL).not.toHaveBeenCalled();
});
