import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type {
  Camera,
  CameraControls,
  CameraLens,
  CameraViewProps,
  CaptureDevice,
  CapturePermission,
} from '../../src/native/cameraServices';
import type { TemporaryFile } from '../../src/native/mediaServices';

/** Its view has the test id `camera-view`. */
export class FakeCamera implements Camera, CameraControls {
  lenses: CameraLens[] = [
    { position: 'back', hasFlash: true },
    { position: 'front', hasFlash: false },
  ];
  permissions: Record<CaptureDevice, CapturePermission> = {
    camera: 'granted',
    microphone: 'granted',
  };
  readonly requestedPermissions: CaptureDevice[] = [];
  /** While set, `takePhoto` rejects with it. */
  captureError: Error | null = null;
  stopRecording = (): void => undefined;

  listLenses(): Promise<CameraLens[]> {
    return Promise.resolve(this.lenses);
  }

  getPermission(device: CaptureDevice): Promise<CapturePermission> {
    return Promise.resolve(this.permissions[device]);
  }

  requestPermission(device: CaptureDevice): Promise<CapturePermission> {
    this.requestedPermissions.push(device);
    return this.getPermission(device);
  }

  takePhoto(): Promise<TemporaryFile> {
    return this.captureError
      ? Promise.reject(this.captureError)
      : Promise.resolve(buildCapture('photo.jpg', 'image/jpeg'));
  }

  recordVideo(): Promise<TemporaryFile> {
    return new Promise(resolve => {
      this.stopRecording = () => resolve(buildCapture('video.mp4', 'video/mp4'));
    });
  }
}

export function createFakeCameraView(controls: CameraControls) {
  return function FakeCameraView({ ref, onReady, ...props }: CameraViewProps) {
    useImperativeHandle(ref, () => controls);
    useEffect(onReady, [onReady]);
    return <View testID="camera-view" {...props} />;
  };
}

function buildCapture(name: string, mime: string): TemporaryFile {
  return { uri: `file:///tmp/${name}`, name, mime, sizeBytes: 2048, width: 1080, height: 1920 };
}
