import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipRow, FieldGroup } from '../../components/FieldGroup';
import { Text } from '../../components/Text';
import { PLACEHOLDER_NAMES, PLACEHOLDERS } from '../placeholders';

interface PlaceholderChipsProps {
  onInsert: (placeholder: string) => void;
}

export function PlaceholderChips({ onInsert }: PlaceholderChipsProps) {
  const { t } = useTranslation();
  return (
    <FieldGroup label={t('quickReplies.editor.placeholders')}>
      <ChipRow>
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
      </ChipRow>
      <Text color="textMuted" variant="caption">
        {t('quickReplies.editor.placeholdersHint')}
      </Text>
    </FieldGroup>
  );
}
