import { FlashList } from '@shopify/flash-list';
import { useCallback, useImperativeHandle, useMemo, useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Conversation } from '../../api/conversationApi';
import type { Message } from '../../api/messageApi';
import { useAnnouncement } from '../../components/useAnnouncement';
import { formatShortCustomerName } from '../../customers/customerName';
import { selectOutboxItems, type OutboxItem } from '../../outbox/outboxSlice';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { useActiveStore } from '../../stores/activeStore';
import { spacing } from '../../theme';
import { summarizeMessage } from '../messageSummary';
import { findLastContiguousMessage } from '../thread';
import { selectDisplayedMessages, selectThreadStatus } from '../threadSelectors';
import { returnedToEnd } from '../threadsSlice';
import { loadNewerMessages, loadOlderMessages } from '../threadThunks';
import { buildTimelineRows, type TimelineRow } from '../timelineRows';
import { useHistoryPaging } from '../useHistoryPaging';
import { useReadTracking } from '../useReadTracking';
import { useTimelineScroll } from '../useTimelineScroll';
import { HistoryStatus } from './HistoryStatus';
import { MessageBubble } from './MessageBubble';
import { OutboxBubble } from './OutboxBubble';
import { ScrollToEndButton } from './ScrollToEndButton';
import { ActivityLine, DaySeparator, UnreadMarker } from './TimelineMarkers';

/** A message that the list starts at is preceded by this many rows of context. */
const CONTEXT_ROW_COUNT = 2;
/** Points beyond the viewport. This is the default on phones, and half of that in browsers. */
const DRAW_DISTANCE = 250;

export interface MessageListHandle {
  scrollToEnd: () => void;
}

interface MessageListProps {
  conversation: Conversation;
  /** The message to start at and to highlight. Without it, the list starts at its end. */
  targetSequence?: number;
  onMessageLongPress: (message: Message) => void;
  onOutboxItemLongPress: (item: OutboxItem) => void;
  ref: Ref<MessageListHandle>;
}

export function MessageList({
  conversation,
  targetSequence,
  onMessageLongPress,
  onOutboxItemLongPress,
  ref,
}: MessageListProps) {
  const dispatch = useAppDispatch();
  const { agent } = useActiveStore();
  const { id: conversationId, customer_read_sequence: seenSequence } = conversation;
  const messages = useAppSelector(state => selectDisplayedMessages(state, conversationId));
  const outboxItems = useAppSelector(state => selectOutboxItems(state, conversationId));
  const { hasOlderMessages, isDetached, isLoaded } = useAppSelector(
    state => selectThreadStatus(state, conversationId),
    shallowEqual
  );

  const olderPages = useHistoryPaging(() => loadOlderMessages(conversationId), hasOlderMessages);
  const newerPages = useHistoryPaging(() => loadNewerMessages(conversationId), isDetached);
  const scroll = useTimelineScroll({ isDetached, startsAtEnd: targetSequence === undefined });
  const firstUnreadCount = useReadTracking(
    conversationId,
    scroll.isAtEnd && isLoaded ? findLastContiguousMessage(messages) : undefined
  );
  useNewMessageAnnouncement(conversation, messages);

  const rows = useMemo(() => {
    const timelineRows = buildTimelineRows({
      messages,
      outboxItems: isDetached ? [] : outboxItems,
      agentId: agent.id,
      firstUnreadCount,
    });
    // The first day separator moves when older messages load, and the list would lose its anchor.
    return hasOlderMessages && timelineRows[0]?.type === 'day'
      ? timelineRows.slice(1)
      : timelineRows;
  }, [agent.id, firstUnreadCount, hasOlderMessages, isDetached, messages, outboxItems]);
  const [initialIndex] = useState(() => {
    const index = rows.findIndex(
      row => row.type === 'message' && row.message.sequence === targetSequence
    );
    return index === -1 ? undefined : Math.max(0, index - CONTEXT_ROW_COUNT);
  });

  function scrollToEnd(): void {
    dispatch(returnedToEnd({ conversationId }));
    scroll.followEnd();
  }
  useImperativeHandle(ref, () => ({ scrollToEnd }));

  const renderRow = useCallback(
    ({ item: row, index }: { item: TimelineRow; index: number }) => {
      switch (row.type) {
        case 'day':
          return <DaySeparator isStartOfChat={index === 0 && isLoaded} time={row.time} />;
        case 'unreadMarker':
          return <UnreadMarker />;
        case 'activity':
          return <ActivityLine message={row.message} />;
        case 'outbox':
          return (
            <OutboxBubble
              item={row.item}
              onLongPress={onOutboxItemLongPress}
              startsGroup={row.startsGroup}
            />
          );
        case 'message':
          return (
            <MessageBubble
              endsGroup={row.endsGroup}
              isHighlighted={row.message.sequence === targetSequence}
              isSeen={row.message.sequence <= seenSequence}
              message={row.message}
              onLongPress={onMessageLongPress}
              startsGroup={row.startsGroup}
            />
          );
      }
    },
    [isLoaded, onMessageLongPress, onOutboxItemLongPress, seenSequence, targetSequence]
  );

  return (
    <View onLayout={scroll.handleSizeChange} style={styles.container}>
      <FlashList
        contentContainerStyle={styles.content}
        data={rows}
        drawDistance={DRAW_DISTANCE}
        getItemType={getRowType}
        initialScrollIndex={initialIndex}
        keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
        keyboardShouldPersistTaps="handled"
        keyExtractor={getRowKey}
        maintainVisibleContentPosition={scroll.positionOptions}
        onContentSizeChange={scroll.handleSizeChange}
        onEndReached={newerPages.loadPage}
        onLoad={() => scroll.handleLoad(rows.length)}
        onScroll={scroll.handleScroll}
        onStartReached={olderPages.loadPage}
        onStartReachedThreshold={1}
        ref={scroll.listRef}
        renderItem={renderRow}
      />
      <HistoryStatus edge="top" paging={olderPages} />
      <HistoryStatus edge="bottom" paging={newerPages} />
      {!scroll.isAtEnd && (
        <ScrollToEndButton conversationId={conversationId} onPress={scrollToEnd} />
      )}
    </View>
  );
}

function useNewMessageAnnouncement(conversation: Conversation, messages: Message[]): void {
  const { t } = useTranslation();
  const [initialSequence] = useState(conversation.last_sequence);
  const message = messages.findLast(({ sender_type }) => sender_type === 'customer');
  const name = formatShortCustomerName(conversation.customer);
  useAnnouncement(
    message && message.sequence > initialSequence
      ? t('messages.announcement', { name, text: summarizeMessage(message) })
      : undefined
  );
}

const getRowKey = (row: TimelineRow) => row.key;
const getRowType = (row: TimelineRow) => row.type;

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: spacing.md },
});
