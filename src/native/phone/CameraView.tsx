import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, usePhotoOutput, useVideoOutput } from 'react-native-vision-camera';

import type { CameraViewProps } from '../cameraServices';
import { createCameraControls } from './cameraControls';

/** About two and a half minutes of 1080p fit within the video size limit. */
const VIDEO_BITS_PER_SECOND = 5_000_000;

export function CameraView({
  ref,
  mode,
  position,
  hasAudio,
  isActive,
  onReady,
  onError,
}: CameraViewProps) {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const videoOutput = useVideoOutput({
    enableAudio: hasAudio,
    fileType: 'mp4',
    targetBitRate: VIDEO_BITS_PER_SECOND,
  });
  useImperativeHandle(ref, () => createCameraControls(photoOutput, videoOutput), [
    photoOutput,
    videoOutput,
  ]);

  return (
    <Camera
      device={position}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      isActive={isActive}
      onError={onError}
      onStarted={onReady}
      outputs={[mode === 'photo' ? photoOutput : videoOutput]}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}
