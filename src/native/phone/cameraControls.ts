import { File } from 'expo-file-system';
import { Image } from 'react-native';
import type { CameraPhotoOutput, CameraVideoOutput, Recorder } from 'react-native-vision-camera';

import type { CameraControls } from '../cameraServices';
import type { TemporaryFile } from '../mediaServices';

export function createCameraControls(
  photoOutput: CameraPhotoOutput,
  videoOutput: CameraVideoOutput
): CameraControls {
  let startedRecorder: Promise<Recorder> | undefined;

  async function startRecorder(
    maxFileSize: number,
    onFinish: (filePath: string) => void,
    onError: (error: Error) => void
  ): Promise<Recorder> {
    // iOS records HEVC by default, which some browsers cannot play. Android ignores this call.
    await videoOutput.setOutputSettings({ codec: 'h264' });
    const recorder = await videoOutput.createRecorder({ maxFileSize });
    await recorder.startRecording(onFinish, onError);
    return recorder;
  }

  return {
    async takePhoto({ isFlashOn }) {
      const flashMode = isFlashOn ? 'on' : 'off';
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      const file = describeCapture(filePath, 'photo.jpg', 'image/jpeg');
      const { width, height } = await Image.getSize(file.uri);
      return { ...file, width, height };
    },

    async recordVideo({ maxSizeBytes }) {
      const filePath = await new Promise<string>((resolve, reject) => {
        startedRecorder = startRecorder(maxSizeBytes, resolve, reject);
        startedRecorder.catch(reject);
      });
      return describeCapture(filePath, 'video.mp4', 'video/mp4');
    },

    stopRecording() {
      // A failure to start or to finish the file is reported through `recordVideo`.
      startedRecorder?.then(recorder => recorder.stopRecording()).catch(() => undefined);
      startedRecorder = undefined;
    },
  };
}

function describeCapture(filePath: string, name: string, mime: string): TemporaryFile {
  const uri = `file://${filePath}`;
  return { uri, name, mime, sizeBytes: new File(uri).size, width: null, height: null };
}
