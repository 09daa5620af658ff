import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../theme';
import { EmojiButton } from './EmojiButton';
import { applySkinTone, SKIN_TONES, type SkinTone } from './emojiCatalog';

interface SkinToneSelectorProps {
  selectedTone: SkinTone;
  onSelect: (skinTone: SkinTone) => void;
}

export function SkinToneSelector({ selectedTone, onSelect }: SkinToneSelectorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.row}>
      {SKIN_TONES.map(skinTone => (
        <EmojiButton
          aria-checked={skinTone === selectedTone}
          aria-label={t(`emoji.skinTones.${skinTone}`)}
          emoji={buildToneSample(skinTone)}
          key={skinTone}
          onPress={() => onSelect(skinTone)}
          role="radio"
          style={skinTone === selectedTone && styles.selected}
        />
      ))}
    </View>
  );
}

export function buildToneSample(skinTone: SkinTone): string {
  return applySkinTone({ emoji: '✋', skin_tone_support: true }, skinTone);
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'space-between' },
    selected: { backgroundColor: colors.accentSoft, borderColor: colors.accent, borderWidth: 1 },
  })
);
