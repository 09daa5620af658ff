import ImageOff from 'lucide-react-native/icons/image-off';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colorsByScheme, createThemedStyles, radii, spacing } from '../../theme';
import { formatFileSize } from '../fileDescriptions';
import { DarkScheme } from './DarkScheme';

interface UnavailableTileProps {
  hasLabel: boolean;
}

export function UnavailableTile({ hasLabel }: UnavailableTileProps) {
  const { t } = useTranslation();
  const styles = useTileStyles();
  return (
    <View style={[styles.tile, styles.centered]}>
      <Icon color="textMuted" icon={ImageOff} size={24} />
      {hasLabel && (
        <Text color="textMuted" maxFontSizeMultiplier={1} style={styles.label} variant="caption">
          {t('media.unavailable')}
        </Text>
      )}
    </View>
  );
}

interface VideoTileProps {
  sizeBytes: number;
  isCompact: boolean;
}

/** The server makes no thumbnail of a video. */
export function VideoTile({ sizeBytes, isCompact }: VideoTileProps) {
  const { t } = useTranslation();
  const styles = useTileStyles();
  const size = formatFileSize(sizeBytes);
  return (
    <DarkScheme>
      <View style={[styles.tile, styles.centered, styles.video]}>
        <View style={[styles.playButton, isCompact && styles.compactPlayButton]}>
          <Icon color="onAccent" icon={Play} isFilled size={isCompact ? 12 : 20} />
        </View>
        <Text color="textSecondary" maxFontSizeMultiplier={1} variant="caption">
          {isCompact ? size : t('media.videoCaption', { size })}
        </Text>
      </View>
    </DarkScheme>
  );
}

/** Leaves the center free for the upload's progress. */
export function OutboxVideoTile() {
  const styles = useTileStyles();
  return (
    <DarkScheme>
      <View style={[styles.tile, styles.video, styles.padded]}>
        <Icon color="textPrimary" icon={Video} />
      </View>
    </DarkScheme>
  );
}

export const useTileStyles = createThemedStyles(colors =>
  StyleSheet.create({
    tile: { backgroundColor: colors.surfaceRaised, flex: 1 },
    centered: { alignItems: 'center', gap: spacing.xs, justifyContent: 'center' },
    padded: { padding: spacing.md },
    label: { textAlign: 'center' },
    video: { backgroundColor: colorsByScheme.dark.border },
    playButton: {
      alignItems: 'center',
      backgroundColor: colorsByScheme.dark.textPrimary,
      borderRadius: radii.full,
      height: 44,
      justifyContent: 'center',
      paddingLeft: 2,
      width: 44,
    },
    compactPlayButton: { height: 26, paddingLeft: 1, width: 26 },
  })
);
