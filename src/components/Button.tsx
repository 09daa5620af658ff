import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import {
  COMPACT_FONT_SCALE,
  createThemedStyles,
  radii,
  sizes,
  spacing,
  useColors,
  type ColorName,
} from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: 'large' | 'compact';
  icon?: LucideIcon;
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  accessibilityLabel = label,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const colors = useColors();
  const color = isDisabled ? 'textMuted' : LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={isLoading}
      aria-label={accessibilityLabel}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      style={[styles.button, styles[size], styles[isDisabled ? 'disabled' : variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} size="small" />}
      {!isLoading && icon && <Icon color={color} icon={icon} size={size === 'large' ? 18 : 16} />}
      <Text
        color={color}
        maxFontSizeMultiplier={size === 'large' ? 2 : COMPACT_FONT_SCALE}
        style={styles.label}
        variant={size === 'large' ? 'name' : 'control'}
        weight="bold"
      >
        {label}
      </Text>
    </Touchable>
  );
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'textPrimary',
  danger: 'danger',
  plain: 'accent',
};

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: { alignItems: 'center', flexDirection: 'row', justifyContent: 'center' },
    large: {
      borderRadius: radii.field,
      gap: spacing.sm,
      minHeight: 52,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
    compact: {
      borderRadius: radii.button,
      gap: 6,
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      paddingHorizontal: spacing.md,
    },
    primary: { backgroundColor: colors.accent },
    secondary: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    danger: { backgroundColor: colors.dangerSoft },
    plain: {},
    disabled: { backgroundColor: colors.surfaceRaised },
    label: { flexShrink: 1, textAlign: 'center' },
  })
);
