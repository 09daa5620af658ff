import { createElement } from 'react';
import { View } from 'react-native';

import type {
  FilePicker,
  ImageResizer,
  MediaServices,
  PickResult,
  RemoteFile,
  ShareSheet,
  TemporaryFile,
} from '../../src/native/mediaServices';
import { createFakeCameraView, FakeCamera } from './FakeCamera';
import { FakeFileStore } from './FakeFileStore';

class FakeFilePicker implements FilePicker {
  /** An Error simulates a failure. */
  result: PickResult | Error = { status: 'cancelled' };
  lastMaxFileCount: number | null = null;

  pickFiles(maxFileCount: number): Promise<PickResult> {
    this.lastMaxFileCount = maxFileCount;
    return this.result instanceof Error
      ? Promise.reject(this.result)
      : Promise.resolve(this.result);
  }
}

class FakeImageResizer implements ImageResizer {
  /** Each call takes the next size. A call past the end fails, as on an undecodable image. */
  resultSizesBytes: number[] = [];

  resizeImage(file: TemporaryFile): Promise<TemporaryFile> {
    const sizeBytes = this.resultSizesBytes.shift();
    return sizeBytes === undefined
      ? Promise.reject(new Error(`uri=${file.uri} cannot be decoded`))
      : Promise.resolve({
          ...file,
          uri: `${file.uri}.${sizeBytes}`,
          mime: 'image/jpeg',
          sizeBytes,
        });
  }
}

class FakeShareSheet implements ShareSheet {
  readonly sharedFiles: RemoteFile[] = [];

  shareFile(file: RemoteFile): Promise<void> {
    this.sharedFiles.push(file);
    return Promise.resolve();
  }
}

/** A test reads the props of `video-player` and `html-view`, and fires their events. */
export function createFakeMediaServices() {
  const camera = new FakeCamera();
  return {
    files: new FakeFileStore(),
    libraryPicker: new FakeFilePicker(),
    documentPicker: new FakeFilePicker(),
    imageResizer: new FakeImageResizer(),
    shareSheet: new FakeShareSheet(),
    camera,
    CameraView: createFakeCameraView(camera),
    VideoPlayer: props => createElement(View, { testID: 'video-player', ...props }),
    HtmlView: props => createElement(View, { testID: 'html-view', ...props }),
  } satisfies MediaServices;
}
