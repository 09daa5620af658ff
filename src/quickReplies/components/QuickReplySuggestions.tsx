import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { Conversation } from '../../api/conversationApi';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { fillPlaceholders } from '../placeholders';
import { useQuickReplies } from '../quickReplyQueries';
import { parseSuggestionQuery, searchReplies } from '../quickReplyRules';
import { usePlaceholderValues } from '../usePlaceholderValues';
import { formatSpokenSummary, QuickReplySummary } from './QuickReplySummary';

const MAX_SUGGESTION_COUNT = 12;
/** Fits above the keyboard of a small phone. The cut-off third row shows that it scrolls. */
const MAX_HEIGHT = 158;

interface QuickReplySuggestionsProps {
  conversation: Conversation;
  composerText: string;
  onSelect: (text: string) => void;
}

export function QuickReplySuggestions({
  conversation,
  composerText,
  onSelect,
}: QuickReplySuggestionsProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const replies = useQuickReplies() ?? [];
  const placeholderValues = usePlaceholderValues(conversation);
  const query = parseSuggestionQuery(composerText);
  const suggestions = query === null ? [] : searchReplies(replies, query);
  useAnnouncement(suggestions.length > 0 ? t('quickReplies.suggestions') : undefined);

  if (suggestions.length === 0) {
    return null;
  }
  return (
    <ScrollView key={query} keyboardShouldPersistTaps="always" style={styles.list}>
      {suggestions.slice(0, MAX_SUGGESTION_COUNT).map(({ id, title, body, favorite }) => {
        const text = fillPlaceholders(body, placeholderValues);
        return (
          <Touchable
            aria-label={formatSpokenSummary(title, text)}
            key={id}
            onPress={() => onSelect(text)}
            style={styles.row}
          >
            <QuickReplySummary text={text} title={title} />
            {favorite && <Icon color="favorite" icon={Star} isFilled size={sizes.smallIcon} />}
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    list: {
      borderBottomColor: colors.border,
      borderBottomWidth: 1,
      flexGrow: 0,
      maxHeight: MAX_HEIGHT,
    },
    row: {
      alignItems: 'center',
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.sm,
    },
  })
);
