import { getDefaultCameraDevice, VisionCamera } from 'react-native-vision-camera';

import type { Camera, CaptureDevice } from '../cameraServices';

export const camera: Camera = {
  async listLenses() {
    const lenses = [];
    for (const position of ['back', 'front'] as const) {
      const device = await getDefaultCameraDevice(position);
      if (device) {
        lenses.push({ position, hasFlash: device.hasFlash });
      }
    }
    return lenses;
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
