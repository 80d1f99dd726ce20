import { useEffect, useState } from 'react';
import { useServices } from '@/contexts/services-context';
import { useAppResume } from '@/hooks/ui/use-app-resume';
import type { CameraPermission } from '@/services/camera/camera';

/** Asks on mount, and reads the permission again when the user returns from the system settings. */
export function useCameraPermission(): { permission: CameraPermission | null; requestPermission(): void } {
  const { camera } = useServices();
  const [permission, setPermission] = useState<CameraPermission | null>(null);

  useEffect(() => void camera.requestPermission().then(setPermission), [camera]);
  useAppResume(() => void camera.getPermission().then(setPermission));

  return { permission, requestPermission: () => void camera.requestPermission().then(setPermission) };
}
