import { VisionCamera } from 'react-native-vision-camera';

import { camera } from './camera';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: {
    createDeviceFactory: jest.fn(),
    requestCameraPermission: jest.fn(),
    requestMicrophonePermission: jest.fn(),
  },
}));

it('lists only the lenses that the device has', async () => {
  VisionCamera.createDeviceFactory.mockResolvedValue({
    getDefaultCamera: position => (position === 'front' ? { hasFlash: false } : undefined),
  });

  await expect(camera.listLenses()).resolves.toEqual([{ position: 'front', hasFlash: false }]);
});

it('prompts for an undetermined permission and reports the answer', async () => {
  VisionCamera.microphonePermissionStatus = 'not-determined';
  VisionCamera.requestMicrophonePermission.mockImplementation(async () => {
    VisionCamera.microphonePermissionStatus = 'authorized';
  });

  await expect(camera.requestPermission('microphone')).resolves.toBe('granted');
});

it("reports Android's first refusal, which stays undetermined, as denied", async () => {
  VisionCamera.cameraPermissionStatus = 'not-determined';

  await expect(camera.requestPermission('camera')).resolves.toBe('denied');
});

it.each(['denied', 'restricted'])('reports %s as denied without a prompt', async status => {
  VisionCamera.cameraPermissionStatus = status;

  await expect(camera.requestPermission('camera')).resolves.toBe('denied');

  expect(VisionCamera.requestCameraPermission).not.toHaveBeenCalled();
});
