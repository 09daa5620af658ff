import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../components/Chip';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { PLACEHOLDER_NAMES, PLACEHOLDERS } from '../placeholders';

interface PlaceholderChipsProps {
  onInsert: (placeholder: string) => void;
}

export function PlaceholderChips({ onInsert }: PlaceholderChipsProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.section}>
      <Text color="textMuted" role="heading" variant="label">
        {t('quickReplies.editor.placeholders')}
      </Text>
      <View style={styles.chips}>
        {PLACEHOLDER_NAMES.map(name => {
          const label = t(`quickReplies.placeholders.${name}`);
          return (
            <Chip
              accessibilityLabel={t('quickReplies.editor.insertPlaceholder', { label })}
              icon={Plus}
              key={name}
              label={label}
              onPress={() => onInsert(PLACEHOLDERS[name])}
            />
          );
        })}
      </View>
      <Text color="textMuted" variant="caption">
        {t('quickReplies.editor.placeholdersHint')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
