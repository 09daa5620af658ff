import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, radii, spacing, toneColors, useColors, type Tone } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  isIconFilled?: boolean;
}

export function Badge({ label, tone = 'neutral', icon, isIconFilled }: BadgeProps) {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {icon && <Icon color={foreground} icon={icon} isFilled={isIconFilled} size={12} />}
      <Text color={foreground} maxFontSizeMultiplier={COMPACT_FONT_SCALE} variant="badge">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.badge,
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
  },
});
