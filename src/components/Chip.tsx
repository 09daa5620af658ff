import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE, createThemedStyles, radii, sizes, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  accessibilityLabel?: string;
  /** Makes the chip a toggle. */
  isChecked?: boolean;
}

export function Chip({ label, onPress, icon, accessibilityLabel = label, isChecked }: ChipProps) {
  const styles = useStyles();
  const color = isChecked ? 'accent' : 'textSecondary';
  return (
    <Touchable
      aria-checked={isChecked}
      aria-label={accessibilityLabel}
      onPress={onPress}
      role={isChecked === undefined ? 'button' : 'checkbox'}
      style={[styles.chip, isChecked && styles.checked]}
    >
      {icon && <Icon color={color} icon={icon} size={sizes.smallIcon} />}
      <Text
        color={color}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        numberOfLines={1}
        style={styles.label}
        variant="control"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    chip: {
      alignItems: 'center',
      backgroundColor: colors.surface,
      borderColor: colors.border,
      borderRadius: radii.field,
      borderWidth: 1,
      flexDirection: 'row',
      gap: 6,
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.md,
    },
    checked: { backgroundColor: colors.accentSoft, borderColor: colors.accent },
    label: { flexShrink: 1 },
  })
);
