import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type { CameraViewProps } from '../../../src/native/cameraServices';
import { FILL_STYLE } from './mediaViews';
import { createTemporaryFile, encodeJpeg } from './temporaryFiles';

const PHOTO_QUALITY = 0.9;
const RECORDING_CHUNK_MS = 250;

export function CameraView({ ref, position, hasAudio, onReady, onError }: CameraViewProps) {
  const videoElement = useRef<HTMLVideoElement>(null);
  const activeRecorder = useRef<MediaRecorder>(null);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    const facingMode = position === 'back' ? 'environment' : 'user';
    const request = navigator.mediaDevices.getUserMedia({ audio: hasAudio, video: { facingMode } });
    request.then(
      stream => Object.assign(videoElement.current ?? {}, { srcObject: stream }),
      () => reportError()
    );
    return () => {
      request.then(
        stream => stream.getTracks().forEach(track => track.stop()),
        () => undefined
      );
    };
  }, [position, hasAudio]);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const frame = await createImageBitmap(videoElement.current as HTMLVideoElement);
      return createTemporaryFile(await encodeJpeg(frame, 1, PHOTO_QUALITY), 'photo.jpg');
    },

    async recordVideo({ maxSizeBytes }) {
      const recorder = new MediaRecorder(videoElement.current?.srcObject as MediaStream, {
        mimeType: 'video/webm',
      });
      let video = new Blob();
      recorder.ondataavailable = ({ data }) => {
        video = new Blob([video, data], { type: 'video/webm' });
        if (video.size >= maxSizeBytes) {
          recorder.stop();
        }
      };
      activeRecorder.current = recorder;
      await new Promise(resolve => {
        recorder.onstop = resolve;
        recorder.start(RECORDING_CHUNK_MS);
      });
      return createTemporaryFile(video, 'video.webm');
    },

    stopRecording: () => activeRecorder.current?.stop(),
  }));

  return <video autoPlay muted onPlaying={onReady} ref={videoElement} style={FILL_STYLE} />;
}
