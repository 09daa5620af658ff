import { useIsFocused } from '@react-navigation/native';
import MicOff from 'lucide-react-native/icons/mic-off';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { SegmentedControl } from '../../components/SegmentedControl';
import type { CameraLens, CaptureMode } from '../../native/cameraServices';
import { useServices } from '../../native/services';
import { selectIsForeground } from '../../realtime/connectionSlice';
import { useAppSelector } from '../../state/hooks';
import { sizes, spacing } from '../../theme';
import { RecordingTimer } from './RecordingTimer';
import { ShutterButton } from './ShutterButton';
import { useCapture, type Capture } from './useCapture';
import { useCapturePermission } from './useCapturePermission';

interface ViewfinderProps {
  lens: CameraLens;
  mode: CaptureMode;
  onModeChange: (mode: CaptureMode) => void;
  /** Absent on a device with one lens. */
  onSwitchLens?: () => void;
  onCapture: (capture: Capture) => void;
  onError: () => void;
}

export function Viewfinder({
  lens,
  mode,
  onModeChange,
  onSwitchLens,
  onCapture,
  onError,
}: ViewfinderProps) {
  const { t } = useTranslation();
  const { CameraView, links } = useServices();
  const isFocused = useIsFocused();
  const isActive = useAppSelector(selectIsForeground) && isFocused;
  const microphonePermission = useCapturePermission('microphone', mode === 'video');
  const [isReady, setIsReady] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const { controls, isCapturing, pressShutter } = useCapture({
    mode,
    isFlashOn: isFlashOn && lens.hasFlash,
    isActive,
    onCapture,
  });
  const isRecording = isCapturing && mode === 'video';
  const isShutterBlocked = mode === 'photo' ? isCapturing : microphonePermission === null;

  return (
    <>
      <View style={styles.preview}>
        <CameraView
          hasAudio={mode === 'video' && microphonePermission === 'granted'}
          // The session has to outlive a recording until its file is complete.
          isActive={isActive || isRecording}
          mode={mode}
          onError={onError}
          onReady={() => setIsReady(true)}
          position={lens.position}
          ref={controls}
        />
        {mode === 'video' && microphonePermission === 'denied' && !isRecording && (
          <Banner
            action={{ label: t('common.openSettings'), onPress: () => void links.openSettings() }}
            icon={MicOff}
            style={styles.banner}
            text={t('media.camera.microphoneDenied')}
            tone="warning"
          />
        )}
      </View>
      <View style={styles.modeRow}>
        {isRecording ? (
          <RecordingTimer />
        ) : (
          <SegmentedControl
            onSelect={nextMode => onModeChange(isCapturing ? mode : nextMode)}
            segments={[
              { value: 'photo', label: t('media.camera.photo') },
              { value: 'video', label: t('media.camera.video') },
            ]}
            selectedValue={mode}
            style={styles.modes}
          />
        )}
      </View>
      <View style={styles.shutterRow}>
        <View style={styles.sideButton}>
          {mode === 'photo' && lens.hasFlash && (
            <IconButton
              color={isFlashOn ? 'warning' : 'textSecondary'}
              icon={isFlashOn ? Zap : ZapOff}
              isFilled={isFlashOn}
              label={t(isFlashOn ? 'media.camera.turnFlashOff' : 'media.camera.turnFlashOn')}
              onPress={() => setIsFlashOn(!isFlashOn)}
              variant="outlined"
            />
          )}
        </View>
        <ShutterButton
          isDisabled={!isReady || isShutterBlocked}
          isRecording={isRecording}
          mode={mode}
          onPress={pressShutter}
        />
        <View style={styles.sideButton}>
          {onSwitchLens && !isRecording && (
            <IconButton
              icon={SwitchCamera}
              isDisabled={isCapturing}
              label={t('media.camera.switchLens')}
              onPress={onSwitchLens}
              variant="outlined"
            />
          )}
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { flex: 1 },
  banner: { margin: spacing.md },
  modeRow: { alignItems: 'center', paddingTop: spacing.lg },
  modes: { width: 180 },
  shutterRow: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: spacing.lg,
  },
  sideButton: { width: sizes.touchTarget },
});
