import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';

import { sizes, useColors, type ColorName } from '../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon. The control that contains it carries the accessibility label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'textSecondary',
  size = sizes.icon,
  isFilled = false,
}: IconProps) {
  const colors = useColors();
  return (
    <Glyph aria-hidden color={colors[color]} fill={isFilled ? colors[color] : 'none'} size={size} />
  );
});
