import { useEffect, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components/Toast';
import type { CameraControls, CaptureMode } from '../../native/cameraServices';
import type { TemporaryFile } from '../../native/mediaServices';
import { useServices } from '../../native/services';
import { getMaxSizeBytes, MEGABYTE } from '../fileFormats';

/** A recorder stops after it passes the limit, and then appends the file's index. */
const MAX_RECORDING_SIZE_BYTES = getMaxSizeBytes('video') - 3 * MEGABYTE;

export interface Capture {
  mode: CaptureMode;
  file: TemporaryFile;
}

interface CaptureOptions {
  mode: CaptureMode;
  isFlashOn: boolean;
  isActive: boolean;
  onCapture: (capture: Capture) => void;
}

interface CaptureController {
  controls: RefObject<CameraControls | null>;
  isCapturing: boolean;
  pressShutter: () => void;
}

export function useCapture({
  mode,
  isFlashOn,
  isActive,
  onCapture,
}: CaptureOptions): CaptureController {
  const { t } = useTranslation();
  const showToast = useToast();
  const { files, haptics } = useServices();
  const controls = useRef<CameraControls>(null);
  const [isCapturing, setIsCapturing] = useState(false);

  // The system takes the camera from a background app. Stopping first keeps the recording.
  useEffect(() => {
    if (!isActive) {
      controls.current?.stopRecording();
    }
  }, [isActive]);

  async function captureFile(camera: CameraControls): Promise<void> {
    setIsCapturing(true);
    const file = await (
      mode === 'photo'
        ? camera.takePhoto({ isFlashOn })
        : camera.recordVideo({ maxSizeBytes: MAX_RECORDING_SIZE_BYTES })
    ).catch(() => null);
    setIsCapturing(false);
    const isClosed = controls.current === null;
    if (file) {
      if (isClosed) {
        await files.deleteTemporaryFile(file.uri);
      } else {
        onCapture({ mode, file });
      }
    } else if (!isClosed) {
      showToast({ text: t('media.camera.captureFailed') });
    }
  }

  function pressShutter(): void {
    haptics.playLightImpact();
    if (isCapturing) {
      controls.current?.stopRecording();
    } else if (controls.current) {
      void captureFile(controls.current);
    }
  }

  return { controls, isCapturing, pressShutter };
}
