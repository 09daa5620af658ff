import type { ComponentType } from 'react';

import { ApiError } from '../api/ApiError';
import type { Camera, CameraViewProps } from './cameraServices';

export type MediaKind = 'image' | 'video' | 'document';

/** A temporary file from a picker, the camera or the resizer. The system can delete it. */
export interface TemporaryFile {
  uri: string;
  name: string;
  mime: string | null;
  sizeBytes: number;
  width: number | null;
  height: number | null;
}

/** A picked file that was copied into the app's own directory. Drafts and the outbox store it. */
export interface LocalFile {
  /** Unique, and relative: the app's directory moves when iOS updates the app. */
  path: string;
  kind: MediaKind;
  name: string;
  mime: string;
  sizeBytes: number;
  width: number | null;
  height: number | null;
}

/** The 4xx status makes the outbox reject the message instead of retrying it. */
export class LocalFileMissingError extends ApiError {
  constructor() {
    super('local_file_missing', 410);
  }
}

/** The methods that delete or clear never reject. */
export interface FileStore {
  /** Moves a temporary file into the app's directory and returns its `LocalFile.path`. */
  importFile(uri: string, extension: string): Promise<string>;
  /** Resolves to null when the file is missing. */
  getFileUri(path: string): Promise<string | null>;
  /** Returns a multipart form with the field `file`, or rejects with `LocalFileMissingError`. */
  createUploadForm(file: LocalFile): Promise<FormData>;
  deleteFile(path: string): Promise<void>;
  deleteFilesExcept(paths: string[]): Promise<void>;
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Erases downloaded documents and cached images. */
  clearCaches(): Promise<void>;
}

export type PickResult =
  { status: 'picked'; files: TemporaryFile[] } | { status: 'cancelled' } | { status: 'denied' };

export interface FilePicker {
  /** Some system pickers ignore `maxFileCount`. Rejects when the selection cannot be read. */
  pickFiles(maxFileCount: number): Promise<PickResult>;
}

export interface ResizeOptions {
  maxSidePixels: number;
  /** JPEG quality, from 0 to 1. */
  quality: number;
}

export interface ImageResizer {
  /** Writes a new, upright JPEG. It never enlarges the image. */
  resizeImage(file: TemporaryFile, options: ResizeOptions): Promise<TemporaryFile>;
}

export interface RemoteFile {
  id: string;
  url: string;
  name: string;
  mime: string;
}

export interface ShareSheet {
  /** Downloads `file` and opens the system's share sheet. A dismissal is not an error. */
  shareFile(file: RemoteFile): Promise<void>;
}

export interface VideoPlayerProps {
  uri: string;
  isPaused: boolean;
  onLoad?: () => void;
  onError: () => void;
}

export interface HtmlViewProps {
  html: string;
  label: string;
  /** Receives what the page passes to `ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  onError: () => void;
}

/** Each view fills its parent. */
export interface MediaServices {
  files: FileStore;
  libraryPicker: FilePicker;
  documentPicker: FilePicker;
  imageResizer: ImageResizer;
  shareSheet: ShareSheet;
  camera: Camera;
  CameraView: ComponentType<CameraViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  HtmlView: ComponentType<HtmlViewProps>;
}
