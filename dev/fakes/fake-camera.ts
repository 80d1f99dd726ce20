import { useEffect } from 'react';
import type { Camera, CameraPermission, QrPreviewProps } from '@/services/camera/camera';
import { createEmitter } from '@/utils/emitter';

export interface FakeCamera extends Camera {
  /** Reports one frame that contains `text` to the mounted preview. */
  presentCode(text: string): void;
  setPermission(permission: CameraPermission): void;
}

export function createFakeCamera(): FakeCamera {
  const frames = createEmitter<string>();
  let permission: CameraPermission = 'granted';

  function QrPreview({ onCode }: QrPreviewProps): null {
    useEffect(() => frames.subscribe(onCode), [onCode]);
    return null;
  }

  return {
    QrPreview,
    getPermission: async () => permission,
    requestPermission: async () => permission,
    presentCode: frames.emit,
    setPermission(nextPermission) {
      permission = nextPermission;
    },
  };
}
