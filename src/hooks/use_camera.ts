import { useEffect, useState } from 'react';

import type { CameraPermission, CameraViewProps } from '@/services/camera_service';

import { useServices } from './use_services';

export interface CameraState {
  status: 'requesting' | 'denied' | 'failed' | 'available';
  /** `null` until a camera with a torch has started. */
  torch: { isOn: boolean; toggle(): void } | null;
  viewProps: CameraViewProps;
  restart(): void;
}

/** Asks on first use, and checks again when the user returns from the system settings. */
function useCameraPermission(): CameraPermission {
  const { camera, appState } = useServices();
  const [permission, setPermission] = useState(() => camera.getPermission());

  useEffect(() => {
    if (camera.getPermission() === 'undetermined') {
      camera.requestPermission().then(
        (isGranted) => setPermission(isGranted ? 'granted' : 'denied'),
        () => setPermission('denied'),
      );
    }
    return appState.subscribe((isForeground) => {
      // After a first refusal Android reports "undetermined", which must not hide the prompt.
      const currentPermission = camera.getPermission();
      if (isForeground && currentPermission !== 'undetermined') setPermission(currentPermission);
    });
  }, [camera, appState]);

  return permission;
}

/** The state of one camera view, which runs while `isVisible` and the app is in the foreground. */
export function useCamera(isVisible: boolean): CameraState {
  const { appState } = useServices();
  const permission = useCameraPermission();
  const [isForeground, setIsForeground] = useState(() => appState.isForeground());
  const [hasFailed, setHasFailed] = useState(false);
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useEffect(() => appState.subscribe(setIsForeground), [appState]);

  const isActive = isVisible && isForeground;
  if (!isActive && isTorchOn) setIsTorchOn(false);

  const statusByPermission = {
    undetermined: 'requesting',
    denied: 'denied',
    granted: hasFailed ? 'failed' : 'available',
  } as const;
  const status = statusByPermission[permission];

  return {
    status,
    torch:
      hasTorch && status === 'available'
        ? { isOn: isTorchOn, toggle: () => setIsTorchOn(!isTorchOn) }
        : null,
    viewProps: {
      isActive,
      isTorchOn,
      onReady(capabilities) {
        setHasFailed(false);
        setHasTorch(capabilities.hasTorch);
      },
      // Pausing a camera cancels its pending operations, which it reports as errors.
      onError: () => setHasFailed(isActive),
    },
    restart: () => setHasFailed(false),
  };
}
