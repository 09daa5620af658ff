import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radii, sizes } from '../theme';

interface EmojiButtonProps extends ComponentProps<typeof Touchable> {
  emoji: string;
}

export function EmojiButton({ emoji, style, ...props }: EmojiButtonProps) {
  return (
    <Touchable style={[styles.button, style]} {...props}>
      <Text allowFontScaling={false} style={styles.emoji}>
        {emoji}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radii.field,
    height: sizes.touchTarget,
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
  },
  emoji: { fontSize: 26, lineHeight: 34 },
});
