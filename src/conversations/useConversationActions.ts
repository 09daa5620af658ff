import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../api/ApiError';
import type { Conversation, ConversationStatus } from '../api/conversationApi';
import { useToast } from '../components/Toast';
import { formatShortCustomerName } from '../customers/customerName';
import { describeError } from '../i18n/describeError';
import { resyncStore } from '../realtime/resyncStore';
import { useAppDispatch, useAppStore } from '../state/hooks';
import { useActiveStore } from '../stores/activeStore';
import { useAgentNames } from '../stores/memberQueries';
import { selectConversation } from './conversationSelectors';
import { assignConversation, changeStatus } from './conversationThunks';

/** Each action shows its own failure, and resolves to whether it succeeded. */
interface ConversationActions {
  take: () => Promise<boolean>;
  assign: (assigneeId: string | null) => Promise<boolean>;
  /** Closes or reopens. Closing is refused if the customer wrote after `lastSeenSequence`. */
  toggleClosed: (options: { lastSeenSequence: number; offersUndo?: boolean }) => Promise<boolean>;
}

export function useConversationActions(conversation: Conversation): ConversationActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const showToast = useToast();
  const getAgentName = useAgentNames();
  const { agent } = useActiveStore();
  const { id, status } = conversation;

  async function reportFailure(request: Promise<void>): Promise<boolean> {
    try {
      await request;
      return true;
    } catch (error) {
      if (getErrorCode(error) === 'unseen_customer_message') {
        // The socket may be down, and the agent is about to be told to read that message.
        void dispatch(resyncStore());
      }
      const assigneeId = selectConversation(store.getState(), id)?.assignee_id;
      showToast({
        text:
          getErrorCode(error) === 'already_assigned' && assigneeId
            ? t('conversations.alreadyAssigned', { name: getAgentName(assigneeId) })
            : describeError(error),
      });
      return false;
    }
  }

  const setStatus = (nextStatus: ConversationStatus, lastSeenSequence: number) =>
    reportFailure(dispatch(changeStatus(id, { status: nextStatus, lastSeenSequence })));

  return {
    take: () =>
      reportFailure(dispatch(assignConversation(id, { assigneeId: agent.id, isTake: true }))),
    assign: assigneeId => reportFailure(dispatch(assignConversation(id, { assigneeId }))),
    async toggleClosed({ lastSeenSequence, offersUndo = false }) {
      const isClosed = status === 'closed';
      const hasSucceeded = await setStatus(isClosed ? 'open' : 'closed', lastSeenSequence);
      if (hasSucceeded && offersUndo) {
        const name = formatShortCustomerName(conversation.customer);
        showToast({
          text: t(isClosed ? 'conversations.reopenedToast' : 'conversations.closedToast', { name }),
          action: {
            label: t('common.undo'),
            onPress: () => void setStatus(status, lastSeenSequence),
          },
        });
      }
      return hasSucceeded;
    },
  };
}
