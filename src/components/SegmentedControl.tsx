import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { COMPACT_FONT_SCALE, createThemedStyles, radii, sizes, spacing } from '../theme';
import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  count?: number;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  segments: Segment<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onSelect,
  style,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.control, style]}>
      {segments.map(({ value, label, count = 0, accessibilityLabel = label }) => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            aria-label={accessibilityLabel}
            aria-selected={isSelected}
            key={value}
            onPress={() => {
              onSelect(value);
            }}
            role="tab"
            style={styles.segment}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text
                color={isSelected ? 'onAccent' : 'textSecondary'}
                maxFontSizeMultiplier={COMPACT_FONT_SCALE}
                variant="control"
              >
                {label}
              </Text>
              <CountBadge count={count} isInverted={isSelected} />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    control: {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.field,
      borderWidth: 1,
      flexDirection: 'row',
    },
    // The negative margin extends the touch target over the border.
    segment: {
      flexGrow: 1,
      marginVertical: -1,
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      paddingHorizontal: 3,
      paddingVertical: spacing.xs,
    },
    pill: {
      alignItems: 'center',
      borderRadius: radii.button - 1,
      flexDirection: 'row',
      flexGrow: 1,
      gap: spacing.xs,
      justifyContent: 'center',
      paddingHorizontal: spacing.sm,
    },
    selectedPill: { backgroundColor: colors.accent },
  })
);
