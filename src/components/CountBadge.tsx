import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE, radii, useColors } from '../theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  tone?: 'accent' | 'danger';
  /** Swaps the colors, for a badge that lies on the `tone` color. */
  isInverted?: boolean;
}

export function CountBadge({ count, tone = 'accent', isInverted = false }: CountBadgeProps) {
  const colors = useColors();
  if (count <= 0) {
    return null;
  }
  return (
    <View style={[styles.badge, { backgroundColor: colors[isInverted ? 'onAccent' : tone] }]}>
      <Text
        color={isInverted ? tone : 'onAccent'}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        variant="badge"
        weight="heavy"
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.full,
    justifyContent: 'center',
    minHeight: 20,
    minWidth: 20,
    paddingHorizontal: 5,
  },
});
