import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-runtime';

type CameraStatus = 'pending' | 'granted' | 'denied' | 'unavailable';

interface CameraState {
  status: CameraStatus;
  markUnavailable: () => void;
  restartCamera: () => void;
}

/** Requests camera access on mount, and reads it again when the user returns from system settings. */
export function useCameraStatus(): CameraState {
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraStatus>('pending');
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    function applyPermission(permission: Promise<boolean>): void {
      permission.then(
        (isGranted) => setStatus(isGranted ? 'granted' : 'denied'),
        () => setStatus('unavailable'),
      );
    }

    const request = camera.requestPermission();
    applyPermission(request);
    return focusManager.subscribe((isFocused) => {
      // The system prompt also changes the focus, before its answer is recorded.
      if (isFocused) applyPermission(request.then(() => camera.hasPermission()));
    });
  }, [camera, attemptCount]);

  return {
    status,
    markUnavailable: () => setStatus('unavailable'),
    restartCamera: () => setAttemptCount(attemptCount + 1),
  };
}
