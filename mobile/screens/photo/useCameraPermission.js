import { useEffect, useState } from 'react';

import { useServices } from '../../store/dependencies';

/** Requests the camera permission. Returns whether it is granted, or null until that is known. */
export function useCameraPermission() {
  const { appState, camera } = useServices();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    const storeResult = (result) => result.then(setIsGranted, () => setIsGranted(false));
    storeResult(camera.requestPermission());
    // The user may have changed it in the settings.
    return appState.addForegroundListener((isForeground) => {
      if (isForeground) storeResult(camera.hasPermission());
    });
  }, [appState, camera]);

  return isGranted;
}
