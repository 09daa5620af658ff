import type { MediaServices } from '../../../src/native/mediaServices';
import { camera } from './camera';
import { CameraView } from './CameraView';
import { documentPicker, libraryPicker } from './filePickers';
import { fileStore } from './fileStore';
import { imageResizer } from './imageResizer';
import { HtmlView, VideoPlayer } from './mediaViews';

export function createBrowserMediaServices(): MediaServices {
  return {
    files: fileStore,
    libraryPicker,
    documentPicker,
    imageResizer,
    shareSheet: {
      // A download stands in for the share sheet.
      async shareFile({ url, name }) {
        const response = await fetch(url);
        if (!response.ok) {
          throw new Error(`The download of name=${name} failed with status=${response.status}`);
        }
        const href = URL.createObjectURL(await response.blob());
        Object.assign(document.createElement('a'), { href, download: name }).click();
      },
    },
    camera,
    CameraView,
    VideoPlayer,
    HtmlView,
  };
}
