import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QuickReply } from '../api/quickReplyApi';
import { IconButton } from '../components/IconButton';
import { OfflineBanner } from '../components/OfflineBanner';
import { Screen } from '../components/Screen';
import { SearchField } from '../components/SearchField';
import {
  buildAccessibilityActions,
  SwipeableRow,
  type RowAction,
} from '../components/SwipeableRow';
import { useToast } from '../components/Toast';
import { QuickReplyCard } from '../quickReplies/components/QuickReplyCard';
import { QuickReplyList } from '../quickReplies/components/QuickReplyList';
import { fillPlaceholders } from '../quickReplies/placeholders';
import { useQuickReplies } from '../quickReplies/quickReplyQueries';
import { usePlaceholderValues } from '../quickReplies/usePlaceholderValues';
import { useFavoriteToggle, useUndoableDeletion } from '../quickReplies/useQuickReplyActions';
import { selectIsOffline } from '../realtime/connectionSlice';
import { useAppSelector } from '../state/hooks';
import { TabHeader } from '../stores/components/TabHeader';
import { spacing } from '../theme';

/** A shorter list fits on the screen. */
const MIN_REPLY_COUNT_FOR_SEARCH = 6;

export function QuickRepliesScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const isOffline = useAppSelector(selectIsOffline);
  const replyCount = useQuickReplies()?.length ?? 0;
  const placeholderValues = usePlaceholderValues(null);
  const toggleFavorite = useFavoriteToggle(text => showToast({ text }));
  const deleteReply = useUndoableDeletion();
  const [query, setQuery] = useState('');
  // Once shown, the field stays, so that deleting a reply does not shift the list.
  const [hasSearch, setHasSearch] = useState(false);
  if (!hasSearch && replyCount >= MIN_REPLY_COUNT_FOR_SEARCH) {
    setHasSearch(true);
  }
  const openEditor = () => navigation.navigate('QuickReplyEditor');

  function renderReply(reply: QuickReply) {
    const actions: RowAction[] = [
      { label: t('common.delete'), icon: Trash, tone: 'danger', onPress: () => deleteReply(reply) },
    ];
    return (
      <SwipeableRow actions={actions} itemId={reply.id}>
        <QuickReplyCard
          accessibilityProps={buildAccessibilityActions(actions)}
          lineCount={2}
          onPress={() => navigation.navigate('QuickReplyEditor', { quickReplyId: reply.id })}
          onToggleFavorite={toggleFavorite}
          reply={reply}
          text={fillPlaceholders(reply.body, placeholderValues)}
        />
      </SwipeableRow>
    );
  }

  return (
    <Screen>
      <TabHeader title={t('tabs.QuickReplies')}>
        <IconButton
          icon={Plus}
          label={t('quickReplies.create')}
          onPress={openEditor}
          variant="outlined"
        />
      </TabHeader>
      {hasSearch && replyCount > 0 && (
        <SearchField
          onChangeText={setQuery}
          placeholder={t('quickReplies.search')}
          style={styles.control}
          value={query}
        />
      )}
      {isOffline && replyCount > 0 && (
        <OfflineBanner style={styles.control} text={t('quickReplies.offline')} />
      )}
      <QuickReplyList isRefreshable onCreate={openEditor} query={query} renderReply={renderReply} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  control: { marginBottom: spacing.sm, marginHorizontal: spacing.lg },
});
