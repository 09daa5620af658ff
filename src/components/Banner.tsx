import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing, toneColors, useColors, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

/** The margins of a banner between a screen's header and its content. */
export const HEADER_BANNER_STYLE: ViewStyle = {
  marginBottom: spacing.sm,
  marginHorizontal: spacing.lg,
};

interface BannerProps {
  icon: LucideIcon;
  text: string;
  tone: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ icon, text, tone, action, style }: BannerProps) {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  useAnnouncement(text);
  return (
    <View role="alert" style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <Icon color={foreground} icon={icon} size={16} />
      <Text color={foreground} style={styles.text} variant="control" weight="semibold">
        {text}
      </Text>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text color={foreground} style={styles.actionLabel} variant="control">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radii.button,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flex: 1, paddingVertical: 9 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
