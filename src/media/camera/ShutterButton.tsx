import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import type { CaptureMode } from '../../native/cameraServices';
import { createThemedStyles, radii } from '../../theme';

interface ShutterButtonProps {
  mode: CaptureMode;
  isRecording: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function ShutterButton({ mode, isRecording, isDisabled, onPress }: ShutterButtonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const videoAction = isRecording ? 'stopRecording' : 'startRecording';
  return (
    <Touchable
      aria-label={t(`media.camera.${mode === 'photo' ? 'takePhoto' : videoAction}`)}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.ring, isDisabled && styles.disabled]}
    >
      <View style={[styles.disc, styles[mode], isRecording && styles.stopSquare]} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    ring: {
      alignItems: 'center',
      borderColor: colors.textPrimary,
      borderRadius: radii.full,
      borderWidth: 4,
      height: 76,
      justifyContent: 'center',
      width: 76,
    },
    disabled: { opacity: 0.4 },
    disc: { borderRadius: radii.full, height: 60, width: 60 },
    photo: { backgroundColor: colors.textPrimary },
    video: { backgroundColor: colors.danger },
    stopSquare: { borderRadius: radii.badge, height: 30, width: 30 },
  })
);
