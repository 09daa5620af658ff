import type { MediaServices } from '../mediaServices';
import { camera } from './camera';
import { CameraView } from './CameraView';
import { documentPicker } from './documentPicker';
import { fileStore } from './fileStore';
import { HtmlView } from './HtmlView';
import { imageResizer } from './imageResizer';
import { libraryPicker } from './libraryPicker';
import { shareSheet } from './shareSheet';
import { VideoPlayer } from './VideoPlayer';

export function createPhoneMediaServices(): MediaServices {
  return {
    files: fileStore,
    libraryPicker,
    documentPicker,
    imageResizer,
    shareSheet,
    camera,
    CameraView,
    VideoPlayer,
    HtmlView,
  };
}
