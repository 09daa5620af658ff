import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { toneColors, useColors, type Tone } from '../theme';
import { Icon } from './Icon';

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: 44 | 72;
}

export function IconTile({ icon, tone = 'accent', size = 44 }: IconTileProps) {
  const colors = useColors();
  const { foreground, background } = toneColors[tone];
  return (
    <View
      style={[
        styles.tile,
        {
          backgroundColor: colors[background],
          borderRadius: size * 0.28,
          height: size,
          width: size,
        },
      ]}
    >
      <Icon color={foreground} icon={icon} size={Math.round(size * 0.45)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
