import type { ComponentType } from 'react';

/** `blocked`: only the system settings can grant it. */
export type CameraPermission = 'granted' | 'requestable' | 'blocked';

export interface QrPreviewProps {
  isTorchOn: boolean;
  /** Called for every frame that contains a QR. */
  onCode(text: string): void;
  onUnavailable(): void;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  QrPreview: ComponentType<QrPreviewProps>;
}
