import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { COMPACT_FONT_SCALE, createThemedStyles, radii, sizes, spacing } from '../../theme';

/** Counts from the time that it is mounted. */
export function RecordingTimer() {
  const { t } = useTranslation();
  const styles = useStyles();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useAnnouncement(t('media.camera.recording'));
  useEffect(() => {
    const startedAtMs = Date.now();
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startedAtMs) / 1000)),
      1000
    );
    return () => clearInterval(timer);
  }, []);

  return (
    <View role="timer" style={styles.timer}>
      <View style={styles.dot} />
      <Text maxFontSizeMultiplier={COMPACT_FONT_SCALE} style={styles.time} variant="name">
        {Math.floor(elapsedSeconds / 60)}:{String(elapsedSeconds % 60).padStart(2, '0')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    timer: {
      alignItems: 'center',
      backgroundColor: colors.dangerSoft,
      borderRadius: radii.full,
      flexDirection: 'row',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.lg,
    },
    dot: { backgroundColor: colors.danger, borderRadius: radii.full, height: 10, width: 10 },
    time: { fontVariant: ['tabular-nums'] },
  })
);
