import type { Push } from '../api/alertApi';
import { selectAuth } from '../auth/authSlice';
import { selectIsErased, selectReadCount } from '../conversations/conversationSelectors';
import { selectOpenConversationId } from '../messages/threadSelectors';
import type { NotificationTarget, SystemNotification } from '../native/notificationServices';
import { selectIsForeground } from '../realtime/connectionSlice';
import type { RootState } from '../state/store';
import { selectAlert } from './alertQueries';
import { describeAlert } from './alertText';

export function buildNotification(state: RootState, push: Push): SystemNotification {
  const memberships = selectAuth(state).profile?.memberships ?? [];
  const membership = memberships.find(({ store_id }) => store_id === push.store_id);
  return {
    ...describeAlert(push),
    storeName: memberships.length > 1 ? membership?.store_name : undefined,
    target: {
      pushId: push.id,
      storeId: push.store_id,
      conversationId: push.conversation_id,
      clearingReadCount: isClearedByReading(state, push) ? push.customer_message_count : null,
    },
  };
}

/** Whether the agent has seen what the notification announces, or can no longer open it. */
export function isNotificationObsolete(state: RootState, target: NotificationTarget): boolean {
  const { storeId, conversationId, clearingReadCount } = target;
  const { activeStoreId, profile } = selectAuth(state);
  const isMember = profile?.memberships.some(({ store_id }) => store_id === storeId) ?? false;
  return (
    activeStoreId === null ||
    !isMember ||
    selectIsErased(state, conversationId) ||
    (selectIsForeground(state) && selectOpenConversationId(state) === conversationId) ||
    (clearingReadCount !== null && selectReadCount(state, conversationId) >= clearingReadCount) ||
    selectAlert(state, storeId, target.pushId)?.read === true
  );
}

/** Whether the agent can see the tab badge that counts the alerts of `storeId`. */
export function isFeedBadgeVisible(state: RootState, storeId: string): boolean {
  return selectIsForeground(state) && selectAuth(state).activeStoreId === storeId;
}

/** A timer or an assignment is news even if the agent has read every message of the chat. */
function isClearedByReading(state: RootState, push: Push): boolean {
  switch (push.kind) {
    case 'message':
    case 'critical':
      return true;
    case 'assignment':
      return selectReadCount(state, push.conversation_id) < push.customer_message_count;
    case 'agent_delay':
    case 'customer_idle':
      return false;
  }
}
