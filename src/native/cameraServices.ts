import type { Ref } from 'react';

import type { TemporaryFile } from './mediaServices';

export type CaptureDevice = 'camera' | 'microphone';
export type CapturePermission = 'granted' | 'denied';
export type CaptureMode = 'photo' | 'video';

export interface CameraLens {
  position: 'back' | 'front';
  hasFlash: boolean;
}

export interface Camera {
  /** The back lens comes first. The list is empty on a device without a camera. */
  listLenses(): Promise<CameraLens[]>;
  /** Never shows a prompt. */
  getPermission(device: CaptureDevice): Promise<CapturePermission>;
  /** Shows the system's prompt, unless the agent has already given a final answer. */
  requestPermission(device: CaptureDevice): Promise<CapturePermission>;
}

export interface CameraControls {
  takePhoto(options: { isFlashOn: boolean }): Promise<TemporaryFile>;
  /** Resolves after `stopRecording`, or when the file reaches `maxSizeBytes`. */
  recordVideo(options: { maxSizeBytes: number }): Promise<TemporaryFile>;
  stopRecording(): void;
}

export interface CameraViewProps {
  ref: Ref<CameraControls>;
  mode: CaptureMode;
  position: CameraLens['position'];
  /** Requires the microphone permission. */
  hasAudio: boolean;
  isActive: boolean;
  /** Called once the controls can be used. */
  onReady: () => void;
  onError: () => void;
}
