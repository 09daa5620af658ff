import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import type { CameraLens, CaptureMode } from '../../native/cameraServices';
import type { TemporaryFile } from '../../native/mediaServices';
import { useServices } from '../../native/services';
import { CaptureReview } from './CaptureReview';
import type { Capture } from './useCapture';
import { useCapturePermission } from './useCapturePermission';
import { Viewfinder } from './Viewfinder';

interface CameraSessionProps {
  onAccept: (file: TemporaryFile) => void;
}

/** Goes from the permission prompt to the viewfinder, and from a capture to its review. */
export function CameraSession({ onAccept }: CameraSessionProps) {
  const { t } = useTranslation();
  const { camera, links } = useServices();
  const permission = useCapturePermission('camera', true);
  // The lens in use comes first. Null until they are listed, and empty after a camera error.
  const [lenses, setLenses] = useState<CameraLens[] | null>(null);
  const [mode, setMode] = useState<CaptureMode>('photo');
  const [capture, setCapture] = useState<Capture | null>(null);
  useEffect(() => {
    if (permission === 'granted' && lenses === null) {
      camera.listLenses().then(setLenses, () => setLenses([]));
    }
  }, [camera, permission, lenses]);

  if (capture) {
    return (
      <CaptureReview
        capture={capture}
        onAccept={() => onAccept(capture.file)}
        onRetake={() => setCapture(null)}
      />
    );
  }
  if (permission === 'denied') {
    return (
      <EmptyState
        action={{ label: t('common.openSettings'), onPress: () => void links.openSettings() }}
        description={t('media.camera.denied.description')}
        icon={CameraOff}
        title={t('media.camera.denied.title')}
      />
    );
  }
  if (lenses === null) {
    return null;
  }
  const [lens, otherLens] = lenses;
  return lens ? (
    <Viewfinder
      lens={lens}
      mode={mode}
      onCapture={setCapture}
      onError={() => setLenses([])}
      onModeChange={setMode}
      onSwitchLens={otherLens && (() => setLenses([otherLens, lens]))}
    />
  ) : (
    <ErrorState
      description={t('media.camera.unavailable.description')}
      onRetry={() => setLenses(null)}
      title={t('media.camera.unavailable.title')}
    />
  );
}
