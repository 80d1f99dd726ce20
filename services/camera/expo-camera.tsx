import { type BarcodeSettings, Camera as CameraModule, CameraView, type PermissionResponse } from 'expo-camera';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Camera, CameraPermission, QrPreviewProps } from './camera';

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['qr'] };

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

function QrPreview({ isTorchOn, onCode, onUnavailable }: QrPreviewProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onCode(data)}
      onMountError={onUnavailable}
    />
  );
}

export const expoCamera: Camera = {
  getPermission: async () => convertPermission(await CameraModule.getCameraPermissionsAsync()),
  requestPermission: async () => convertPermission(await CameraModule.requestCameraPermissionsAsync()),
  QrPreview,
};
