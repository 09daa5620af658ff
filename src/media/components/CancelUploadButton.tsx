import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { sizes, useColors, type ColorName } from '../../theme';

const CENTER = sizes.touchTarget / 2;
const RADIUS = 16;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: 2.5 };

interface CancelUploadButtonProps {
  /** From 0 to 1. It is drawn as a ring. */
  progress: number;
  color: ColorName;
  onPress: () => void;
}

export function CancelUploadButton({ progress, color, onPress }: CancelUploadButtonProps) {
  const { t } = useTranslation();
  const stroke = useColors()[color];
  return (
    <Touchable aria-label={t('media.upload.cancel')} onPress={onPress} style={styles.button}>
      <Svg aria-hidden height={sizes.touchTarget} style={styles.ring} width={sizes.touchTarget}>
        <Circle {...RING} opacity={0.25} stroke={stroke} />
        <Circle
          {...RING}
          stroke={stroke}
          strokeDasharray={[progress * CIRCUMFERENCE, CIRCUMFERENCE]}
          strokeLinecap="round"
        />
      </Svg>
      <Icon color={color} icon={X} size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: sizes.touchTarget,
    justifyContent: 'center',
    width: sizes.touchTarget,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
