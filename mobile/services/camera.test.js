import { render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';

import { camera } from './camera';

function renderViewfinder(props) {
  const ref = createRef();
  render(<camera.Viewfinder ref={ref} {...props} />);
  return ref.current;
}

test.each([
  ['hasPermission', 'getCameraPermissionsAsync'],
  ['requestPermission', 'requestCameraPermissionsAsync'],
])('%s reports a denial by %s as false', async (methodName, nativeMethodName) => {
  jest.spyOn(Camera, nativeMethodName).mockResolvedValue({ status: 'denied', granted: false });

  expect(await camera[methodName]()).toBe(false);
});

test('isTorchOn enables the torch', () => {
  renderViewfinder({ isTorchOn: true });

  expect(screen.UNSAFE_getByType(CameraView).props.enableTorch).toBe(true);
});

test('takePhoto returns the picture file', async () => {
  const picture = { uri: 'file:///photo.jpg', width: 3000, height: 4000, format: 'jpg' };
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture);

  expect(await renderViewfinder().takePhoto()).toEqual({ uri: 'file:///photo.jpg' });
});

test('a failed picture is reported as capture_failed', async () => {
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockRejectedValue(new Error('Not running'));

  await expect(renderViewfinder().takePhoto()).rejects.toMatchObject({ code: 'capture_failed' });
});
