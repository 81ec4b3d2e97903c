import { Camera, CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import { AppError } from '../domain/errors';

/**
 * The back camera's live picture. Mount one at a time. After `onReady`, `ref.current.takePhoto()`
 * resolves to `{ uri }`. `onError` reports that the camera could not start.
 */
function Viewfinder({ ref, isTorchOn, onReady, onError, style }) {
  const cameraViewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      try {
        const { uri } = await cameraViewRef.current.takePictureAsync();
        return { uri };
      } catch (cause) {
        throw new AppError('capture_failed', 'takePictureAsync failed', { cause });
      }
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      facing="back"
      enableTorch={isTorchOn}
      // The app is locked to portrait, but a photo taken sideways must still be upright.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={style}
    />
  );
}

export const camera = {
  Viewfinder,
  /** Resolves to whether the camera may be used, without prompting. */
  hasPermission: async () => (await Camera.getCameraPermissionsAsync()).granted,
  /** Prompts if the system still allows it, and resolves to whether the camera may be used. */
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
};
