import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Conversation } from '../../api/conversationApi';
import type { QuickReply } from '../../api/quickReplyApi';
import { Button } from '../../components/Button';
import { ErrorBanner } from '../../components/ErrorBanner';
import { SearchField } from '../../components/SearchField';
import { Sheet, type SheetController } from '../../components/Sheet';
import { spacing } from '../../theme';
import { fillPlaceholders } from '../placeholders';
import { useQuickReplies } from '../quickReplyQueries';
import { usePlaceholderValues } from '../usePlaceholderValues';
import { useFavoriteToggle } from '../useQuickReplyActions';
import { QuickReplyCard } from './QuickReplyCard';
import { QuickReplyList } from './QuickReplyList';

/** The list's height is fixed, so that the search field stays in position while typing. */
const LIST_HEIGHT_RATIO = 0.46;

interface QuickReplySheetProps {
  controller: SheetController;
  conversation: Conversation;
  onInsert: (text: string) => void;
}

export function QuickReplySheet({ controller, conversation, onInsert }: QuickReplySheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openEditor = () => controller.closeThen(() => navigation.navigate('QuickReplyEditor'));
  return (
    <Sheet
      controller={controller}
      headerAction={
        <Button
          icon={Plus}
          label={t('quickReplies.createShort')}
          onPress={openEditor}
          size="compact"
          variant="secondary"
        />
      }
      isScrollable={false}
      title={t('tabs.QuickReplies')}
    >
      <QuickReplyPicker
        conversation={conversation}
        onCreate={openEditor}
        onSelect={text => controller.closeThen(() => onInsert(text))}
      />
    </Sheet>
  );
}

interface QuickReplyPickerProps {
  conversation: Conversation;
  onCreate: () => void;
  onSelect: (text: string) => void;
}

/** Unmounts with the sheet's content, which resets the search. */
function QuickReplyPicker({ conversation, onCreate, onSelect }: QuickReplyPickerProps) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const hasReplies = Boolean(useQuickReplies()?.length);
  const placeholderValues = usePlaceholderValues(conversation);
  const [query, setQuery] = useState('');
  const [failureText, setFailureText] = useState<string | null>(null);
  const toggleFavorite = useFavoriteToggle(setFailureText);

  function renderReply(reply: QuickReply) {
    const text = fillPlaceholders(reply.body, placeholderValues);
    return (
      <QuickReplyCard
        onPress={() => onSelect(text)}
        onToggleFavorite={() => {
          setFailureText(null);
          toggleFavorite(reply);
        }}
        reply={reply}
        text={text}
      />
    );
  }

  return (
    <>
      {hasReplies && (
        <SearchField onChangeText={setQuery} placeholder={t('quickReplies.search')} value={query} />
      )}
      {failureText !== null && <ErrorBanner text={failureText} />}
      <View style={[styles.list, { height: height * LIST_HEIGHT_RATIO }]}>
        <QuickReplyList
          onCreate={onCreate}
          query={query}
          renderReply={renderReply}
          repeatsFavorites
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // The list brings its own margins.
  list: {
    flexShrink: 1,
    marginBottom: -spacing.lg,
    marginHorizontal: -spacing.lg,
    marginTop: -spacing.xs,
  },
});
