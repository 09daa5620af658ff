import type { Message } from '../api/messageApi';
import { selectConversation } from '../conversations/conversationSelectors';
import { formatCustomerName } from '../customers/customerName';
import { i18n } from '../i18n';
import { useAppSelector } from '../state/hooks';
import { useActiveStore } from '../stores/activeStore';
import { useAgentNames } from '../stores/memberQueries';

export function useSenderName(message: Message): string {
  const { agent } = useActiveStore();
  const getAgentName = useAgentNames();
  const customerName = useAppSelector(state => {
    const conversation = selectConversation(state, message.conversation_id);
    return conversation ? formatCustomerName(conversation.customer) : '';
  });
  switch (message.sender_type) {
    case 'customer':
      return customerName;
    case 'system_auto':
      return i18n.t('messages.autoReply');
    case 'agent':
      return message.sender_agent_id === agent.id
        ? i18n.t('common.you')
        : getAgentName(message.sender_agent_id);
  }
}
