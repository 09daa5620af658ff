import SmilePlus from 'lucide-react-native/icons/smile-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';

const QUICK_EMOJI = ['👍', '❤️', '😂', '😮', '🙏', '👀'];

interface QuickReactionsProps {
  ownEmoji: string[];
  onToggle: (emoji: string) => void;
  onOpenPicker: () => void;
}

export function QuickReactions({ ownEmoji, onToggle, onOpenPicker }: QuickReactionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {QUICK_EMOJI.map(emoji => (
        <Touchable
          aria-checked={ownEmoji.includes(emoji)}
          aria-label={t('messages.actions.react', { emoji })}
          key={emoji}
          onPress={() => onToggle(emoji)}
          role="checkbox"
          style={[styles.button, ownEmoji.includes(emoji) && styles.checked]}
        >
          <Text allowFontScaling={false} style={styles.emoji}>
            {emoji}
          </Text>
        </Touchable>
      ))}
      <Touchable
        aria-label={t('messages.actions.moreEmoji')}
        onPress={onOpenPicker}
        style={styles.button}
      >
        <Icon icon={SmilePlus} />
      </Touchable>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    // Seven targets fit a 320-point screen only by reaching into its margins.
    row: { flexDirection: 'row', justifyContent: 'space-evenly', marginHorizontal: -spacing.md },
    button: {
      alignItems: 'center',
      backgroundColor: colors.surfaceRaised,
      borderRadius: radii.full,
      height: sizes.touchTarget,
      justifyContent: 'center',
      width: sizes.touchTarget,
    },
    checked: { backgroundColor: colors.accentSoft, borderColor: colors.accent, borderWidth: 1 },
    emoji: { fontSize: 22, lineHeight: 28 },
  })
);
