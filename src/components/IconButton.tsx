import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { createThemedStyles, radii, sizes, type ColorName } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'outlined' | 'primary' | 'warning';
  color?: ColorName;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' || variant === 'warning' ? 'onAccent' : 'textSecondary',
  isFilled,
  isDisabled = false,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, styles[variant], isDisabled && variant !== 'plain' && styles.disabled]}
    >
      <Icon color={isDisabled ? 'textMuted' : color} icon={icon} isFilled={isFilled} size={22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      borderRadius: radii.field,
      height: sizes.touchTarget,
      justifyContent: 'center',
      width: sizes.touchTarget,
    },
    plain: {},
    outlined: { backgroundColor: colors.surface, borderColor: colors.border, borderWidth: 1 },
    primary: { backgroundColor: colors.accent },
    warning: { backgroundColor: colors.warning },
    disabled: { backgroundColor: colors.surfaceRaised },
  })
);
