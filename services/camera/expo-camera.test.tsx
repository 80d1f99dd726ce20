import { fireEvent, render, screen } from '@testing-library/react-native';
import ExpoCameraManager from 'expo-camera/build/ExpoCameraManager';
import { expoCamera } from './expo-camera';

jest.mock('expo-camera/build/ExpoCameraManager', () => ({ requestCameraPermissionsAsync: jest.fn() }));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'requestable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('maps the permission %j to %s', async (response, expected) => {
  ExpoCameraManager.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await expoCamera.requestPermission()).toBe(expected);
});

describe('QrPreview', () => {
  const onCode = jest.fn();
  const onUnavailable = jest.fn();

  beforeEach(() => render(<expoCamera.QrPreview isTorchOn={false} onCode={onCode} onUnavailable={onUnavailable} />));

  function emitNativeEvent(name: string, nativeEvent: object) {
    fireEvent(screen.root, name, { nativeEvent });
  }

  it('reports the text of a scanned QR', () => {
    emitNativeEvent('barcodeScanned', { type: 'qr', data: 'token' });

    expect(onCode).toHaveBeenCalledWith('token');
  });

  it('reports a camera that cannot start', () => {
    emitNativeEvent('mountError', { message: 'Camera could not be started' });

    expect(onUnavailable).toHaveBeenCalled();
  });
});
