import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import type { Message } from '../api/messageApi';
import { selectReadCount, selectUnreadCount } from '../conversations/conversationSelectors';
import { markRead } from '../conversations/conversationThunks';
import { selectIsForeground } from '../realtime/connectionSlice';
import { useAppDispatch, useAppSelector } from '../state/hooks';

/**
 * Marks the chat as read up to `lastDisplayedMessage`, while the agent can see it.
 * Returns the `customer_message_count` of the message that "New messages" precedes.
 */
export function useReadTracking(
  conversationId: string,
  lastDisplayedMessage: Message | undefined
): number | null {
  const dispatch = useAppDispatch();
  const isForeground = useAppSelector(selectIsForeground);
  const isVisible = useIsFocused() && isForeground;
  const firstUnreadCount = useAppSelector(state =>
    selectUnreadCount(state, conversationId) > 0 ? selectReadCount(state, conversationId) + 1 : null
  );

  // The marker stays where it is while the agent reads, and moves for messages that they missed.
  const [markerCount, setMarkerCount] = useState(firstUnreadCount);
  const isReading = isVisible && lastDisplayedMessage !== undefined;
  if (!isReading && firstUnreadCount !== null && firstUnreadCount !== markerCount) {
    setMarkerCount(firstUnreadCount);
  }

  const hasReported = useRef(false);
  useEffect(() => {
    if (isVisible && lastDisplayedMessage) {
      dispatch(markRead(conversationId, lastDisplayedMessage, { isForced: !hasReported.current }));
      hasReported.current = true;
    }
  }, [conversationId, dispatch, isVisible, lastDisplayedMessage]);

  // In a chat that was never read, the marker would only repeat that the chat is new.
  return markerCount === 1 ? null : markerCount;
}
