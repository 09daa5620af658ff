import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChipRow, FieldGroup } from '../../components/FieldGroup';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, sizes, spacing } from '../../theme';
import { MAX_KEYWORD_COUNT } from '../keywordRules';

interface KeywordChipsProps {
  keywords: string[];
  /** Without it, the chips are read-only. */
  onRemove?: (keyword: string) => void;
  isDisabled: boolean;
}

export function KeywordChips({ keywords, onRemove, isDisabled }: KeywordChipsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FieldGroup
      label={t('settings.keywords.count', { count: keywords.length, max: MAX_KEYWORD_COUNT })}
    >
      <ChipRow>
        {keywords.map(keyword => (
          <View key={keyword} style={styles.chip}>
            <Text style={styles.keyword} weight="semibold">
              {keyword}
            </Text>
            {onRemove && (
              <Touchable
                aria-label={t('settings.keywords.remove', { keyword })}
                disabled={isDisabled}
                onPress={() => onRemove(keyword)}
                style={styles.removeButton}
              >
                <Icon color="textMuted" icon={X} size={16} />
              </Touchable>
            )}
          </View>
        ))}
      </ChipRow>
    </FieldGroup>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    chip: {
      alignItems: 'center',
      backgroundColor: colors.surfaceRaised,
      borderRadius: radii.field,
      flexDirection: 'row',
      maxWidth: '100%',
    },
    keyword: { flexShrink: 1, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
    removeButton: {
      alignItems: 'center',
      height: sizes.touchTarget,
      justifyContent: 'center',
      marginLeft: -spacing.lg,
      width: sizes.touchTarget,
    },
  })
);
