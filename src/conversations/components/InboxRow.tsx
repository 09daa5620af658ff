import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Hand from 'lucide-react-native/icons/hand';
import MailOpen from 'lucide-react-native/icons/mail-open';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api/conversationApi';
import {
  buildAccessibilityActions,
  SwipeableRow,
  type RowAction,
} from '../../components/SwipeableRow';
import { useToast } from '../../components/Toast';
import { formatShortCustomerName } from '../../customers/customerName';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import { selectConversation, selectUnreadCount } from '../conversationSelectors';
import { markRead } from '../conversationThunks';
import { useConversationActions } from '../useConversationActions';
import { ConversationCard } from './ConversationCard';

interface InboxRowProps {
  conversationId: string;
}

/** Takes an id, so that a change to one conversation renders only its row. */
export const InboxRow = memo(function InboxRow({ conversationId }: InboxRowProps) {
  const conversation = useAppSelector(state => selectConversation(state, conversationId));
  return conversation ? <SwipeableConversation conversation={conversation} /> : null;
});

function SwipeableConversation({ conversation }: { conversation: Conversation }) {
  const navigation = useNavigation();
  const unreadCount = useAppSelector(state => selectUnreadCount(state, conversation.id));
  const actions = useRowActions(conversation, unreadCount);
  return (
    <SwipeableRow actions={actions} itemId={conversation.id}>
      <ConversationCard
        accessibilityProps={buildAccessibilityActions(actions)}
        conversation={conversation}
        onPress={() => navigation.navigate('Conversation', { conversationId: conversation.id })}
        unreadCount={unreadCount}
      />
    </SwipeableRow>
  );
}

function useRowActions(conversation: Conversation, unreadCount: number): RowAction[] {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { take, toggleClosed } = useConversationActions(conversation);
  const { id, last_sequence: sequence, customer_message_count } = conversation;
  const isClosed = conversation.status === 'closed';

  async function takeConversation(): Promise<void> {
    if (await take()) {
      const name = formatShortCustomerName(conversation.customer);
      showToast({ text: t('conversations.takenToast', { name }) });
    }
  }

  const actions: RowAction[] = [];
  if (conversation.assignee_id === null) {
    actions.push({
      label: t('conversations.take'),
      icon: Hand,
      tone: 'accent',
      onPress: () => void takeConversation(),
    });
  }
  if (unreadCount > 0) {
    actions.push({
      label: t('inbox.row.markRead'),
      icon: MailOpen,
      tone: 'neutral',
      onPress: () =>
        dispatch(markRead(id, { sequence, customer_message_count }, { isForced: false })),
    });
  }
  actions.push({
    label: t(isClosed ? 'conversations.reopen' : 'conversations.close'),
    icon: isClosed ? RotateCcw : Check,
    tone: 'success',
    onPress: () => void toggleClosed({ lastSeenSequence: sequence, offersUndo: true }),
  });
  return actions;
}
