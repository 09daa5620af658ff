import { VisionCamera } from 'react-native-vision-camera';

import type { Camera, CaptureDevice } from '../cameraServices';

export const camera: Camera = {
  async listLenses() {
    const factory = await VisionCamera.createDeviceFactory();
    return (['back', 'front'] as const).flatMap(position => {
      const device = factory.getDefaultCamera(position);
      return device ? [{ position, hasFlash: device.hasFlash }] : [];
    });
  },

  getPermission: device =>
    Promise.resolve(getPermissionStatus(device) === 'authorized' ? 'granted' : 'denied'),

  async requestPermission(device) {
    if (getPermissionStatus(device) === 'not-determined') {
      await (device === 'camera'
        ? VisionCamera.requestCameraPermission()
        : VisionCamera.requestMicrophonePermission());
    }
    return camera.getPermission(device);
  },
};

function getPermissionStatus(device: CaptureDevice) {
  return device === 'camera'
    ? VisionCamera.cameraPermissionStatus
    : VisionCamera.microphonePermissionStatus;
}
