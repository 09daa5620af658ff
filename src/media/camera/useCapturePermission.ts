import { useEffect, useState } from 'react';

import type { CaptureDevice, CapturePermission } from '../../native/cameraServices';
import { useServices } from '../../native/services';
import { selectIsForeground } from '../../realtime/connectionSlice';
import { useAppSelector } from '../../state/hooks';

/** Requests the permission once `isNeeded`, and returns null until the answer is known. */
export function useCapturePermission(
  device: CaptureDevice,
  isNeeded: boolean
): CapturePermission | null {
  const { camera } = useServices();
  const isForeground = useAppSelector(selectIsForeground);
  const [permission, setPermission] = useState<CapturePermission | null>(null);
  const isAnswered = permission !== null;

  useEffect(() => {
    if (isNeeded && !isAnswered) {
      camera.requestPermission(device).then(setPermission, () => setPermission('denied'));
    }
  }, [camera, device, isNeeded, isAnswered]);

  // A return from Settings must not prompt: Android's prompt itself backgrounds the app.
  useEffect(() => {
    if (isForeground && isAnswered) {
      camera.getPermission(device).then(setPermission, () => setPermission('denied'));
    }
  }, [camera, device, isForeground, isAnswered]);

  return permission;
}
