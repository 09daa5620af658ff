import { File } from 'expo-file-system';
import { Image } from 'react-native';

import { createCameraControls } from './cameraControls';

const FILE_PATH = '/mock/cache/capture';

function createControls() {
  new File(`file://${FILE_PATH}`).write('1234');
  const recorder = {
    startRecording: jest.fn(),
    stopRecording: async () => recorder.startRecording.mock.calls[0][0](FILE_PATH),
  };
  const photoOutput = { capturePhotoToFile: async () => ({ filePath: FILE_PATH }) };
  const videoOutput = { setOutputSettings: jest.fn(), createRecorder: jest.fn(() => recorder) };
  return { controls: createCameraControls(photoOutput, videoOutput), recorder, videoOutput };
}

it("maps a photo's path to a measured file with a URI", async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 30, height: 40 });

  await expect(createControls().controls.takePhoto({ isFlashOn: false })).resolves.toEqual({
    uri: `file://${FILE_PATH}`,
    name: 'photo.jpg',
    mime: 'image/jpeg',
    sizeBytes: 4,
    width: 30,
    height: 40,
  });
});

it('finishes a recording that is stopped before the recorder has started', async () => {
  const { controls } = createControls();

  const recording = controls.recordVideo({ maxSizeBytes: 100 });
  controls.stopRecording();

  await expect(recording).resolves.toMatchObject({ mime: 'video/mp4', sizeBytes: 4 });
});

it('passes the size limit to the recorder', async () => {
  const { controls, recorder, videoOutput } = createControls();
  recorder.startRecording.mockImplementation(onFinish => onFinish(FILE_PATH));

  await controls.recordVideo({ maxSizeBytes: 100 });

  expect(videoOutput.createRecorder).toHaveBeenCalledWith({ maxFileSize: 100 });
});

it('rejects when the recorder cannot start', async () => {
  const { controls, recorder } = createControls();
  recorder.startRecording.mockRejectedValue(new Error('Session is inactive'));

  await expect(controls.recordVideo({ maxSizeBytes: 100 })).rejects.toThrow('inactive');
});

it('rejects when the recorder reports an error', async () => {
  const { controls, recorder } = createControls();
  recorder.startRecording.mockImplementation((_onFinish, onError) =>
    onError(new Error('No space'))
  );

  await expect(controls.recordVideo({ maxSizeBytes: 100 })).rejects.toThrow('No space');
});
