import { useTranslation } from 'react-i18next';

import type { Message } from '../api/messageApi';
import { selectConversation } from '../conversations/conversationSelectors';
import { formatCustomerName } from '../customers/customerName';
import { useAppSelector } from '../state/hooks';
import { useActiveStore } from '../stores/activeStore';
import { useAgentNames } from '../stores/memberQueries';

export function useSenderName(message: Message): string {
  const { t } = useTranslation();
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
      return t('messages.autoReply');
    case 'agent':
      return message.sender_agent_id === agent.id
        ? t('common.you')
        : getAgentName(message.sender_agent_id);
  }
}
