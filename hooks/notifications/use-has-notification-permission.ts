import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useServices } from '@/contexts/services-context';
import { useAppResume } from '@/hooks/ui/use-app-resume';
import { reportError } from '@/utils/report-error';

/** True until the system answers. It asks again on resume, because the permission changes in the system's settings. */
export function useHasNotificationPermission(): boolean {
  const { localNotifications } = useServices();
  const [hasPermission, setHasPermission] = useState(true);
  const checkPermission = useLatestCallback(
    () => void localNotifications.hasPermission().then(setHasPermission, reportError),
  );

  useEffect(checkPermission, [checkPermission]);
  useAppResume(checkPermission);

  return hasPermission;
}
