import type { Camera } from '../../../src/native/cameraServices';
import { isPermissionDenied } from './simulatedPermissions';

export const camera: Camera = {
  async listLenses() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    // One webcam stands in for both lenses, so that every control of the screen is displayed.
    return devices.some(({ kind }) => kind === 'videoinput')
      ? [
          { position: 'back', hasFlash: true },
          { position: 'front', hasFlash: false },
        ]
      : [];
  },

  async getPermission(device) {
    const { state } = await navigator.permissions.query({ name: device });
    return state === 'denied' || isPermissionDenied(device) ? 'denied' : 'granted';
  },

  // The browser shows its prompt when `CameraView` opens the stream.
  requestPermission: device => camera.getPermission(device),
};
